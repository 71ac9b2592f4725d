export type NotificationDevice = object;
