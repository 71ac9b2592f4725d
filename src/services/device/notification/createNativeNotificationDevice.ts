import type { NotificationDevice } from './NotificationDevice';

export function createNativeNotificationDevice(): NotificationDevice {
  return {};
}
