import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { LIGHT_PALETTE } from '@dastak/domain/palette';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';

export const POINTS_PER_MM = 72 / 25.4;

const FONT_PACKAGE = '@expo-google-fonts/noto-sans-devanagari';

function loadFont(path: string): ReturnType<typeof parseFont> {
  return parseFont(readFileSync(createRequire(import.meta.url).resolve(`${FONT_PACKAGE}/${path}`)));
}

/** Shared by all documents, because decoding the shaping tables takes longer than drawing a sheet. */
const FONTS = {
  regular: loadFont('400Regular/NotoSansDevanagari_400Regular.ttf'),
  bold: loadFont('700Bold/NotoSansDevanagari_700Bold.ttf'),
};

/** pdfkit shapes a word by the rules of its first script, so each script is drawn separately. */
const SCRIPT_RUNS = /[\u0900-\u097f][\u0900-\u097f\u200c\u200d]*|[^\u0900-\u097f]+/gu;

/** A PDF, A4 unless `options` differ, with the fonts that `drawTextLine` and `drawTag` use. */
export function createPrintDocument(options: PDFKit.PDFDocumentOptions = {}): PDFKit.PDFDocument {
  const document = new PDFDocument({ size: 'A4', margin: 0, ...options });
  for (const [name, font] of Object.entries(FONTS)) document.registerFont(name, font);
  return document;
}

export interface TextLine {
  text: string;
  /** The left edge, or the centre when `isCentered`. */
  x: number;
  baselineY: number;
  fontSize: number;
  isBold?: boolean;
  isCentered?: boolean;
  letterSpacing?: number;
  color?: string;
  /** Wider text is drawn at a smaller font size. */
  maxWidth?: number;
}

/** Draws one line of Latin and Devanagari text, in the document's current units. */
export function drawTextLine(document: PDFKit.PDFDocument, line: TextLine): void {
  const { text, baselineY, fontSize, color = LIGHT_PALETTE.onSurface, maxWidth = Infinity } = line;
  const options = {
    lineBreak: false,
    baseline: 'alphabetic',
    characterSpacing: line.letterSpacing,
  } as const;
  document.font(line.isBold ? 'bold' : 'regular', fontSize).fillColor(color);

  const runs = text.match(SCRIPT_RUNS) ?? [];
  const fullWidth = runs.reduce((sum, run) => sum + document.widthOfString(run, options), 0);
  if (fullWidth > maxWidth) document.fontSize((fontSize * maxWidth) / fullWidth);

  let x = line.isCentered ? line.x - Math.min(fullWidth, maxWidth) / 2 : line.x;
  for (const run of runs) {
    document.text(run, x, baselineY, options);
    x += document.widthOfString(run, options);
  }
}
