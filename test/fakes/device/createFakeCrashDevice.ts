import type { CrashDevice } from '@/services/device/crash/CrashDevice';

export function createFakeCrashDevice(): CrashDevice & { crashReports: unknown[] } {
  const crashReports: unknown[] = [];
  return { crashReports, crashReporter: { report: (error) => void crashReports.push(error) } };
}
