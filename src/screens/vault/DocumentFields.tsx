import {
  DOCUMENT_TYPES,
  documentDetailsSchema,
  MAX_TITLE_LENGTH,
  type DocumentDetails,
} from '@dastak/domain/vault/vaultDocument';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChoiceField } from '@/components/FormChoiceField';
import { FormTextField } from '@/components/FormTextField';
import { DOCUMENT_ICONS } from './documentIcons';
import { ExpiryDateField } from './ExpiryDateField';

/** The title follows the type for as long as it is one of the suggested titles. */
export function useDocumentForm(defaultValues: DocumentDetails): UseFormReturn<DocumentDetails> {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(documentDetailsSchema), defaultValues });
  const { watch, setValue } = form;

  useEffect(() => {
    const defaultTitles = DOCUMENT_TYPES.map((type): string => t(`vault.defaultTitles.${type}`));
    const subscription = watch(({ type, title = '' }, { name }) => {
      if (name === 'type' && type && defaultTitles.includes(title))
        setValue('title', t(`vault.defaultTitles.${type}`));
    });
    return () => subscription.unsubscribe();
  }, [watch, setValue, t]);

  return form;
}

export function DocumentFields({ control }: { control: Control<DocumentDetails> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormChoiceField
        control={control}
        name="type"
        label={t('vault.typeLabel')}
        columnCount={2}
        options={DOCUMENT_TYPES.map((value) => ({
          value,
          label: t(`vault.types.${value}`),
          icon: DOCUMENT_ICONS[value],
        }))}
      />
      <ExpiryDateField control={control} />
      <FormTextField
        control={control}
        name="title"
        label={t('vault.titleLabel')}
        hint={t('vault.titleHint', { maxLength: MAX_TITLE_LENGTH })}
      />
    </>
  );
}
