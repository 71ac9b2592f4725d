import {
  createCountParser,
  parseOrderNumber,
  parseTagCodes,
} from '../../../functions/src/operator/argumentParsers';

test.each([
  '7KQ4M2XD 0A1B2C3D',
  '7kq4m2xd,oaib2c3d,',
  '7KQ4 M2XD 0A1B 2C3D',
  '7KQ4-M2XD\r\n0A1B-2C3D\r\n',
  'https://tags.example/scanTag/7KQ4M2XD https://tags.example/scanTag/0A1B2C3D',
  'https://tags.example/scanTag/7KQ4M2XD,https://tags.example/scanTag/0A1B2C3D',
])('parseTagCodes reads two codes in %j', (input) => {
  expect(parseTagCodes(input)).toEqual(['7KQ4M2XD', '0A1B2C3D']);
});

test('parseTagCodes names an incomplete code', () => {
  expect(() => parseTagCodes('7KQ4 0A1B2C3D')).toThrow('code=7KQ4 is invalid');
});

test('an order number may be typed as the app shows it', () => {
  expect(parseOrderNumber('a1b2-c3d4-e5f6')).toBe('A1B2C3D4E5F6');
});

test('a count may have a thousands separator', () => {
  expect(createCountParser(20_000)('10,000')).toBe(10_000);
});

test.each(['0', '20001', '1.5', '1e3', 'ten'])('the count "%s" is refused', (input) => {
  expect(() => createCountParser(20_000)(input)).toThrow('from 1 to 20000');
});
