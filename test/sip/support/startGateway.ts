import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { DEVELOPMENT_SETTINGS } from '../../../dev/settings';
import { waitUntil } from '../../../dev/stack/waitUntil';
import {
  GATEWAY_SIP_PORT,
  PHONE_PORTS,
  RTP_PORT_MAX,
  RTP_PORT_MIN,
  RTPENGINE_CONTROL_PORT,
} from './ports';
import { exchangeDatagram } from './udp';

export const START_SCRIPT_PATH = 'sip-gateway/start.sh';

export interface Gateway {
  getLog(): string;
  stop(): Promise<void>;
}

export function buildGatewayEnvironment(settings: Record<string, string>): NodeJS.ProcessEnv {
  return {
    ...process.env,
    GATEWAY_ADDRESS: LOOPBACK_HOST,
    SIP_PORT: String(GATEWAY_SIP_PORT),
    RTP_PORT_MIN: String(RTP_PORT_MIN),
    RTP_PORT_MAX: String(RTP_PORT_MAX),
    RTPENGINE_CONTROL_PORT: String(RTPENGINE_CONTROL_PORT),
    TRUNK_ADDRESS: `${LOOPBACK_HOST}:${PHONE_PORTS.callee.sip}`,
    TRUNK_SOURCE_RANGES: `127.0.1.0/24,${LOOPBACK_HOST}/32`,
    CALL_WEBHOOK_SECRET: DEVELOPMENT_SETTINGS.CALL_WEBHOOK_SECRET,
    // The emulator on a loaded machine is slower than a deployed function.
    CALL_WEBHOOK_TIMEOUT_SEC: '15',
    ...settings,
  };
}

/** A SIP request that belongs to no call. `rport` asks for the reply on the sending socket. */
export function buildSipRequest(method: string, user = 'gateway'): string {
  return [
    `${method} sip:${user}@${LOOPBACK_HOST} SIP/2.0`,
    `Via: SIP/2.0/UDP ${LOOPBACK_HOST};rport;branch=z9hG4bK${randomUUID()}`,
    `From: <sip:${user}@${LOOPBACK_HOST}>;tag=1`,
    `To: <sip:${user}@${LOOPBACK_HOST}>`,
    `Call-ID: ${randomUUID()}`,
    `CSeq: 1 ${method}`,
    'Content-Length: 0\r\n\r\n',
  ].join('\r\n');
}

/** Runs the production start script on loopback, and resolves when it answers the health check. */
export async function startGateway(settings: Record<string, string>): Promise<Gateway> {
  const child = spawn(START_SCRIPT_PATH, { env: buildGatewayEnvironment(settings) });
  const closeEvent = once(child, 'close');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (log += text));

  async function stop(): Promise<void> {
    child.kill();
    await closeEvent;
  }

  await waitUntil('the gateway answers OPTIONS', async () => {
    if (child.exitCode !== null) throw new Error(`The gateway did not start:\n${log}`);
    const reply = await exchangeDatagram(GATEWAY_SIP_PORT, buildSipRequest('OPTIONS'));
    return reply?.startsWith('SIP/2.0 200') ?? false;
  }).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { getLog: () => log, stop };
}
