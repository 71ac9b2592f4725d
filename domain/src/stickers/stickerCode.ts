import { z } from 'zod';
import { tagCodeSchema } from '../tags/tagCode';

/** Any origin matches, because a sticker outlives a change of `PUBLIC_BASE_URL`. */
const SCAN_URL = /^\s*https?:\/\/[^\s?#]+\/scanTag\/([^\s/?#]+)\/?(?:[?#]\S*)?\s*$/i;

/** The tag code in a QR code's content, or null when the content is not a tag's scan URL. */
export function parseScanUrl(content: string): string | null {
  return tagCodeSchema.safeParse(SCAN_URL.exec(content)?.[1]).data ?? null;
}

/** The code field accepts a typed code or a pasted scan URL. */
export const stickerCodeFormSchema = z.object({
  tagCode: z
    .string()
    .overwrite((input) => parseScanUrl(input) ?? input)
    .pipe(tagCodeSchema),
});
