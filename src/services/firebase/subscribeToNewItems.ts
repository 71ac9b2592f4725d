import type { ListSource } from './documents';
import { subscribeWithRetry } from './subscribeWithRetry';

/** Equals the page size of the lists, so that Firestore serves both from one query. */
const WINDOW_SIZE = 30;

interface NewItemObserver<Item> {
  getTime: (item: Item) => number;
  isRelevant: (item: Item) => boolean;
  onAdded: (item: Item) => void;
  /** An added item has been deleted, has left the window or is no longer relevant. */
  onRemoved: (itemId: string) => void;
  onError: (error: Error) => void;
}

/**
 * Reports, once each, the relevant items that join a newest-first list after the server's first
 * snapshot. Returns the unsubscribe function.
 */
export function subscribeToNewItems<Item extends { id: string }>(
  source: ListSource<Item>,
  { getTime, isRelevant, onAdded, onRemoved, onError }: NewItemObserver<Item>,
): () => void {
  const seenIds = new Set<string>();
  const addedIds = new Set<string>();
  // A deletion moves an older item into the window; its time tells it from a new one.
  let minTime: number | undefined;

  function handleItems(items: Item[]): void {
    const relevantItems = items.filter(isRelevant);
    for (const id of addedIds) {
      if (relevantItems.some((item) => item.id === id)) continue;
      addedIds.delete(id);
      onRemoved(id);
    }
    for (const item of relevantItems.reverse()) {
      if (minTime === undefined || getTime(item) < minTime || seenIds.has(item.id)) continue;
      addedIds.add(item.id);
      onAdded(item);
    }
    items.forEach(({ id }) => seenIds.add(id));
    minTime ??= items.length < WINDOW_SIZE ? 0 : Math.min(...items.map(getTime));
  }

  return subscribeWithRetry(
    source,
    WINDOW_SIZE,
    ({ items, isFromCache }) => {
      if (!isFromCache) handleItems(items);
    },
    onError,
  );
}
