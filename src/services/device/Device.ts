import type { Language } from '@dastak/domain/language';
import type { Persistence } from 'firebase/auth';
import type { CrashDevice } from './crash/CrashDevice';
import type { NotificationDevice } from './notification/NotificationDevice';
import type { StickerDevice } from './sticker/StickerDevice';
import type { VaultDevice } from './vault/VaultDevice';

export type HapticKind = 'tap' | 'success' | 'error';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
  removeMany: (keys: string[]) => Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export interface ForegroundMonitor {
  /** False in the background, and on iOS also in the app switcher. */
  isInForeground: () => boolean;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

interface CoreDevice {
  /** Where Firebase Authentication keeps the session. */
  authPersistence: Persistence;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  getPreferredLanguage: () => Language;
  playHaptic: (kind: HapticKind) => void;
  copyText: (text: string) => void;
  /** `open` rejects when no installed app handles the URL. */
  links: { open: (url: string) => Promise<void>; openAppSettings: () => Promise<void> };
  /** `shareFile` opens the system share sheet, and also resolves when the owner cancels it. */
  sharing: {
    shareFile: (file: SharedFile) => Promise<void>;
    clearSharedFiles: () => Promise<void>;
  };
}

/** Every capability that needs native code. An entry point supplies it. */
export type Device = CoreDevice & CrashDevice & NotificationDevice & StickerDevice & VaultDevice;
