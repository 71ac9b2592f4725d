import { toByteArray } from 'base64-js';
import type { FileSystem } from '@/services/device/vault/VaultDevice';

/** `files` holds base64 contents by path. A directory exists while a file is in it. */
export type FakeFileSystem = FileSystem & { files: Map<string, string> };

export function createFakeFileSystem(): FakeFileSystem {
  const files = new Map<string, string>();

  function listPaths(prefix: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(prefix));
  }

  function readBase64(path: string): Promise<string> {
    const base64 = files.get(path);
    return base64 === undefined
      ? Promise.reject(new Error(`ENOENT: path=${path}`))
      : Promise.resolve(base64);
  }

  return {
    files,
    cacheDirectory: '/cache',
    temporaryDirectory: '/tmp',
    listNames(directory) {
      const names = listPaths(`${directory}/`).map((path) =>
        path.slice(directory.length + 1).replace(/\/.*/, ''),
      );
      return Promise.resolve([...new Set(names)]);
    },
    getSizeBytes: async (path) => toByteArray(await readBase64(path)).length,
    readBase64,
    writeBase64: (path, base64) => Promise.resolve(void files.set(path, base64)),
    remove(path) {
      const paths = files.has(path) ? [path] : listPaths(`${path}/`);
      if (paths.length === 0) return Promise.reject(new Error(`ENOENT: path=${path}`));
      return Promise.resolve(paths.forEach((filePath) => files.delete(filePath)));
    },
  };
}
