import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertPrompts } from './AlertPrompts';
import { useLocalNotifications } from './useLocalNotifications';
import { useNotificationPresses } from './useNotificationPresses';
import { usePushTokenRegistration } from './usePushTokenRegistration';

/** Everything about alerts that runs outside the Alerts tab while an owner is signed in. */
export function AlertCoordinator(): ReactElement | null {
  usePushTokenRegistration();
  useLocalNotifications();
  useNotificationPresses();
  // A prompt waits for the tabs, so that it interrupts no form and meets no other dialog.
  return useIsFocused() ? <AlertPrompts /> : null;
}
