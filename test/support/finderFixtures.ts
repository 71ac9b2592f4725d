import type { OwnerChanges } from '@dastak/domain/owner';
import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import type { Timestamp } from 'firebase-admin/firestore';
import { seedOwner, seedTag, type SeededTag } from '../../dev/demo/seedOwner';
import { getOwnerCollection } from '../../functions/src/platform/firestore';
import {
  generateTagCode,
  getTagCodeReference,
  type TagCodeEntry,
} from '../../functions/src/tags/tagCodes';
import { getTagCollection, type StoredTag } from '../../functions/src/tags/tags';
import type { Dependencies } from '../../functions/src/dependencies';
import { createFinderClient, type FinderOptions } from './finderClient';

/** Seeds and inspects the data behind the finder pages. */
export function createFinderFixtures(dependencies: Dependencies) {
  function createFinder(options?: FinderOptions) {
    return createFinderClient(dependencies.settings.PUBLIC_BASE_URL, options);
  }

  /** A tag of a new owner. */
  async function seedOwnedTag(overrides: Partial<StoredTag> = {}, ownerChanges: OwnerChanges = {}) {
    const owner = await seedOwner(dependencies, ownerChanges);
    return { ...(await seedTag(dependencies, owner, overrides)), owner };
  }

  async function seedTagCode(entry: TagCodeEntry) {
    const tagCode = generateTagCode();
    await getTagCodeReference(dependencies, tagCode).set(entry);
    return tagCode;
  }

  function getTagReference(tag: SeededTag) {
    return getTagCollection(dependencies, tag.ownerId).doc(tag.id);
  }

  function getEventCollection(tag: SeededTag) {
    return getOwnerCollection<ScanEvent<Timestamp>>(dependencies, tag.ownerId, 'scanEvents');
  }

  /** The owner's events, oldest first. */
  async function getEvents(tag: SeededTag) {
    return (await getEventCollection(tag).orderBy('at').get()).docs.map((event) => event.data());
  }

  async function updateLatestEvent(tag: SeededTag, changes: Partial<ScanEvent<Timestamp>>) {
    const { docs } = await getEventCollection(tag).orderBy('at', 'desc').limit(1).get();
    await Promise.all(docs.map((event) => event.ref.update(changes)));
  }

  return { createFinder, seedOwnedTag, seedTagCode, getTagReference, getEvents, updateLatestEvent };
}
