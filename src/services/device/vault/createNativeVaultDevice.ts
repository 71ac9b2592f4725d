import {
  CachesDirectoryPath,
  readdir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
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
      PdfView: NativePdfView,
      DatePicker: NativeDatePicker,
    },
  };
}
