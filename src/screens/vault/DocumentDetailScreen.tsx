import { deleteVaultDocumentContract } from '@dastak/domain/vault/contracts';
import type { VaultDocument } from '@dastak/domain/vault/vaultDocument';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card, Panel } from '@/components/Card';
import { ConfirmButton } from '@/components/ConfirmButton';
import { ListRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { DeletedState, PendingListState } from '@/components/ScreenStates';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwner, useOwnerScope } from '@/hooks/useAppContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDateFormats } from '@/hooks/useDateFormats';
import { preventLineBreaks } from '@/locales/preventLineBreaks';
import type { ScreenProps } from '@/navigation/routes';
import type { WithId } from '@/services/dependencies';
import { callFunction } from '@/services/firebase/callFunction';
import { SPACING } from '@/theme/theme';
import { DocumentRow } from './DocumentRow';
import { useFileDescription } from './useFileDescription';
import { useVaultAccess } from './useVaultAccess';
import { useVaultDocument } from './useVaultDocument';

interface DocumentProps {
  document: WithId<VaultDocument>;
}

function OpenButton({ document }: DocumentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { unlock, hasPendingCode, sendCode } = useVaultAccess(document.id);
  const opening = useAction(async () => {
    const parameters = { docId: document.id, title: document.title };
    if (unlock) return navigation.navigate('VaultViewer', parameters);
    if (!hasPendingCode) await sendCode();
    navigation.navigate('VaultCode', parameters);
  });
  return (
    <ActionButton
      icon="eye-outline"
      label={t('vault.open')}
      isBusy={opening.isBusy}
      isDisabled={isOffline}
      onPress={opening.start}
    />
  );
}

function AccessPanel({ document }: DocumentProps): ReactElement {
  const { t } = useTranslation();
  const phone = preventLineBreaks(useOwner()?.maskedPhone ?? '');
  const { unlock } = useVaultAccess(document.id);
  return (
    <Panel tone="primary" style={styles.panel}>
      <AppIcon name={unlock ? 'lock-open-variant-outline' : 'shield-lock-outline'} size={48} />
      <AppText role="heading" variant="titleLarge" isCentered>
        {t(unlock ? 'vault.unlockedTitle' : 'vault.lockedTitle')}
      </AppText>
      <AppText variant="bodyMedium" color="onSurfaceVariant" isCentered>
        {unlock ? t('vault.unlockedBody') : t('vault.lockedBody', { phone })}
      </AppText>
    </Panel>
  );
}

function DetailCard({ document }: DocumentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormats();
  return (
    <Card>
      <DocumentRow document={document} />
      <ListRow
        title={useFileDescription(document.contentType, document.sizeBytes)}
        subtitle={t('vault.addedOn', { date: formatDate(document.uploadedAt) })}
      />
    </Card>
  );
}

export function DocumentDetailScreen({
  navigation,
  route,
}: ScreenProps<'DocumentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { docId } = route.params;
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const closeScreen = useCloseScreen();
  const list = useVaultDocument(docId);
  const [document] = list.items;
  const deletion = useAction(async () => {
    await callFunction(scope, deleteVaultDocumentContract, { docId });
    closeScreen(t('vault.deleted'));
  });

  if (!document) {
    const isDeleted = list.status === 'ready';
    return (
      <ScreenFrame title={t('vault.detailTitle')} offlineHint={t('vault.offlineHint')}>
        {!isDeleted && <PendingListState list={list} />}
        {isDeleted && <DeletedState icon="file-remove-outline" title={t('vault.deleted')} />}
      </ScreenFrame>
    );
  }

  const { type, title, expiresOn } = document;
  return (
    <ScreenFrame
      title={t('vault.detailTitle')}
      offlineHint={t('vault.offlineHint')}
      action={{
        label: t('common.edit'),
        icon: 'pencil-outline',
        isLabelHidden: true,
        isDisabled: isOffline,
        onPress: () =>
          navigation.navigate('EditDocument', { docId, details: { type, title, expiresOn } }),
      }}
      footer={<OpenButton document={document} />}
    >
      <ScrollContent>
        <DetailCard document={document} />
        <AccessPanel document={document} />
        <ConfirmButton
          icon="trash-can-outline"
          label={t('common.delete')}
          isBusy={deletion.isBusy}
          isDisabled={isOffline}
          dialog={{
            title: t('vault.deleteTitle', { title }),
            body: t('vault.deleteBody'),
            confirmLabel: t('vault.confirmDelete'),
          }}
          onConfirm={deletion.start}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingVertical: SPACING.lg },
});
