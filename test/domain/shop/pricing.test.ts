import { pinSchema } from '@dastak/domain/shop/address';
import { computeTotals, getCashRefusal } from '@dastak/domain/shop/pricing';

test.each([
  [498, 547],
  [499, 499],
  [2000, 2000],
  [2001, 2001],
])('a subtotal of ₹%i has a total of ₹%i', (subtotalRupees, expectedRupees) => {
  const { totalPaise } = computeTotals([{ pricePaise: subtotalRupees * 100, qty: 1 }]);
  expect(totalPaise).toBe(expectedRupees * 100);
});

test('the subtotal is the sum of price times quantity', () => {
  const items = [
    { pricePaise: 19900, qty: 2 },
    { pricePaise: 4950, qty: 1 },
  ];
  expect(computeTotals(items)).toEqual({
    subtotalPaise: 44750,
    shippingPaise: 4900,
    totalPaise: 49650,
  });
});

test.each([
  [2000, '560038', null],
  [2001, '560038', 'cashLimitExceeded'],
  [2001, '', 'cashLimitExceeded'],
  [500, '56003', 'cashNeedsPin'],
])('cash for ₹%i and PIN "%s" has the refusal %s', (totalRupees, pin, expectedRefusal) => {
  expect(getCashRefusal(totalRupees * 100, pin)).toBe(expectedRefusal);
});

test.each(['560 038', ' 560-038 ', '५६००३८'])('the PIN "%s" is read as 560038', (input) => {
  expect(pinSchema.parse(input)).toBe('560038');
});

test.each(['', '56003', '5600381', '060038', '56OO38'])('the PIN "%s" is refused', (input) => {
  expect(pinSchema.safeParse(input).error?.issues[0]?.message).toBe('pinInvalid');
});
