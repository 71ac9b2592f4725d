import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand';
import type {
  NotificationCenter,
  NotificationPermissionState,
  NotificationPermissionStatus,
} from './NotificationDevice';

const REQUESTED_KEY = 'permissionRequested';

export function createNotifeePermission(): Pick<
  NotificationCenter,
  'permissionStore' | 'requestPermission'
> {
  const storage = createAsyncStorage('notifications');
  const permissionStore = createStore<NotificationPermissionState>(() => ({ status: null }));

  async function readStatus(): Promise<NotificationPermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android reports DENIED before the first request too.
    const isBeforeFirstRequest =
      Platform.OS === 'android' && (await storage.getItem(REQUESTED_KEY)) === null;
    return isBeforeFirstRequest ? 'undetermined' : 'denied';
  }

  async function refreshStatus(): Promise<void> {
    permissionStore.setState({ status: await readStatus() });
  }

  void refreshStatus();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshStatus();
  });

  return {
    permissionStore,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(REQUESTED_KEY, 'true');
      await refreshStatus();
    },
  };
}
