import type { Language } from '@dastak/domain/language';
import { inMemoryPersistence } from 'firebase/auth';
import { createStore } from 'zustand';
import type {
  Device,
  ForegroundMonitor,
  KeyValueStorage,
  NetworkMonitor,
  SharedFile,
} from '@/services/device/Device';
import { createFakeCrashDevice } from './createFakeCrashDevice';
import { createFakeNotificationDevice } from './createFakeNotificationDevice';
import { createFakeStickerDevice } from './createFakeStickerDevice';
import { createFakeVaultDevice } from './createFakeVaultDevice';

type FakeNetwork = NetworkMonitor & { setConnected: (isConnected: boolean) => void };

type FakeForeground = ForegroundMonitor & { setInForeground: (isInForeground: boolean) => void };

/** A `Device` that also exposes what the app did with it. */
export type FakeDevice = Device &
  ReturnType<typeof createFakeCrashDevice> &
  ReturnType<typeof createFakeNotificationDevice> &
  ReturnType<typeof createFakeStickerDevice> &
  ReturnType<typeof createFakeVaultDevice> & {
    network: FakeNetwork;
    foreground: FakeForeground;
    storedItems: Map<string, string>;
    openedUrls: string[];
    copiedTexts: string[];
    sharedFiles: SharedFile[];
  };

function createFakeStorage(items: Map<string, string>): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    getAllKeys: () => Promise.resolve([...items.keys()]),
    removeMany: (keys) => Promise.resolve(keys.forEach((key) => items.delete(key))),
  };
}

function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentState = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected) {
      currentState = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

function createFakeForeground(): FakeForeground {
  const store = createStore(() => ({ isInForeground: true }));
  return {
    isInForeground: () => store.getState().isInForeground,
    subscribe: store.subscribe,
    setInForeground: (isInForeground) => store.setState({ isInForeground }),
  };
}

export function createFakeDevice(language: Language = 'en'): FakeDevice {
  const storedItems = new Map<string, string>();
  const openedUrls: string[] = [];
  const copiedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    storedItems,
    openedUrls,
    copiedTexts,
    sharedFiles,
    authPersistence: inMemoryPersistence,
    storage: createFakeStorage(storedItems),
    network: createFakeNetwork(),
    foreground: createFakeForeground(),
    getPreferredLanguage: () => language,
    playHaptic: () => undefined,
    copyText: (text) => void copiedTexts.push(text),
    links: {
      open: (url) => Promise.resolve(void openedUrls.push(url)),
      openAppSettings: () => Promise.resolve(void openedUrls.push('app-settings:')),
    },
    sharing: {
      shareFile: (file) => Promise.resolve(void sharedFiles.push(file)),
      clearSharedFiles: () => Promise.resolve(void sharedFiles.splice(0)),
    },
    ...createFakeCrashDevice(),
    ...createFakeNotificationDevice(),
    ...createFakeStickerDevice(),
    ...createFakeVaultDevice(),
  };
}
