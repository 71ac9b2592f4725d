import type { DocumentDetails } from '@dastak/domain/vault/vaultDocument';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { FieldLayout } from '@/components/FormTextField';
import { NumberText } from '@/components/NumberText';
import { PressableArea } from '@/components/PressableArea';
import { useDependencies, useLanguage } from '@/hooks/useAppContext';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';

export function ExpiryDateField({ control }: { control: Control<DocumentDetails> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useDateFormats();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { DatePicker } = useDependencies().device.vault;
  const { field } = useController({ control, name: 'expiresOn' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The picker works in the phone's time zone, so the date is parsed and formatted in it too.
  const date = field.value === null ? null : parseISO(field.value);
  const dateText = date ? formatDate(date) : t('vault.chooseDate');

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function removeDate(): void {
    setIsPickerOpen(false);
    field.onChange(null);
  }

  return (
    <FieldLayout label={t('vault.expiryLabel')} hint={t('vault.expiryHint')}>
      <View style={[styles.box, { borderColor: isPickerOpen ? colors.primary : colors.outline }]}>
        <PressableArea
          aria-label={`${t('vault.expiryLabel')}: ${dateText}`}
          aria-expanded={isPickerOpen}
          onPress={togglePicker}
          style={styles.value}
        >
          {!hasLargeText && <AppIcon name="calendar-month-outline" />}
          <NumberText color={date ? 'onSurface' : 'hint'}>{dateText}</NumberText>
        </PressableArea>
        {date && (
          <PressableArea
            aria-label={t('vault.removeDate')}
            onPress={removeDate}
            style={styles.clear}
          >
            <AppIcon name="close" color="onSurfaceVariant" />
          </PressableArea>
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          value={date ?? new Date()}
          language={language}
          onChange={(newDate) => field.onChange(formatISO(newDate, { representation: 'date' }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TARGET_SIZE.control,
    flexDirection: 'row',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  clear: { width: SPACING.xxl, alignItems: 'center', justifyContent: 'center' },
});
