import { buildTagDetails, type TagDetailsInput } from '@dastak/domain/tags/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnerScope } from '@/hooks/useAppContext';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { ScreenProps } from '@/navigation/routes';
import { updateTag } from '@/services/firebase/tagRepository';
import { TagForm } from './TagForm';

export function EditTagScreen({ route }: ScreenProps<'EditTag'>): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const closeScreen = useCloseScreen();

  async function saveTag(details: TagDetailsInput): Promise<void> {
    await updateTag(scope, route.params.tagId, buildTagDetails(details));
    closeScreen(t('common.saved'));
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
