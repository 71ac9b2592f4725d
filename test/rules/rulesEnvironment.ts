import { readFileSync } from 'node:fs';
import { DATA_INVENTORY, type CollectionName } from '@dastak/domain/account/inventory';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { FIRESTORE_PORT, LOOPBACK_HOST } from '../../dev/addresses';
import { seedOwner } from '../../dev/demo/seedOwner';
import { requestDeletion, seedAccount } from '../support/account';
import { createTestServer } from '../support/createTestServer';
import { dumpFirestore, type DumpedDocument } from '../support/dumpFirestore';

export type Actor = 'signed out' | 'another owner' | 'the owner';

export const NO_ACCESS = { get: false, list: false, create: false, update: false, delete: false };

/** For each collection that an owner may update, a valid new value of every updatable field. */
export const VALID_CHANGES: Partial<Record<CollectionName, Record<string, unknown>>> = {
  owners: {
    displayName: 'Asha Verma',
    language: 'hi',
    pushToken: 'new-token',
    pushEnabled: false,
    whatsappOptIn: true,
    smsEnabled: false,
  },
  tags: {
    label: 'Red Swift',
    category: 'pet',
    vehicleNumber: 'KA01AB1234',
    status: 'suspended',
    allowMessage: false,
    allowCall: false,
  },
  scanEvents: { read: true, replyKey: 'onMyWay' },
  callers: { blocked: true },
  emergencyContacts: { name: 'Meera', priority: 2 },
  vaultDocs: { type: 'insurance', title: 'Policy', expiresOn: '2030-12-31' },
};

/** Resolves to false for `permission-denied`, and rethrows any other error. */
export async function isAllowed(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Applies firestore.rules to documents that the real functions wrote, so a field that the server
 * gains is tested without a change here. Call it once, at the top of a test file.
 */
export function createRulesEnvironment() {
  const server = createTestServer();
  const { firestore } = server.dependencies;
  const state = {} as {
    environment: RulesTestEnvironment;
    ownerId: string;
    clients: Record<Actor, Firestore>;
    documents: DumpedDocument[];
  };

  function createClient(ownerId?: string) {
    const { environment } = state;
    const context = ownerId
      ? environment.authenticatedContext(ownerId)
      : environment.unauthenticatedContext();
    // The package returns a compat instance, which the modular functions accept.
    return context.firestore() as unknown as Firestore;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    state.environment = await initializeTestEnvironment({
      projectId: server.projectId,
      firestore: {
        host: LOOPBACK_HOST,
        port: FIRESTORE_PORT,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    const { owner, tag } = await seedAccount(server);
    await requestDeletion(server, await seedOwner(server.dependencies));
    // The owner's other tag is not a car, so it accepts no vehicle number.
    state.documents = (await dumpFirestore(firestore)).filter(
      ({ collectionName, path }) => collectionName !== 'tags' || path.endsWith(tag.id),
    );
    state.ownerId = owner.ownerId;
    state.clients = {
      'signed out': createClient(),
      'another owner': createClient((await seedOwner(server.dependencies)).ownerId),
      'the owner': createClient(owner.ownerId),
    };
  });
  afterAll(() => state.environment.cleanup());

  /** A document of the owner, or any document of a collection that has no owner. */
  function getSample(name: CollectionName) {
    return state.documents.find(({ collectionName }) => collectionName === name)!;
  }

  /** Returns whether the rules allow the update. It restores the document afterwards. */
  async function tryUpdate(name: CollectionName, changes: object, actor: Actor = 'the owner') {
    const { path, data } = getSample(name);
    const isUpdated = await isAllowed(updateDoc(doc(state.clients[actor], path), changes));
    if (isUpdated) await firestore.doc(path).set(data);
    return isUpdated;
  }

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

  return { server, state, getSample, tryUpdate, copyPlainFields, probeAccess };
}
