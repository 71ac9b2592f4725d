import type { CallRecord } from '@dastak/domain/calls/callRecord';
import type { OwnerChanges } from '@dastak/domain/owner';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import {
  generatePhone,
  seedCallRecord,
  seedOwner,
  seedScanEvent,
  seedTag,
} from '../../../dev/demo/seedOwner';
import { getDeliveryCollection } from '../../../functions/src/alerts/deliveries';
import { getOwnerCollection } from '../../../functions/src/platform/firestore';
import type { TestServer } from '../../support/createTestServer';

/** Seeds an owner with one tag and, unless `changes` says otherwise, every channel turned on. */
export async function createAlertClient(server: TestServer, changes: OwnerChanges = {}) {
  const { dependencies } = server;
  const phone = generatePhone();
  const pushToken = `token-${phone}`;
  const owner = await seedOwner(dependencies, {
    phone,
    pushToken,
    whatsappOptIn: true,
    ...changes,
  });
  const { ownerId } = owner;
  const tag = await seedTag(dependencies, owner);

  async function createEvent(overrides: Partial<ScanEvent<Timestamp>> = {}) {
    const eventId = await seedScanEvent(dependencies, tag, overrides);
    return getOwnerCollection<object>(dependencies, ownerId, 'scanEvents').doc(eventId);
  }

  function runScanTrigger(reference: DocumentReference) {
    return server.runTrigger('deliverScanAlert', reference, { ownerId });
  }

  function runCallTrigger(reference: DocumentReference) {
    return server.runTrigger('deliverCallAlert', reference, { ownerId });
  }

  async function deliverScan(overrides: Partial<ScanEvent<Timestamp>> = {}) {
    const reference = await createEvent(overrides);
    await runScanTrigger(reference);
    return reference;
  }

  async function deliverCall(overrides: Partial<CallRecord<Timestamp>>) {
    const recordId = await seedCallRecord(dependencies, tag, overrides);
    const reference = getOwnerCollection<object>(dependencies, ownerId, 'callRecords').doc(
      recordId,
    );
    await runCallTrigger(reference);
    return reference;
  }

  function getSentMessages() {
    return server.services.messages.filter(({ to }) => to === phone || to === pushToken);
  }

  return {
    ownerId,
    tag,
    createEvent,
    runScanTrigger,
    runCallTrigger,
    deliverScan,
    deliverCall,
    deliverMessage: (message = 'Lights on') => deliverScan({ message }),
    getSentChannels: () => getSentMessages().map(({ channel }) => channel),
    getSentTexts: () => getSentMessages().map(({ text }) => text),
    getDeliveries: async () =>
      (await getDeliveryCollection(dependencies).where('ownerId', '==', ownerId).get()).docs,
  };
}

/** Advances the clock, then runs the scheduled function. */
export function runScheduleAfter(server: TestServer, durationMs: number) {
  server.advanceClock(durationMs);
  return server.runTrigger('deliverDueAlerts');
}
