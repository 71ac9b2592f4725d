import { deleteTagContract } from '@dastak/domain/tags/contracts';
import { CATEGORY_NAMES, type Tag, type TagChanges } from '@dastak/domain/tags/tag';
import { formatVehicleNumber } from '@dastak/domain/tags/vehicleNumber';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { Card } from '@/components/Card';
import { ConfirmButton } from '@/components/ConfirmButton';
import { InlineNotice } from '@/components/InlineNotice';
import { SwitchRow } from '@/components/ListRow';
import { NumberText } from '@/components/NumberText';
import { QrCodeCard } from '@/components/QrCodeCard';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useLanguage, useOwnerScope } from '@/hooks/useAppContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useTag } from '@/hooks/useTag';
import { preventLineBreaks } from '@/locales/preventLineBreaks';
import type { ScreenProps } from '@/navigation/routes';
import type { WithId } from '@/services/dependencies';
import { callFunction } from '@/services/firebase/callFunction';
import { updateTag } from '@/services/firebase/tagRepository';
import { SPACING } from '@/theme/theme';
import { MissingTagState } from './MissingTagState';
import { RecentScans } from './RecentScans';
import { TagStatusChip } from './TagStatusChip';

function DeleteTagButton({ tag }: { tag: WithId<Tag> }): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const closeScreen = useCloseScreen();
  const deletion = useAction(async () => {
    await callFunction(scope, deleteTagContract, { tagId: tag.id });
    closeScreen(t('tags.deleted'));
  });
  const bodyKey = tag.kind === 'etag' && tag.status === 'suspended' ? 'suspendedETag' : tag.kind;
  return (
    <ConfirmButton
      icon="trash-can-outline"
      label={t('common.delete')}
      isBusy={deletion.isBusy}
      isDisabled={useIsOffline()}
      dialog={{
        title: t('tags.deleteTitle', { label: tag.label }),
        body: t(`tags.deleteBody.${bodyKey}`),
        confirmLabel: t('tags.confirmDelete'),
      }}
      onConfirm={deletion.start}
    />
  );
}

function TagDetailContent({ tag }: { tag: WithId<Tag> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useOwnerScope();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const update = useAction((changes: TagChanges) => updateTag(scope, tag.id, changes), {
    allowsConcurrentRuns: true,
  });
  const isSuspended = tag.status === 'suspended';
  const categoryName = CATEGORY_NAMES[tag.category][language];

  return (
    <ScrollContent>
      {isSuspended && (
        <InlineNotice tone="warning" icon="pause-circle" text={t('tags.suspendedNotice')} />
      )}
      <QrCodeCard tagCode={tag.code} />
      <View style={styles.summary}>
        <NumberText variant="titleMedium">
          {categoryName}
          {tag.vehicleNumber !== null && (
            <NumberText
              variant="bodyMedium"
              color="onSurfaceVariant"
            >{` · ${preventLineBreaks(formatVehicleNumber(tag.vehicleNumber))}`}</NumberText>
          )}
        </NumberText>
        <TagStatusChip status={tag.status} />
      </View>
      <ActionButton
        icon="printer-outline"
        label={t('tags.share')}
        onPress={() => navigation.navigate('ShareTag', { tagId: tag.id })}
      />
      <Card>
        <SwitchRow
          icon="message-text-outline"
          title={t('tags.allowMessage')}
          isChecked={tag.allowMessage}
          isDisabled={isOffline}
          onChange={(allowMessage) => update.start({ allowMessage })}
        />
        <SwitchRow
          icon="phone-outline"
          title={t('tags.allowCall')}
          isChecked={tag.allowCall}
          isDisabled={isOffline}
          onChange={(allowCall) => update.start({ allowCall })}
        />
      </Card>
      <RecentScans tagId={tag.id} />
      <ActionButton
        variant="outlined"
        icon={isSuspended ? 'play-circle-outline' : 'pause-circle-outline'}
        label={t(isSuspended ? 'tags.reactivate' : 'tags.suspend')}
        isDisabled={isOffline}
        onPress={() => update.start({ status: isSuspended ? 'active' : 'suspended' })}
      />
      <DeleteTagButton tag={tag} />
    </ScrollContent>
  );
}

export function TagDetailScreen({ navigation, route }: ScreenProps<'TagDetail'>): ReactElement {
  const { t } = useTranslation();
  const { tagId } = route.params;
  const isOffline = useIsOffline();
  const tagList = useTag(tagId);
  const [tag] = tagList.items;

  if (!tag) {
    return (
      <ScreenFrame title={t('tags.detailTitle')}>
        <MissingTagState list={tagList} />
      </ScreenFrame>
    );
  }

  const details = { label: tag.label, category: tag.category, vehicleNumber: tag.vehicleNumber };
  return (
    <ScreenFrame
      title={tag.label}
      offlineHint={t('tags.offlineHint')}
      action={{
        label: t('common.edit'),
        icon: 'pencil-outline',
        isLabelHidden: true,
        isDisabled: isOffline,
        onPress: () => navigation.navigate('EditTag', { tagId, details }),
      }}
    >
      <TagDetailContent tag={tag} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
