import { getMessageText } from '@dastak/domain/scans/scanEvent';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card, Panel, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useLanguage } from '@/hooks/useAppContext';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useLiveList } from '@/hooks/useLiveList';
import type { OwnerScope } from '@/services/dependencies';
import { getTagScanSource } from '@/services/firebase/tagRepository';

const RECENT_SCAN_COUNT = 5;

const EMPTY_TEXT_KEYS = {
  ready: 'tags.noScans',
  loading: 'common.loading',
  unavailable: 'common.loadFailedBody',
  failed: 'common.loadFailedBody',
} as const;

export function RecentScans({ tagId }: { tagId: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatRelative } = useDateFormats();
  const getSource = useCallback((scope: OwnerScope) => getTagScanSource(scope, tagId), [tagId]);
  const { items, status } = useLiveList(getSource, RECENT_SCAN_COUNT);

  return (
    <Section title={t('tags.recentScans')}>
      {items.length === 0 ? (
        <Panel>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {t(EMPTY_TEXT_KEYS[status])}
          </AppText>
        </Panel>
      ) : (
        <Card>
          {items.slice(0, RECENT_SCAN_COUNT).map((event) => {
            const message = getMessageText(event, language);
            return (
              <ListRow
                key={event.id}
                icon={message === null ? 'qrcode-scan' : 'message-text-outline'}
                title={message ?? t('tags.scanWithoutMessage')}
                subtitle={formatRelative(event.at)}
              />
            );
          })}
        </Card>
      )}
    </Section>
  );
}
