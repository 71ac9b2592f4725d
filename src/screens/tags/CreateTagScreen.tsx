import { createTagContract } from '@dastak/domain/tags/contracts';
import type { TagDetailsInput } from '@dastak/domain/tags/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useDependencies, useShowNotice } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { ScreenProps } from '@/navigation/routes';
import { callFunction } from '@/services/firebase/callFunction';
import { TagForm } from './TagForm';

export function CreateTagScreen({ navigation }: ScreenProps<'CreateTag'>): ReactElement {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const showNotice = useShowNotice();
  const playHaptic = useHaptics();
  const [idempotencyKey] = useState(() => generateUuid());

  async function createTag(details: TagDetailsInput): Promise<void> {
    const { tagId } = await callFunction(dependencies, createTagContract, {
      ...details,
      idempotencyKey,
    });
    playHaptic('success');
    showNotice({ tone: 'success', text: t('tags.created') });
    navigation.popToTop();
    navigation.navigate('TagDetail', { tagId });
  }

  return (
    <TagForm title={t('tags.createTitle')} submitLabel={t('tags.create')} onSubmit={createTag} />
  );
}
