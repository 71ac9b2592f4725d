import {
  containsPhoneNumber,
  maskPhoneNumber,
  parseIndianNumber,
  parseMobileNumber,
} from '@dastak/domain/phoneNumber';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

test.each([
  '9123456780',
  '091234 56780',
  '+91 91234-56780',
  '919123456780',
  '0091 9123456780',
  '+91 (0) 91234 56780',
  'tel:+919123456780',
  '\u202a+91\u00a091234\u201156780\u202c',
  '९१२३४ ५६७८०',
  '９１２３４５６７８０',
  ' 912.345.6780\n',
])('%j is read as +919123456780', (input) => {
  expect(parseMobileNumber(input)).toEqual({ ok: true, phone: '+919123456780' });
});

test.each([
  ['+91 91234567801', 'phoneTooLong'],
  ['91234567801', 'phoneTooLong'],
  ['912345678', 'phoneTooShort'],
  ['+44 7700 900123', 'phoneNotIndian'],
  ['022 4000 0001', 'phoneNotMobile'],
  ['9123456780 / 9123456781', 'phoneInvalid'],
  ['  ', 'required'],
])('%j is refused as %s', (input, errorCode) => {
  expect(parseMobileNumber(input)).toEqual({ ok: false, errorCode });
});

test('a landline-style number is valid as a proxy number', () => {
  expect(parseIndianNumber('080 4000 0001')).toEqual({ ok: true, phone: '+918040000001' });
});

test('every mobile number is read the same with any prefix and separator', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[6-9]\d{9}$/),
      fc.constantFrom('', '0', '91', '+91', '0091', '+91 0'),
      fc.constantFrom('', ' ', '-'),
      (digits, prefix, separator) => {
        const input = [prefix, digits.slice(0, 5), digits.slice(5)].join(separator);
        expect(parseMobileNumber(input)).toEqual({ ok: true, phone: `+91${digits}` });
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});

test('a number with a digit too many is never accepted', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[6-9]\d{10}$/),
      fc.constantFrom('', '+91'),
      (digits, prefix) => {
        expect(parseMobileNumber(prefix + digits).ok).toBe(false);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the masked form keeps the first and last two digits', () => {
  expect(maskPhoneNumber('+919812345621')).toBe('+91 98••••••21');
});

test.each([
  ['Call 91234-56780', true],
  ['KA 01 AB 1234', false],
])('containsPhoneNumber(%j) is %s', (label, expected) => {
  expect(containsPhoneNumber(label)).toBe(expected);
});
