import type { ListSnapshot } from '@/services/firebase/documents';
import { subscribeToNewItems } from '@/services/firebase/subscribeToNewItems';

interface Item {
  id: string;
  at: number;
  read?: boolean;
}

function buildItem(at: number): Item {
  return { id: `item-${at}`, at };
}

function observeList() {
  const addedIds: string[] = [];
  const removedIds: string[] = [];
  let listener: (snapshot: ListSnapshot<Item>) => void;
  subscribeToNewItems<Item>(
    {
      key: 'items',
      subscribe(_maxCount, onChange) {
        listener = onChange;
        return () => undefined;
      },
    },
    {
      getTime: ({ at }) => at,
      isRelevant: ({ read }) => !read,
      onAdded: ({ id }) => addedIds.push(id),
      onRemoved: (id) => removedIds.push(id),
      onError: () => undefined,
    },
  );
  const emit = (items: Item[], isFromCache = false) => listener({ items, isFromCache });
  return { addedIds, removedIds, emit };
}

test("the server's first snapshot is not new, also after an empty one from the cache", () => {
  const { addedIds, emit } = observeList();
  emit([], true);
  emit([buildItem(1)]);
  expect(addedIds).toEqual([]);
});

test('new items are reported once, oldest first', () => {
  const { addedIds, emit } = observeList();
  emit([]);
  emit([buildItem(2), buildItem(1)]);
  emit([buildItem(2), buildItem(1)]);
  expect(addedIds).toEqual(['item-1', 'item-2']);
});

test('an older item that a deletion moves into the window is not new', () => {
  const { addedIds, emit } = observeList();
  const items = Array.from({ length: 31 }, (_, index) => buildItem(100 - index));
  emit(items.slice(0, 30));
  emit(items.slice(1));
  expect(addedIds).toEqual([]);
});

test.each([
  ['deleted', []],
  ['no longer relevant', [{ ...buildItem(1), read: true }]],
])('an added item that is %s is reported as removed', (_description, items) => {
  const { removedIds, emit } = observeList();
  emit([]);
  emit([buildItem(1)]);
  emit(items);
  expect(removedIds).toEqual(['item-1']);
});
