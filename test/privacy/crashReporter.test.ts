import type { ErrorUtils } from 'react-native';
import { installGlobalErrorHandler } from '@/services/device/crash/installGlobalErrorHandler';
import { createFakeCrashDevice } from '../fakes/device/createFakeCrashDevice';

/** Raises an uncaught error, as React Native does, after the app's handler is installed. */
function raiseUncaughtError(error: unknown) {
  const defaultHandler = jest.fn();
  let handler: ReturnType<ErrorUtils['getGlobalHandler']> = defaultHandler;
  const { crashReporter, crashReports } = createFakeCrashDevice();
  installGlobalErrorHandler(
    { getGlobalHandler: () => handler, setGlobalHandler: (newHandler) => (handler = newHandler) },
    crashReporter,
  );
  handler(error, true);
  return { crashReports, defaultHandler };
}

test('a report has the redacted name, message and stack, and no other property', () => {
  const { crashReporter, crashReports } = createFakeCrashDevice();
  crashReporter.report(Object.assign(new TypeError('Bad +91 91234 56780'), { ownerId: 'owner' }));
  expect(crashReports).toEqual([
    {
      name: 'TypeError',
      message: 'Bad [redacted]',
      stack: expect.stringContaining('TypeError: Bad [redacted]'),
    },
  ]);
});

test('a thrown string is reported with its number removed', () => {
  const { crashReporter, crashReports } = createFakeCrashDevice();
  crashReporter.report('9123456780 failed');
  expect(crashReports).toMatchObject([{ message: '[redacted] failed' }]);
});

test('the global handler reports an uncaught error', () => {
  const { crashReports } = raiseUncaughtError(new Error('Bad 9123456780'));
  expect(crashReports).toMatchObject([{ message: 'Bad [redacted]' }]);
});

test("React Native's own handler still ends the app, with a redacted error", () => {
  const { defaultHandler } = raiseUncaughtError(new Error('Bad 9123456780'));
  expect(defaultHandler).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'Bad [redacted]',
      stack: expect.not.stringContaining('9123456780'),
    }),
    true,
  );
});
