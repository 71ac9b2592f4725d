import { createHmac } from 'node:crypto';
import { readdirSync } from 'node:fs';
import type { Contract } from '@dastak/domain/contract';
import fc from 'fast-check';
import { z } from 'zod';
import { seedOwner, seedTag } from '../../dev/demo/seedOwner';
import { generateClientAddress } from '../support/clientAddress';
import { createTestServer } from '../support/createTestServer';
import { dumpFirestore, type DumpedDocument } from '../support/dumpFirestore';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const REQUEST_COUNT = 1000;
const HTTP_FIELD_NAMES = [
  'code',
  'lang',
  'nonce',
  'message',
  'presetKey',
  'lat',
  'phone',
  'event',
  'callId',
  'from',
  'to',
  'docId',
  'type',
  'entry',
];

const server = createTestServer();

const contracts: Contract[] = readdirSync('domain/src', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('contracts.ts'))
  .flatMap((path) =>
    Object.entries(jest.requireActual<Record<string, Contract>>(`../../domain/src/${path}`)),
  )
  .filter(([name]) => name.endsWith('Contract'))
  .map(([, contract]) => contract);

function listFunctionNames(triggerType: 'callableTrigger' | 'httpsTrigger') {
  return Object.keys(server.functions).filter(
    (name) => server.functions[name]!.__endpoint[triggerType],
  );
}

const malformedText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '..',
    'a/b',
    '__proto__',
    '__name__',
    '%',
    '%E0%A4',
    '\0',
    'x'.repeat(2000),
    '<script>',
    '1e999',
    'constructor',
  ),
);
const malformedValue = fc.oneof(malformedText, fc.jsonValue({ maxDepth: 2 }));

function generateFields<Value>(fieldNames: string[], value: fc.Arbitrary<Value>) {
  return fc.record(Object.fromEntries(fieldNames.map((name) => [name, value])), {
    requiredKeys: [],
  });
}

function generateCallableRequest({ name, input }: Contract) {
  const fieldNames = input instanceof z.ZodObject ? Object.keys(input.shape) : [];
  return fc
    .oneof(malformedValue, generateFields(fieldNames, malformedValue))
    .filter((data) => !input.safeParse(data).success)
    .map((data) => ({
      path: name,
      method: 'POST',
      contentType: 'application/json',
      body: JSON.stringify({ data }),
    }));
}

function generateHttpRequest(name: string) {
  const form = generateFields(HTTP_FIELD_NAMES, malformedText).map((fields) =>
    new URLSearchParams(fields as Record<string, string>).toString(),
  );
  const json = generateFields(HTTP_FIELD_NAMES, malformedValue).map((fields) =>
    JSON.stringify(fields),
  );
  return fc
    .record({
      segment: fc.constantFrom('', '/', '/AAAAAAAA', '/a/b', '/%20', '/%00', '/__proto__'),
      query: fc.oneof(form, fc.constantFrom('', 'code[]=1&code[]=2', 'lang[a]=b', 'code=%E0%A4')),
      method: fc.constantFrom('GET', 'POST', 'POST', 'PUT', 'DELETE'),
      content: fc.oneof(
        fc.tuple(
          fc.constant('application/x-www-form-urlencoded'),
          fc.oneof(form, fc.constant('code[a]=1&message[]=2')),
        ),
        fc.tuple(fc.constant('application/json'), json),
        fc.tuple(fc.constantFrom('text/plain', 'image/png'), malformedText),
      ),
    })
    .map(({ segment, query, method, content: [contentType, body] }) => ({
      path: `${name}${segment}?${query}`,
      method,
      contentType,
      body: method === 'GET' ? undefined : body,
    }));
}

/** Every document apart from rate limits, which a refusal may count. */
async function listDocuments() {
  const documents = await dumpFirestore(server.dependencies.firestore);
  return documents.filter(({ collectionName }) => collectionName !== 'rateLimits');
}

/** Each function's valid credentials, so that a request reaches the parsing of its input. */
function buildCredentials(path: string, body: string | undefined, idToken: string) {
  const { CALL_WEBHOOK_SECRET, WHATSAPP_APP_SECRET } = server.dependencies.settings;
  const signature = createHmac('sha256', WHATSAPP_APP_SECRET)
    .update(body ?? '')
    .digest('hex');
  return {
    authorization: `Bearer ${path.startsWith('callWebhook') ? CALL_WEBHOOK_SECRET : idToken}`,
    'x-hub-signature-256': `sha256=${signature}`,
  };
}

test('every callable has a contract, so the malformed requests cover it', () => {
  expect(contracts.map(({ name }) => name).sort()).toEqual(
    listFunctionNames('callableTrigger').sort(),
  );
});

describe(`${REQUEST_COUNT} seeded malformed requests across all functions`, () => {
  const results: { path: string; method: string; body?: string; status: number }[] = [];
  let initialDocuments: DumpedDocument[];

  beforeAll(async () => {
    const { dependencies } = server;
    const owner = await seedOwner(dependencies);
    await seedTag(dependencies, owner);
    const idToken = await server.getIdToken(owner);
    initialDocuments = await listDocuments();

    const request = fc.oneof(
      fc.oneof(...contracts.map(generateCallableRequest)),
      fc.oneof(...listFunctionNames('httpsTrigger').map(generateHttpRequest)),
    );
    for (const { path, method, contentType, body } of fc.sample(request, {
      ...PROPERTY_OPTIONS,
      numRuns: REQUEST_COUNT,
    })) {
      const headers = {
        'content-type': contentType,
        ...buildCredentials(path, body, idToken),
        'x-forwarded-for': generateClientAddress(),
      };
      const response = await fetch(server.getUrl(path), {
        method,
        headers,
        body,
        redirect: 'manual',
      });
      await response.arrayBuffer();
      results.push({ path, method, body, status: response.status });
    }
  }, 180_000);

  test('reach every callable and HTTP function', () => {
    expect(new Set(results.map(({ path }) => path.replace(/[/?].*/s, '')))).toEqual(
      new Set([...listFunctionNames('callableTrigger'), ...listFunctionNames('httpsTrigger')]),
    );
  });

  test('pass authentication', () => {
    expect(results.filter(({ status }) => status === 401)).toEqual([]);
  });

  test('get no server error', () => {
    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });

  test('log no error', () => {
    expect(server.logEntries.filter(({ severity }) => severity === 'ERROR')).toEqual([]);
  });

  test('write nothing', async () => {
    expect(await listDocuments()).toEqual(initialDocuments);
  });
});
