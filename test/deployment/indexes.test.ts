import { SHORT_LIVED_COLLECTIONS } from '@dastak/domain/account/inventory';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findQueries, readSources, type QueryShape } from './findQueries';

// The emulator runs a query without its index, so the source is checked instead.
const queries = findQueries(readSources('src/services', 'functions/src'));

function listFieldNames({ equalityFields, orderedFields }: QueryShape) {
  return [...equalityFields, ...orderedFields.map((field) => field.split(' ')[0])];
}

/** Automatic indexes serve a query on one field, and any combination of equality filters. */
function needsCompositeIndex(query: QueryShape) {
  return query.orderedFields.length > 0 && new Set(listFieldNames(query)).size > 1;
}

function isServedBy(query: QueryShape, index: (typeof indexes)[number]) {
  const expectedFields = [
    ...query.equalityFields.map((field) => `${field} ASCENDING`),
    ...query.orderedFields,
  ];
  return (
    index.collectionGroup === query.collectionName &&
    index.queryScope === (query.isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION') &&
    index.fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`).join() ===
      expectedFields.join()
  );
}

test.each([
  [
    "function run() { query(getOwnerCollection(scope, 'tags'), where('status', '==', 1), orderBy('at', 'desc')); }",
  ],
  [
    "function run() { const base = getCollection(db, 'tags').orderBy('at', 'desc'); base.where('status', '==', 1).get(); }",
  ],
])('the analysis recognises the composite query in %s', (source) => {
  expect(findQueries({ 'sample.ts': source }).at(-1)).toMatchObject({
    collectionName: 'tags',
    equalityFields: ['status'],
    orderedFields: ['at DESCENDING'],
  });
});

test('every composite query has its index', () => {
  expect(
    queries
      .filter(needsCompositeIndex)
      .filter((query) => !indexes.some((index) => isServedBy(query, index))),
  ).toEqual([]);
});

test('every composite index is used', () => {
  expect(indexes.filter((index) => !queries.some((query) => isServedBy(query, index)))).toEqual([]);
});

test('every queried field has an index in the scope of its query', () => {
  function hasFieldIndex(query: QueryShape, fieldName?: string) {
    const override = fieldOverrides.find(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === (query.collectionName ?? collectionGroup) && fieldPath === fieldName,
    );
    // Automatic indexes have collection scope only.
    if (!override) return !query.isCollectionGroup;
    return override.indexes.some(
      ({ queryScope }) => (queryScope === 'COLLECTION_GROUP') === query.isCollectionGroup,
    );
  }
  expect(
    queries.filter(
      (query) => !listFieldNames(query).every((fieldName) => hasFieldIndex(query, fieldName)),
    ),
  ).toEqual([]);
});

test('exactly the short-lived collections have a TTL policy on deleteAt', () => {
  const policies = fieldOverrides
    .filter((override) => 'ttl' in override)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(policies.sort()).toEqual(SHORT_LIVED_COLLECTIONS.map((name) => `${name}.deleteAt`).sort());
});
