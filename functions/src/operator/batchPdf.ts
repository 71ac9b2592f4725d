import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  computeTagHeight,
  PRINT_WIDTHS_MM,
  type PrintSize,
} from '@dastak/domain/stickers/tagArtwork';
import type { ProgressListener } from '../orders/stickerBatches';
import { drawCutMarks, drawTag, type TagPlacement } from '../stickers/print/drawTag';
import { createPrintDocument, drawTextLine, POINTS_PER_MM } from '../stickers/print/printDocument';

const PAGE_WIDTH_MM = 210;
const PAGE_HEIGHT_MM = 297;
const SIDE_MARGIN_MM = 10;
/** Leaves room for the caption below the grid. */
const VERTICAL_MARGIN_MM = 16;
/** The cut marks of two neighbouring stickers meet in the gap. */
const GAP_MM = 8;
const CAPTION_BASELINE_MM = 290;

interface BatchPdf {
  batchId: string;
  tagCodes: string[];
  publicBaseUrl: string;
  size: PrintSize;
  onProgress?: ProgressListener;
}

/** The offsets of as many cells as fit along one side of the page, centred. */
function computeOffsetsMm(pageLengthMm: number, marginMm: number, cellLengthMm: number): number[] {
  const pitchMm = cellLengthMm + GAP_MM;
  const cellCount = Math.floor((pageLengthMm - 2 * marginMm + GAP_MM) / pitchMm);
  const startMm = (pageLengthMm - cellCount * pitchMm + GAP_MM) / 2;
  return Array.from({ length: cellCount }, (_, index) => startMm + index * pitchMm);
}

function computePlacements(widthMm: number): TagPlacement[] {
  const columnOffsetsMm = computeOffsetsMm(PAGE_WIDTH_MM, SIDE_MARGIN_MM, widthMm);
  return computeOffsetsMm(PAGE_HEIGHT_MM, VERTICAL_MARGIN_MM, computeTagHeight(widthMm)).flatMap(
    (yMm) => columnOffsetsMm.map((xMm) => ({ xMm, yMm, widthMm })),
  );
}

/** Yields the bytes page by page, so that a page is drawn only when the previous ones are written. */
async function* generatePdf({
  batchId,
  tagCodes,
  publicBaseUrl,
  size,
  onProgress,
}: BatchPdf): AsyncGenerator<Buffer> {
  const placements = computePlacements(PRINT_WIDTHS_MM[size]);
  const pageCount = Math.ceil(tagCodes.length / placements.length);
  const document = createPrintDocument({
    autoFirstPage: false,
    info: { Title: `Batch ${batchId}` },
  });

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const startIndex = pageIndex * placements.length;
    document.addPage();
    for (const [index, placement] of placements.entries()) {
      const tagCode = tagCodes[startIndex + index];
      if (tagCode === undefined) break;
      drawTag(document, { publicBaseUrl, tagCode }, placement);
      drawCutMarks(document, placement);
    }
    drawTextLine(document, {
      text: `Batch ${batchId} · page ${pageIndex + 1} of ${pageCount} · print at 100%`,
      x: (PAGE_WIDTH_MM / 2) * POINTS_PER_MM,
      baselineY: CAPTION_BASELINE_MM * POINTS_PER_MM,
      fontSize: 8,
      isCentered: true,
    });
    onProgress?.(Math.min(tagCodes.length, startIndex + placements.length));
    const bytes = document.read() as Buffer | null;
    if (bytes) yield bytes;
  }
  document.end();
  yield* document as AsyncIterable<Buffer>;
}

/** Writes A4 sheets of stickers with cut marks to `output`, and ends it. */
export function writeBatchPdf(output: Writable, batch: BatchPdf): Promise<void> {
  return pipeline(Readable.from(generatePdf(batch)), output);
}
