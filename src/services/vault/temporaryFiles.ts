import { v4 as generateUuid } from 'uuid';
import type { FileSystem } from '../device/vault/VaultDevice';

const VIEWER_FILE_PREFIX = 'vault-';

/**
 * The names that the libraries give their copies. Matching names, not returned paths, also finds
 * the copies of an import that failed or whose process was killed.
 */
const IMPORT_COPY_PATTERNS = [
  // react-native-image-picker on Android.
  /^rn_image_picker_lib_temp_/,
  // The resizer's file, the document picker's directory, and react-native-image-picker on iOS.
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.\w+)?$/i,
  // The directory into which iOS imports a picked document.
  /-Inbox$/,
];

function isImportCopy(name: string): boolean {
  return IMPORT_COPY_PATTERNS.some((pattern) => pattern.test(name));
}

async function removeMatchingEntries(
  fileSystem: FileSystem,
  isMatch: (name: string) => boolean,
): Promise<void> {
  const directories = new Set([fileSystem.cacheDirectory, fileSystem.temporaryDirectory]);
  await Promise.all(
    [...directories].map(async (directory) => {
      const names = (await fileSystem.listNames(directory)).filter(isMatch);
      await Promise.all(names.map((name) => fileSystem.remove(`${directory}/${name}`)));
    }),
  );
}

export function removeImportCopies(fileSystem: FileSystem): Promise<void> {
  return removeMatchingEntries(fileSystem, isImportCopy);
}

/** Call at launch: removes every file that a killed process left behind. */
export function removeVaultFiles(fileSystem: FileSystem): Promise<void> {
  return removeMatchingEntries(
    fileSystem,
    (name) => isImportCopy(name) || name.startsWith(VIEWER_FILE_PREFIX),
  );
}

export interface TemporaryPdf {
  /** Resolves with the path when the file is complete. */
  pathPromise: Promise<string>;
  /** Waits for the write to settle, so an early call cannot leave the file behind. */
  remove: () => Promise<void>;
}

export function writeTemporaryPdf(fileSystem: FileSystem, base64: string): TemporaryPdf {
  const fileName = `${VIEWER_FILE_PREFIX}${generateUuid()}.pdf`;
  const path = `${fileSystem.cacheDirectory}/${fileName}`;
  const pathPromise = fileSystem.writeBase64(path, base64).then(() => path);
  return {
    pathPromise,
    async remove() {
      await Promise.allSettled([pathPromise]);
      await removeMatchingEntries(fileSystem, (name) => name === fileName);
    },
  };
}
