import type { CrashDevice } from '@/services/device/crash/CrashDevice';
import { createCrashReporter, type CrashReport } from '@/services/device/crash/createCrashReporter';

/** `crashReports` holds what the native module would receive. */
export function createFakeCrashDevice(): CrashDevice & { crashReports: CrashReport[] } {
  const crashReports: CrashReport[] = [];
  return {
    crashReports,
    crashReporter: createCrashReporter((report) => crashReports.push(report)),
  };
}
