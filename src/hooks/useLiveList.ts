import { useCallback, useEffect, useState } from 'react';
import type { OwnerScope } from '@/services/dependencies';
import { PAGE_SIZE, type ListSource } from '@/services/firebase/documents';
import { subscribeWithRetry } from '@/services/firebase/subscribeWithRetry';
import { readOwnerValue, writeOwnerValue } from '@/services/ownerStorage';
import { useIsOffline, useOwnerScope } from './useAppContext';

const MAX_STORED_ITEM_COUNT = 100;

export interface LiveList<Item> {
  /** `unavailable`: offline, with no stored copy. */
  status: 'loading' | 'ready' | 'unavailable' | 'failed';
  items: Item[];
  /** Whether the server currently confirms `items`. */
  isLive: boolean;
  loadMore: () => void;
  retry: () => void;
}

interface ListState<Item> {
  items: Item[] | null;
  isLive: boolean;
  hasFailed: boolean;
}

async function readStoredItems<Item>(
  scope: OwnerScope,
  { key, storedSubset }: ListSource<Item>,
): Promise<Item[] | null> {
  const items = await readOwnerValue<Item[]>(scope, storedSubset?.key ?? key);
  if (!items || !storedSubset) return items;
  // The stored list is bounded, so an empty subset does not prove that no item exists.
  const subset = items.filter(storedSubset.includes);
  return subset.length > 0 ? subset : null;
}

/**
 * Subscribes to a list, one page at a time, and paints the copy in the phone's storage first.
 * `getSource` must be stable: a repository function, or the result of `useCallback`.
 */
export function useLiveList<Item>(
  getSource: (scope: OwnerScope) => ListSource<Item>,
  pageSize = PAGE_SIZE,
): LiveList<Item> {
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const [maxCount, setMaxCount] = useState(pageSize);
  const [retryCount, setRetryCount] = useState(0);
  const [{ items, isLive, hasFailed }, setState] = useState<ListState<Item>>({
    items: null,
    isLive: false,
    hasFailed: false,
  });

  useEffect(() => {
    const { report } = scope.device.crashReporter;
    const source = getSource(scope);
    readStoredItems(scope, source)
      .then((storedItems) => setState((state) => ({ ...state, items: state.items ?? storedItems })))
      .catch(report);

    return subscribeWithRetry(
      source,
      maxCount,
      (snapshot) => {
        // Firestore's cache starts empty on each launch, so its snapshots never replace the items.
        if (snapshot.isFromCache) return setState((state) => ({ ...state, isLive: false }));
        setState({ items: snapshot.items, isLive: true, hasFailed: false });
        if (source.storedSubset) return;
        writeOwnerValue(scope, source.key, snapshot.items.slice(0, MAX_STORED_ITEM_COUNT)).catch(
          report,
        );
      },
      () => setState((state) => ({ ...state, isLive: false, hasFailed: true })),
    );
  }, [scope, getSource, maxCount, retryCount]);

  const hasMore = isLive && items?.length === maxCount;
  const loadMore = useCallback(() => {
    if (hasMore) setMaxCount(maxCount + pageSize);
  }, [hasMore, maxCount, pageSize]);

  const retry = useCallback(() => {
    setState((state) => ({ ...state, hasFailed: false }));
    setRetryCount((count) => count + 1);
  }, []);

  function getStatus(): LiveList<Item>['status'] {
    if (hasFailed) return 'failed';
    if (items) return 'ready';
    return isOffline ? 'unavailable' : 'loading';
  }

  return { status: getStatus(), items: items ?? [], isLive, loadMore, retry };
}
