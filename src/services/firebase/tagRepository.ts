import type { ScanEvent } from '@dastak/domain/scans/scanEvent';
import type { Tag, TagChanges } from '@dastak/domain/tags/tag';
import { doc, orderBy, query, where } from 'firebase/firestore';
import type { OwnerScope, WithId } from '../dependencies';
import {
  createDocumentSource,
  createQuerySource,
  getOwnerCollection,
  updateOwnerItem,
  type ListSource,
} from './documents';

export function getTagListSource(scope: OwnerScope): ListSource<WithId<Tag>> {
  return createQuerySource<Tag>(
    'tags',
    query(getOwnerCollection(scope, 'tags'), orderBy('createdAt', 'desc')),
  );
}

export function getTagSource(scope: OwnerScope, tagId: string): ListSource<WithId<Tag>> {
  return createDocumentSource<Tag>(doc(getOwnerCollection(scope, 'tags'), tagId), 'tags');
}

export function getTagScanSource(scope: OwnerScope, tagId: string): ListSource<WithId<ScanEvent>> {
  const scanQuery = query(
    getOwnerCollection(scope, 'scanEvents'),
    where('tagId', '==', tagId),
    orderBy('at', 'desc'),
  );
  return {
    ...createQuerySource<ScanEvent>(`scanEvents/${tagId}`, scanQuery),
    storedSubset: { key: 'scanEvents', includes: (event) => event.tagId === tagId },
  };
}

export function updateTag(scope: OwnerScope, tagId: string, changes: TagChanges): Promise<void> {
  return updateOwnerItem(scope, 'tags', tagId, changes);
}
