import { extractCodeDigits } from '@dastak/domain/auth/oneTimeCode';
import { tagDetailsSchema } from '@dastak/domain/tags/tag';
import { formatTagCode, tagCodeSchema } from '@dastak/domain/tags/tagCode';
import { formatVehicleNumber, vehicleNumberSchema } from '@dastak/domain/tags/vehicleNumber';
import { normalizeLine } from '@dastak/domain/text';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const labelSchema = tagDetailsSchema.shape.label;

test.each([
  ['ka 01 ab 1234', 'KA 01 AB 1234'],
  ['22BH1234AB', '22 BH 1234 AB'],
  ['DL3CAB1234', 'DL 3 CAB 1234'],
  ['MYS1234', 'MYS1234'],
  ['mh-12-de-1433', 'MH 12 DE 1433'],
])('vehicle number %j is accepted and shown as %j', (input, expected) => {
  expect(formatVehicleNumber(vehicleNumberSchema.parse(input))).toBe(expected);
});

test.each(['?', '9123456780', 'KA01AB1234KA01'])('vehicle number %j is refused', (input) => {
  expect(vehicleNumberSchema.safeParse(input).error?.issues[0]?.message).toBe(
    'vehicleNumberInvalid',
  );
});

test('a label of 40 emoji is accepted', () => {
  expect(labelSchema.parse('🚗'.repeat(40))).toBe('🚗'.repeat(40));
});

test.each([
  ['🚗'.repeat(41), 'textTooLong'],
  [' \u200b\n', 'required'],
  ['\u200e \u200d', 'required'],
])('label %j is refused as %s', (label, errorCode) => {
  expect(labelSchema.safeParse(label).error?.issues[0]?.message).toBe(errorCode);
});

test.each(['<b>Car</b> & "co"', '👨‍👩‍👧 क्‍ष'])('label %j is kept as typed', (label) => {
  expect(labelSchema.parse(label)).toBe(label);
});

test('normalising a line twice equals normalising it once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeLine(normalizeLine(text))).toBe(normalizeLine(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a typed tag code ignores case and separators, and reads O as 0 and I or L as 1', () => {
  expect(tagCodeSchema.parse(' 7kqo-iL xd ')).toBe('7KQ011XD');
});

test('every tag code is read back from its displayed form', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{8}$/), (tagCode) => {
      expect(tagCodeSchema.parse(formatTagCode(tagCode).toLowerCase())).toBe(tagCode);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(['012 345', '012-345', '०१२३४५', '012345 is your code. It lasts 5 minutes.'])(
  'one-time code %j is read as 012345',
  (input) => {
    expect(extractCodeDigits(input)).toBe('012345');
  },
);
