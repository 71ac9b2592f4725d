import type { CrashDevice } from './CrashDevice';
import { createCrashReporter } from './createCrashReporter';
import { installGlobalErrorHandler } from './installGlobalErrorHandler';
import NativeDastakCrashReporter from './NativeDastakCrashReporter';

/** Also installs the global error handler. Without the native module, reports are discarded. */
export function createNativeCrashDevice(): CrashDevice {
  const crashReporter = createCrashReporter(({ name, message, stack }) =>
    NativeDastakCrashReporter?.recordError(name, message, stack),
  );
  installGlobalErrorHandler(ErrorUtils, crashReporter);
  return { crashReporter };
}
