import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from './Device';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** The file outlives the share sheet, because the receiving app can read it after the sheet closes. */
export async function shareFile({ fileName, mimeType, base64 }: SharedFile): Promise<void> {
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await mkdir(SHARE_DIRECTORY);
  await writeFile(path, base64, 'base64');
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
}

export async function clearSharedFiles(): Promise<void> {
  // `unlink` is recursive, and rejects when the path does not exist.
  if (await exists(SHARE_DIRECTORY)) await unlink(SHARE_DIRECTORY);
}
