import { MINUTE_MS } from '@dastak/domain/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import { FAKE_PDF_PASSWORD } from '../../fakes/device/fakeVaultViews';
import { closeApps, enterText, press, renderApp } from '../../support/app/renderApp';
import { getMessagesTo } from '../../support/app/server';
import { enterLatestCode } from '../../support/app/signIn';
import { renderDocumentDetail } from '../../support/app/vault';

const PDF = Buffer.from('%PDF-1.7\n%%EOF\n');
const PAGE_CAPTION = 'Page 1 of 1';

afterEach(() => jest.restoreAllMocks());

async function renderViewer(bytes: Buffer) {
  const app = await renderDocumentDetail(bytes);
  await press('Open');
  await enterLatestCode(app.owner);
  return {
    ...app,
    ...app.device.vault,
    foreground: app.device.foreground,
    files: app.device.vault.fileSystem.files,
  };
}

async function renderOpenPdf() {
  const viewer = await renderViewer(PDF);
  await screen.findByText(PAGE_CAPTION);
  expect([...viewer.files.values()]).toEqual([PDF.toString('base64')]);
  return viewer;
}

function advancePhoneClock(durationMs: number) {
  const getRealTime = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + durationMs);
}

test('closing a PDF leaves no file', async () => {
  const { files } = await renderOpenPdf();

  await press('Back');

  await waitFor(() => expect(files.size).toBe(0));
});

test('the file of a PDF that was open when the app was killed is gone after the next launch', async () => {
  const { device, files } = await renderOpenPdf();
  const filesAtKill = [...files];
  await closeApps();
  await waitFor(() => expect(files.size).toBe(0));
  // A killed process runs no clean-up, unlike an unmounted app.
  for (const [path, base64] of filesAtKill) files.set(path, base64);

  await renderApp({ device });

  await waitFor(() => expect(files.size).toBe(0));
});

test('in the background a PDF is hidden and off the disk, and then returns without a code', async () => {
  const { foreground, files } = await renderOpenPdf();

  act(() => foreground.setInForeground(false));
  expect(screen.queryByText(PAGE_CAPTION)).toBeNull();
  await waitFor(() => expect(files.size).toBe(0));
  act(() => foreground.setInForeground(true));

  expect(await screen.findByText(PAGE_CAPTION)).toBeOnTheScreen();
});

test('a closed document reopens without a new code', async () => {
  const { owner } = await renderOpenPdf();
  await press('Back');

  await press('Open');

  await screen.findByText(PAGE_CAPTION);
  expect(await getMessagesTo(owner.phone)).toHaveLength(1);
});

test('the viewer closes after 5 minutes and leaves no file', async () => {
  const { files } = await renderOpenPdf();

  advancePhoneClock(5 * MINUTE_MS);

  expect(await screen.findByText('The document is locked again.')).toBeOnTheScreen();
  await waitFor(() => expect(files.size).toBe(0));
});

test('an unlock that ended in the background does not show the document on return', async () => {
  const { foreground } = await renderViewer(Buffer.from([0xff, 0xd8, 0xff]));
  await screen.findByRole('img', { name: 'PUC certificate' });
  act(() => foreground.setInForeground(false));

  advancePhoneClock(5 * MINUTE_MS);
  act(() => foreground.setInForeground(true));

  expect(screen.queryByRole('img', { name: 'PUC certificate' })).toBeNull();
});

test('a protected PDF opens with its password, after a wrong one', async () => {
  await renderViewer(Buffer.from('%PDF-1.7\n/Encrypt\n%%EOF\n'));
  await enterText('PDF password', 'wrong');
  await press('Open PDF');
  await screen.findByText(/That password is not right/);

  await enterText('PDF password', FAKE_PDF_PASSWORD);
  await press('Open PDF');

  expect(await screen.findByText(PAGE_CAPTION)).toBeOnTheScreen();
});
