import { MINUTE_MS } from '@dastak/domain/durations';
import { buildDelivery, createDelivery } from '../../../functions/src/alerts/deliveries';
import { getOwnerReference } from '../../../functions/src/auth/owners';
import type { Fault } from '../../../dev/fakes/fakeServices';
import { createTestServer } from '../../support/createTestServer';
import { createAlertClient, runScheduleAfter } from './createAlertClient';

const server = createTestServer();

/** A message whose only channel, SMS, had `fault` during the first attempt. */
async function createFailedDelivery(fault: Fault = 'temporaryFailure') {
  const client = await createAlertClient(server, { pushEnabled: false, whatsappOptIn: false });
  server.services.faults.set('sms', fault);
  const event = await client.deliverMessage();
  server.services.faults.clear();
  return { client, event };
}

test.each(['temporaryFailure', 'reject', 'hang'] as const)(
  'SMS fault %s is retried',
  async (fault) => {
    const { client } = await createFailedDelivery(fault);
    await runScheduleAfter(server, MINUTE_MS);
    expect(client.getSentChannels()).toEqual(['sms']);
  },
);

test('a permanent failure is not retried', async () => {
  const { client } = await createFailedDelivery('permanentFailure');
  await runScheduleAfter(server, 5 * MINUTE_MS);
  expect(client.getSentChannels()).toEqual([]);
});

test("a failed WhatsApp attempt does not use up a scan's 10-minute limit", async () => {
  const client = await createAlertClient(server, { pushEnabled: false });
  server.services.faults.set('whatsapp', 'temporaryFailure');
  await client.deliverScan();
  server.services.faults.clear();
  await runScheduleAfter(server, MINUTE_MS);
  expect(client.getSentChannels()).toEqual(['whatsapp']);
});

test('a channel is not retried after another has delivered the alert', async () => {
  const client = await createAlertClient(server);
  server.services.faults.set('push', 'reject');
  await client.deliverMessage();
  server.services.faults.clear();
  await runScheduleAfter(server, 5 * MINUTE_MS);
  expect(client.getSentChannels()).toEqual(['whatsapp']);
});

test('concurrent runs of the schedule send once', async () => {
  const { client } = await createFailedDelivery();
  await Promise.all([runScheduleAfter(server, MINUTE_MS), runScheduleAfter(server, 0)]);
  expect(client.getSentChannels()).toEqual(['sms']);
});

test('a delivery ends after five attempts', async () => {
  const { client } = await createFailedDelivery();
  server.services.faults.set('sms', 'temporaryFailure');
  for (let runCount = 0; runCount < 6; runCount++) await runScheduleAfter(server, 15 * MINUTE_MS);
  const [delivery] = await client.getDeliveries();
  expect(delivery!.data()).toMatchObject({ attemptCount: 5, nextAttemptAt: null });
});

test('an attempt that recorded no result is repeated only after its lease', async () => {
  const client = await createAlertClient(server);
  const event = await client.createEvent({ message: 'Lights on' });
  const delivery = buildDelivery(server.dependencies, {
    ownerId: client.ownerId,
    collectionName: 'scanEvents',
    documentId: event.id,
  });
  await createDelivery(server.dependencies, event.id, delivery);
  await runScheduleAfter(server, MINUTE_MS);
  expect(client.getSentChannels()).toEqual([]);

  await runScheduleAfter(server, MINUTE_MS);
  expect(client.getSentChannels()).toEqual(['push']);
});

test('a retry obeys a switch that the owner has since turned off', async () => {
  const { client } = await createFailedDelivery();
  await getOwnerReference(server.dependencies, client.ownerId).update({ smsEnabled: false });
  await runScheduleAfter(server, MINUTE_MS);
  expect(client.getSentChannels()).toEqual([]);
});

test('a retry sends nothing for a deleted event', async () => {
  const { client, event } = await createFailedDelivery();
  await event.delete();
  await runScheduleAfter(server, MINUTE_MS);
  expect(client.getSentChannels()).toEqual([]);
});

test('a retry sends nothing for a deleted account', async () => {
  const { client } = await createFailedDelivery();
  await getOwnerReference(server.dependencies, client.ownerId).delete();
  await runScheduleAfter(server, MINUTE_MS);
  expect(client.getSentChannels()).toEqual([]);
});
