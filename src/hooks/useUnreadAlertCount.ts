import { getUnreadAlertSource } from '@/services/firebase/alertRepository';
import { useLiveList } from './useLiveList';

/** Counts up to `maxCount`. */
export function useUnreadAlertCount(maxCount: number): number {
  return useLiveList(getUnreadAlertSource, maxCount).items.length;
}
