import { useSyncExternalStore } from 'react';
import { useDependencies } from './useAppContext';

export function useIsInForeground(): boolean {
  const { foreground } = useDependencies().device;
  return useSyncExternalStore(foreground.subscribe, foreground.isInForeground);
}
