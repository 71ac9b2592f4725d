import { LIGHT_PALETTE } from '@dastak/domain/palette';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationCenter,
  NotificationDevice,
  NotificationSubject,
} from './NotificationDevice';
import { createNotifeePermission } from './notifeePermission';

/** Android keeps the owner's settings by channel id, so an id never changes. */
const IMPORTANCE_OPTIONS = {
  high: {
    channel: { id: 'messagesAndCalls', importance: AndroidImportance.HIGH, sound: 'default' },
    ios: { interruptionLevel: 'active', sound: 'default' },
  },
  low: {
    channel: { id: 'scans', importance: AndroidImportance.LOW },
    ios: { interruptionLevel: 'passive' },
  },
} as const;

/** On Android, Notifee parses a title and a body as HTML. */
function encodeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

async function displayNotification(notification: LocalNotification): Promise<void> {
  const { channel, ios } = IMPORTANCE_OPTIONS[notification.importance];
  const body = encodeText(notification.body);
  // For an existing channel this updates the name, which follows the owner's language.
  await notifee.createChannel({ ...channel, name: notification.channelName });
  await notifee.displayNotification({
    id: notification.subject.id,
    data: { kind: notification.subject.kind },
    title: encodeText(notification.title),
    body,
    ios,
    android: {
      channelId: channel.id,
      importance: channel.importance,
      smallIcon: 'ic_notification',
      color: LIGHT_PALETTE.primary,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
    },
  });
}

/** Registers Notifee's handlers, which must exist before the app renders. */
function createPressSubscription(): NotificationCenter['subscribeToPresses'] {
  let listener: ((subject: NotificationSubject) => void) | null = null;
  let pendingSubject: NotificationSubject | null = null;

  function reportPress(notification: Notification | undefined): void {
    if (notification?.id === undefined) return;
    const kind = notification.data?.kind === 'callRecord' ? 'callRecord' : 'scanEvent';
    if (listener) listener({ kind, id: notification.id });
    else pendingSubject = { kind, id: notification.id };
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return (nextListener) => {
    listener = nextListener;
    if (pendingSubject) nextListener(pendingSubject);
    pendingSubject = null;
    // iOS reports the launching press as a foreground event.
    if (Platform.OS === 'android')
      void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));
    return () => {
      listener = null;
    };
  };
}

export function createNativeNotificationDevice(): NotificationDevice {
  return {
    notifications: {
      ...createNotifeePermission(),
      display: displayNotification,
      cancel: (subjectId) => notifee.cancelNotification(subjectId),
      cancelAll: () => notifee.cancelAllNotifications(),
      subscribeToPresses: createPressSubscription(),
    },
  };
}
