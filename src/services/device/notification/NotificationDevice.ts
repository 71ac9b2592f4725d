import type { StoreApi } from 'zustand';

export type NotificationPermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface NotificationPermissionState {
  /** Null until the system has been queried. */
  status: NotificationPermissionStatus | null;
}

export type NotificationImportance = 'high' | 'low';

/** The document that a notification is about. */
export interface NotificationSubject {
  kind: 'scanEvent' | 'callRecord';
  id: string;
}

export interface LocalNotification {
  subject: NotificationSubject;
  title: string;
  body: string;
  importance: NotificationImportance;
  /** The name of the importance's channel in Android's settings. */
  channelName: string;
}

export interface NotificationCenter {
  /** Follows the system setting, also when it changes while the app is in the background. */
  permissionStore: StoreApi<NotificationPermissionState>;
  /** Shows the system's permission dialog and updates `permissionStore`. */
  requestPermission: () => Promise<void>;
  display: (notification: LocalNotification) => Promise<void>;
  cancel: (subjectId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Also reports the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses: (listener: (subject: NotificationSubject) => void) => () => void;
}

export interface PushTokenProvider {
  getToken: () => Promise<string>;
}

export interface NotificationDevice {
  notifications: NotificationCenter;
  /** Absent on a phone, because the product has no push vendor. */
  pushTokenProvider?: PushTokenProvider;
}
