import { HOUR_MS } from '@dastak/domain/durations';
import { DomainError } from '@dastak/domain/errors';
import { renderTagSheetContract } from '@dastak/domain/stickers/contracts';
import { createOwnerHandler } from '../platform/callableHandlers';
import { consumeQuota, type RateLimit } from '../platform/rateLimit';
import { getTagCollection } from '../tags/tags';
import { buildTagSheet } from './print/buildTagSheet';

const RENDER_LIMIT: RateLimit = { name: 'renderTagSheet', maxCount: 200, windowMs: HOUR_MS };

export default createOwnerHandler(
  renderTagSheetContract,
  async (dependencies, { input, ownerId }) => {
    const [snapshot] = await Promise.all([
      getTagCollection(dependencies, ownerId).doc(input.tagId).get(),
      consumeQuota(dependencies, RENDER_LIMIT, ownerId),
    ]);
    const tag = snapshot.data();
    if (!tag) throw new DomainError('notFound');

    const publicBaseUrl = dependencies.settings.PUBLIC_BASE_URL;
    const pdf = await buildTagSheet({ publicBaseUrl, tag, language: input.language });
    return { pdfBase64: pdf.toString('base64') };
  },
);
