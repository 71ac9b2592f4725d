import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useErrorText } from '@/hooks/useErrorText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MAX_FONT_SIZE, RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import { AppText } from './AppText';
import { useScrollIntoView } from './ScrollContent';

const VALUE_FONT_SIZE = 20;

interface FieldLayoutProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorText?: string;
  ref?: Ref<View>;
}

/** A bold label above a control, and below it the hint, which an error replaces. */
export function FieldLayout({
  label,
  hint,
  errorText,
  ref,
  children,
}: FieldLayoutProps): ReactElement {
  const message = errorText ?? hint;
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <AppText variant="labelLarge">{label}</AppText>
      {children}
      {message !== undefined && (
        <AppText
          role={errorText ? 'alert' : undefined}
          accessibilityLiveRegion="polite"
          variant="bodyMedium"
          color={errorText ? 'error' : 'hint'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  label: string;
  hint?: string;
  prefix?: string;
}

/** The field's error message is an `ErrorCode`. Submitting focuses the first invalid field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  style,
  ...inputProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { colors, fonts, dark } = useAppTheme();
  const getErrorText = useErrorText();
  const { field, fieldState, formState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const errorText = fieldState.error && getErrorText(fieldState.error.message);
  const layoutRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView(layoutRef);

  // `submitCount` covers a repeated submission, which changes neither the focus nor the error.
  useEffect(() => {
    if (isFocused) scrollIntoView();
  }, [isFocused, errorText, formState.submitCount, scrollIntoView]);

  return (
    <FieldLayout ref={layoutRef} label={label} hint={hint} errorText={errorText}>
      <View style={styles.line}>
        {prefix !== undefined && (
          <View style={[styles.prefix, { backgroundColor: colors.surfaceVariant }]}>
            <AppText style={styles.value}>{prefix}</AppText>
          </View>
        )}
        <TextInput
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          maxFontSizeMultiplier={MAX_FONT_SIZE.field / VALUE_FONT_SIZE}
          placeholderTextColor={colors.hint}
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[
            styles.input,
            styles.value,
            {
              color: colors.onSurface,
              fontFamily: fonts.bodyLarge.fontFamily,
              borderColor: fieldState.error ? colors.error : validBorderColor,
            },
            style,
          ]}
        />
      </View>
    </FieldLayout>
  );
}

/** It has no `maxLength`, which would silently cut a pasted number that has a country code. */
export function FormPhoneField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  // Beside the prefix, ten digits of large text are clipped.
  const prefix = useHasLargeText() ? undefined : '+91';
  return <FormTextField prefix={prefix} keyboardType="phone-pad" autoComplete="tel" {...props} />;
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  prefix: { borderRadius: RADIUS.control, paddingHorizontal: SPACING.md, justifyContent: 'center' },
  value: { fontSize: VALUE_FONT_SIZE },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
