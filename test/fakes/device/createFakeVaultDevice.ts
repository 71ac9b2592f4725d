import { createStore } from 'zustand';
import type { ForegroundMonitor, VaultDevice } from '@/services/device/vault/VaultDevice';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFileSystem, type FakeFileSystem } from './createFakeFileSystem';
import { createFakePdfView, FakeDatePicker } from './fakeVaultViews';

type FakeForeground = ForegroundMonitor & { setInForeground: (isInForeground: boolean) => void };

interface FakeVaultDevice extends VaultDevice {
  vault: VaultDevice['vault'] & {
    fileSystem: FakeFileSystem;
    filePicker: FakeFilePicker;
    foreground: FakeForeground;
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

export function createFakeVaultDevice(): FakeVaultDevice {
  const fileSystem = createFakeFileSystem();
  return {
    vault: {
      fileSystem,
      filePicker: createFakeFilePicker(fileSystem),
      foreground: createFakeForeground(),
      PdfView: createFakePdfView(fileSystem),
      DatePicker: FakeDatePicker,
    },
  };
}
