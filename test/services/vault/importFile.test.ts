import { MAX_FILE_BYTES } from '@dastak/domain/vault/vaultFile';
import { importFile } from '@/services/vault/importFile';
import { createFakeFilePicker } from '../../fakes/device/createFakeFilePicker';
import { createFakeFileSystem } from '../../fakes/device/createFakeFileSystem';
import { generatePdfBytes } from '../../support/vault';

const HEIC = btoa('\0\0\0\x18ftypheic');
const JPEG_WITH_EXIF = btoa('\xff\xd8\xff\xe1Exif orientation 6, GPS');
const CONVERTED_JPEG = btoa('\xff\xd8\xff\xe0JFIF');

function createImporter() {
  const fileSystem = createFakeFileSystem();
  const filePicker = createFakeFilePicker(fileSystem);
  const report = jest.fn();
  const device = { vault: { fileSystem, filePicker }, crashReporter: { report } };
  return { device, fileSystem, filePicker, selection: filePicker.selection, report };
}

test.each([
  ['HEIC bytes named .jpg', HEIC],
  ['a JPEG with EXIF', JPEG_WITH_EXIF],
])('for %s, only the converted JPEG is imported', async (_name, original) => {
  const { device, selection } = createImporter();
  selection.photo = { original, converted: CONVERTED_JPEG };

  expect(await importFile(device, 'gallery')).toMatchObject({
    contentType: 'image/jpeg',
    base64: CONVERTED_JPEG,
  });
});

test('the conversion drops the metadata, which holds the GPS position', async () => {
  const { device, filePicker } = createImporter();

  await importFile(device, 'camera');

  expect(filePicker.conversions).toMatchObject([{ keepsMetadata: false }]);
});

test('a 20 KB PDF is imported byte for byte', async () => {
  const { device, selection } = createImporter();
  const bytes = generatePdfBytes(20_000);
  selection.pdf = { base64: bytes.toString('base64'), reportedSizeBytes: bytes.length };

  expect(bytes.equals((await importFile(device, 'pdf'))!.bytes)).toBe(true);
});

test.each(['camera', 'gallery', 'pdf'] as const)(
  'an import from %s leaves no file',
  async (source) => {
    const { device, fileSystem } = createImporter();

    await importFile(device, source);

    expect([...fileSystem.files.keys()]).toEqual([]);
  },
);

test.each(['camera', 'pdf'] as const)(
  'cancelling the %s picker imports nothing',
  async (source) => {
    const { device, selection } = createImporter();
    Object.assign(selection, { photo: null, pdf: null });

    expect(await importFile(device, source)).toBeNull();
  },
);

test('a photo that cannot be decoded is refused and leaves no file', async () => {
  const { device, fileSystem, selection } = createImporter();
  selection.photo = { original: HEIC, converted: null };

  await expect(importFile(device, 'gallery')).rejects.toMatchObject({
    code: 'vaultFileUnreadable',
  });
  expect(fileSystem.files.size).toBe(0);
});

test.each([
  ['vaultFileEmpty', ''],
  ['vaultFileTypeUnsupported', btoa('<html>Please sign in</html>')],
])('a file named .pdf is refused with %s and leaves no file', async (code, base64) => {
  const { device, fileSystem, selection } = createImporter();
  selection.pdf = { base64, reportedSizeBytes: null };

  await expect(importFile(device, 'pdf')).rejects.toMatchObject({ code });
  expect(fileSystem.files.size).toBe(0);
});

test('a PDF that reports more than 10 MB is refused before it is copied', async () => {
  const { device, filePicker, selection } = createImporter();
  selection.pdf!.reportedSizeBytes = MAX_FILE_BYTES + 1;
  const copyToCache = jest.spyOn(filePicker, 'copyToCache');

  await expect(importFile(device, 'pdf')).rejects.toMatchObject({ code: 'vaultFileTooLarge' });
  expect(copyToCache).not.toHaveBeenCalled();
});

test('a PDF of unreported size over 10 MB is refused before it is read', async () => {
  const { device, fileSystem } = createImporter();
  jest.spyOn(fileSystem, 'getSizeBytes').mockResolvedValue(MAX_FILE_BYTES + 1);
  const readBase64 = jest.spyOn(fileSystem, 'readBase64');

  await expect(importFile(device, 'pdf')).rejects.toMatchObject({ code: 'vaultFileTooLarge' });
  expect(readBase64).not.toHaveBeenCalledWith(expect.stringMatching(/^\/cache\//));
});

test('a failed clean-up is reported and does not lose the imported file', async () => {
  const { device, fileSystem, report } = createImporter();
  jest.spyOn(fileSystem, 'remove').mockRejectedValue(new Error('EACCES'));

  expect(await importFile(device, 'pdf')).not.toBeNull();
  expect(report).toHaveBeenCalledTimes(1);
});
