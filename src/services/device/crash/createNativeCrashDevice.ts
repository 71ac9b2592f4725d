import type { CrashDevice } from './CrashDevice';

export function createNativeCrashDevice(): CrashDevice {
  return { crashReporter: { report: () => undefined } };
}
