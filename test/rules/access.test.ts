import {
  COLLECTION_NAMES,
  DATA_INVENTORY,
  filterCollections,
  type CollectionName,
} from '@dastak/domain/account/inventory';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { closeAccount } from '../../functions/src/account/accountDeletions';
import { createRulesEnvironment, isAllowed, VALID_CHANGES, type Actor } from './rulesEnvironment';

const ACTORS: Actor[] = ['signed out', 'another owner', 'the owner'];
const NO_ACCESS = { get: false, list: false, create: false, update: false, delete: false };

const { server, state, getSample, tryUpdate } = createRulesEnvironment();

function getReferences(name: CollectionName, actor: Actor) {
  const reference = doc(state.clients[actor], getSample(name).path);
  const listQuery =
    DATA_INVENTORY[name].ownerLink === 'ownerIdField'
      ? query(reference.parent, where('ownerId', '==', state.ownerId))
      : reference.parent;
  return { reference, listQuery };
}

/** The most plausible forgery: a copy of a real document's plain fields. */
function copyPlainFields(name: CollectionName) {
  const entries = Object.entries(getSample(name).data);
  return Object.fromEntries(
    entries.filter(([, value]) => value === null || typeof value !== 'object'),
  );
}

async function probeAccess(name: CollectionName, actor: Actor) {
  const { reference, listQuery } = getReferences(name, actor);
  // Where no change is valid, the update is empty, which passes every check of changed fields.
  const changes = Object.fromEntries(Object.entries(VALID_CHANGES[name] ?? {}).slice(0, 1));
  return {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(listQuery)),
    create: await isAllowed(setDoc(doc(reference.parent), copyPlainFields(name))),
    update: await tryUpdate(name, changes, actor),
    delete: await isAllowed(deleteDoc(reference)),
  };
}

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

describe('with a token that outlives its account, before the purge', () => {
  beforeAll(() => closeAccount(server.dependencies, state.ownerId));

  test.each(COLLECTION_NAMES.filter((name) => name !== 'owners'))('%s is closed', async (name) => {
    expect(await probeAccess(name, 'the owner')).toEqual(NO_ACCESS);
  });

  test('the owner document cannot be created again', async () => {
    const { reference } = getReferences('owners', 'the owner');
    expect(await isAllowed(setDoc(reference, copyPlainFields('owners')))).toBe(false);
  });
});
