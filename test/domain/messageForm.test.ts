import { messageFormSchema } from '@dastak/domain/scans/messageForm';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

test('text is accepted from 1 to 500 code points', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('a', 'क', '😀'),
      fc.oneof(fc.nat(2), fc.integer({ min: 498, max: 502 })),
      (character, count) => {
        const { success } = messageFormSchema.safeParse({
          message: ` ${character.repeat(count)}\r\n`,
        });
        expect(success).toBe(count >= 1 && count <= 500);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a stored coordinate has at most 2 decimals', () => {
  fc.assert(
    fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (degrees) => {
      const { lat } = messageFormSchema.parse({ message: 'Here', lat: String(degrees), lng: '0' });
      expect(String(lat)).toMatch(/^-?\d+(\.\d\d?)?$/);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['', ''],
  ['12.97', ''],
  ['91', '77'],
  ['12', '181'],
  ['NaN', '77'],
  ['Infinity', '77'],
])('lat="%s" lng="%s" sends the message without a location', (lat, lng) => {
  expect(messageFormSchema.parse({ message: 'Here', lat, lng })).toMatchObject({
    lat: null,
    lng: null,
  });
});

test.each(['unknownKey', 'constructor'])('presetKey=%s is no message', (presetKey) => {
  expect(messageFormSchema.safeParse({ presetKey }).success).toBe(false);
});
