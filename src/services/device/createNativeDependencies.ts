import { LANGUAGES } from '@dastak/domain/language';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { getReactNativePersistence } from 'firebase/auth';
import { AppState, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { findBestLanguageTag } from 'react-native-localize';
import { createNativeCrashDevice } from './crash/createNativeCrashDevice';
import type { Device } from './Device';
import { keychainStorage } from './keychainStorage';
import { createNativeNotificationDevice } from './notification/createNativeNotificationDevice';
import { clearSharedFiles, shareFile } from './shareFile';
import { createNativeStickerDevice } from './sticker/createNativeStickerDevice';
import { createNativeVaultDevice } from './vault/createNativeVaultDevice';

const HAPTIC_TYPES = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNativeDependencies(): Device {
  // NetInfo's reachability check requests a third-party URL; Firestore's own state replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    authPersistence: getReactNativePersistence(keychainStorage),
    storage: createAsyncStorage('dastak'),
    network: {
      subscribe: (listener) =>
        NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    },
    foreground: {
      isInForeground: () => AppState.currentState === 'active',
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
      },
    },
    getPreferredLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    playHaptic: (kind) => trigger(HAPTIC_TYPES[kind]),
    copyText: (text) => Clipboard.setString(text),
    links: { open: (url) => Linking.openURL(url), openAppSettings: () => Linking.openSettings() },
    sharing: { clearSharedFiles, shareFile },
    ...createNativeCrashDevice(),
    ...createNativeNotificationDevice(),
    ...createNativeStickerDevice(),
    ...createNativeVaultDevice(),
  };
}
