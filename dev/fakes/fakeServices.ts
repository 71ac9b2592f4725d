export const GATEWAY_NAMES = ['sms', 'whatsapp', 'push', 'calls', 'payment'] as const;
export const FAULTS = ['none', 'reject', 'hang', 'temporaryFailure', 'permanentFailure'] as const;
export type GatewayName = (typeof GATEWAY_NAMES)[number];
export type Fault = (typeof FAULTS)[number];

export interface SentMessage {
  channel: 'sms' | 'whatsapp' | 'push';
  to: string;
  text: string;
  /** ISO 8601. */
  sentAt: string;
}

/** The outside world as the fake gateways see it. */
export interface FakeServices {
  getFault: (gatewayName: GatewayName) => Promise<Fault>;
  recordMessage: (message: Omit<SentMessage, 'sentAt'>) => Promise<void>;
}

/** Holds the state: in the dev console's process, or in a test's own. */
export class InMemoryFakeServices implements FakeServices {
  readonly messages: SentMessage[] = [];
  readonly faults = new Map<GatewayName, Fault>();

  getFault(gatewayName: GatewayName): Promise<Fault> {
    return Promise.resolve(this.faults.get(gatewayName) ?? 'none');
  }

  recordMessage(message: Omit<SentMessage, 'sentAt'>): Promise<void> {
    this.messages.push({ ...message, sentAt: new Date().toISOString() });
    return Promise.resolve();
  }
}

/** Rejects or never settles if that is the gateway's fault; otherwise returns its reported result. */
export async function applyFault(
  services: FakeServices,
  gatewayName: GatewayName,
): Promise<'accepted' | 'temporaryFailure' | 'permanentFailure'> {
  const fault = await services.getFault(gatewayName);
  if (fault === 'reject')
    throw new Error(`Injected fault: gateway=${gatewayName} rejected the request`);
  if (fault === 'hang') return new Promise(() => undefined);
  return fault === 'none' ? 'accepted' : fault;
}
