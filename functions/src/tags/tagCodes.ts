import { randomInt } from 'node:crypto';
import { TAG_CODE_ALPHABET, TAG_CODE_LENGTH } from '@dastak/domain/tags/tagCode';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getCollection, type Database } from '../platform/firestore';

/**
 * `tagCodes/{code}`: one index for stickers and eTags. An entry is never deleted, so a printed code
 * is never issued twice. A retired sticker keeps its last owner, who alone may link it again.
 */
export type TagCodeEntry =
  | { state: 'unclaimed' }
  | { state: 'linked'; ownerId: string; tagId: string }
  | { state: 'retired'; ownerId: string | null };

export function getTagCodeReference(
  database: Database,
  tagCode: string,
): DocumentReference<TagCodeEntry> {
  return getCollection<TagCodeEntry>(database, 'tagCodes').doc(tagCode);
}

export function generateTagCode(): string {
  return Array.from({ length: TAG_CODE_LENGTH }, () =>
    TAG_CODE_ALPHABET.charAt(randomInt(TAG_CODE_ALPHABET.length)),
  ).join('');
}
