import { claimStickerContract } from '@dastak/domain/stickers/contracts';
import type { TagDetailsInput } from '@dastak/domain/tags/tag';
import { formatTagCode } from '@dastak/domain/tags/tagCode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { InlineNotice } from '@/components/InlineNotice';
import { useDependencies } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenNewTag } from '@/screens/tags/useOpenNewTag';
import { callFunction } from '@/services/firebase/callFunction';
import { TagForm } from '../tags/TagForm';

export function StickerDetailsScreen({ route }: ScreenProps<'StickerDetails'>): ReactElement {
  const { t } = useTranslation();
  const { tagCode } = route.params;
  const dependencies = useDependencies();
  const openNewTag = useOpenNewTag();
  const [idempotencyKey] = useState(() => generateUuid());

  async function claimSticker(details: TagDetailsInput): Promise<void> {
    const input = { ...details, tagCode, idempotencyKey };
    const { tagId } = await callFunction(dependencies, claimStickerContract, input);
    openNewTag(tagId, t('stickers.linked'));
  }

  return (
    <TagForm
      title={t('stickers.detailsTitle')}
      submitLabel={t('stickers.link')}
      onSubmit={claimSticker}
    >
      <InlineNotice
        tone="success"
        title={formatTagCode(tagCode)}
        text={t('stickers.readyToLink')}
      />
    </TagForm>
  );
}
