import {
  CachesDirectoryPath,
  readdir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFilePicker } from './nativeFilePicker';
import { NativePdfView } from './NativePdfView';
import type { VaultDevice } from './VaultDevice';

export function createNativeVaultDevice(): VaultDevice {
  return {
    vault: {
      fileSystem: {
        cacheDirectory: CachesDirectoryPath,
        // On iOS the constant ends in a slash.
        temporaryDirectory: TemporaryDirectoryPath.replace(/\/$/, ''),
        listNames: readdir,
        getSizeBytes: async (path) => (await stat(path)).size,
        readBase64: (path) => readFile(path, 'base64'),
        writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
        remove: unlink,
      },
      filePicker: nativeFilePicker,
      foreground: {
        isInForeground: () => AppState.currentState === 'active',
        subscribe(listener) {
          const subscription = AppState.addEventListener('change', listener);
          return () => subscription.remove();
        },
      },
      PdfView: NativePdfView,
      DatePicker: NativeDatePicker,
    },
  };
}
