import { redactText } from '@dastak/domain/redaction';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

test.each([
  '+919123456780',
  '9123456780',
  '091234 56780',
  '+91 91234-56780',
  '(91234) 56780',
  '91234\u201356780',
  '91234%2056780',
  '91234+56780',
  '९१२३४५६७८०',
  '203.0.113.77',
  '2001:db8:85a3:8d3:1319:8a2e:370:7348',
  '2001:db8::7348',
  '2001%3Adb8%3A85a3%3A8d3%3A%3A1',
  '8193:3512:43981:61185',
  '12.971598',
])('redacts %s', (value) => {
  expect(redactText(`before ${value} after`)).toMatch(/^before \(?\[redacted\] after$/);
});

test('redacts a number inside a SIP URI or an email address', () => {
  expect(redactText('sip:+919123456780@trunk 919123456780@sms.example')).toBe(
    'sip:[redacted]@trunk [redacted]@sms.example',
  );
});

test.each([
  'ownerId=12345678-1234-4234-9234-123456789012',
  'at render (address at index.android.bundle:1:1234567)',
  'status=503 after 4000 ms',
  'lat=12.97',
  '+91 98••••••21',
])('keeps %s', (text) => {
  expect(redactText(text)).toBe(text);
});

test('no digit of a phone number remains, whatever separates its digits', () => {
  const separatedDigit = fc
    .tuple(fc.integer({ min: 0, max: 9 }), fc.constantFrom('', ' ', '-', ') '))
    .map(([digit, separator]) => `${digit}${separator}`);
  fc.assert(
    fc.property(fc.array(separatedDigit, { minLength: 10, maxLength: 14 }), (digits) => {
      expect(redactText(`to=${digits.join('')}`)).not.toMatch(/\d/);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});

test('no digit of an IPv4 address remains', () => {
  fc.assert(
    fc.property(fc.ipV4(), (address) => redactText(`ip_${address}`) === 'ip_[redacted]'),
    { ...PROPERTY_OPTIONS, numRuns: 500 },
  );
});
