import { buildTagDetails, type TagDetailsInput } from '@dastak/domain/tags/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';
import { updateTag } from '@/services/firebase/tagRepository';
import { TagForm } from './TagForm';

export function EditTagScreen({ navigation, route }: ScreenProps<'EditTag'>): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const showNotice = useShowNotice();

  async function saveTag(details: TagDetailsInput): Promise<void> {
    await updateTag(scope, route.params.tagId, buildTagDetails(details));
    showNotice({ tone: 'success', text: t('common.saved') });
    navigation.goBack();
  }

  return (
    <TagForm
      title={t('tags.editTitle')}
      submitLabel={t('common.save')}
      initialDetails={route.params.details}
      onSubmit={saveTag}
    />
  );
}
