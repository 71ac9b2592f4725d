import type { NotificationDevice } from '@/services/device/notification/NotificationDevice';

export function createFakeNotificationDevice(): NotificationDevice {
  return {};
}
