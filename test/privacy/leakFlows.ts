import { randomUUID } from 'node:crypto';
import { clearHistoryContract, exportOwnerDataContract } from '@dastak/domain/account/contracts';
import { requestCodeContract, verifyCodeContract } from '@dastak/domain/auth/contracts';
import { addEmergencyContactContract } from '@dastak/domain/calls/contracts';
import { DAY_MS, MINUTE_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import { placeOrderContract } from '@dastak/domain/shop/contracts';
import { createTagContract } from '@dastak/domain/tags/contracts';
import { seedOwner, type SeededOwner } from '../../dev/demo/seedOwner';
import { DEMO_ADDRESS, seedOrder, seedProducts } from '../../dev/demo/seedShopDemo';
import { postCallEvent, simulateCall } from '../../dev/fakes/simulateCall';
import { getPhoneIndexReference } from '../../functions/src/auth/owners';
import { getOwnerCollection } from '../../functions/src/platform/firestore';
import { getTagCollection } from '../../functions/src/tags/tags';
import { deleteAccount } from '../support/account';
import type { TestServer } from '../support/createTestServer';
import { createFinderClient } from '../support/finderClient';
import { openDocument, uploadDocument } from '../support/vault';

export const SENTINEL_VALUES = {
  ownerPhone: '+919731846205',
  finderPhone: '+918627409153',
  contactPhone: '+917518293640',
  shippingPhone: '+916409358271',
  ownerAddress: '198.51.100.213',
  finderIpv4Address: '203.0.113.187',
  finderIpv6Address: '2001:db8:5e17:1e1::7',
  // Above 60, so that the seconds of a timestamp cannot match them.
  lat: 64.146312,
  lng: 77.594218,
};

const { ownerPhone, finderPhone, contactPhone, shippingPhone, lat, lng } = SENTINEL_VALUES;
const ownerOptions = { clientAddress: SENTINEL_VALUES.ownerAddress };

export interface FlowContext {
  server: TestServer;
  owner: SeededOwner;
  tagId: string;
  tagCode: string;
}

function createFinder({ server }: FlowContext, clientAddress = SENTINEL_VALUES.finderIpv4Address) {
  return createFinderClient(server.dependencies.settings.PUBLIC_BASE_URL, { clientAddress });
}

function expectRefusal(call: Promise<unknown>) {
  return expect(call).rejects.toBeInstanceOf(DomainError);
}

/** Real gateways quote the numbers of a request in their errors. */
function rejectWithArguments(...values: unknown[]) {
  const error = new Error(`550 rejected ${JSON.stringify(values)}`);
  return Promise.reject(Object.assign(error, { request: values }));
}

/** Fires the alert trigger of each stored scan and call. */
async function deliverAlerts({ server, owner: { ownerId } }: FlowContext) {
  const triggerNames = { scanEvents: 'deliverScanAlert', callRecords: 'deliverCallAlert' };
  for (const name of ['scanEvents', 'callRecords'] as const) {
    const collection = getOwnerCollection<object>(server.dependencies, ownerId, name);
    for (const reference of await collection.listDocuments())
      await server.runTrigger(triggerNames[name], reference, { ownerId });
  }
}

export async function signUp(server: TestServer): Promise<FlowContext> {
  const phone = ownerPhone;
  await server.call(requestCodeContract, { phone }, ownerOptions);
  await expectRefusal(server.call(verifyCodeContract, { phone, code: '1' }, ownerOptions));
  await server.call(verifyCodeContract, { phone, code: server.getLatestCode(phone) }, ownerOptions);
  const { ownerId } = (await getPhoneIndexReference(server.dependencies, phone).get()).data()!;
  const owner = { ownerId, phone };
  // It finds the existing owner, and sets what the app's settings would.
  await seedOwner(server.dependencies, { phone, whatsappOptIn: true });

  const input = { idempotencyKey: randomUUID(), label: 'Car', category: 'car' };
  return { server, owner, ...(await server.call(createTagContract, input, { owner })) };
}

async function addContact({ server, owner }: FlowContext) {
  const options = { ...ownerOptions, owner };
  await server.call(addEmergencyContactContract, { name: 'Ravi', phone: contactPhone }, options);
  for (const phone of [contactPhone, ownerPhone])
    await expectRefusal(server.call(addEmergencyContactContract, { name: 'Ravi', phone }, options));
}

async function sendMessages(context: FlowContext) {
  const { tagCode } = context;
  const finder = createFinder(context);
  await finder.refreshReply(await finder.sendMessage(tagCode, { message: 'Lights on', lat, lng }));
  const ipv6Finder = createFinder(context, SENTINEL_VALUES.finderIpv6Address);
  await ipv6Finder.sendMessage(tagCode, { presetKey: 'lightsOn', lat, lng });
  await finder.followLink(await finder.openScanPage(tagCode, 'hi'), 'footer a');
  await deliverAlerts(context);
}

async function sendRefusedMessages(context: FlowContext) {
  const finder = createFinder(context);
  await finder.openScanPage('ZZZZZZZZ');
  await finder.sendMessage(context.tagCode, { message: 'a'.repeat(501), lat, lng });
  const statuses = [];
  for (let index = 0; index < 5; index++)
    statuses.push(
      (await finder.sendMessage(context.tagCode, { message: `${index}`, lat, lng })).status,
    );
  expect(statuses).toContain(429);
}

async function placeCalls(context: FlowContext) {
  const { settings } = context.server.dependencies;
  const to = await createFinder(context).requestProxyNumber(context.tagCode, finderPhone);
  const calls = [
    await simulateCall(settings, { from: finderPhone, to, answeredBy: ownerPhone }),
    await simulateCall(settings, {
      from: `0${finderPhone.slice(3)}`,
      to,
      answeredBy: contactPhone,
    }),
    await simulateCall(settings, { from: finderPhone, to, faults: ['duplicate'] }),
    await simulateCall(settings, { from: ownerPhone, to }),
  ];
  expect(calls.map(({ dialAttempts }) => dialAttempts.length)).toEqual([1, 2, 2, 0]);
  await deliverAlerts(context);

  // This call stays open, and its SIP Call-ID contains the caller's number.
  const callId = `${finderPhone}@${SENTINEL_VALUES.finderIpv4Address}`;
  await postCallEvent(settings, { event: 'route', callId, from: finderPhone, to, attemptIndex: 0 });
}

async function placeRefusedCalls(context: FlowContext) {
  const { server, tagCode } = context;
  const { settings } = server.dependencies;
  const finder = createFinder(context);
  await finder.requestCall(tagCode, `${finderPhone}0`);
  const to = await finder.requestProxyNumber(tagCode, finderPhone);
  server.advanceClock(30 * MINUTE_MS);
  expect((await simulateCall(settings, { from: finderPhone, to })).announcement).toBe('expired');
  await server.runTrigger('closeTimedOutCalls');
}

async function openVaultDocument({ server, owner }: FlowContext) {
  await uploadDocument(server, owner, Buffer.from('not a document'));
  const { docId } = await (await uploadDocument(server, owner)).json();
  expect((await openDocument(server, owner, docId)).ok).toBe(true);
}

async function placeOrder({ server, owner }: FlowContext) {
  await seedProducts(server.dependencies);
  const { items, totalPaise } = await seedOrder(server.dependencies, owner);
  const input = {
    idempotencyKey: randomUUID(),
    items,
    expectedTotalPaise: totalPaise,
    address: { ...DEMO_ADDRESS, phone: shippingPhone },
    method: 'online',
  };
  server.services.faults.set('payment', 'reject');
  await expectRefusal(server.call(placeOrderContract, input, { owner }));
  server.services.faults.clear();
  await server.call(placeOrderContract, input, { owner });
}

async function failGateways(context: FlowContext) {
  const { server, tagCode } = context;
  const spies = (['sendSms', 'sendWhatsApp', 'allocateProxy'] as const).map((name) =>
    jest.spyOn(server.dependencies.telephony, name).mockImplementation(rejectWithArguments),
  );
  server.advanceClock(DAY_MS);
  await expectRefusal(server.call(requestCodeContract, { phone: ownerPhone }, ownerOptions));
  expect((await createFinder(context).requestCall(tagCode, finderPhone)).status).toBe(503);
  await createFinder(context).sendMessage(tagCode, { message: 'Window open', lat, lng });
  await deliverAlerts(context);
  server.advanceClock(MINUTE_MS);
  await server.runTrigger('deliverDueAlerts');

  for (const spy of spies) {
    expect(spy).toHaveBeenCalled();
    spy.mockRestore();
  }
}

async function failFirestore(context: FlowContext) {
  const { server, tagCode } = context;
  const finder = createFinder(context);
  const scanPage = await finder.openScanPage(tagCode);
  const spy = jest
    .spyOn(server.dependencies.firestore, 'getAll')
    .mockImplementation(() => rejectWithArguments(SENTINEL_VALUES));
  expect((await finder.submitForm(scanPage, { message: 'Hello', lat, lng })).status).toBe(500);
  await finder.requestCall(tagCode, finderPhone);
  const [to = ''] = server.dependencies.settings.PROXY_NUMBERS;
  await simulateCall(server.dependencies.settings, { from: finderPhone, to });
  await expectRefusal(server.call(requestCodeContract, { phone: ownerPhone }, ownerOptions));
  spy.mockRestore();
}

async function contactSuspendedTag(context: FlowContext) {
  const { server, owner, tagId, tagCode } = context;
  const finder = createFinder(context);
  const scanPage = await finder.openScanPage(tagCode);
  await getTagCollection(server.dependencies, owner.ownerId)
    .doc(tagId)
    .update({ status: 'suspended' });
  await finder.submitForm(scanPage, { message: 'Hello', lat, lng });
  expect((await finder.requestCall(tagCode, finderPhone)).status).toBe(403);
}

async function eraseData(context: FlowContext) {
  const { server, owner } = context;
  await server.call(exportOwnerDataContract, {}, { owner });
  await server.call(clearHistoryContract, {}, { owner });
  await deleteAccount(server, owner);
  await createFinder(context).openScanPage(context.tagCode);
}

/** In order. Each asserts enough to prove that it reached the success or failure that it names. */
export const FLOWS = [
  addContact,
  sendMessages,
  sendRefusedMessages,
  placeCalls,
  placeRefusedCalls,
  openVaultDocument,
  placeOrder,
  failGateways,
  failFirestore,
  contactSuspendedTag,
  eraseData,
];
