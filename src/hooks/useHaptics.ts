import type { HapticKind } from '@/services/device/Device';
import { useDependencies } from './useAppContext';

export function useHaptics(): (kind: HapticKind) => void {
  return useDependencies().device.playHaptic;
}
