import { spawnSync } from 'node:child_process';
import { ANNOUNCEMENT_KEYS } from '@dastak/domain/calls/webhookProtocol';
import { waitUntil } from '../../dev/stack/waitUntil';
import { readAnnouncement } from './support/audio';
import { createSipFixture } from './support/createSipFixture';
import { GATEWAY_SIP_PORT } from './support/ports';
import {
  buildGatewayEnvironment,
  buildSipRequest,
  START_SCRIPT_PATH,
} from './support/startGateway';
import { exchangeDatagram } from './support/udp';

const SAMPLE_RATE_HZ = 8000;

async function requestStatusLine(method: string): Promise<string | undefined> {
  const reply = await exchangeDatagram(GATEWAY_SIP_PORT, buildSipRequest(method), {
    timeoutMs: 15_000,
  });
  return reply?.split('\r')[0];
}

it.each(ANNOUNCEMENT_KEYS)('has a recording of at least 2 s for %s', (key) => {
  expect(readAnnouncement(key).length / SAMPLE_RATE_HZ).toBeGreaterThan(2);
});

describe('start.sh', () => {
  it.each([
    ['CALL_WEBHOOK_SECRET', ''],
    ['CALL_WEBHOOK_URL', 'http://dastak.example/callWebhook'],
    ['ANNOUNCEMENT_DIRECTORY', 'test/sip'],
  ])('refuses %s=%j and names the setting', (name, value) => {
    const env = buildGatewayEnvironment({
      CALL_WEBHOOK_URL: 'http://127.0.0.1:5001/',
      [name]: value,
    });

    const result = spawnSync(START_SCRIPT_PATH, { env, encoding: 'utf8', timeout: 10_000 });

    expect(result).toMatchObject({ status: 2, stderr: expect.stringContaining(name) });
  });
});

describe('a running gateway', () => {
  const { getGatewayLog } = createSipFixture();

  it('ignores a call from outside TRUNK_SOURCE_RANGES', async () => {
    const invite = buildSipRequest('INVITE');
    expect(
      await exchangeDatagram(GATEWAY_SIP_PORT, invite, { sourceAddress: '127.0.0.2' }),
    ).toBeUndefined();
  });

  it('refuses a call without an audio address', async () => {
    expect(await requestStatusLine('INVITE')).toBe('SIP/2.0 488 Not Acceptable Here');
  });

  it('refuses a text message', async () => {
    expect(await requestStatusLine('MESSAGE')).toBe('SIP/2.0 405 Method Not Allowed');
  });

  it('redacts the number in a malformed request that it logs', async () => {
    await exchangeDatagram(
      GATEWAY_SIP_PORT,
      'INVITE sip:+919812345621@127.0.0.1 SIP/2.0\r\nVia: malformed\r\n\r\n',
    );
    await waitUntil('the request is logged', () => getGatewayLog().includes('INVITE sip:'));

    expect(getGatewayLog()).not.toContain('9812345621');
  });
});
