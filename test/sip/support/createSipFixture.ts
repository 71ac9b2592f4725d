import type { CallRecord } from '@dastak/domain/calls/callRecord';
import { generatePhone, seedOwner, seedTag } from '../../../dev/demo/seedOwner';
import { createDevelopmentDependencies } from '../../../dev/functions/createDevelopmentDependencies';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { openProxySession } from '../../../functions/src/calls/openProxySession';
import { getOwnerCollection } from '../../../functions/src/platform/firestore';
import { generateClientAddress } from '../../support/clientAddress';
import { placeCall, type CallLeg, type CallResult, type CallScript } from './placeCall';
import { startGateway, type Gateway } from './startGateway';
import { startWebhookRelay, type WebhookInterceptor, type WebhookRelay } from './startWebhookRelay';

export const dependencies = createDevelopmentDependencies();
afterAll(() => dependencies.firestore.terminate());

/** A new owner and tag, and a finder who has been given a proxy number for it. */
export async function seedSession() {
  const owner = await seedOwner(dependencies);
  const tag = await seedTag(dependencies, owner);
  const callerPhone = generatePhone();
  const { proxyNumber } = await openProxySession(dependencies, {
    ownerId: owner.ownerId,
    tagId: tag.id,
    callerPhone,
    clientAddress: generateClientAddress(),
  });
  return { owner, tag, callerPhone, proxyNumber };
}

export type SeededSession = Awaited<ReturnType<typeof seedSession>>;

export interface CompletedCall extends CallResult {
  session: SeededSession;
  records: CallRecord[];
  gatewayLog: string;
}

type CallOptions = Partial<CallScript> &
  Pick<CallScript, 'callerSteps'> & { interceptor?: WebhookInterceptor };

/** Starts a gateway for the enclosing `describe` block or test file. */
export function createSipFixture(settings: Record<string, string> = {}) {
  let relay: WebhookRelay;
  let gateway: Gateway;

  beforeAll(async () => {
    relay = await startWebhookRelay();
    gateway = await startGateway({ CALL_WEBHOOK_URL: relay.url, ...settings });
  });
  afterAll(async () => {
    await gateway?.stop();
    relay.stop();
  });

  /** Dials the session's proxy number, and resolves when the webhook has accepted `ended`. */
  async function runCall(
    session: SeededSession,
    { interceptor, ...script }: CallOptions,
  ): Promise<CompletedCall> {
    relay.interceptor = interceptor;
    relay.hasCallEnded = false;
    const { callerPhone, proxyNumber, owner } = session;
    const legs = await placeCall({ callerNumber: callerPhone, proxyNumber, ...script });
    await waitUntil('the ended event is accepted', () => relay.hasCallEnded);
    const records = getOwnerCollection<CallRecord>(dependencies, owner.ownerId, 'callRecords');
    return {
      ...legs,
      session,
      records: (await records.get()).docs.map((snapshot) => snapshot.data()),
      gatewayLog: gateway.getLog(),
    };
  }

  return { runCall, getGatewayLog: () => gateway.getLog() };
}

/** The numbers that the gateway asked the trunk to dial, in order. */
export function listDialledNumbers({ callee }: CallResult): string[] {
  const numbers = callee.messages.flatMap(({ text }) => /^INVITE sip:(.+?)@/.exec(text)?.[1] ?? []);
  return [...new Set(numbers)];
}

export function joinMessages({ messages }: CallLeg): string {
  return messages.map(({ text }) => text).join('');
}

/** Each location where a party's ten digits appear although they must not. */
export function findExposedNumbers(call: CompletedCall, contactPhones: string[] = []): string[] {
  const { callerPhone, owner } = call.session;
  const calleePhones = [owner.phone, ...contactPhones];
  const checks = [
    { location: 'caller leg', text: joinMessages(call.caller), phones: calleePhones },
    { location: 'callee leg', text: joinMessages(call.callee), phones: [callerPhone] },
    { location: 'gateway log', text: call.gatewayLog, phones: [callerPhone, ...calleePhones] },
  ];
  return checks.flatMap(({ location, text, phones }) =>
    phones
      .filter((phone) => text.includes(phone.slice(-10)))
      .map((phone) => `${location}: ${phone}`),
  );
}
