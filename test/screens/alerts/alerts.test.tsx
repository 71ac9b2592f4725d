import { MINUTE_MS } from '@dastak/domain/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { signOut } from 'firebase/auth';
import type { NotificationPermissionStatus } from '@/services/device/notification/NotificationDevice';
import { createFakeDevice } from '../../fakes/device/createFakeDevice';
import { closeApps, openTab, press, renderApp } from '../../support/app/renderApp';
import { dependencies, seed } from '../../support/app/server';
import { openAlerts, seedOwnerWithTag, waitForOwnerFields } from '../../support/app/alerts';
import { signIn } from '../../support/app/signIn';

function createDeviceWithPermission(status: NotificationPermissionStatus) {
  const device = createFakeDevice();
  device.notifications.permissionStore.setState({ status });
  return device;
}

/** Opens the Alerts tab of an owner who has one event. */
async function openAlertsWith(overrides: Parameters<typeof seed.seedScanEvent>[2]) {
  const { owner, tag } = await seedOwnerWithTag();
  await seed.seedScanEvent(dependencies, tag, overrides);
  return { tag, ...(await openAlerts(owner)) };
}

describe('list', () => {
  test('alerts are listed newest first, under their day', async () => {
    const at = seed.getTimeBefore(dependencies, Date.now() - subDays(Date.now(), 1).getTime());
    const { tag } = await openAlertsWith({ message: 'Older', at });
    await seed.seedScanEvent(dependencies, tag, { message: 'Newer' });

    await screen.findByText('Newer');
    const texts = screen.getAllByText(/^(Today|Yesterday|Newer|Older)$/);
    expect(texts.map(({ children }) => children[0])).toEqual([
      'Today',
      'Newer',
      'Yesterday',
      'Older',
    ]);
  });

  test('a message is shown as typed', async () => {
    const message = '<b>Car</b> & "co"\nLights on';
    await openAlertsWith({ message });
    expect(await screen.findByText(message, { normalizer: (text) => text })).toBeOnTheScreen();
  });

  test('a tap marks an alert read and clears the badge', async () => {
    await openAlertsWith({ presetKey: 'lightsOn' });
    await screen.findByRole('tab', { name: 'Alerts, 1 unread' });
    await press(/^Unread, White Swift, Your lights are on/);
    expect(await screen.findByLabelText('Alerts')).toBeOnTheScreen();
  });

  test('"Read all" clears the badge', async () => {
    const { tag } = await openAlertsWith({});
    await seed.seedScanEvent(dependencies, tag);
    await screen.findByRole('tab', { name: 'Alerts, 2 unread' });
    await press('Read all');
    expect(await screen.findByLabelText('Alerts')).toBeOnTheScreen();
  });

  test('without a map app, the coordinates are shown', async () => {
    const { device } = await openAlertsWith({ message: 'Here', lat: 12.97, lng: 77.59 });
    jest.spyOn(device.links, 'open').mockRejectedValue(new Error('No handler'));
    await press('Approx. location');
    expect(await screen.findByText(/near 12.97, 77.59/)).toBeOnTheScreen();
  });
});

describe('replies', () => {
  test("Reply is absent once the finder's link has expired", async () => {
    await openAlertsWith({ message: 'Late', at: seed.getTimeBefore(dependencies, 61 * MINUTE_MS) });
    await screen.findByText('Late');
    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  });

  test('Reply is disabled offline', async () => {
    const { setConnected } = await openAlertsWith({ message: 'Lights on' });
    await screen.findByText('Lights on');
    await act(() => setConnected(false));
    expect(screen.getByRole('button', { name: 'Reply' })).toBeDisabled();
  });
});

describe('notifications', () => {
  /** Launches the app and waits until both listeners have had their first snapshot. */
  async function launchListeningApp(changes = {}) {
    const { owner, tag } = await seedOwnerWithTag(changes);
    const app = await renderApp({ owner });
    await openTab('Calls');
    await screen.findByText('No calls yet');
    await openTab('Alerts');
    await screen.findByText('No scans yet');
    return { ...app, tag, notifications: app.device.notifications };
  }

  test('a message and a missed call have high importance, and a scan low', async () => {
    const { tag, notifications } = await launchListeningApp();
    await seed.seedScanEvent(dependencies, tag);
    await seed.seedScanEvent(dependencies, tag, { message: 'Lights on' });
    await seed.seedCallRecord(dependencies, tag, { outcome: 'answered' });
    await seed.seedCallRecord(dependencies, tag, { outcome: 'missed' });

    await waitFor(() =>
      expect(
        notifications.displayed.map(({ body, importance }) => [body, importance]).sort(),
      ).toEqual([
        ['Lights on', 'high'],
        ['Missed call from +91 98••••••21', 'high'],
        ['Someone scanned this tag.', 'low'],
      ]),
    );
  });

  test('none is shown while push is turned off', async () => {
    const { tag, notifications } = await launchListeningApp({ pushEnabled: false });
    await seed.seedScanEvent(dependencies, tag, { message: 'Lights on' });
    await screen.findByText('Lights on');
    expect(notifications.displayed).toEqual([]);
  });

  test('signing out cancels them', async () => {
    const { tag, notifications, firebase } = await launchListeningApp();
    await seed.seedScanEvent(dependencies, tag, { message: 'Lights on' });
    await waitFor(() => expect(notifications.displayed).toHaveLength(1));
    await signOut(firebase.auth);
    await waitFor(() => expect(notifications.displayed).toEqual([]));
  });

  test('a press opens its alert, from any screen', async () => {
    const { owner, tag } = await seedOwnerWithTag();
    const id = await seed.seedScanEvent(dependencies, tag, { message: 'Pressed' });
    await seed.seedScanEvent(dependencies, tag, { message: 'Newer' });
    const { device } = await renderApp({ owner });
    await press(/White Swift/);
    act(() => device.notifications.press({ kind: 'scanEvent', id }));

    await screen.findByText(/From your notification/);
    expect(screen.getAllByText(/^(Pressed|Newer)$/)[0]).toHaveTextContent('Pressed');
    expect(await screen.findByRole('tab', { name: 'Alerts, 1 unread' })).toBeSelected();
  });

  test('a press on a missed call opens Calls', async () => {
    const { notifications } = await launchListeningApp();
    act(() => notifications.press({ kind: 'callRecord', id: 'record' }));
    expect(await screen.findByRole('tab', { name: 'Calls' })).toBeSelected();
  });
});

describe('permission and opt-in', () => {
  test('WhatsApp is offered after a sign-in with a code', async () => {
    const owner = await seed.seedOwner(dependencies);
    await renderApp();
    await signIn(owner.phone);
    await press('Turn on WhatsApp');
    await waitForOwnerFields(owner, { whatsappOptIn: true });
  });

  test('permission is requested after the first tag', async () => {
    const owner = await seed.seedOwner(dependencies);
    const { device } = await renderApp({
      owner,
      device: createDeviceWithPermission('undetermined'),
    });
    await screen.findByText('No tags yet');
    expect(screen.queryByText('Turn on notifications?')).toBeNull();

    await seed.seedTag(dependencies, owner);
    await press('Turn on notifications');
    await waitForOwnerFields(owner, { pushToken: device.pushToken });
  });

  test('after "Not now", the next launch asks only on the Alerts tab', async () => {
    const { owner } = await seedOwnerWithTag();
    const device = createDeviceWithPermission('undetermined');
    await renderApp({ owner, device });
    await press('Not now');
    await closeApps();

    await openAlerts(owner, device);
    await screen.findByText('Notifications are off');
    expect(screen.queryByText('Turn on notifications?')).toBeNull();
  });

  test('a denial clears the push token', async () => {
    const { owner } = await seedOwnerWithTag({ pushToken: 'previous' });
    await renderApp({ owner, device: createDeviceWithPermission('denied') });
    await waitForOwnerFields(owner, { pushToken: null });
  });

  test('after a denial, a banner explains "WhatsApp only" and offers the opt-in', async () => {
    const { owner } = await seedOwnerWithTag();
    await openAlerts(owner, createDeviceWithPermission('denied'));
    await screen.findByText(/Alerts will use WhatsApp only/);
    await press('Turn on WhatsApp');
    await waitForOwnerFields(owner, { whatsappOptIn: true });
  });

  test("after the opt-in, the banner leads to the system's settings", async () => {
    const { owner } = await seedOwnerWithTag({ whatsappOptIn: true });
    const { device } = await openAlerts(owner, createDeviceWithPermission('denied'));
    await press('Open settings');
    await waitFor(() => expect(device.openedUrls).toEqual(['app-settings:']));
  });
});
