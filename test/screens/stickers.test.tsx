import { buildScanUrl } from '@dastak/domain/tags/tagCode';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { CameraAccess } from '@/services/device/sticker/StickerDevice';
import { FUNCTIONS_URL } from '../../dev/addresses';
import { createFakeDevice, type FakeDevice } from '../fakes/device/createFakeDevice';
import { enterText, press, renderApp } from '../support/app/renderApp';
import { dependencies, seed, seedSticker } from '../support/app/server';

/** The number of reads that the camera reports in 5 s. */
const READ_COUNT = 17;

let fetchSpy: jest.SpyInstance;
beforeEach(() => {
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});
afterEach(() => fetchSpy.mockRestore());

function countRequests(functionName: string) {
  return fetchSpy.mock.calls.filter(([url]) => url === `${FUNCTIONS_URL}/${functionName}`).length;
}

async function openLinkSticker(access: CameraAccess = 'granted') {
  const device = createFakeDevice();
  device.camera.access = access;
  device.playHaptic = jest.fn();
  await renderApp({ owner: await seed.seedOwner(dependencies), device });
  await press(/Link a sticker/);
  if (access === 'granted') await screen.findByLabelText('Camera view');
  return device;
}

function holdInView({ camera }: FakeDevice, content: string) {
  for (let index = 0; index < READ_COUNT; index++) act(() => camera.props?.onRead(content));
}

test('a UPI code held in view is refused once', async () => {
  const device = await openLinkSticker();
  holdInView(device, 'upi://pay?pa=shop@bank');
  await screen.findByText('This is not a Dastak sticker.');
  expect(
    jest.mocked(device.playHaptic).mock.calls.filter(([kind]) => kind === 'error'),
  ).toHaveLength(1);
});

test('a sticker held in view after a UPI code is claimed exactly once', async () => {
  const device = await openLinkSticker();
  holdInView(device, 'upi://pay?pa=shop@bank');
  holdInView(device, buildScanUrl(FUNCTIONS_URL, await seedSticker(dependencies)));
  await enterText('Label', 'Bruno');
  await press('Link sticker');
  await screen.findByText('Share or print');
  expect([countRequests('checkSticker'), countRequests('claimSticker')]).toEqual([1, 1]);
});

test('a refused sticker that stays in view is checked again only after "Try again"', async () => {
  const device = await openLinkSticker();
  const scanUrl = buildScanUrl(FUNCTIONS_URL, '00000000');
  holdInView(device, scanUrl);
  await screen.findByText(/We do not know this code/);
  holdInView(device, scanUrl);
  await press('Try again');
  holdInView(device, scanUrl);
  await screen.findByText(/We do not know this code/);
  expect(countRequests('checkSticker')).toBe(2);
});

test('the torch button turns the torch on', async () => {
  const { camera } = await openLinkSticker();
  await press('Turn on torch');
  expect(camera.props?.isTorchOn).toBe(true);
});

test('a camera failure offers typing', async () => {
  const { camera } = await openLinkSticker();
  act(() => camera.props?.onError());
  expect(await screen.findByLabelText('Sticker code')).toBeOnTheScreen();
});

test('a blocked camera offers the system settings', async () => {
  const { openedUrls } = await openLinkSticker('blocked');
  await press('Open settings');
  await waitFor(() => expect(openedUrls).toEqual(['app-settings:']));
});

test('the scanner opens when the app resumes with camera access', async () => {
  const { camera, foreground } = await openLinkSticker('blocked');
  await screen.findByLabelText('Sticker code');
  camera.access = 'granted';
  act(() => foreground.setInForeground(true));
  expect(await screen.findByLabelText('Camera view')).toBeOnTheScreen();
});
