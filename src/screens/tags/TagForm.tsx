import { containsPhoneNumber } from '@dastak/domain/phoneNumber';
import {
  CATEGORY_NAMES,
  TAG_CATEGORIES,
  tagDetailsSchema,
  type TagDetails,
  type TagDetailsInput,
} from '@dastak/domain/tags/tag';
import { formatVehicleNumber } from '@dastak/domain/tags/vehicleNumber';
import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '@/components/AppIcon';
import { FormChoiceField } from '@/components/FormChoiceField';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { InlineNotice } from '@/components/InlineNotice';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useAppContext';

const NEW_TAG_DETAILS: TagDetails = { label: '', category: 'car', vehicleNumber: null };

type TagFormValues = z.input<typeof tagDetailsSchema>;

/** Only a car shows the vehicle number, so for another category that field cannot block the form. */
const resolveTagForm: Resolver<TagFormValues, unknown, TagDetailsInput> = (
  values,
  context,
  options,
) =>
  zodResolver(tagDetailsSchema)(
    values.category === 'car' ? values : { ...values, vehicleNumber: '' },
    context,
    options,
  );

interface TagFormProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  initialDetails?: TagDetails;
  onSubmit: (details: TagDetailsInput) => Promise<void>;
}

/** The whole screen for creating, linking or editing a tag. `children` go above the fields. */
export function TagForm({
  title,
  submitLabel,
  initialDetails = NEW_TAG_DETAILS,
  onSubmit,
  children,
}: TagFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, handleSubmit, formState } = useForm({
    resolver: resolveTagForm,
    defaultValues: {
      ...initialDetails,
      vehicleNumber: formatVehicleNumber(initialDetails.vehicleNumber ?? ''),
    },
  });
  const [label, category] = useWatch({ control, name: ['label', 'category'] });
  const submission = useAction(handleSubmit(onSubmit));
  const categoryOptions = TAG_CATEGORIES.map((value) => ({
    value,
    label: CATEGORY_NAMES[value][language],
    icon: CATEGORY_ICONS[value],
  }));

  return (
    <FormScreen
      title={title}
      offlineHint={t('tags.offlineHint')}
      submitButton={{ label: submitLabel, isBusy: submission.isBusy, onPress: submission.start }}
      hasChanges={formState.isDirty}
    >
      {children}
      <FormTextField
        control={control}
        name="label"
        label={t('tags.label')}
        hint={t('tags.labelHint')}
        autoCapitalize="words"
      />
      {containsPhoneNumber(label) && (
        <InlineNotice tone="warning" text={t('tags.labelPhoneWarning')} />
      )}
      <FormChoiceField
        control={control}
        name="category"
        label={t('tags.category')}
        options={categoryOptions}
        columnCount={3}
      />
      {category === 'car' && (
        <FormTextField
          control={control}
          name="vehicleNumber"
          label={t('tags.vehicleNumber')}
          hint={t('tags.vehicleNumberHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </FormScreen>
  );
}
