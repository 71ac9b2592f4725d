import { randomInt, randomUUID } from 'node:crypto';
import type { CallRecord } from '@dastak/domain/calls/callRecord';
import type { OwnerChanges } from '@dastak/domain/owner';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import { Timestamp } from 'firebase-admin/firestore';
import { findOrCreateOwner, getOwnerReference } from '../../functions/src/auth/owners';
import type { Dependencies } from '../../functions/src/dependencies';
import { getOwnerCollection } from '../../functions/src/platform/firestore';
import { generateTagCode, getTagCodeReference } from '../../functions/src/tags/tagCodes';
import { buildNewTag, getTagCollection, type StoredTag } from '../../functions/src/tags/tags';

export interface SeededOwner {
  ownerId: string;
  phone: string;
}

export type SeededTag = StoredTag & { id: string };

export function generatePhone(): string {
  return `+919${randomInt(100_000_000, 1_000_000_000)}`;
}

export function getTimeBefore({ clock }: Dependencies, durationMs: number): Timestamp {
  return Timestamp.fromMillis(clock.now() - durationMs);
}

export async function seedOwner(
  dependencies: Dependencies,
  { phone = generatePhone(), ...changes }: OwnerChanges & { phone?: string } = {},
): Promise<SeededOwner> {
  const ownerId = await findOrCreateOwner(dependencies, phone, 'en');
  await getOwnerReference(dependencies, ownerId).set(changes, { merge: true });
  return { ownerId, phone };
}

export async function seedTag(
  dependencies: Dependencies,
  { ownerId }: SeededOwner,
  overrides: Partial<StoredTag> = {},
): Promise<SeededTag> {
  const id = randomUUID();
  const identity = { ownerId, code: generateTagCode(), kind: 'etag' } as const;
  const tag = {
    ...buildNewTag(dependencies, identity, {
      label: 'White Swift',
      category: 'car',
      vehicleNumber: '',
    }),
    ...overrides,
  };
  await dependencies.firestore
    .batch()
    .create(getTagCollection(dependencies, ownerId).doc(id), tag)
    .set(getTagCodeReference(dependencies, tag.code), { state: 'linked', ownerId, tagId: id })
    .commit();
  return { ...tag, id };
}

export function buildScanEvent(
  dependencies: Dependencies,
  tag: SeededTag,
  overrides: Partial<ScanEvent<Timestamp>> = {},
): ScanEvent<Timestamp> {
  return {
    tagId: tag.id,
    tagLabel: tag.label,
    tagCategory: tag.category,
    at: getTimeBefore(dependencies, 0),
    message: null,
    presetKey: null,
    lat: null,
    lng: null,
    read: false,
    replyKey: null,
    ...overrides,
  };
}

/** Returns the event's id. */
export async function seedScanEvent(
  dependencies: Dependencies,
  tag: SeededTag,
  overrides: Partial<ScanEvent<Timestamp>> = {},
): Promise<string> {
  const events = getOwnerCollection<ScanEvent<Timestamp>>(dependencies, tag.ownerId, 'scanEvents');
  return (await events.add(buildScanEvent(dependencies, tag, overrides))).id;
}

export function buildCallRecord(
  dependencies: Dependencies,
  tag: SeededTag,
  overrides: Partial<CallRecord<Timestamp>> = {},
): CallRecord<Timestamp> {
  return {
    sessionId: randomUUID(),
    tagId: tag.id,
    tagLabel: tag.label,
    tagCategory: tag.category,
    callerId: randomUUID(),
    maskedCaller: '+91 98••••••21',
    startedAt: getTimeBefore(dependencies, 0),
    durationSec: 72,
    outcome: 'answered',
    rolledToContactId: null,
    rolledToContactName: null,
    ...overrides,
  };
}

/** Returns the record's id. */
export async function seedCallRecord(
  dependencies: Dependencies,
  tag: SeededTag,
  overrides: Partial<CallRecord<Timestamp>> = {},
): Promise<string> {
  const records = getOwnerCollection<CallRecord<Timestamp>>(
    dependencies,
    tag.ownerId,
    'callRecords',
  );
  return (await records.add(buildCallRecord(dependencies, tag, overrides))).id;
}
