import { deleteTagContract } from '@dastak/domain/tags/contracts';
import { CATEGORY_NAMES, type Tag, type TagChanges } from '@dastak/domain/tags/tag';
import { formatVehicleNumber } from '@dastak/domain/tags/vehicleNumber';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { ConfirmDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { InlineNotice } from '@/components/InlineNotice';
import { SwitchRow } from '@/components/ListRow';
import { QrCodeCard } from '@/components/QrCodeCard';
import { ScreenFrame, ScrollContent } from '@/components/ScreenFrame';
import { EmptyState, PendingListState } from '@/components/ScreenStates';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useLanguage, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { useLiveList } from '@/hooks/useLiveList';
import type { ScreenProps } from '@/navigation/routes';
import type { OwnerScope, WithId } from '@/services/dependencies';
import { callFunction } from '@/services/firebase/callFunction';
import { getTagSource, updateTag } from '@/services/firebase/tagRepository';
import { SPACING } from '@/theme/theme';
import { RecentScans } from './RecentScans';
import { TagStatusChip } from './TagStatusChip';

function DeleteTagButton({ tag }: { tag: WithId<Tag> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useOwnerScope();
  const showNotice = useShowNotice();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(async () => {
    setIsConfirming(false);
    await callFunction(scope, deleteTagContract, { tagId: tag.id });
    showNotice({ tone: 'success', text: t('tags.deleted') });
    navigation.navigate('Tabs', undefined, { pop: true });
  });
  return (
    <>
      <ActionButton
        variant="destructive"
        icon="trash-can-outline"
        label={t('common.delete')}
        isBusy={deletion.isBusy}
        isDisabled={useIsOffline()}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('tags.deleteTitle', { label: tag.label })}
          body={t(`tags.deleteBody.${tag.kind}`)}
          confirmLabel={t('tags.confirmDelete')}
          onConfirm={deletion.start}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function TagDetailContent({ tag }: { tag: WithId<Tag> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useOwnerScope();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const update = useAction((changes: TagChanges) => updateTag(scope, tag.id, changes));
  const isSuspended = tag.status === 'suspended';
  const categoryName = CATEGORY_NAMES[tag.category][language];

  return (
    <ScrollContent>
      {isSuspended && (
        <InlineNotice tone="warning" icon="pause-circle" text={t('tags.suspendedNotice')} />
      )}
      <QrCodeCard tagCode={tag.code} />
      <View style={styles.summary}>
        <AppText variant="titleMedium">
          {tag.vehicleNumber === null
            ? categoryName
            : `${categoryName} · ${formatVehicleNumber(tag.vehicleNumber)}`}
        </AppText>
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
  const tagList = useLiveList(
    useCallback((scope: OwnerScope) => getTagSource(scope, tagId), [tagId]),
  );
  const [tag] = tagList.items;

  if (!tag) {
    return (
      <ScreenFrame title={t('tags.detailTitle')}>
        {tagList.status === 'ready' ? (
          <EmptyState icon="qrcode-remove" title={t('tags.deleted')} body={t('errors.notFound')} />
        ) : (
          <PendingListState list={tagList} />
        )}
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
