import {
  buildCallAlert,
  buildScanAlert,
  getNotificationText,
  isUnansweredByOwner,
  type Alert,
} from '@dastak/domain/alerts/alert';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwner, useOwnerScope, useSessionStore } from '@/hooks/useAppContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { NotificationSubject } from '@/services/device/notification/NotificationDevice';
import { getAlertListSource } from '@/services/firebase/alertRepository';
import { getCallListSource } from '@/services/firebase/callRepository';
import { subscribeToNewItems } from '@/services/firebase/subscribeToNewItems';

/** Shows a notification for each alert that arrives while the app runs, until it has been read. */
export function useLocalNotifications(): void {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const store = useSessionStore();
  const { status } = useNotificationPermission();
  const isEnabled = useOwner()?.pushEnabled === true && status === 'granted';
  const { notifications, crashReporter } = scope.device;

  const displayAlert = useEffectEvent((subject: NotificationSubject, alert: Alert) => {
    if (!isEnabled) return;
    const importance = alert.kind === 'scan' ? 'low' : 'high';
    const channelName = t(`alerts.channelNames.${importance}`);
    notifications
      .display({ subject, importance, channelName, ...getNotificationText(alert) })
      .catch(crashReporter.report);
  });

  useEffect(() => {
    const observer = {
      onRemoved: (id: string) => void notifications.cancel(id).catch(crashReporter.report),
      // The tab that lists the same query shows its failure.
      onError: () => undefined,
    };
    const unsubscribers = [
      subscribeToNewItems(getAlertListSource(scope), {
        ...observer,
        getTime: (event) => event.at,
        isRelevant: (event) => !event.read,
        onAdded: (event) =>
          displayAlert(
            { kind: 'scanEvent', id: event.id },
            buildScanAlert(event, store.getState().language),
          ),
      }),
      subscribeToNewItems(getCallListSource(scope), {
        ...observer,
        getTime: (record) => record.startedAt,
        isRelevant: isUnansweredByOwner,
        onAdded: (record) =>
          displayAlert(
            { kind: 'callRecord', id: record.id },
            buildCallAlert(record, store.getState().language),
          ),
      }),
      // Not the effect's clean-up, which also runs when Android destroys the activity.
      store.subscribe(({ ownerId }) => {
        if (ownerId !== scope.ownerId) notifications.cancelAll().catch(crashReporter.report);
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [scope, store, notifications, crashReporter]);
}
