import { requestDeletionCodeContract, type DataSummary } from '@dastak/domain/account/contracts';
import { COUNTED_COLLECTIONS, DATA_INVENTORY } from '@dastak/domain/account/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { PendingListState } from '@/components/ScreenStates';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope } from '@/hooks/useAppContext';
import { useLiveList } from '@/hooks/useLiveList';
import type { ScreenProps } from '@/navigation/routes';
import { getDataSummarySource } from '@/services/firebase/accountRepository';
import { callFunction } from '@/services/firebase/callFunction';
import { CountRow } from './CountRow';
import { StatementPanel } from './StatementPanel';
import { useDataDownload } from './useDataDownload';

function ErasedDataSection({ counts }: Pick<DataSummary, 'counts'>): ReactElement {
  const { t } = useTranslation();
  const erasedNames = COUNTED_COLLECTIONS.filter(
    (name) => DATA_INVENTORY[name].retention !== 'anonymized' && counts[name] !== 0,
  );
  return (
    <Section title={t('account.erasedTitle')}>
      <Card>
        <ListRow icon="account-outline" title={t('account.erasedAccount')} />
        {erasedNames.map((name) => (
          <CountRow key={name} name={name} count={counts[name]} />
        ))}
      </Card>
      {counts.orders !== 0 && (
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {t('account.retainedOrders')}
        </AppText>
      )}
    </Section>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const summaries = useLiveList(getDataSummarySource);
  const [summary] = summaries.items;
  const download = useDataDownload();
  const sending = useAction(async () => {
    await callFunction(scope, requestDeletionCodeContract, {});
    navigation.navigate('DeleteAccountCode');
  });

  if (summaries.status !== 'ready' || !summary) {
    return (
      <ScreenFrame title={t('account.deleteTitle')} offlineHint={t('account.offlineHint')}>
        <PendingListState list={summaries} />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      title={t('account.deleteTitle')}
      offlineHint={t('account.offlineHint')}
      footer={
        <ActionButton
          variant="destructive"
          label={t('account.sendCode')}
          isBusy={sending.isBusy}
          // A stored summary can lack an unfinished order, which the owner must see first.
          isDisabled={isOffline || !summaries.isLive}
          onPress={sending.start}
        />
      }
    >
      <ScrollContent>
        <StatementPanel
          tone="error"
          icon="alert-octagon-outline"
          title={t('account.irreversibleTitle')}
          body={t('account.irreversibleBody')}
        />
        {summary.unfinishedOrderCount > 0 && (
          <StatementPanel
            tone="warning"
            icon="truck-outline"
            title={t('account.unfinishedOrders', { orderCount: summary.unfinishedOrderCount })}
            body={t('account.unfinishedOrdersBody')}
          >
            <ActionButton
              variant="outlined"
              label={t('account.viewOrders')}
              onPress={() => navigation.navigate('Orders')}
            />
          </StatementPanel>
        )}
        <ErasedDataSection counts={summary.counts} />
        <ActionButton
          variant="tonal"
          icon="download"
          label={t('account.downloadFirst')}
          isBusy={download.isBusy}
          isDisabled={isOffline}
          onPress={download.start}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
