import type { ErrorUtils } from 'react-native';
import type { CrashReporter } from './CrashDevice';
import { buildCrashReport } from './createCrashReporter';

/**
 * Reports uncaught errors. React Native's own handler rethrows a fatal error natively, where
 * Crashlytics records its message too, so that handler receives a redacted copy.
 */
export function installGlobalErrorHandler(
  errorUtils: ErrorUtils,
  crashReporter: CrashReporter,
): void {
  const previousHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error: unknown, isFatal) => {
    crashReporter.report(error);
    previousHandler(Object.assign(new Error(), buildCrashReport(error)), isFatal);
  });
}
