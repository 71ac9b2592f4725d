import { Router } from 'express';
import type { Dependencies } from '../../../functions/src/dependencies';
import { getCollection } from '../../../functions/src/platform/firestore';
import type { StoredTag } from '../../../functions/src/tags/tags';

const MAX_ROW_COUNT = 50;

export interface TagOverview {
  tags: { code: string; label: string }[];
  unclaimedCodes: string[];
}

export function createTagRouter(dependencies: Dependencies): Router {
  return Router().get('/api/tags', async (_request, response) => {
    const [tags, unclaimedCodes] = await Promise.all([
      dependencies.firestore
        .collectionGroup('tags')
        .orderBy('createdAt', 'desc')
        .limit(MAX_ROW_COUNT)
        .get(),
      getCollection(dependencies, 'tagCodes')
        .where('state', '==', 'unclaimed')
        .limit(MAX_ROW_COUNT)
        .get(),
    ]);
    response.json({
      tags: tags.docs
        .map((snapshot) => snapshot.data() as StoredTag)
        .map(({ code, label }) => ({ code, label })),
      unclaimedCodes: unclaimedCodes.docs.map(({ id }) => id),
    } satisfies TagOverview);
  });
}
