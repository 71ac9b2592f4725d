import {
  acceptsDial,
  buildSession,
  markSessionUsed,
  selectBinding,
} from '@dastak/domain/calls/proxySession';
import { MINUTE_MS } from '@dastak/domain/durations';

const CAR = { ownerId: 'owner', tagId: 'car' };
const KEYS = { ownerId: 'owner', tagId: 'keys' };
const identity = {
  ...CAR,
  id: 'session',
  callerId: 'caller',
  maskedCaller: '',
  proxyNumber: 'first',
};
const session = buildSession(identity, 0);

describe('acceptsDial', () => {
  test.each([
    [10 * MINUTE_MS - 1, true],
    [10 * MINUTE_MS, false],
  ])('%i ms after creation is %s', (now, expected) => {
    expect(acceptsDial(session, now)).toBe(expected);
  });

  test.each([
    [4, true],
    [5, false],
  ])('after %i dials is %s', (dialCount, expected) => {
    expect(acceptsDial({ ...session, dialCount }, 0)).toBe(expected);
  });
});

describe('markSessionUsed', () => {
  test.each([
    [2, 7],
    [14, 19],
    [28, 30],
  ])('a call that ends at minute %i sets the expiry to minute %i', (endMinute, expiryMinute) => {
    expect(markSessionUsed(session, endMinute * MINUTE_MS)).toMatchObject({
      state: 'used',
      expiresAt: expiryMinute * MINUTE_MS,
    });
  });

  test('a late event of an earlier call keeps the window of the later call', () => {
    const usedSession = markSessionUsed(session, 4 * MINUTE_MS);
    expect(markSessionUsed(usedSession, MINUTE_MS).expiresAt).toBe(9 * MINUTE_MS);
  });
});

describe('selectBinding', () => {
  const carBinding = { proxyNumber: 'first', session };
  const unusedBinding = { proxyNumber: 'second', session: undefined };

  test('selects the same number for the same tag', () => {
    expect(selectBinding([unusedBinding, carBinding], CAR, 0)).toBe(carBinding);
  });

  test('selects another number for another tag', () => {
    expect(selectBinding([carBinding, unusedBinding], KEYS, 0)).toBe(unusedBinding);
  });

  test('treats an equal tag id of another owner as another tag', () => {
    expect(selectBinding([carBinding], { ...CAR, ownerId: 'stranger' }, 0)).toBeUndefined();
  });

  test.each([
    [40 * MINUTE_MS - 1, undefined],
    [40 * MINUTE_MS, carBinding],
  ])('releases a number to another tag 30 minutes after expiry (now=%i)', (now, expected) => {
    expect(selectBinding([carBinding], KEYS, now)).toBe(expected);
  });

  test('prefers an unused number to a released one', () => {
    expect(selectBinding([carBinding, unusedBinding], KEYS, 60 * MINUTE_MS)).toBe(unusedBinding);
  });
});
