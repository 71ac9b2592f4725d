export interface CrashReporter {
  report: (error: unknown) => void;
}

export interface CrashDevice {
  crashReporter: CrashReporter;
}
