import { setImmediate } from 'node:timers/promises';
import { removeVaultFiles, writeTemporaryPdf } from '@/services/vault/temporaryFiles';
import { createFakeFilePicker } from '../../fakes/device/createFakeFilePicker';
import { createFakeFileSystem } from '../../fakes/device/createFakeFileSystem';

test('the launch clean-up removes every copy of an interrupted import or viewer', async () => {
  const fileSystem = createFakeFileSystem();
  const picker = createFakeFilePicker(fileSystem);
  const options = { maxSidePixels: 100, qualityPercent: 80, keepsMetadata: false };
  await picker.pickPhoto('camera');
  await picker.convertToJpeg((await picker.pickPhoto('gallery'))!, options);
  await picker.copyToCache((await picker.pickPdf())!.uri);
  await writeTemporaryPdf(fileSystem, '').pathPromise;
  expect(fileSystem.files.size).toBe(6);

  await removeVaultFiles(fileSystem);

  expect([...fileSystem.files.keys()]).toEqual([]);
});

test('the launch clean-up keeps the files of other features', async () => {
  const fileSystem = createFakeFileSystem();
  const paths = ['/cache/shared/tag.pdf', '/cache/http-cache/journal', '/tmp/socket.lock'];
  for (const path of paths) fileSystem.files.set(path, '');

  await removeVaultFiles(fileSystem);

  expect([...fileSystem.files.keys()]).toEqual(paths);
});

test('the clean-up works when the cache and temporary directories are one, as on Android', async () => {
  const fileSystem = { ...createFakeFileSystem(), temporaryDirectory: '/cache' };
  await writeTemporaryPdf(fileSystem, '').pathPromise;

  await removeVaultFiles(fileSystem);

  expect(fileSystem.files.size).toBe(0);
});

test('a PDF that is closed while it is being written leaves no file', async () => {
  const fileSystem = createFakeFileSystem();
  fileSystem.writeBase64 = async (path, base64) => {
    await setImmediate();
    fileSystem.files.set(path, base64);
  };
  const pdf = writeTemporaryPdf(fileSystem, '');

  await Promise.all([pdf.remove(), pdf.pathPromise]);

  expect(fileSystem.files.size).toBe(0);
});

test('a write that fails part-way leaves no file', async () => {
  const fileSystem = createFakeFileSystem();
  fileSystem.writeBase64 = (path) => {
    fileSystem.files.set(path, '');
    return Promise.reject(new Error('ENOSPC'));
  };

  await writeTemporaryPdf(fileSystem, '').remove();

  expect(fileSystem.files.size).toBe(0);
});

test('removing one PDF keeps the file of the viewer that replaced it', async () => {
  const fileSystem = createFakeFileSystem();
  const closedPdf = writeTemporaryPdf(fileSystem, '');
  const openPdf = writeTemporaryPdf(fileSystem, '');

  await closedPdf.remove();

  expect([...fileSystem.files.keys()]).toEqual([await openPdf.pathPromise]);
});
