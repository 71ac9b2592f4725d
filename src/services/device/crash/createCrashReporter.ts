import { redactText } from '@dastak/domain/redaction';
import type { CrashReporter } from './CrashDevice';

/** Everything that leaves the phone about an error. It has no owner id and no other property of the error. */
export interface CrashReport {
  name: string;
  message: string;
  stack: string;
}

export function buildCrashReport(thrownValue: unknown): CrashReport {
  const error = thrownValue instanceof Error ? thrownValue : new Error(String(thrownValue));
  return {
    name: redactText(error.name),
    message: redactText(error.message),
    stack: redactText(error.stack ?? ''),
  };
}

export function createCrashReporter(sendReport: (report: CrashReport) => void): CrashReporter {
  return { report: (error) => sendReport(buildCrashReport(error)) };
}
