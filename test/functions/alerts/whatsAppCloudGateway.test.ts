import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Alert } from '@dastak/domain/alerts/alert';
import { LANGUAGES } from '@dastak/domain/language';
import express, { type Request, type Response } from 'express';
import fc from 'fast-check';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { renderWhatsApp } from '../../../dev/fakes/createFakeMessagingGateway';
import { DEVELOPMENT_SETTINGS } from '../../../dev/settings';
import { createMessagingGateway } from '../../../functions/src/gateways/createMessagingGateway';
import { getTemplateParameters } from '../../../functions/src/gateways/whatsAppTemplates';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const ALERT: Alert = {
  kind: 'message',
  language: 'hi',
  tagId: 'tag',
  tagLabel: 'White Swift',
  detail: 'Gate 2\nLights on',
};

let server: Server;
let lastRequest: Request;
let respond: (response: Response) => void;

beforeAll(async () => {
  server = express()
    .use(express.json(), (request, response) => {
      lastRequest = request;
      respond(response);
    })
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
});
beforeEach(() => {
  respond = (response) => response.json({ messages: [{ id: 'wamid.1' }] });
});
afterAll(() => server.close().closeAllConnections());

function sendAlert(alert = ALERT, timeoutMs?: number) {
  const { port } = server.address() as AddressInfo;
  const settings = {
    ...DEVELOPMENT_SETTINGS,
    WHATSAPP_API_URL: `http://${LOOPBACK_HOST}:${port}/v23.0`,
  };
  return createMessagingGateway(settings, timeoutMs).sendWhatsApp('+919123456780', alert, 'id-1');
}

test('a 200 response means accepted', async () => {
  expect(await sendAlert()).toEqual({ result: 'accepted' });
});

test("the request goes to the phone number's endpoint with the bearer token", async () => {
  await sendAlert();
  expect(lastRequest.method).toBe('POST');
  expect(lastRequest.path).toBe('/v23.0/1000/messages');
  expect(lastRequest.headers.authorization).toBe('Bearer development-access-token');
});

test('the body names the template, its language, its parameters and the delivery', async () => {
  await sendAlert();
  expect(lastRequest.body).toEqual({
    messaging_product: 'whatsapp',
    to: '+919123456780',
    type: 'template',
    template: {
      name: 'dastak_message',
      language: { code: 'hi' },
      components: [
        {
          type: 'body',
          parameters: [
            { type: 'text', text: 'White Swift' },
            { type: 'text', text: 'Gate 2 Lights on' },
          ],
        },
      ],
    },
    biz_opaque_callback_data: 'id-1',
  });
});

test('a template with one placeholder gets one parameter', () => {
  expect(getTemplateParameters({ ...ALERT, kind: 'scan', detail: '' })).toEqual(['White Swift']);
});

test.each([
  ...[4, 80007, 130429, 131000, 131016, 131056].map((code) => [code, 'temporaryFailure'] as const),
  ...[190, 131026, 131047, 131049, 132001].map((code) => [code, 'permanentFailure'] as const),
])('error code %d is a %s', async (errorCode, result) => {
  respond = (response) => response.status(400).json({ error: { code: errorCode } });
  expect(await sendAlert()).toEqual({ result, errorCode });
});

test.each([
  [502, 'temporaryFailure'],
  [429, 'temporaryFailure'],
  [404, 'permanentFailure'],
])('status %d without an error code is a %s', async (status, result) => {
  respond = (response) => response.status(status).send('<h1>Error</h1>');
  expect(await sendAlert()).toEqual({ result });
});

test('a server that never responds causes a timeout', async () => {
  respond = () => undefined;
  await expect(sendAlert(ALERT, 100)).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('no text gives a parameter that the API refuses', () => {
  const unit = fc.constantFrom(' ', '\n', '\t', '\r', 'a', 'क', '🚗');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 500, size: 'max' }), (detail) => {
      const [, parameter] = getTemplateParameters({ ...ALERT, detail });
      expect(parameter).not.toMatch(/^$|[\n\t]| {5}|\p{Cs}/u);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(LANGUAGES)('the longest message fits in 1,024 characters in %s', (language) => {
  const alert = { ...ALERT, language, tagLabel: '🚗'.repeat(40), detail: `a${'🚗'.repeat(499)}` };
  expect(renderWhatsApp(alert).length).toBeLessThanOrEqual(1024);
  expect(renderWhatsApp(alert)).not.toMatch(/\p{Cs}/u);
});
