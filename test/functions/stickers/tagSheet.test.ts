import { execFileSync } from 'node:child_process';
import { computeTagHeight, PRINT_SIZES, type PrintSize } from '@dastak/domain/stickers/tagArtwork';
import { SCAN_PROMPT } from '@dastak/domain/tags/tag';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import {
  buildTagSheet,
  SHEET_PLACEMENTS,
} from '../../../functions/src/stickers/print/buildTagSheet';
import { getPrintableLabel } from '../../../functions/src/stickers/print/printableLabel';
import {
  createPrintDocument,
  drawTextLine,
} from '../../../functions/src/stickers/print/printDocument';
import { decodeQrCodes } from '../../support/decodeQrCodes';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

/** The longest default origin: a Firebase project id has at most 30 characters. */
const publicBaseUrl = `https://asia-south1-${'a'.repeat(30)}.cloudfunctions.net`;
const SCAN_URL = `${publicBaseUrl}/scanTag/7KQ4M2XD`;
const MM_PER_INCH = 25.4;
let pdf: Buffer;

beforeAll(async () => {
  const tag = { code: '7KQ4M2XD', label: '<b>Car</b> & "co"', category: 'car' } as const;
  pdf = await buildTagSheet({ publicBaseUrl, tag, language: 'en' });
});

function runPoppler(program: string, ...parameters: string[]) {
  return execFileSync(program, parameters, { input: pdf });
}

/** One tag as a PNG, with `marginMm` of the page around it. */
function renderTag(size: PrintSize, dpi: number, { isGreyscale = false, marginMm = 0 } = {}) {
  const { xMm, yMm, widthMm } = SHEET_PLACEMENTS[size];
  const cropMm = {
    '-x': xMm - marginMm,
    '-y': yMm - marginMm,
    '-W': widthMm + 2 * marginMm,
    '-H': computeTagHeight(widthMm) + 2 * marginMm,
  };
  const cropOptions = Object.entries(cropMm).flatMap(([option, lengthMm]) => [
    option,
    String(Math.round((lengthMm * dpi) / MM_PER_INCH)),
  ]);
  const colorOptions = isGreyscale ? ['-gray'] : [];
  return runPoppler('pdftoppm', '-png', '-r', String(dpi), ...colorOptions, ...cropOptions, '-');
}

/** The ids of the glyphs that are drawn for `text`. Id 0 is the font's empty box. */
function getDrawnGlyphIds(text: string) {
  const document = createPrintDocument().font('bold');
  const layoutSpy = jest.spyOn(Reflect.get(document, '_font'), 'layoutRun');
  drawTextLine(document, { text, x: 0, baselineY: 0, fontSize: 10, isBold: true });
  return layoutSpy.mock.results.flatMap(({ value }) =>
    value.glyphs.map(({ id }: { id: number }) => id),
  );
}

test.each(PRINT_SIZES)('the %s tag decodes at 300 dpi', async (size) => {
  expect(await decodeQrCodes(renderTag(size, 300))).toEqual([SCAN_URL]);
});

test.each(PRINT_SIZES)('the %s tag decodes at 150 dpi in greyscale', async (size) => {
  expect(await decodeQrCodes(renderTag(size, 150, { isGreyscale: true }))).toEqual([SCAN_URL]);
});

test.each([
  ['windscreen', 90],
  ['luggage', 55],
  ['keyring', 35],
] as const)('the %s tag is %i mm wide on paper', (size, expectedWidthMm) => {
  const pixelsPerMm = 5;
  const image = PNG.sync.read(renderTag(size, pixelsPerMm * MM_PER_INCH, { marginMm: 5 }));
  const rowOffset = (5 + 3) * pixelsPerMm * 2 * image.width * 4;
  const coloredColumns = Array.from({ length: image.width }, (_, column) => column).filter(
    (column) => image.data[rowOffset + column * 4 + 2]! < 128,
  );
  const widthMm = (coloredColumns.at(-1)! - coloredColumns[0]! + 1) / pixelsPerMm;
  expect(widthMm).toBeCloseTo(expectedWidthMm, 0);
});

test('the sheet is one A4 page', () => {
  expect(runPoppler('pdfinfo', '-').toString()).toMatch(/Pages: +1\n[^]*\(A4\)/);
});

test('the sheet holds no raster image', () => {
  expect(pdf.toString('latin1')).not.toContain('/Subtype /Image');
});

test.each(['7KQ4M2XD', SCAN_PROMPT.en.replaceAll(' ', '')])('each tag shows %s', (expectedText) => {
  const text = runPoppler('pdftotext', '-raw', '-', '-').toString().replaceAll(' ', '');
  expect(text.match(new RegExp(expectedText, 'g'))).toHaveLength(3);
});

test('markup in a label is printed as typed', () => {
  expect(runPoppler('pdftotext', '-', '-').toString()).toContain('<b>Car</b> & "co"');
});

test('Devanagari is shaped in a word that starts in Latin script', () => {
  expect(getDrawnGlyphIds('Car-किताब')).toEqual([
    ...getDrawnGlyphIds('Car-'),
    ...getDrawnGlyphIds('किताब'),
  ]);
});

test.each([
  ['Car-किताब', 'Car-किताब'],
  ['Bruno 🐕‍🦺 ❤️', 'Bruno'],
  ['Cafe\u0301', 'Café'],
  ['🚗🚗', 'गाड़ी'],
  ['என் கார் 2', 'गाड़ी'],
])('the label %s is printed as %s', (label, expectedLabel) => {
  expect(getPrintableLabel({ label, category: 'car' }, 'hi')).toBe(expectedLabel);
});

test('no label is printed with an empty box', () => {
  const latinOrDevanagari = fc
    .oneof(fc.integer({ min: 0x20, max: 0x17f }), fc.integer({ min: 0x900, max: 0x97f }))
    .map((codePoint) => String.fromCodePoint(codePoint));
  const labels = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    fc.string({ unit: latinOrDevanagari, maxLength: 40 }),
  );
  fc.assert(
    fc.property(labels, (label) => {
      const text = getPrintableLabel({ label, category: 'car' }, 'en');
      expect(getDrawnGlyphIds(text)).not.toContain(0);
    }),
    PROPERTY_OPTIONS,
  );
});
