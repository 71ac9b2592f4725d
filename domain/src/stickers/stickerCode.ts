import { z } from 'zod';
import { tagCodeSchema } from '../tags/tagCode';

/** Any origin matches, because a sticker outlives a change of `PUBLIC_BASE_URL`. */
const SCAN_URL = /^\s*https?:\/\/[^\s?#]+\/scanTag\/([^\s/?#]+)\/?(?:[?#]\S*)?\s*$/i;

/** The tag code in a QR code's content, or null when the content is not a tag's scan URL. */
export function parseScanUrl(content: string): string | null {
  return tagCodeSchema.safeParse(SCAN_URL.exec(content)?.[1]).data ?? null;
}

/** A code field accepts a typed code, or pasted text that contains a scan URL. */
export const enteredTagCodeSchema = z
  .string()
  .overwrite((input) => /\/scanTag\/(\w+)/i.exec(input)?.[1] ?? input)
  .pipe(tagCodeSchema);

export const stickerCodeFormSchema = z.object({ tagCode: enteredTagCodeSchema });
