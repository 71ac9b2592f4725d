import { CODE_LENGTH, extractCodeDigits, RESEND_DELAY_SEC } from '@dastak/domain/auth/oneTimeCode';
import { SECOND_MS } from '@dastak/domain/durations';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import type { CodeEntry } from '@/hooks/useCodeEntry';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { MAX_FONT_SCALE, RADIUS, SPACING, TARGET_SIZE, useAppTheme } from '@/theme/theme';
import { ActionButton } from './ActionButton';
import { FieldLayout } from './FormTextField';
import { useScrollIntoView } from './ScrollContent';

function ResendButton({ entry }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslation();
  const secondCount =
    RESEND_DELAY_SEC - Math.floor((useCurrentTime(SECOND_MS) - entry.sentAt) / SECOND_MS);
  return (
    <ActionButton
      variant="text"
      label={secondCount > 0 ? t('common.resendCodeIn', { secondCount }) : t('common.resendCode')}
      isDisabled={secondCount > 0}
      isBusy={entry.isResending}
      onPress={entry.resend}
    />
  );
}

/** Six boxes and the resend button, for the state of `useCodeEntry`. */
export function OneTimeCodeField({ entry }: { entry: CodeEntry }): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const layoutRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView(layoutRef);

  useEffect(scrollIntoView, [scrollIntoView, entry.errorText]);

  // OtpInput drops a pasted code that contains a space, so its text handler is replaced below and
  // the normalised code is passed back to it here.
  useEffect(() => inputRef.current?.setValue(entry.code), [entry.code]);

  return (
    <View style={styles.container}>
      <FieldLayout ref={layoutRef} label={t('common.codeLabel')} errorText={entry.errorText}>
        <OtpInput
          ref={inputRef}
          numberOfDigits={CODE_LENGTH}
          focusColor={colors.primary}
          textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE.bar }}
          textInputProps={{
            'aria-label': t('common.codeLabel'),
            maxLength: undefined,
            onChangeText: (text) => entry.setCode(extractCodeDigits(text).slice(0, CODE_LENGTH)),
          }}
          theme={{
            containerStyle: styles.boxes,
            pinCodeContainerStyle: {
              ...styles.box,
              borderColor: entry.errorText ? colors.error : colors.outline,
            },
            pinCodeTextStyle: { ...fonts.headlineSmall, color: colors.onSurface },
          }}
        />
      </FieldLayout>
      <ResendButton entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  boxes: { gap: 6 },
  box: {
    flex: 1,
    width: 'auto',
    height: TARGET_SIZE.control,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
