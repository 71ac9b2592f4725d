import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { FIRESTORE_PORT, LOOPBACK_HOST } from '../../dev/addresses';
import { seedOwner, seedTag, type SeededTag } from '../../dev/demo/seedOwner';
import { createTestServer } from '../support/createTestServer';
import { createFinderClient, type FinderClient, type FinderPage } from '../support/finderClient';

const server = createTestServer();
const { dependencies } = server;

/** The functions reach the emulator through this proxy, which holds all traffic during the outage. */
const clientSockets: Socket[] = [];
const proxy = createServer((client) => {
  clientSockets.push(client);
  pipeline(client, connect(FIRESTORE_PORT, LOOPBACK_HOST), client, () => client.destroy());
});

let directFirestore: Firestore;
let finder: FinderClient;
let tag: SeededTag;
let scanPage: FinderPage;
let outagePage: FinderPage;

beforeAll(async () => {
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${(proxy.address() as AddressInfo).port}`;
  directFirestore = dependencies.firestore;
  dependencies.firestore = getFirestore(initializeApp({ projectId: server.projectId }, 'proxied'));

  tag = await seedTag(dependencies, await seedOwner(dependencies));
  finder = createFinderClient(dependencies.settings.PUBLIC_BASE_URL);
  scanPage = await finder.openScanPage(tag.code);

  clientSockets.forEach((socket) => socket.pause());
  outagePage = await finder.submitForm(scanPage, { message: 'Lights on' });
  clientSockets.forEach((socket) => socket.resume());
});

afterAll(async () => {
  proxy.close();
  await directFirestore.terminate();
});

test('while Firestore is unreachable, a message gets a finished page with status 503', () => {
  expect(outagePage.status).toBe(503);
  expect(outagePage.text).toContain('Try later');
});

test('when Firestore is back, sending again stores the message once', async () => {
  const { status } = await finder.submitForm(scanPage, { message: 'Lights on' });
  const messages = await directFirestore
    .collection(`owners/${tag.ownerId}/scanEvents`)
    .where('message', '==', 'Lights on')
    .get();
  expect([status, messages.size]).toEqual([200, 1]);
});
