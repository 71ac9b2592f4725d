import { HOUR_MS } from '../durations';
import type { Language } from '../language';
import type { TagCategory } from '../tags/tag';
import { PRESET_TEXTS, type PresetKey, type ReplyKey } from './presets';

export const MAX_MESSAGE_LENGTH = 500;
/** How long after a message the finder's link still shows the owner's reply. */
export const REPLY_LINK_LIFETIME_MS = HOUR_MS;

/**
 * `owners/{ownerId}/scanEvents/{id}`: a message if `message` or `presetKey` is set, otherwise a
 * scan. A message replaces the scan of the same visit, whose document is deleted.
 */
export interface ScanEvent<Time = number> {
  tagId: string;
  tagLabel: string;
  tagCategory: TagCategory;
  at: Time;
  message: string | null;
  presetKey: PresetKey | null;
  /** Rounded to 2 decimals. */
  lat: number | null;
  lng: number | null;
  read: boolean;
  replyKey: ReplyKey | null;
}

/**
 * The finder's message in `language`, or null for a scan without one. A finder who types and then
 * taps a preset sends both; the preset is then the first line.
 */
export function getMessageText(
  event: Pick<ScanEvent, 'message' | 'presetKey'>,
  language: Language,
): string | null {
  if (event.presetKey === null) return event.message;
  const presetText = PRESET_TEXTS[event.presetKey][language];
  return event.message === null ? presetText : `${presetText}\n${event.message}`;
}
