import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@dastak/domain/durations';
import type { OwnerChanges } from '@dastak/domain/owner';
import { createTestServer } from '../../support/createTestServer';
import { createAlertClient, runScheduleAfter } from './createAlertClient';

const server = createTestServer();
const { WHATSAPP_APP_SECRET, WHATSAPP_VERIFY_TOKEN } = server.dependencies.settings;

function postNotification(value: object, secret = WHATSAPP_APP_SECRET) {
  const body = JSON.stringify({
    object: 'whatsapp_business_account',
    entry: [{ id: '1', changes: [{ field: 'messages', value }] }],
  });
  const signature = `sha256=${createHmac('sha256', secret).update(body).digest('hex')}`;
  return fetch(server.getUrl('handleWhatsAppStatus'), {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-hub-signature-256': signature },
    body,
  });
}

function buildFailure(deliveryId: string, code = 131026) {
  return {
    statuses: [{ status: 'failed', biz_opaque_callback_data: deliveryId, errors: [{ code }] }],
  };
}

function requestVerification(token: string) {
  const query = `hub.mode=subscribe&hub.challenge=1158201444&hub.verify_token=${token}`;
  return fetch(server.getUrl(`handleWhatsAppStatus?${query}`));
}

/** Delivers an event with push off. Returns the id that the WhatsApp gateway received. */
async function deliverByWhatsApp(changes: OwnerChanges = {}, message: string | null = 'Lights on') {
  const client = await createAlertClient(server, { pushEnabled: false, ...changes });
  const sendWhatsApp = jest.spyOn(server.dependencies.telephony, 'sendWhatsApp');
  await client.deliverScan({ message });
  const deliveryId = sendWhatsApp.mock.lastCall![2];
  sendWhatsApp.mockRestore();
  return { client, deliveryId };
}

test('verification with the token returns the challenge', async () => {
  expect(await (await requestVerification(WHATSAPP_VERIFY_TOKEN)).text()).toBe('1158201444');
});

test('verification with another token is refused', async () => {
  expect((await requestVerification('incorrect')).status).toBe(403);
});

test('a failed message goes by SMS', async () => {
  const { client, deliveryId } = await deliverByWhatsApp();
  await postNotification(buildFailure(deliveryId));
  expect(client.getSentChannels()).toEqual(['whatsapp', 'sms']);
});

test('a repeated failure status sends one SMS', async () => {
  const { client, deliveryId } = await deliverByWhatsApp();
  await postNotification(buildFailure(deliveryId));
  const response = await postNotification(buildFailure(deliveryId));
  expect(response.status).toBe(200);
  expect(client.getSentChannels()).toEqual(['whatsapp', 'sms']);
});

test('the fallback SMS is retried after a temporary failure', async () => {
  const { client, deliveryId } = await deliverByWhatsApp();
  server.services.faults.set('sms', 'temporaryFailure');
  await postNotification(buildFailure(deliveryId));
  server.services.faults.clear();
  await runScheduleAfter(server, MINUTE_MS);
  expect(client.getSentChannels()).toEqual(['whatsapp', 'sms']);
});

test('a failure status for an alert that already went by SMS sends no second one', async () => {
  server.services.faults.set('whatsapp', 'reject');
  const { client, deliveryId } = await deliverByWhatsApp();
  await postNotification(buildFailure(deliveryId));
  expect(client.getSentChannels()).toEqual(['sms']);
});

test('a failed scan alert sends no SMS', async () => {
  const { client, deliveryId } = await deliverByWhatsApp({}, null);
  await postNotification(buildFailure(deliveryId));
  expect(client.getSentChannels()).toEqual(['whatsapp']);
});

test('an owner who turned SMS off gets none', async () => {
  const { client, deliveryId } = await deliverByWhatsApp({ smsEnabled: false });
  await postNotification(buildFailure(deliveryId));
  expect(client.getSentChannels()).toEqual(['whatsapp']);
});

test('a delivered status sends no SMS', async () => {
  const { client, deliveryId } = await deliverByWhatsApp();
  await postNotification({
    statuses: [{ status: 'delivered', biz_opaque_callback_data: deliveryId }],
  });
  expect(client.getSentChannels()).toEqual(['whatsapp']);
});

test('a status signed with another secret is refused', async () => {
  const { client, deliveryId } = await deliverByWhatsApp();
  const response = await postNotification(buildFailure(deliveryId), 'incorrect');
  expect(response.status).toBe(401);
  expect(client.getSentChannels()).toEqual(['whatsapp']);
});

test('a request without a body is refused', async () => {
  const response = await fetch(server.getUrl('handleWhatsAppStatus'), { method: 'POST' });
  expect(response.status).toBe(401);
});

test.each([
  ['an incoming message', { messages: [{ type: 'text', text: { body: 'Hello' } }] }],
  ['the failure of an unknown delivery', buildFailure('0'.repeat(64))],
  ["the failure of another system's message", buildFailure('orders/17')],
])('%s is acknowledged', async (_description, value) => {
  expect((await postNotification(value)).status).toBe(200);
});

test('an error that needs the operator is logged with severity ERROR', async () => {
  await postNotification(buildFailure('0'.repeat(64), 131042));
  expect(server.logEntries).toContainEqual(
    expect.objectContaining({ severity: 'ERROR', errorCode: '131042' }),
  );
});
