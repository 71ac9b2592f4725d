import { formatPaise, parseRupees } from '@dastak/domain/shop/money';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

test.each([
  [12345600, '₹1,23,456'],
  [1234567800, '₹1,23,45,678'],
  [19950, '₹199.50'],
  [5, '₹0.05'],
  [0, '₹0'],
])('formatPaise(%i) is %s', (amountPaise, expectedText) => {
  expect(formatPaise(amountPaise)).toBe(expectedText);
});

test.each([
  ['248', 24800],
  ['248.5', 24850],
  ['Rs. 1,248.50', 124850],
  ['INR 123,456.00', 12345600],
  ['₹ 248/-', 24800],
  ['२४८', 24800],
])('parseRupees reads %s as %i paise', (input, expectedPaise) => {
  expect(parseRupees(input)).toBe(expectedPaise);
});

test.each(['', '499,50', '1.234', '1.234,50', '-5', '1e3', 'free'])(
  'parseRupees refuses "%s"',
  (input) => {
    expect(parseRupees(input)).toBeNull();
  },
);

test('parseRupees reads back every formatted amount', () => {
  fc.assert(
    fc.property(fc.nat(), (amountPaise) => {
      expect(parseRupees(formatPaise(amountPaise))).toBe(amountPaise);
    }),
    PROPERTY_OPTIONS,
  );
});
