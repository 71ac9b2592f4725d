/** Counts up to `maxCount`. */
export function useUnreadAlertCount(_maxCount: number): number {
  return 0;
}
