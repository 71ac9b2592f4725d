import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { preventLineBreaks } from '@/locales/preventLineBreaks';
import { setCallerBlocked } from '@/services/firebase/callRepository';
import { SPACING } from '@/theme/theme';

/** The window width, at a font scale of 1, in which the button fits beside the number. */
const MIN_INLINE_WIDTH = 290;

interface BlockButtonProps {
  callerId: string;
  maskedCaller: string;
  isBlocked: boolean;
}

function BlockButton({
  callerId,
  maskedCaller: caller,
  isBlocked,
}: BlockButtonProps): ReactElement {
  const { t } = useTranslation();
  const scope = useOwnerScope();
  const isOffline = useIsOffline();
  const showNotice = useShowNotice();
  // The notice keeps this render's `undo`, in which `isBlocked` is the value before the change.
  const undo = useAction(() => setCallerBlocked(scope, callerId, isBlocked));
  const toggle = useAction(async () => {
    await setCallerBlocked(scope, callerId, !isBlocked);
    showNotice({
      tone: 'success',
      text: t(isBlocked ? 'calls.callerUnblocked' : 'calls.callerBlocked', {
        caller: preventLineBreaks(caller),
      }),
      action: { label: t('common.undo'), onPress: undo.start },
    });
  });

  return (
    <ActionButton
      variant={isBlocked ? 'tonal' : 'outlined'}
      label={t(isBlocked ? 'calls.unblock' : 'calls.block')}
      accessibilityLabel={t(isBlocked ? 'calls.unblockCaller' : 'calls.blockCaller', { caller })}
      isBusy={toggle.isBusy}
      isDisabled={isOffline}
      onPress={toggle.start}
      style={styles.button}
    />
  );
}

/** A masked number with its Block or Unblock button. `children` are the details of a call. */
export function CallerSummary({
  subtitle,
  children,
  ...caller
}: PropsWithChildren<BlockButtonProps & { subtitle: string }>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isButtonInline = width >= MIN_INLINE_WIDTH * fontScale;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <View accessible style={styles.texts}>
          <AppText variant="titleLarge">{caller.maskedCaller}</AppText>
          <AppText variant="bodyMedium" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        </View>
        {isButtonInline && <BlockButton {...caller} />}
      </View>
      {children}
      {!isButtonInline && <BlockButton {...caller} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md, gap: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  button: { minWidth: 104 },
});
