import {
  buildSession,
  markSessionUsed,
  selectBinding,
  type ProxySession,
} from '@dastak/domain/calls/proxySession';
import { decideRouting, type Destination } from '@dastak/domain/calls/routing';
import { MINUTE_MS } from '@dastak/domain/durations';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

// The pool is smaller than the number of tags, so that numbers are exhausted and reused.
const PROXY_NUMBERS = ['proxy-1', 'proxy-2'];
const TAGS = [
  { ownerId: 'asha', tagId: 'car' },
  { ownerId: 'asha', tagId: 'keys' },
  { ownerId: 'ravi', tagId: 'car' },
  { ownerId: 'meera', tagId: 'pet' },
];
type TestTag = (typeof TAGS)[number];

const caller = fc.constantFrom('caller-1', 'caller-2');
const tag = fc.constantFrom(...TAGS);
const dialStep = fc.record({
  type: fc.constant('dial'),
  caller,
  proxyNumber: fc.constantFrom(...PROXY_NUMBERS),
  talkMinutes: fc.option(fc.integer({ min: 0, max: 15 }), { freq: 2 }),
});
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('request'), caller, tag }) },
  { weight: 10, arbitrary: dialStep },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      minutes: fc.constantFrom(1, 4, 5, 9, 10, 29, 30, 40),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('toggleBlock'), caller, tag }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('toggleSuspension'), tag }) },
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** What a caller was told, tracked with the specification's own numbers. */
interface Grant {
  tag: TestTag;
  grantedAt: number;
  deadline: number;
  dialCount: number;
}

function toggleMember<Value>(set: Set<Value>, value: Value) {
  if (!set.delete(value)) set.add(value);
}

/** Runs the real allocation and routing functions over a map, and checks each result against `grants`. */
class CallHistory {
  readonly results: string[] = [];
  private now = 0;
  private readonly sessions = new Map<string, ProxySession>();
  private readonly grants = new Map<string, Grant>();
  private readonly blockedPairs = new Set<string>();
  private readonly suspendedTags = new Set<TestTag>();

  applyStep(next: Step) {
    if (next.type === 'request') this.requestNumber(next.caller, next.tag);
    else if (next.type === 'dial') this.dialNumber(next.caller, next.proxyNumber, next.talkMinutes);
    else if (next.type === 'wait') this.now += next.minutes * MINUTE_MS;
    else if (next.type === 'toggleSuspension') toggleMember(this.suspendedTags, next.tag);
    else toggleMember(this.blockedPairs, `${next.tag.ownerId}/${next.caller}`);
  }

  private requestNumber(callerId: string, requestedTag: TestTag) {
    const bindings = PROXY_NUMBERS.map((proxyNumber) => ({
      proxyNumber,
      session: this.sessions.get(`${proxyNumber}/${callerId}`),
    }));
    const proxyNumber = selectBinding(bindings, requestedTag, this.now)?.proxyNumber;
    if (proxyNumber === undefined) return void this.results.push('exhausted');

    const key = `${proxyNumber}/${callerId}`;
    const previousGrant = this.grants.get(key);
    if (previousGrant && previousGrant.tag !== requestedTag) {
      expect(this.now).toBeGreaterThanOrEqual(previousGrant.deadline + 30 * MINUTE_MS);
      this.results.push('reassigned');
    }
    const identity = { ...requestedTag, id: key, callerId, maskedCaller: '', proxyNumber };
    this.sessions.set(key, buildSession(identity, this.now));
    const deadline = this.now + 10 * MINUTE_MS;
    this.grants.set(key, { tag: requestedTag, grantedAt: this.now, deadline, dialCount: 0 });
  }

  private getDestination({ ownerId, tagId, callerId }: ProxySession): Destination {
    const isSuspended = [...this.suspendedTags].some(
      (item) => item.ownerId === ownerId && item.tagId === tagId,
    );
    return {
      tag: {
        label: tagId,
        category: 'other',
        allowCall: true,
        status: isSuspended ? 'suspended' : 'active',
      },
      ownerPhone: `phone of ${ownerId}`,
      contacts: [],
      isCallerBlocked: this.blockedPairs.has(`${ownerId}/${callerId}`),
    };
  }

  private getExpectedResult(callerId: string, grant: Grant | undefined) {
    if (!grant) return 'wrongNumber';
    if (this.now >= grant.deadline || grant.dialCount >= 5) return 'expired';
    if (this.suspendedTags.has(grant.tag)) return 'tagUnavailable';
    return this.blockedPairs.has(`${grant.tag.ownerId}/${callerId}`) ? 'block' : 'ring';
  }

  private dialNumber(callerId: string, proxyNumber: string, talkMinutes: number | null) {
    const key = `${proxyNumber}/${callerId}`;
    const session = this.sessions.get(key);
    const destination = session && this.getDestination(session);
    const decision = decideRouting({ session, destination, isReturnCall: false }, this.now);
    const result = decision.action === 'reject' ? decision.announcement : decision.action;
    this.results.push(result);
    expect(result).toBe(this.getExpectedResult(callerId, this.grants.get(key)));
    if (decision.action === 'reject') return;

    const grant = this.grants.get(key)!;
    expect(decision.destination.ownerPhone).toBe(`phone of ${grant.tag.ownerId}`);
    grant.dialCount++;
    let nextSession = { ...decision.session, dialCount: decision.session.dialCount + 1 };
    if (decision.action === 'ring' && talkMinutes !== null) {
      this.now += talkMinutes * MINUTE_MS;
      grant.deadline = Math.min(this.now + 5 * MINUTE_MS, grant.grantedAt + 30 * MINUTE_MS);
      nextSession = markSessionUsed(nextSession, this.now);
    }
    this.sessions.set(key, nextSession);
  }
}

test('1,000 random histories never connect a caller to the wrong owner or after expiry', () => {
  const seenResults = new Set<string>();
  fc.assert(
    fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
      const history = new CallHistory();
      for (const next of steps) history.applyStep(next);
      for (const result of history.results) seenResults.add(result);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
  // The generated histories reach every branch that the property is about.
  expect(seenResults).toEqual(
    new Set([
      'ring',
      'block',
      'expired',
      'wrongNumber',
      'tagUnavailable',
      'exhausted',
      'reassigned',
    ]),
  );
});
