import { inspect } from 'node:util';
import { redactText } from '@dastak/domain/redaction';

type Severity = 'INFO' | 'WARNING' | 'ERROR';
type LogFields = Record<string, unknown>;
type LogMethod = (message: string, fields?: LogFields) => void;

export interface LogEntry {
  severity: Severity;
  message: string;
  [fieldName: string]: string;
}

export interface Logger {
  info: LogMethod;
  warn: LogMethod;
  error: LogMethod;
}

function serializeField(value: unknown): string {
  return redactText(typeof value === 'string' ? value : inspect(value));
}

/** The functions' only logger. It redacts the message and every field before calling `write`. */
export function createLogger(write: (entry: LogEntry) => void): Logger {
  function createLogMethod(severity: Severity): LogMethod {
    return (message, fields = {}) => {
      const entries = Object.entries(fields).map(
        ([name, value]) => [name, serializeField(value)] as const,
      );
      write({ ...Object.fromEntries(entries), severity, message: redactText(message) });
    };
  }
  return {
    info: createLogMethod('INFO'),
    warn: createLogMethod('WARNING'),
    error: createLogMethod('ERROR'),
  };
}
