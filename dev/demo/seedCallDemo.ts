import { randomUUID } from 'node:crypto';
import type { CallRecord } from '@dastak/domain/calls/callRecord';
import type { EmergencyContact } from '@dastak/domain/calls/emergencyContact';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dastak/domain/durations';
import { maskPhoneNumber } from '@dastak/domain/phoneNumber';
import type { Timestamp } from 'firebase-admin/firestore';
import { buildCaller, getCallerReference } from '../../functions/src/calls/callers';
import { computeCallerId } from '../../functions/src/calls/proxySessions';
import { getContactCollection } from '../../functions/src/contacts/emergencyContacts';
import type { Dependencies } from '../../functions/src/dependencies';
import { DEMO_FINDER_PHONE } from './demoPhones';
import {
  generatePhone,
  getTimeBefore,
  seedCallRecord,
  type SeededOwner,
  type SeededTag,
} from './seedOwner';

export type SeededContact = EmergencyContact & { id: string };

export async function seedContact(
  dependencies: Dependencies,
  { ownerId }: SeededOwner,
  overrides: Partial<EmergencyContact> = {},
): Promise<SeededContact> {
  const id = randomUUID();
  const contact = { ownerId, name: 'Asha', phone: generatePhone(), priority: 1, ...overrides };
  await getContactCollection(dependencies, ownerId).doc(id).create(contact);
  return { ...contact, id };
}

/** Writes a call record and its caller, as a call from `callerPhone` would. */
export async function seedCall(
  dependencies: Dependencies,
  tag: SeededTag,
  callerPhone: string,
  overrides: Partial<CallRecord<Timestamp>> = {},
): Promise<void> {
  const callerId = computeCallerId(dependencies, tag.ownerId, callerPhone);
  const maskedCaller = maskPhoneNumber(callerPhone);
  const startedAt = overrides.startedAt ?? getTimeBefore(dependencies, 0);
  await getCallerReference(dependencies, { ownerId: tag.ownerId, callerId }).set({
    ...buildCaller({ callerId, maskedCaller, startedAt }),
    blocked: overrides.outcome === 'blocked',
  });
  await seedCallRecord(dependencies, tag, { callerId, maskedCaller, ...overrides });
}

/**
 * Two emergency contacts and one call of each outcome. A missed or rolled-over record triggers an
 * alert, so wrap the call in `runWithoutTriggers` to avoid those.
 */
export async function seedCallDemo(
  dependencies: Dependencies,
  owner: SeededOwner,
  tags: SeededTag[],
): Promise<void> {
  const [firstTag, secondTag = firstTag] = tags;
  if (!firstTag || !secondTag) throw new Error('seedCallDemo needs at least one item in tags');
  const contact = await seedContact(dependencies, owner, { phone: '+919000000011' });
  await seedContact(dependencies, owner, { name: 'Papa', phone: '+919000000012', priority: 2 });

  await seedCall(dependencies, firstTag, DEMO_FINDER_PHONE, {
    startedAt: getTimeBefore(dependencies, 35 * MINUTE_MS),
  });
  await seedCall(dependencies, secondTag, '+917000000008', {
    startedAt: getTimeBefore(dependencies, DAY_MS),
    outcome: 'rolled_over',
    durationSec: 48,
    rolledToContactId: contact.id,
    rolledToContactName: contact.name,
  });
  await seedCall(dependencies, firstTag, '+918100000055', {
    startedAt: getTimeBefore(dependencies, 3 * DAY_MS + 5 * HOUR_MS),
    outcome: 'missed',
    durationSec: 0,
  });
  await seedCall(dependencies, firstTag, '+916300000090', {
    startedAt: getTimeBefore(dependencies, 9 * DAY_MS + 8 * HOUR_MS),
    outcome: 'blocked',
    durationSec: 0,
  });
}
