import { createLogger, type LogEntry } from '../../functions/src/platform/logger';

function captureEntry(message: string, fields?: Record<string, unknown>) {
  const entries: LogEntry[] = [];
  createLogger((entry) => entries.push(entry)).error(message, fields);
  return entries[0]!;
}

test('the logger redacts the message', () => {
  expect(captureEntry('Dialling +919123456780').message).toBe('Dialling [redacted]');
});

test('the logger redacts a numeric field', () => {
  expect(captureEntry('Scan', { lat: 12.971598 }).lat).toBe('[redacted]');
});

test("the logger redacts an error's message, properties and cause", () => {
  const cause = new Error('connect 203.0.113.77');
  const error = Object.assign(new Error('550 <919123456780@sms.example>', { cause }), {
    rejected: ['919123456780@sms.example'],
  });
  const { error: text } = captureEntry('Send failed', { error });
  expect(text).toContain('550 <[redacted]@sms.example>');
  expect(text).not.toMatch(/9123456780|203\.0/);
});

test('the logger accepts a circular value', () => {
  const request: Record<string, unknown> = { phone: '9123456780' };
  request.self = request;
  expect(captureEntry('Request', { request }).request).toContain("phone: '[redacted]'");
});
