import { CachesDirectoryPath, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from './Device';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export async function shareFile({ fileName, mimeType, base64 }: SharedFile): Promise<void> {
  const path = `${SHARE_DIRECTORY}/${fileName}`;
  await mkdir(SHARE_DIRECTORY);
  await writeFile(path, base64, 'base64');
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
}
