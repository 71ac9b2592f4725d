import type { Tag } from '@dastak/domain/tags/tag';
import { useCallback } from 'react';
import type { OwnerScope, WithId } from '@/services/dependencies';
import { getTagSource } from '@/services/firebase/tagRepository';
import { useLiveList, type LiveList } from './useLiveList';

/** A live list of the one tag, which is empty once it is deleted. */
export function useTag(tagId: string): LiveList<WithId<Tag>> {
  return useLiveList(useCallback((scope: OwnerScope) => getTagSource(scope, tagId), [tagId]));
}
