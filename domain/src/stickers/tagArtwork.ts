import type { LocalizedText } from '../language';
import { SCAN_PROMPT } from '../tags/tag';
import { formatTagCode } from '../tags/tagCode';

/** The printed tag, in units of 1% of its width. The PDF and the PNG are both drawn from it. */
export const TAG_ARTWORK = {
  width: 100,
  height: 140,
  cornerRadius: 7,
  /** The white square that holds the QR code and its quiet zone. */
  qrPanel: { x: 11, y: 26, size: 78, cornerRadius: 4 },
} as const;

export const QR_QUIET_ZONE_MODULES = 4;
/** The quiet zone as a fraction of a 29-module code, the smallest that a scan URL needs. */
export const QR_MAX_QUIET_ZONE_RATIO = QR_QUIET_ZONE_MODULES / 29;
export const QR_ERROR_CORRECTION_LEVEL = 'M';
export const QR_COLORS = { dark: '#000000', light: '#FFFFFF' } as const;

/** A horizontally centred line of the artwork. */
export interface TagTextLine {
  text: string;
  baselineY: number;
  fontSize: number;
  isBold: boolean;
  letterSpacing?: number;
}

export function buildTagTextLines(tagCode: string): TagTextLine[] {
  return [
    { text: SCAN_PROMPT.en, baselineY: 12, fontSize: 6.4, isBold: true },
    { text: SCAN_PROMPT.hi, baselineY: 21.2, fontSize: 6.2, isBold: true },
    { text: formatTagCode(tagCode), baselineY: 115.5, fontSize: 9, isBold: true, letterSpacing: 1 },
    { text: 'No app needed · Not a payment code', baselineY: 123.5, fontSize: 4.6, isBold: false },
    { text: 'Dastak', baselineY: 133, fontSize: 6.4, isBold: true },
  ];
}

export const PRINT_SIZES = ['windscreen', 'luggage', 'keyring'] as const;
export type PrintSize = (typeof PRINT_SIZES)[number];

export const PRINT_WIDTHS_MM: Record<PrintSize, number> = {
  windscreen: 90,
  luggage: 55,
  keyring: 35,
};

export const PRINT_SIZE_NAMES: Record<PrintSize, LocalizedText> = {
  windscreen: { en: 'Windscreen or door', hi: 'गाड़ी का शीशा या दरवाज़ा' },
  luggage: { en: 'Luggage', hi: 'सामान' },
  keyring: { en: 'Keyring or collar', hi: 'चाबी या पट्टा' },
};

/** The result has the unit of `width`. */
export function computeTagHeight(width: number): number {
  return (width * TAG_ARTWORK.height) / TAG_ARTWORK.width;
}
