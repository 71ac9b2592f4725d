import { canReply } from '@dastak/domain/alerts/alert';
import { SECOND_MS } from '@dastak/domain/durations';
import type { ReplyKey } from '@dastak/domain/scans/presets';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState } from '@/components/ScreenStates';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope } from '@/hooks/useAppContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useHaptics } from '@/hooks/useHaptics';
import { useLiveList } from '@/hooks/useLiveList';
import type { TabRoutes } from '@/navigation/routes';
import type { WithId } from '@/services/dependencies';
import {
  getAlertListSource,
  markAllAlertsRead,
  saveReply,
} from '@/services/firebase/alertRepository';
import { SPACING } from '@/theme/theme';
import { AlertRow } from './AlertRow';
import { PermissionBanner } from './PermissionBanner';
import { ReplyDialog } from './ReplyDialog';

/** Bounds how long Reply stays on screen after the finder's link has expired. */
const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

export function AlertsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const playHaptic = useHaptics();
  const { formatDay } = useDateFormats();
  const now = useCurrentTime(CLOCK_INTERVAL_MS);
  const list = useLiveList(getAlertListSource);
  const [replyAlertId, setReplyAlertId] = useState<string | null>(null);

  // The alert of a pressed notification is listed first, until the owner leaves the tab.
  const openedAlertId = route.params?.alertId;
  const alerts = [
    ...list.items.filter(({ id }) => id === openedAlertId),
    ...list.items.filter(({ id }) => id !== openedAlertId),
  ];
  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ alertId: undefined })),
    [navigation],
  );

  const markingAllRead = useAction(() => markAllAlertsRead(scope));
  const replying = useAction(
    async (alertId: string, replyKey: ReplyKey) => {
      await saveReply(scope, alertId, replyKey);
      playHaptic('success');
    },
    { allowsConcurrentRuns: true },
  );
  const replyAlert = alerts.find((alert) => alert.id === replyAlertId && canReply(alert, now));

  function getHeading({ id, at }: WithId<ScanEvent>): string {
    const day = formatDay(at);
    return id === openedAlertId ? t('alerts.fromNotification', { day }) : day;
  }

  function renderAlert(alert: WithId<ScanEvent>, index: number): ReactElement {
    const previousAlert = alerts[index - 1];
    const heading = getHeading(alert);
    return (
      <>
        {(!previousAlert || getHeading(previousAlert) !== heading) && (
          <AppText
            role="heading"
            variant="labelLarge"
            color="onSurfaceVariant"
            style={styles.heading}
          >
            {heading}
          </AppText>
        )}
        <AlertRow
          alert={alert}
          onReply={canReply(alert, now) ? () => setReplyAlertId(alert.id) : undefined}
        />
      </>
    );
  }

  const markAllReadAction = {
    label: t('alerts.markAllRead'),
    icon: 'check-all',
    isDisabled: isOffline,
    onPress: markingAllRead.start,
  } as const;

  return (
    <ScreenFrame
      title={t('common.tabs.Alerts')}
      tabIcon="bell-outline"
      offlineHint={t('alerts.offlineHint')}
      action={alerts.some(({ read }) => !read) ? markAllReadAction : undefined}
    >
      <PagedList
        // A new key resets the scroll position, which brings the opened alert into view.
        key={openedAlertId}
        list={{ ...list, items: alerts }}
        layout="rows"
        header={<PermissionBanner isStrip />}
        renderItem={renderAlert}
        emptyState={
          <EmptyState
            icon="bell-ring-outline"
            title={t('alerts.emptyTitle')}
            body={t('alerts.emptyBody')}
          >
            <PermissionBanner />
          </EmptyState>
        }
      />
      {replyAlert && (
        <ReplyDialog
          alert={replyAlert}
          onDismiss={() => setReplyAlertId(null)}
          onSelect={(replyKey) => {
            setReplyAlertId(null);
            replying.start(replyAlert.id, replyKey);
          }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
