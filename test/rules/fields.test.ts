import { filterCollections, type CollectionName } from '@dastak/domain/account/inventory';
import { LANGUAGES } from '@dastak/domain/language';
import { REPLY_KEYS } from '@dastak/domain/scans/presets';
import { MAX_LABEL_LENGTH, TAG_CATEGORIES } from '@dastak/domain/tags/tag';
import { DOCUMENT_TYPES } from '@dastak/domain/vault/vaultDocument';
import { deleteField } from 'firebase/firestore';
import { createRulesEnvironment, VALID_CHANGES } from './rulesEnvironment';

const { getSample, tryUpdate } = createRulesEnvironment();

const READABLE_COLLECTIONS = filterCollections(({ reader }) => reader !== 'serverOnly');

const UPDATABLE_FIELDS = Object.entries(VALID_CHANGES).flatMap(([name, changes]) =>
  Object.keys(changes).map((fieldName) => [name as CollectionName, fieldName] as const),
);

/** A different value, of the same type where `value` is a primitive. */
function changeValue(value: unknown) {
  if (typeof value === 'boolean') return !value;
  if (typeof value === 'number') return value + 1;
  return typeof value === 'string' ? `${value}1` : new Date(0);
}

describe.each(READABLE_COLLECTIONS)('%s', (name) => {
  test('the owner cannot change a field that the server writes', async () => {
    const serverFields = Object.entries(getSample(name).data).filter(
      ([fieldName]) => !(fieldName in (VALID_CHANGES[name] ?? {})),
    );
    const changedFields = [];
    for (const [fieldName, value] of serverFields)
      if (await tryUpdate(name, { [fieldName]: changeValue(value) })) changedFields.push(fieldName);

    expect(serverFields).not.toEqual([]);
    expect(changedFields).toEqual([]);
  });

  test.each([{ role: 'admin' }, { isPremium: true }])('the owner cannot add %j', async (field) => {
    expect(await tryUpdate(name, field)).toBe(false);
  });
});

describe.each(UPDATABLE_FIELDS)('%s.%s', (name, fieldName) => {
  test('accepts a valid value', async () => {
    expect(await tryUpdate(name, { [fieldName]: VALID_CHANGES[name]![fieldName] })).toBe(true);
  });

  test.each([
    ['a fraction', 1.5],
    ['a map', { role: 'admin' }],
    ['an oversized text', 'A'.repeat(4097)],
    ['deletion', deleteField()],
  ])('refuses %s', async (_description, value) => {
    expect(await tryUpdate(name, { [fieldName]: value })).toBe(false);
  });
});

describe.each([
  ['owners', 'displayName'],
  ['tags', 'label'],
  ['emergencyContacts', 'name'],
  ['vaultDocs', 'title'],
] as const)('the text of %s.%s', (name, fieldName) => {
  test.each(['🚗'.repeat(MAX_LABEL_LENGTH), 'पूर्ति की सूचनाएँ', '<b>Car</b> & "co"'])(
    'accepts %s',
    async (text) => {
      expect(await tryUpdate(name, { [fieldName]: text })).toBe(true);
    },
  );

  test.each(['🚗'.repeat(MAX_LABEL_LENGTH + 1), '', ' ', 'Gate 2\nLights'])(
    'refuses %j',
    async (text) => {
      expect(await tryUpdate(name, { [fieldName]: text })).toBe(false);
    },
  );
});

describe.each([
  ['owners', 'language', LANGUAGES],
  ['tags', 'category', TAG_CATEGORIES],
  ['scanEvents', 'replyKey', REPLY_KEYS],
  ['vaultDocs', 'type', DOCUMENT_TYPES],
] as const)('the choices of %s.%s', (name, fieldName, values) => {
  test.each([...values])('accepts %s, which domain defines', async (value) => {
    expect(await tryUpdate(name, { [fieldName]: value })).toBe(true);
  });
});

test.each([
  ['owners', { language: 'fr' }],
  ['tags', { status: 'deleted' }],
  ['tags', { vehicleNumber: 'ka 01' }],
  ['tags', { category: 'pet', vehicleNumber: 'KA01AB1234' }],
  ['scanEvents', { replyKey: 'Call 9123456780' }],
  ['emergencyContacts', { priority: 0 }],
  ['emergencyContacts', { priority: 4 }],
  ['vaultDocs', { expiresOn: '2030-13-01' }],
] as const)('%s refuses %j', async (name, changes) => {
  expect(await tryUpdate(name, changes)).toBe(false);
});
