import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dastak/domain/durations';
import { getTimeBefore } from '../../../dev/demo/seedOwner';
import { DAILY_SMS_LIMIT } from '../../../functions/src/alerts/channels';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import { acquireSlot } from '../../../functions/src/platform/rateLimit';
import { createTestServer } from '../../support/createTestServer';
import { createAlertClient, runScheduleAfter } from './createAlertClient';

const server = createTestServer();
const WHATSAPP_FIRST = { pushEnabled: false };
const SMS_ONLY = { pushEnabled: false, whatsappOptIn: false };

afterEach(() => jest.restoreAllMocks());

describe('choice of channel', () => {
  test.each([
    ['every channel is on', {}, ['push']],
    ['push is off', { pushEnabled: false }, ['whatsapp']],
    ['there is no push token', { pushToken: null }, ['whatsapp']],
    ['push and WhatsApp are off', SMS_ONLY, ['sms']],
    ['every channel is off', { ...SMS_ONLY, smsEnabled: false }, []],
  ])('a message when %s', async (_description, changes, expectedChannels) => {
    const client = await createAlertClient(server, changes);
    await client.deliverMessage();
    expect(client.getSentChannels()).toEqual(expectedChannels);
  });

  test('without a push sender, as in production, a message goes by WhatsApp', async () => {
    const client = await createAlertClient(server);
    jest.replaceProperty(server.dependencies, 'pushSender', undefined);
    await client.deliverMessage();
    expect(client.getSentChannels()).toEqual(['whatsapp']);
  });

  test.each(['reject', 'hang'] as const)('push fault %s falls back to WhatsApp', async (fault) => {
    const client = await createAlertClient(server);
    server.services.faults.set('push', fault);
    await client.deliverMessage();
    expect(client.getSentChannels()).toEqual(['whatsapp']);
  });

  test.each(['reject', 'hang', 'temporaryFailure', 'permanentFailure'] as const)(
    'WhatsApp fault %s falls back to SMS',
    async (fault) => {
      const client = await createAlertClient(server, WHATSAPP_FIRST);
      server.services.faults.set('whatsapp', fault);
      await client.deliverMessage();
      expect(client.getSentChannels()).toEqual(['sms']);
    },
  );

  test('the alert stays saved and unread when every channel fails', async () => {
    const client = await createAlertClient(server);
    server.services.faults.set('push', 'reject').set('whatsapp', 'reject').set('sms', 'reject');
    const event = await client.deliverMessage();
    expect((await event.get()).data()).toMatchObject({ message: 'Lights on', read: false });
  });
});

describe('texts', () => {
  test("a preset is pushed in the owner's language", async () => {
    const client = await createAlertClient(server, { language: 'hi' });
    await client.deliverScan({ presetKey: 'lightsOn' });
    expect(client.getSentTexts()).toEqual(['White Swift: गाड़ी की लाइट जल रही है']);
  });

  test('a message of two lines is one line on WhatsApp', async () => {
    const client = await createAlertClient(server, WHATSAPP_FIRST);
    await client.deliverMessage('Gate 2\nLights on');
    expect(client.getSentTexts()).toEqual([expect.stringContaining('“Gate 2 Lights on”')]);
  });

  test("an SMS does not hold the finder's text", async () => {
    const client = await createAlertClient(server, SMS_ONLY);
    await client.deliverMessage();
    expect(client.getSentTexts()).toEqual([
      'Dastak: new message about White Swift. Open the app to read it.',
    ]);
  });
});

describe('a scan without a message', () => {
  test('is pushed', async () => {
    const client = await createAlertClient(server);
    await client.deliverScan();
    expect(client.getSentTexts()).toEqual(['White Swift: Someone scanned this tag.']);
  });

  test('never costs an SMS', async () => {
    const client = await createAlertClient(server, SMS_ONLY);
    await client.deliverScan();
    expect(client.getSentChannels()).toEqual([]);
  });

  test('goes by WhatsApp once per tag in 10 minutes', async () => {
    const client = await createAlertClient(server, WHATSAPP_FIRST);
    await client.deliverScan();
    server.advanceClock(9 * MINUTE_MS);
    await client.deliverScan();
    expect(client.getSentChannels()).toHaveLength(1);

    server.advanceClock(MINUTE_MS);
    await client.deliverScan();
    expect(client.getSentChannels()).toHaveLength(2);
  });

  test('does not delay the WhatsApp alert of a message', async () => {
    const client = await createAlertClient(server, WHATSAPP_FIRST);
    await client.deliverScan();
    await client.deliverMessage();
    expect(client.getSentChannels()).toEqual(['whatsapp', 'whatsapp']);
  });
});

describe('calls', () => {
  test('a missed call is pushed with the masked caller', async () => {
    const client = await createAlertClient(server);
    await client.deliverCall({ outcome: 'missed' });
    expect(client.getSentTexts()).toEqual(['White Swift: Missed call from +91 98••••••21']);
  });

  test('a rolled-over call names the contact who answered', async () => {
    const client = await createAlertClient(server);
    await client.deliverCall({ outcome: 'rolled_over', rolledToContactName: 'Asha' });
    expect(client.getSentTexts()).toEqual(['White Swift: You missed a call. Asha answered it.']);
  });

  test('a missed call falls back to its own SMS template', async () => {
    const client = await createAlertClient(server, SMS_ONLY);
    await client.deliverCall({ outcome: 'missed' });
    expect(client.getSentTexts()).toEqual([expect.stringContaining('you missed a call')]);
  });

  test.each(['answered', 'blocked'] as const)('outcome %s sends nothing', async (outcome) => {
    const client = await createAlertClient(server);
    await client.deliverCall({ outcome });
    expect(client.getSentChannels()).toEqual([]);
  });
});

describe('repeated and late triggers', () => {
  test('a repeated scan trigger sends once', async () => {
    const client = await createAlertClient(server);
    await client.runScanTrigger(await client.deliverMessage());
    expect(client.getSentChannels()).toEqual(['push']);
  });

  test('concurrent scan triggers for one event send once', async () => {
    const client = await createAlertClient(server);
    const event = await client.createEvent({ message: 'Lights on' });
    await Promise.all([client.runScanTrigger(event), client.runScanTrigger(event)]);
    expect(client.getSentChannels()).toEqual(['push']);
  });

  test('a repeated call trigger sends once', async () => {
    const client = await createAlertClient(server);
    await client.runCallTrigger(await client.deliverCall({ outcome: 'missed' }));
    expect(client.getSentChannels()).toEqual(['push']);
  });

  test('a trigger after account deletion writes and sends nothing', async () => {
    const client = await createAlertClient(server);
    const event = await client.createEvent({ message: 'Lights on' });
    await getOwnerReference(server.dependencies, client.ownerId).delete();
    await client.runScanTrigger(event);
    expect(await client.getDeliveries()).toEqual([]);
    expect(client.getSentChannels()).toEqual([]);
  });

  test('an event older than 6 hours is not announced', async () => {
    const client = await createAlertClient(server);
    await client.deliverScan({ at: getTimeBefore(server.dependencies, 7 * HOUR_MS) });
    expect(client.getSentChannels()).toEqual([]);
  });
});

describe('limits', () => {
  test('past 30 messages an hour on a tag, the rest share one alert', async () => {
    server.advanceToNextWindow(HOUR_MS);
    const client = await createAlertClient(server);
    for (let index = 0; index < 33; index++) await client.deliverMessage(`Message ${index}`);
    expect(client.getSentTexts()).toHaveLength(30);

    await runScheduleAfter(server, 10 * MINUTE_MS);
    expect(client.getSentTexts().slice(30)).toEqual([
      'White Swift: More messages have come in. Open Dastak to read them.',
    ]);
  });

  test("the owner's daily SMS quota stops alerts until the next day", async () => {
    const client = await createAlertClient(server, SMS_ONLY);
    for (let count = 1; count < DAILY_SMS_LIMIT.maxCount; count++)
      await acquireSlot(server.dependencies, DAILY_SMS_LIMIT, client.ownerId);
    await client.deliverMessage();
    await client.deliverMessage();
    expect(client.getSentChannels()).toHaveLength(1);

    server.advanceClock(DAY_MS);
    await client.deliverMessage();
    expect(client.getSentChannels()).toHaveLength(2);
  });
});
