import { z } from 'zod';
import { failWith } from '../errors';
import { countCodePoints, normalizeText } from '../text';
import { roundCoordinate } from './location';
import { PRESET_TEXTS, type PresetKey } from './presets';
import { MAX_MESSAGE_LENGTH, type ScanEvent } from './scanEvent';

export type FinderMessage = Pick<ScanEvent, 'message' | 'presetKey' | 'lat' | 'lng'>;

/** An invalid coordinate becomes null, because it must not stop the message. */
function createCoordinateSchema(maxDegrees: number): z.ZodType<number | null> {
  return z
    .string()
    .trim()
    .min(1)
    .transform(Number)
    .pipe(z.number().min(-maxDegrees).max(maxDegrees))
    .transform(roundCoordinate)
    .nullable()
    .catch(null);
}

/** The content fields of the scan page's form. An issue's message is an `ErrorCode`. */
export const messageFormSchema = z
  .object({
    message: z
      .string()
      .default('')
      .overwrite(normalizeText)
      .refine((text) => countCodePoints(text) <= MAX_MESSAGE_LENGTH, failWith('textTooLong')),
    presetKey: z
      .enum(Object.keys(PRESET_TEXTS) as PresetKey[])
      .nullable()
      .catch(null),
    lat: createCoordinateSchema(90),
    lng: createCoordinateSchema(180),
  })
  .refine(({ message, presetKey }) => message !== '' || presetKey !== null, failWith('required'))
  .transform(({ message, presetKey, lat, lng }): FinderMessage => {
    const location = lat === null || lng === null ? { lat: null, lng: null } : { lat, lng };
    return { message: message === '' ? null : message, presetKey, ...location };
  });
