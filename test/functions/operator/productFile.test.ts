import demoProducts from '../../../dev/demo/products.json';
import { parseProductFile } from '../../../functions/src/operator/productFile';

const [product] = demoProducts;

function parseProducts(...products: unknown[]) {
  return parseProductFile(Buffer.from(JSON.stringify(products)));
}

test('products are on sale by default and sorted as in the file', () => {
  expect(parseProducts(...demoProducts).get('key-tag')).toMatchObject({
    active: true,
    sortIndex: 1,
    pricePaise: 14900,
  });
});

test('a file with a byte order mark and CRLF gives the same catalogue', () => {
  const text = `\ufeff${JSON.stringify(demoProducts, null, 2).replaceAll('\n', '\r\n')}`;
  expect(parseProductFile(Buffer.from(text))).toEqual(parseProducts(...demoProducts));
});

test('a file that is not UTF-8 is refused', () => {
  const bytes = Buffer.from(`\ufeff${JSON.stringify(demoProducts)}`, 'utf16le');
  expect(() => parseProductFile(bytes)).toThrow(/utf-8/i);
});

test.each([
  ['a price in rupees', { pricePaise: 199 }, 'the unit is paise'],
  ['a fractional price', { pricePaise: 1999.5 }, '[0].pricePaise'],
  ['a missing translation', { name: { en: 'Car sticker' } }, '[0].name.hi'],
  ['a misspelt field', { activ: false }, '"activ"'],
  ['an unknown picture', { picture: 'bike' }, '[0].picture'],
])('%s is refused with its cause', (_description, changes, expectedText) => {
  expect(() => parseProducts({ ...product, ...changes })).toThrow(expectedText);
});

test('a repeated id is refused', () => {
  expect(() => parseProducts(product, product)).toThrow('id=car-sticker at [1]');
});

test('an empty list is refused, since it would take everything off sale', () => {
  expect(() => parseProducts()).toThrow('>=1 items');
});
