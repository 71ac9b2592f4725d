import { screen, waitFor } from '@testing-library/react-native';
import { openAlerts, seedOwnerWithTag, waitForOwnerFields } from '../support/app/alerts';
import { createFinder } from '../support/app/finder';
import { press } from '../support/app/renderApp';
import { getMessagesTo, setFault } from '../support/app/server';

/** The owner has Alerts open while a finder sends "Lights on" with a location. */
async function sendLightsOn() {
  const { owner, tag } = await seedOwnerWithTag({ whatsappOptIn: true });
  const { device } = await openAlerts(owner);
  await waitForOwnerFields(owner, { pushToken: device.pushToken });
  const finder = createFinder();
  const confirmationPage = await finder.sendMessage(tag.code, {
    message: 'Lights on',
    lat: 12.971599,
    lng: 77.594566,
  });
  return { owner, device, finder, confirmationPage };
}

function waitForMessage(recipient: string, channel: string) {
  return waitFor(async () =>
    expect(await getMessagesTo(recipient)).toContainEqual(
      expect.objectContaining({ channel, text: expect.stringContaining('Lights on') }),
    ),
  );
}

test('check 3: a message with a location is pushed, and Alerts shows both', async () => {
  const { device } = await sendLightsOn();

  await waitForMessage(device.pushToken, 'push');
  expect(await screen.findByText('Lights on')).toBeOnTheScreen();
  await press('Approx. location');
  expect(device.openedUrls).toEqual([expect.stringContaining('=12.97,77.59&')]);
});

test('check 3: with push failing, WhatsApp delivers it and Alerts still shows both', async () => {
  await setFault('push', 'reject');
  const { owner } = await sendLightsOn();

  await waitForMessage(owner.phone, 'whatsapp');
  expect(await screen.findByText('Lights on')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approx. location' })).toBeOnTheScreen();
});

test("check 3: the owner's reply appears in Alerts and on the finder's page", async () => {
  const { finder, confirmationPage } = await sendLightsOn();

  await press('Reply');
  await press('On my way');

  expect(await screen.findByText('You replied: On my way')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await finder.refreshReply(confirmationPage)).text).toContain('On my way'),
  );
});
