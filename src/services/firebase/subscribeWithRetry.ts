import type { ListSnapshot, ListSource } from './documents';

export const RESUBSCRIBE_DELAY_MS = 15_000;

/** Subscribes again after each error, because Firestore ends a listener that has failed. */
export function subscribeWithRetry<Item>(
  source: ListSource<Item>,
  maxCount: number,
  onChange: (snapshot: ListSnapshot<Item>) => void,
  onError: (error: Error) => void,
): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = source.subscribe(maxCount, onChange, handleError);

  function handleError(error: Error): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      unsubscribe();
      unsubscribe = source.subscribe(maxCount, onChange, handleError);
    }, RESUBSCRIBE_DELAY_MS);
    onError(error);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
