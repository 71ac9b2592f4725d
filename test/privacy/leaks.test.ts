import { COLLECTION_NAMES } from '@dastak/domain/account/inventory';
import { seedOwner, seedTag } from '../../dev/demo/seedOwner';
import { createFinderFunctions } from '../../functions/src/finder/createFinderFunctions';
import { createTestServer } from '../support/createTestServer';
import { dumpFirestore } from '../support/dumpFirestore';
import { createFinderClient } from '../support/finderClient';
import {
  createCoordinateSentinel,
  createIpv4Sentinel,
  createIpv6Sentinel,
  createPhoneSentinel,
  findSources,
  type Observation,
} from '../support/sentinels';
import { FLOWS, SENTINEL_VALUES, signUp } from './leakFlows';

const server = createTestServer();
const { dependencies } = server;
const FINDER_FUNCTION_NAMES = [
  ...Object.keys(createFinderFunctions(() => dependencies)),
  'showPrivacyPage',
];

const OWNER_PHONE = createPhoneSentinel(SENTINEL_VALUES.ownerPhone);
const FINDER_PHONE = createPhoneSentinel(SENTINEL_VALUES.finderPhone);
const observations: Observation[] = [];
/** What the flows produced, apart from the leaks that tests inject later. */
let flowObservations: Observation[];

/** A refused form comes back to its sender with the typed number in its `phone` field. */
function removeTypedPhone(status: number, html: string) {
  return status >= 400 ? html.replace(/<input[^>]*name="phone"[^>]*>/, '') : html;
}

function recordFinderResponses() {
  const originalFetch = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (...values) => {
    const response = await originalFetch(...values);
    if (FINDER_FUNCTION_NAMES.some((name) => response.url.startsWith(server.getUrl(name)))) {
      const body = removeTypedPhone(response.status, await response.clone().text());
      const text = [response.url, ...response.headers, body].join('\n');
      observations.push({ source: 'finder response', text });
    }
    return response;
  });
}

/** It runs after each flow, because a later flow can delete what an earlier one leaked. */
async function recordServerState() {
  const documents = await dumpFirestore(dependencies.firestore);
  const { users } = await dependencies.auth.listUsers();
  observations.push(
    ...documents.map((document) => ({
      source: document.collectionName,
      text: JSON.stringify(document),
    })),
    { source: 'Auth', text: JSON.stringify(users) },
    { source: 'log', text: JSON.stringify(server.logEntries) },
    ...server.services.messages.map(({ channel, text }) => ({ source: `${channel} text`, text })),
  );
}

beforeAll(async () => {
  recordFinderResponses();
  const context = await signUp(server);
  await recordServerState();
  for (const runFlow of FLOWS) {
    await runFlow(context);
    await recordServerState();
  }
  flowObservations = observations.splice(0);
});

test("the owner's number appears only in its server-only document", () => {
  expect(findSources(flowObservations, OWNER_PHONE)).toEqual(['ownerPhones']);
});

test.each([
  ["the finder's number", FINDER_PHONE],
  ["the finder's IPv4 address", createIpv4Sentinel(SENTINEL_VALUES.finderIpv4Address)],
  ["the finder's IPv6 address", createIpv6Sentinel(SENTINEL_VALUES.finderIpv6Address)],
  ["the finder's precise latitude", createCoordinateSentinel(SENTINEL_VALUES.lat)],
  ["the finder's precise longitude", createCoordinateSentinel(SENTINEL_VALUES.lng)],
  ["the owner's IP address", createIpv4Sentinel(SENTINEL_VALUES.ownerAddress)],
])('%s appears nowhere', (_description, sentinel) => {
  expect(findSources(flowObservations, sentinel)).toEqual([]);
});

test("a contact's number appears only in the contact and in a call in progress", () => {
  expect(findSources(flowObservations, createPhoneSentinel(SENTINEL_VALUES.contactPhone))).toEqual([
    'activeCalls',
    'emergencyContacts',
  ]);
});

test('the shipping phone appears only in its order', () => {
  expect(findSources(flowObservations, createPhoneSentinel(SENTINEL_VALUES.shippingPhone))).toEqual(
    ['orders'],
  );
});

test('the flows wrote no collection that the inventory does not list', () => {
  const otherSources = ['finder response', 'Auth', 'log', 'sms text', 'whatsapp text'];
  expect([...COLLECTION_NAMES, ...otherSources]).toEqual(
    expect.arrayContaining([...new Set(flowObservations.map(({ source }) => source))]),
  );
});

test('the failures were logged, with their numbers redacted', () => {
  expect(JSON.stringify(server.logEntries)).toContain('550 rejected [\\"[redacted]');
});

describe('an injected leak is detected', () => {
  const { finderPhone } = SENTINEL_VALUES;

  afterEach(() => void observations.splice(0));

  test('in a finder response', async () => {
    const owner = await seedOwner(dependencies);
    const tag = await seedTag(dependencies, owner, { label: 'Call 97318 46205' });
    await createFinderClient(dependencies.settings.PUBLIC_BASE_URL).openScanPage(tag.code);
    expect(findSources(observations, OWNER_PHONE)).toContain('finder response');
  });

  test('in the log', async () => {
    server.logEntries.push({ severity: 'INFO', message: encodeURIComponent(finderPhone) });
    await recordServerState();
    expect(findSources(observations, FINDER_PHONE)).toContain('log');
  });

  test('in the id of a Firestore document', async () => {
    await dependencies.firestore.doc(`rateLimits/${finderPhone}`).create({});
    await recordServerState();
    expect(findSources(observations, FINDER_PHONE)).toContain('rateLimits');
  });

  test('in Auth', async () => {
    await dependencies.auth.createUser({ phoneNumber: finderPhone });
    await recordServerState();
    expect(findSources(observations, FINDER_PHONE)).toContain('Auth');
  });
});
