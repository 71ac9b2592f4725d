import {
  COLLECTION_NAMES,
  DATA_INVENTORY,
  filterCollections,
  type CollectionName,
} from '@dastak/domain/account/inventory';
import { collection, collectionGroup, doc, getDocs, setDoc } from 'firebase/firestore';
import {
  createRulesEnvironment,
  isAllowed,
  NO_ACCESS,
  VALID_CHANGES,
  type Actor,
} from './rulesEnvironment';

const ACTORS: Actor[] = ['signed out', 'another owner', 'the owner'];

const { state, probeAccess } = createRulesEnvironment();

function getExpectedAccess(name: CollectionName, actor: Actor) {
  const { reader } = DATA_INVENTORY[name];
  const isReader =
    (reader === 'owner' && actor === 'the owner') ||
    (reader === 'everyOwner' && actor !== 'signed out');
  return {
    ...NO_ACCESS,
    get: isReader,
    list: isReader && name !== 'owners',
    update: actor === 'the owner' && name in VALID_CHANGES,
  };
}

describe.each(COLLECTION_NAMES)('%s', (name) => {
  test.each(ACTORS)('%s has exactly the access that the inventory states', async (actor) => {
    expect(await probeAccess(name, actor)).toEqual(getExpectedAccess(name, actor));
  });
});

test('an owner cannot list orders without filtering by their own id', async () => {
  expect(await isAllowed(getDocs(collection(state.clients['the owner'], 'orders')))).toBe(false);
});

test.each(filterCollections(({ ownerLink }) => ownerLink === 'subcollection'))(
  'an owner cannot query %s across owners',
  async (name) => {
    expect(await isAllowed(getDocs(collectionGroup(state.clients['the owner'], name)))).toBe(false);
  },
);

test('an owner cannot write a collection that has no rule', async () => {
  const client = state.clients['the owner'];
  expect(await isAllowed(setDoc(doc(client, 'roles', state.ownerId), { admin: true }))).toBe(false);
});
