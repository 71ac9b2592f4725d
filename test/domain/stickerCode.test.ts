import { parseScanUrl, stickerCodeFormSchema } from '@dastak/domain/stickers/stickerCode';
import { buildScanUrl, TAG_CODE_ALPHABET } from '@dastak/domain/tags/tagCode';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

test('every scan URL parses back to its code', () => {
  const tagCodes = fc.string({
    unit: fc.constantFrom(...TAG_CODE_ALPHABET),
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(fc.webUrl(), tagCodes, (baseUrl, tagCode) => {
      expect(parseScanUrl(buildScanUrl(baseUrl, tagCode))).toBe(tagCode);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  'upi://pay?pa=shop@bank&pn=Shop',
  'WIFI:S:Home;T:WPA;P:secret;;',
  '7KQ4M2XD',
  'https://example.com/?next=/scanTag/7KQ4M2XD',
  'https://example.com/scanTag/7KQ4M2XD9',
  '',
])('the QR content %j is not a tag', (content) => {
  expect(parseScanUrl(content)).toBeNull();
});

test.each([
  '7kq4 m2x0',
  ' 7KQ4-M2XO\n',
  '७KQ४ M२X०',
  'https://example.com/scanTag/7KQ4M2X0?lang=hi ',
  'example.com/scanTag/7KQ4M2X0',
  'My sticker: https://example.com/scanTag/7KQ4M2X0.',
])('the code field reads %j as 7KQ4M2X0', (tagCode) => {
  expect(stickerCodeFormSchema.parse({ tagCode })).toEqual({ tagCode: '7KQ4M2X0' });
});

test.each(['', '7KQ4M2X', '7KQ4M2XDD'])('the code field refuses %j', (tagCode) => {
  const { error } = stickerCodeFormSchema.safeParse({ tagCode });
  expect(error?.issues[0]?.message).toBe('tagCodeInvalid');
});
