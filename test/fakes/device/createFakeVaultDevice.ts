import type { VaultDevice } from '@/services/device/vault/VaultDevice';
import { createFakeFilePicker, type FakeFilePicker } from './createFakeFilePicker';
import { createFakeFileSystem, type FakeFileSystem } from './createFakeFileSystem';
import { createFakePdfView, FakeDatePicker } from './fakeVaultViews';

interface FakeVaultDevice extends VaultDevice {
  vault: VaultDevice['vault'] & {
    fileSystem: FakeFileSystem;
    filePicker: FakeFilePicker;
  };
}

export function createFakeVaultDevice(): FakeVaultDevice {
  const fileSystem = createFakeFileSystem();
  return {
    vault: {
      fileSystem,
      filePicker: createFakeFilePicker(fileSystem),
      PdfView: createFakePdfView(fileSystem),
      DatePicker: FakeDatePicker,
    },
  };
}
