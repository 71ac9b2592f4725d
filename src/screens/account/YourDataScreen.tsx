import { clearHistoryContract } from '@dastak/domain/account/contracts';
import { COUNTED_COLLECTIONS, type CollectionName } from '@dastak/domain/account/inventory';
import {
  DATA_PROMISE,
  RECIPIENT_NAMES,
  RECIPIENT_TEXTS,
  type RecipientName,
} from '@dastak/domain/account/privacyTexts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ActionButton';
import { ConfirmDialog } from '@/components/AppDialog';
import type { IconName } from '@/components/AppIcon';
import { Card, Section } from '@/components/Card';
import { InlineNotice } from '@/components/InlineNotice';
import { ListRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useLanguage, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { useLiveList } from '@/hooks/useLiveList';
import { usePrivacyPage } from '@/hooks/usePrivacyPage';
import type { ScreenProps } from '@/navigation/routes';
import { getDataSummarySource } from '@/services/firebase/accountRepository';
import { callFunction } from '@/services/firebase/callFunction';
import { CollectionDialog } from './CollectionDialog';
import { CountRow } from './CountRow';
import { StatementPanel } from './StatementPanel';
import { useDataDownload } from './useDataDownload';

const RECIPIENT_ICONS: Record<RecipientName, IconName> = {
  sms: 'message-text-outline',
  whatsapp: 'whatsapp',
  carrier: 'phone-outline',
  courier: 'truck-outline',
  crashReports: 'bug-outline',
  scanner: 'qrcode-scan',
  hosting: 'server-outline',
};

function ClearHistoryCard({ onCleared }: { onCleared: () => void }): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showNotice = useShowNotice();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useAction(async () => {
    await callFunction(scope, clearHistoryContract, {}).finally(() => setIsConfirming(false));
    onCleared();
    showNotice({ tone: 'success', text: t('account.cleared') });
  });
  return (
    <>
      <Card>
        <ListRow
          icon="broom"
          title={t('account.clearHistory')}
          subtitle={t('account.clearHistoryHint')}
          isDisabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmDialog
          title={t('account.clearTitle')}
          body={t('account.clearBody')}
          confirmLabel={t('account.clear')}
          isBusy={clearing.isBusy}
          onConfirm={clearing.start}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function RecipientSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section title={t('account.recipientsTitle')}>
      <Card>
        {RECIPIENT_NAMES.map((name) => (
          <ListRow
            key={name}
            hasLongSubtitle
            icon={RECIPIENT_ICONS[name]}
            title={RECIPIENT_TEXTS[name].title[language]}
            subtitle={RECIPIENT_TEXTS[name].body[language]}
          />
        ))}
      </Card>
    </Section>
  );
}

function QuestionSection({ grievanceContact }: { grievanceContact?: string }): ReactElement {
  const { t } = useTranslation();
  const { device } = useOwnerScope();
  const showNotice = useShowNotice();
  const openPrivacyPage = usePrivacyPage();

  function composeEmail(address: string): void {
    device.links.open(`mailto:${address}`).catch(() => {
      device.copyText(address);
      showNotice({ tone: 'success', text: t('account.contactCopied') });
    });
  }

  return (
    <Section title={t('account.questionsTitle')}>
      <Card>
        <ListRow
          icon="text-box-outline"
          title={t('account.privacyPage')}
          onPress={openPrivacyPage}
        />
        {grievanceContact !== undefined && (
          <ListRow
            icon="email-outline"
            title={t('account.grievanceContact')}
            subtitle={grievanceContact}
            trailing={null}
            onPress={() => composeEmail(grievanceContact)}
          />
        )}
      </Card>
    </Section>
  );
}

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const summaries = useLiveList(getDataSummarySource);
  const [summary] = summaries.items;
  const download = useDataDownload();
  const [selectedName, setSelectedName] = useState<CollectionName | null>(null);

  return (
    <ScreenFrame
      title={t('account.title')}
      offlineHint={t('account.offlineHint')}
      footer={
        <ActionButton
          variant="outlined"
          icon="download"
          label={t('account.download')}
          isBusy={download.isBusy}
          isDisabled={isOffline}
          onPress={download.start}
        />
      }
    >
      <ScrollContent>
        <StatementPanel
          tone="primary"
          icon="shield-lock-outline"
          title={DATA_PROMISE.title[language]}
          body={DATA_PROMISE.body[language]}
        />
        <Section title={t('account.keptTitle')}>
          {summaries.status === 'failed' && (
            <InlineNotice
              tone="warning"
              text={t('account.countsUnavailable')}
              action={{ label: t('common.retry'), onPress: summaries.retry }}
            />
          )}
          <Card>
            {COUNTED_COLLECTIONS.map((name) => (
              <CountRow
                key={name}
                name={name}
                count={summary?.counts[name]}
                onPress={() => setSelectedName(name)}
              />
            ))}
          </Card>
        </Section>
        <ClearHistoryCard onCleared={summaries.retry} />
        <ActionButton
          variant="destructive"
          label={t('account.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <RecipientSection />
        <QuestionSection grievanceContact={summary?.grievanceContact} />
      </ScrollContent>
      {selectedName && (
        <CollectionDialog name={selectedName} onDismiss={() => setSelectedName(null)} />
      )}
    </ScreenFrame>
  );
}
