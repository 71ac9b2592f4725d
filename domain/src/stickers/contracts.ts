import { z } from 'zod';
import { defineContract, documentIdSchema, emptySchema } from '../contract';
import { languageSchema } from '../language';
import { createTagContract } from '../tags/contracts';
import { tagCodeSchema } from '../tags/tagCode';

/** Refuses a code as `claimSticker` would, before the owner has entered the tag's details. */
export const checkStickerContract = defineContract({
  name: 'checkSticker',
  input: z.object({ tagCode: tagCodeSchema }),
  output: emptySchema,
});

export const claimStickerContract = defineContract({
  name: 'claimSticker',
  input: createTagContract.input.extend({ tagCode: tagCodeSchema }),
  output: createTagContract.output,
});

export const renderTagSheetContract = defineContract({
  name: 'renderTagSheet',
  input: z.object({ tagId: documentIdSchema, language: languageSchema }),
  output: z.object({ pdfBase64: z.string() }),
});
