import { Timestamp } from 'firebase-admin/firestore';
import { createTestServer } from '../support/createTestServer';

// These values are what release 1.0.0 stored. Never edit one to make a test pass: a test that
// fails here means that the change needs a migration. A later format gets fixtures of its own.

export const OWNER = { ownerId: '6f1d3c52-8a47-4b9e-b0d1-2c5e7a9f4e10', phone: '+919123456780' };
export const TAG_CODE = '7KQ4M2XD';
export const BLOCKED_PHONE = '+919812345621';
export const DOC_ID = '0b7e6a14-3d29-4c85-9f60-a1c8d2e4b735';

const SECRETS = {
  HASH_SECRET: 'first-release-hash-secret-first-release',
  VAULT_KEYS: ['1:Zmlyc3QtcmVsZWFzZWZpcnN0LXJlbGVhc2VmaXJzdC0='],
};

/** HMAC-SHA-256 of `["ownerPhone","+919123456780"]`. */
const OWNER_PHONE_HASH = '3a73410df109fd37f8079f7e086dfafb57497f5a37a25091f87c13cecb955d79';
/** HMAC-SHA-256 of `["caller","<ownerId>","+919812345621"]`. */
const CALLER_HASH = 'aced282c4f04c41fb54eba9b43460473b904d5df923b30dc215ceef6647aa598';
const TAG_ID = 'd25b8e97-1c40-4f6a-a3b8-5e9c0d7f2a61';
const FILE_REF = 'c94a2f80-5b16-4e73-8d0c-7f3e1b6a9d52';
const CREATED_AT = Timestamp.fromDate(new Date('2027-01-04T06:30:00Z'));

const { ownerId } = OWNER;
const DOCUMENTS = {
  [`phoneIndex/${OWNER_PHONE_HASH}`]: { ownerId },
  [`ownerPhones/${ownerId}`]: { phone: OWNER.phone },
  [`owners/${ownerId}`]: {
    maskedPhone: '+91 91••••••80',
    displayName: null,
    language: 'en',
    pushToken: null,
    pushEnabled: true,
    whatsappOptIn: false,
    smsEnabled: true,
    createdAt: CREATED_AT,
  },
  [`tagCodes/${TAG_CODE}`]: { state: 'linked', ownerId, tagId: TAG_ID },
  [`owners/${ownerId}/tags/${TAG_ID}`]: {
    ownerId,
    code: TAG_CODE,
    kind: 'etag',
    label: 'White Swift',
    category: 'car',
    vehicleNumber: null,
    status: 'active',
    allowMessage: true,
    allowCall: true,
    createdAt: CREATED_AT,
    lastScanAt: null,
  },
  [`owners/${ownerId}/callers/${CALLER_HASH}`]: {
    numberHash: CALLER_HASH,
    maskedDisplay: '+91 98••••••21',
    blocked: true,
    createdAt: CREATED_AT,
  },
  [`owners/${ownerId}/vaultDocs/${DOC_ID}`]: {
    ownerId,
    type: 'puc',
    title: 'PUC certificate',
    expiresOn: null,
    fileRef: FILE_REF,
    contentType: 'application/pdf',
    sizeBytes: 15,
    uploadedAt: CREATED_AT,
  },
  [`owners/${ownerId}/vaultChunks/${FILE_REF}-0`]: {
    ownerId,
    docId: DOC_ID,
    fileRef: FILE_REF,
    sizeBytes: 15,
    chunkIndex: 0,
    formatVersion: 1,
    keyVersion: 1,
    nonce: Buffer.from('000102030405060708090a0b', 'hex'),
    ciphertext: Buffer.from('e2240f1ec8485e5d18068d146b7ab8', 'hex'),
    authTag: Buffer.from('29a5a9b3025966c67ad7e7a94d440038', 'hex'),
  },
};

/** Serves the current functions on one account's documents. Call it once, at the top of a test file. */
export function createFirstReleaseServer() {
  const server = createTestServer();
  const { firestore, settings } = server.dependencies;
  Object.assign(settings, SECRETS);
  beforeAll(() =>
    Promise.all(Object.entries(DOCUMENTS).map(([path, data]) => firestore.doc(path).create(data))),
  );
  return server;
}
