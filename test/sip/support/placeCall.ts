import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { identifyAudio, SOUNDS } from './audio';
import { GATEWAY_SIP_PORT, PHONE_PORTS } from './ports';
import { buildScenario, callee } from './sippSteps';
import { bindUdpSocket } from './udp';

const RTP_HEADER_BYTE_COUNT = 12;
const SCENARIO_TIMEOUT = '60s';

export interface CallScript {
  callerNumber: string;
  proxyNumber: string;
  callerSteps: string[];
  /** Without steps, the trunk only records what it receives. */
  calleeSteps?: string[];
}

/** What one side received from the gateway. */
export interface CallLeg {
  messages: { receivedAtMs: number; text: string }[];
  heardAudio: string[];
}

export interface CallResult {
  caller: CallLeg;
  callee: CallLeg;
}

function parseReceivedMessages(messageLog: string): CallLeg['messages'] {
  return messageLog.split(/^-{10,} ?/m).flatMap((entry) => {
    const [, time, text] = /^(.+)\nUDP message received.*\n\n([^]*)/.exec(entry) ?? [];
    return time && text ? [{ receivedAtMs: Date.parse(time), text }] : [];
  });
}

/** Runs SIPp for one side of the call, and records the audio that is sent to that side. */
async function startPhone(
  side: keyof CallResult,
  steps: string[],
  directory: string,
  extraArguments: string[] = [],
) {
  const ports = PHONE_PORTS[side];
  const recorder = await bindUdpSocket();
  const packets: Buffer[] = [];
  recorder.on('message', (packet) => packets.push(packet.subarray(RTP_HEADER_BYTE_COUNT)));

  await writeFile(join(directory, `${side}.xml`), buildScenario(steps));
  const sippArguments = [
    `-sf ${side}.xml -m 1 -nd -nostdin -timeout ${SCENARIO_TIMEOUT} -timeout_error`,
    `-bind_local -i ${LOOPBACK_HOST} -p ${ports.sip} -ci ${LOOPBACK_HOST} -cp ${ports.control}`,
    `-mi ${LOOPBACK_HOST} -mp ${ports.audioOutput} -key recorder_port ${recorder.address().port}`,
    `-trace_msg -message_file ${side}.log -trace_err -error_file ${side}-errors.log`,
    ...extraArguments,
  ].flatMap((argumentGroup) => argumentGroup.split(' '));
  const sipp = spawn('sipp', sippArguments, { cwd: directory, stdio: 'ignore' });
  const exitEvent = once(sipp, 'exit');

  async function awaitSuccess(): Promise<void> {
    const [exitCode] = await exitEvent;
    if (exitCode !== 0)
      throw new Error(`SIPp (${side}) failed with exitCode=${exitCode}. See ${directory}`);
  }

  async function stop(): Promise<void> {
    sipp.kill();
    await exitEvent;
    recorder.close();
  }

  async function readLeg(): Promise<CallLeg> {
    return {
      messages: parseReceivedMessages(await readFile(join(directory, `${side}.log`), 'utf8')),
      heardAudio: identifyAudio(Buffer.concat(packets)),
    };
  }

  return { awaitSuccess, stop, readLeg };
}

/** Plays one call through the gateway. Rejects unless both sides complete their steps. */
export async function placeCall(script: CallScript): Promise<CallResult> {
  const directory = join('.dastak', 'sip', randomUUID());
  await mkdir(directory, { recursive: true });
  for (const [name, samples] of Object.entries(SOUNDS))
    await writeFile(join(directory, `${name}.raw`), samples);

  const calleePhone = await startPhone(
    'callee',
    script.calleeSteps ?? [callee.awaitCall],
    directory,
  );
  const callerPhone = await startPhone('caller', script.callerSteps, directory, [
    `-key caller_number ${script.callerNumber} -key proxy_number ${script.proxyNumber}`,
    `-cid_str %p-${script.callerNumber}`,
    `${LOOPBACK_HOST}:${GATEWAY_SIP_PORT}`,
  ]);
  try {
    await Promise.all([
      callerPhone.awaitSuccess(),
      script.calleeSteps && calleePhone.awaitSuccess(),
    ]);
  } finally {
    await Promise.all([callerPhone.stop(), calleePhone.stop()]);
  }
  return { caller: await callerPhone.readLeg(), callee: await calleePhone.readLeg() };
}
