import { createTagContract } from '@dastak/domain/tags/contracts';
import type { TagDetailsInput } from '@dastak/domain/tags/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useDependencies } from '@/hooks/useAppContext';
import { callFunction } from '@/services/firebase/callFunction';
import { TagForm } from './TagForm';
import { useOpenNewTag } from './useOpenNewTag';

export function CreateTagScreen(): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const openNewTag = useOpenNewTag();
  const [idempotencyKey] = useState(() => generateUuid());

  async function createTag(details: TagDetailsInput): Promise<void> {
    const { tagId } = await callFunction(dependencies, createTagContract, {
      ...details,
      idempotencyKey,
    });
    openNewTag(tagId, t('tags.created'));
  }

  return (
    <TagForm title={t('tags.createTitle')} submitLabel={t('tags.create')} onSubmit={createTag} />
  );
}
