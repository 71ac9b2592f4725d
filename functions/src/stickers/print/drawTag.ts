import { LIGHT_PALETTE } from '@dastak/domain/palette';
import {
  buildTagTextLines,
  computeTagHeight,
  QR_COLORS,
  QR_ERROR_CORRECTION_LEVEL,
  QR_QUIET_ZONE_MODULES,
  TAG_ARTWORK,
} from '@dastak/domain/stickers/tagArtwork';
import { buildScanUrl } from '@dastak/domain/tags/tagCode';
import QRCode, { type BitMatrix } from 'qrcode';
import { drawTextLine, POINTS_PER_MM } from './printDocument';

const CUT_MARK_GAP_MM = 1;
const CUT_MARK_LENGTH_MM = 3;
const CUT_MARK_WIDTH_MM = 0.15;

/** A tag's top-left corner on the page, and its width. `computeTagHeight` gives its height. */
export interface TagPlacement {
  xMm: number;
  yMm: number;
  widthMm: number;
}

export interface PrintedTag {
  publicBaseUrl: string;
  tagCode: string;
}

/** One PDF rectangle operator for each horizontal run of dark modules, in module units. */
function buildModulePath({ size, data }: BitMatrix): string {
  const rectangles: string[] = [];
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    const row = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const run of row.matchAll(/1+/g)) {
      rectangles.push(`${run.index} ${rowIndex} ${run[0].length} 1 re`);
    }
  }
  return rectangles.join('\n');
}

function drawQrPanel(document: PDFKit.PDFDocument, scanUrl: string): void {
  const { x, y, size, cornerRadius } = TAG_ARTWORK.qrPanel;
  const { modules } = QRCode.create(scanUrl, { errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL });
  document.roundedRect(x, y, size, size, cornerRadius).fill(QR_COLORS.light);
  // A single fill leaves no antialiased seams between adjacent modules.
  document
    .save()
    .translate(x, y)
    .scale(size / (modules.size + 2 * QR_QUIET_ZONE_MODULES))
    .translate(QR_QUIET_ZONE_MODULES, QR_QUIET_ZONE_MODULES)
    .fillColor(QR_COLORS.dark)
    .addContent(buildModulePath(modules))
    .fill()
    .restore();
}

/** Draws one tag as vector graphics. `document` comes from `createPrintDocument`. */
export function drawTag(
  document: PDFKit.PDFDocument,
  { publicBaseUrl, tagCode }: PrintedTag,
  { xMm, yMm, widthMm }: TagPlacement,
): void {
  const { width, height, cornerRadius } = TAG_ARTWORK;
  document
    .save()
    .scale(POINTS_PER_MM)
    .translate(xMm, yMm)
    .scale(widthMm / width);
  document.roundedRect(0, 0, width, height, cornerRadius).fill(LIGHT_PALETTE.brand);
  drawQrPanel(document, buildScanUrl(publicBaseUrl, tagCode));
  for (const line of buildTagTextLines(tagCode)) {
    drawTextLine(document, {
      ...line,
      x: width / 2,
      isCentered: true,
      color: LIGHT_PALETTE.onBrand,
    });
  }
  document.restore();
}

/** Draws two marks at each corner of a tag. They extend 4 mm beyond it. */
export function drawCutMarks(
  document: PDFKit.PDFDocument,
  { xMm, yMm, widthMm }: TagPlacement,
): void {
  document.save().scale(POINTS_PER_MM);
  for (const xSign of [-1, 1]) {
    for (const ySign of [-1, 1]) {
      const x = xSign < 0 ? xMm : xMm + widthMm;
      const y = ySign < 0 ? yMm : yMm + computeTagHeight(widthMm);
      const [start, end] = [CUT_MARK_GAP_MM, CUT_MARK_GAP_MM + CUT_MARK_LENGTH_MM];
      document.moveTo(x + xSign * start, y).lineTo(x + xSign * end, y);
      document.moveTo(x, y + ySign * start).lineTo(x, y + ySign * end);
    }
  }
  document.lineWidth(CUT_MARK_WIDTH_MM).stroke(LIGHT_PALETTE.onSurface).restore();
}
