import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useIsOffline } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';

export function AddTagChoices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <>
      <ChoiceCard
        icon="qrcode-scan"
        title={t('tags.linkSticker')}
        subtitle={t('tags.linkStickerHint')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('LinkSticker')}
      />
      <ChoiceCard
        icon="printer-outline"
        title={t('tags.createETag')}
        subtitle={t('tags.createETagHint')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('CreateTag')}
      />
    </>
  );
}

export function AddTagScreen({ navigation }: ScreenProps<'AddTag'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('tags.addTitle')} offlineHint={t('tags.offlineHint')}>
      <ScrollContent>
        <AddTagChoices />
        <ChoiceCard
          icon="shopping-outline"
          title={t('tags.buyStickers')}
          subtitle={t('tags.buyStickersHint')}
          onPress={() => navigation.navigate('Shop')}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
