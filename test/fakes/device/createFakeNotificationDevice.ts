import { v4 as generateUuid } from 'uuid';
import { createStore } from 'zustand';
import type {
  LocalNotification,
  NotificationCenter,
  NotificationPermissionState,
  NotificationSubject,
  PushTokenProvider,
} from '@/services/device/notification/NotificationDevice';

interface FakeNotificationCenter extends NotificationCenter {
  /** What the owner chooses in the system's permission dialog. */
  permissionAnswer: 'granted' | 'denied';
  /** One entry per `display` call that has not been cancelled. */
  displayed: LocalNotification[];
  press: (subject: NotificationSubject) => void;
}

interface FakeNotificationDevice {
  notifications: FakeNotificationCenter;
  pushTokenProvider: PushTokenProvider;
  pushToken: string;
}

/** The permission starts as granted; `notifications.permissionStore.setState` changes it. */
export function createFakeNotificationDevice(): FakeNotificationDevice {
  const pushToken = `phone-${generateUuid().slice(0, 8)}`;
  const pressListeners = new Set<(subject: NotificationSubject) => void>();
  const notifications: FakeNotificationCenter = {
    permissionStore: createStore<NotificationPermissionState>(() => ({ status: 'granted' })),
    permissionAnswer: 'granted',
    displayed: [],
    requestPermission() {
      notifications.permissionStore.setState({ status: notifications.permissionAnswer });
      return Promise.resolve();
    },
    display: (notification) => Promise.resolve(void notifications.displayed.push(notification)),
    cancel(subjectId) {
      notifications.displayed = notifications.displayed.filter(
        ({ subject }) => subject.id !== subjectId,
      );
      return Promise.resolve();
    },
    cancelAll() {
      notifications.displayed = [];
      return Promise.resolve();
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => void pressListeners.delete(listener);
    },
    press: (subject) => pressListeners.forEach((listener) => listener(subject)),
  };
  return {
    notifications,
    pushToken,
    pushTokenProvider: { getToken: () => Promise.resolve(pushToken) },
  };
}
