import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerEnvelope, type SMTPServerOptions } from 'smtp-server';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { DEVELOPMENT_SETTINGS } from '../../../dev/settings';
import { createMessagingGateway } from '../../../functions/src/gateways/createMessagingGateway';
import { renderSms, type SmsMessage } from '../../../functions/src/gateways/smsTemplates';

const MESSAGE: SmsMessage = { templateKey: 'messageAlert', language: 'en', parameter: 'Car' };

let server: SMTPServer | undefined;

afterEach(() => server?.close());

function createReplyError(responseCode: number) {
  return Object.assign(new Error('Refused'), { responseCode });
}

/** Starts an SMTP server with `options` and submits `message` to it. */
async function submitSms(options: SMTPServerOptions = {}, message = MESSAGE, timeoutMs?: number) {
  const emails: { envelope: SMTPServerEnvelope; source: string }[] = [];
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'p@ss' ? callback(null, { user: username }) : callback(createReplyError(535)),
    onData: (stream, { envelope }, callback) =>
      void readText(stream).then((source) => {
        emails.push({ envelope, source });
        callback();
      }),
    ...options,
  });
  const socketServer = server.listen(0, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  const { port } = socketServer.address() as AddressInfo;
  const settings = {
    ...DEVELOPMENT_SETTINGS,
    SMTP_URL: `smtp://dastak:p%40ss@${LOOPBACK_HOST}:${port}`,
  };
  const result = await createMessagingGateway(settings, timeoutMs).sendSms(
    '+919123456780',
    message,
  );
  return { result, email: emails[0]! };
}

function getBody(source: string) {
  return source.split('\r\n\r\n')[1]!.trimEnd();
}

test("an accepted SMS is addressed to the number at the gateway's domain", async () => {
  const { result, email } = await submitSms();
  expect(result).toBe('accepted');
  expect(email.envelope).toMatchObject({
    mailFrom: { address: 'sms@dastak.example' },
    rcptTo: [{ address: '919123456780@sms.dastak.example' }],
  });
});

test('the body is exactly the filled template', async () => {
  const { email } = await submitSms();
  expect(getBody(email.source)).toBe('Dastak: new message about Car. Open the app to read it.');
});

test('a Hindi body arrives as UTF-8', async () => {
  const message: SmsMessage = { ...MESSAGE, language: 'hi', parameter: 'गाड़ी' };
  const { email } = await submitSms({}, message);
  expect(email.source).toContain('charset=utf-8');
  expect(Buffer.from(getBody(email.source), 'base64').toString()).toBe(renderSms(message));
});

test.each([
  [451, 'temporaryFailure'],
  [550, 'permanentFailure'],
])('reply %d to the recipient is a %s', async (responseCode, expectedResult) => {
  const { result } = await submitSms({
    onRcptTo: (_address, _session, callback) => callback(createReplyError(responseCode)),
  });
  expect(result).toBe(expectedResult);
});

test.each([
  [452, 'temporaryFailure'],
  [554, 'permanentFailure'],
])('reply %d to the message is a %s', async (responseCode, expectedResult) => {
  const { result } = await submitSms({
    onData: (stream, _session, callback) =>
      void readText(stream).then(() => callback(createReplyError(responseCode))),
  });
  expect(result).toBe(expectedResult);
});

test('refused credentials reject, so that the cause is logged', async () => {
  const submission = submitSms({
    onAuth: (_auth, _session, callback) => callback(createReplyError(535)),
  });
  await expect(submission).rejects.toMatchObject({ code: 'EAUTH' });
});

test.each(['onConnect', 'onData'])('a server that stalls in %s causes a timeout', async (hook) => {
  const submission = submitSms({ [hook]: () => undefined }, MESSAGE, 400);
  await expect(submission).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});

test('a parameter is cut to 30 code points', () => {
  expect(renderSms({ ...MESSAGE, parameter: '🚗'.repeat(40) })).toContain(` ${'🚗'.repeat(30)}.`);
});

test('a parameter that looks like a replacement pattern stays text', () => {
  expect(renderSms({ ...MESSAGE, parameter: '$& {#var#}' })).toContain('about $& {#var#}.');
});
