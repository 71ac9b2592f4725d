import { RESUBSCRIBE_DELAY_MS, subscribeWithRetry } from '@/services/firebase/subscribeWithRetry';

jest.useFakeTimers();

function createFailedSubscription() {
  const subscribe = jest.fn().mockReturnValue(() => undefined);
  const onError = jest.fn();
  const unsubscribe = subscribeWithRetry({ key: 'items', subscribe }, 1, jest.fn(), onError);
  const [, , emitError] = subscribe.mock.lastCall;
  emitError(new Error('resource-exhausted'));
  return { subscribe, onError, unsubscribe };
}

test('a failure is reported at once', () => {
  expect(createFailedSubscription().onError).toHaveBeenCalledTimes(1);
});

test('a failed listener is replaced after the delay', () => {
  const { subscribe } = createFailedSubscription();
  jest.advanceTimersByTime(RESUBSCRIBE_DELAY_MS);
  expect(subscribe).toHaveBeenCalledTimes(2);
});

test('unsubscribing cancels a pending retry', () => {
  const { subscribe, unsubscribe } = createFailedSubscription();
  unsubscribe();
  jest.advanceTimersByTime(RESUBSCRIBE_DELAY_MS);
  expect(subscribe).toHaveBeenCalledTimes(1);
});
