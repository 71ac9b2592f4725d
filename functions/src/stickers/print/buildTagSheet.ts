import { buffer } from 'node:stream/consumers';
import { BRAND_MARK_PATH } from '@dastak/domain/brandMark';
import type { Language } from '@dastak/domain/language';
import { LIGHT_PALETTE } from '@dastak/domain/palette';
import {
  computeTagHeight,
  PRINT_SIZE_NAMES,
  PRINT_SIZES,
  PRINT_WIDTHS_MM,
  type PrintSize,
} from '@dastak/domain/stickers/tagArtwork';
import type { Tag } from '@dastak/domain/tags/tag';
import { drawCutMarks, drawTag, type TagPlacement } from './drawTag';
import { getPrintableLabel } from './printableLabel';
import { createPrintDocument, drawTextLine, POINTS_PER_MM } from './printDocument';

/** Every length in this file is in millimetres. */
const LEFT_X = 20;
const RIGHT_X = 190;
const RULER_LENGTH = 50;

export const SHEET_PLACEMENTS: Record<PrintSize, TagPlacement> = {
  windscreen: { xMm: LEFT_X, yMm: 60, widthMm: PRINT_WIDTHS_MM.windscreen },
  luggage: { xMm: 135, yMm: 60, widthMm: PRINT_WIDTHS_MM.luggage },
  keyring: { xMm: 135, yMm: 160, widthMm: PRINT_WIDTHS_MM.keyring },
};

const SHEET_TEXTS = {
  en: {
    subtitle: 'Your Dastak tag in three sizes. All three work.',
    stepsTitle: 'How to use it',
    steps: [
      'Print on A4 at 100% (actual size). Black and white works too.',
      'Scan it once with your phone’s camera to check it.',
      'Cut along the marks. Keep the white border around the QR code.',
      'Laminate it or cover it with clear tape, so that it survives rain.',
    ],
    ruler: 'At actual size, this line is 5 cm long.',
  },
  hi: {
    subtitle: 'आपका Dastak टैग, तीन साइज़ में। तीनों काम करते हैं।',
    stepsTitle: 'कैसे इस्तेमाल करें',
    steps: [
      'A4 पर 100% (असली साइज़) में प्रिंट करें। ब्लैक एंड व्हाइट भी चलेगा।',
      'अपने फ़ोन के कैमरे से एक बार स्कैन करके देख लें।',
      'निशानों पर से काटें। QR कोड के चारों ओर की सफ़ेद जगह न काटें।',
      'बारिश से बचाने के लिए लैमिनेट करें या ऊपर पारदर्शी टेप लगाएँ।',
    ],
    ruler: 'असली साइज़ में यह लाइन 5 सेंटीमीटर की है।',
  },
};

interface TagSheet {
  publicBaseUrl: string;
  tag: Pick<Tag, 'code' | 'label' | 'category'>;
  language: Language;
}

function drawHeader(document: PDFKit.PDFDocument, { tag, language }: TagSheet): void {
  document.roundedRect(LEFT_X, 18, 18, 18, 4.5).fill(LIGHT_PALETTE.brand);
  document.save().translate(22.5, 21).scale(0.5);
  document.path(BRAND_MARK_PATH).fill(LIGHT_PALETTE.onBrand, 'even-odd').restore();

  const x = 43;
  const title = { text: getPrintableLabel(tag, language), isBold: true, maxWidth: RIGHT_X - x };
  drawTextLine(document, { ...title, x, baselineY: 26.5, fontSize: 7.5 });
  drawTextLine(document, { text: SHEET_TEXTS[language].subtitle, x, baselineY: 34, fontSize: 4 });
}

function drawSizeCaption(document: PDFKit.PDFDocument, size: PrintSize, language: Language): void {
  const { xMm: x, yMm, widthMm } = SHEET_PLACEMENTS[size];
  const name = PRINT_SIZE_NAMES[size][language];
  const dimensions = `${widthMm} × ${computeTagHeight(widthMm)} mm`;
  drawTextLine(document, { text: name, x, baselineY: yMm - 10.5, fontSize: 4, isBold: true });
  drawTextLine(document, { text: dimensions, x, baselineY: yMm - 6, fontSize: 3.2 });
}

function drawInstructions(document: PDFKit.PDFDocument, language: Language): void {
  const { stepsTitle, steps, ruler } = SHEET_TEXTS[language];
  const x = LEFT_X;
  drawTextLine(document, { text: stepsTitle, x, baselineY: 226, fontSize: 4.8, isBold: true });
  steps.forEach((step, index) => {
    const baselineY = 235 + index * 7.5;
    drawTextLine(document, { text: `${index + 1}.  ${step}`, x, baselineY, fontSize: 4 });
  });

  const rulerY = 274;
  document.moveTo(x, rulerY).lineTo(x + RULER_LENGTH, rulerY);
  for (let tickX = x; tickX <= x + RULER_LENGTH; tickX += 10) {
    document.moveTo(tickX, rulerY).lineTo(tickX, rulerY - 2);
  }
  document.lineWidth(0.25).lineCap('square').stroke(LIGHT_PALETTE.onSurface);
  drawTextLine(document, {
    text: ruler,
    x: x + RULER_LENGTH + 4,
    baselineY: rulerY,
    fontSize: 3.2,
  });
}

/** One A4 page with the tag in each print size, and instructions in `language`. */
export function buildTagSheet(sheet: TagSheet): Promise<Buffer> {
  const { publicBaseUrl, tag, language } = sheet;
  const document = createPrintDocument({ lang: language, info: { Title: `Dastak ${tag.code}` } });
  for (const placement of Object.values(SHEET_PLACEMENTS)) {
    drawTag(document, { publicBaseUrl, tagCode: tag.code }, placement);
    drawCutMarks(document, placement);
  }

  document.scale(POINTS_PER_MM);
  drawHeader(document, sheet);
  for (const size of PRINT_SIZES) drawSizeCaption(document, size, language);
  drawInstructions(document, language);
  document.end();
  return buffer(document);
}
