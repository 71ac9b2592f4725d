import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { useAction } from '@/hooks/useAction';
import { useIsOffline, useOwnerScope, useShowNotice } from '@/hooks/useAppContext';
import { setCallerBlocked } from '@/services/firebase/callRepository';
import { SPACING } from '@/theme/theme';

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
      text: t(isBlocked ? 'calls.callerUnblocked' : 'calls.callerBlocked', { caller }),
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

/** A masked number with its Block or Unblock button, which wraps below it under large text. */
export function CallerSummary({
  subtitle,
  ...caller
}: BlockButtonProps & { subtitle: string }): ReactElement {
  return (
    <View style={styles.summary}>
      <View accessible style={styles.texts}>
        <AppText variant="titleLarge">{caller.maskedCaller}</AppText>
        <AppText variant="bodyMedium" color="onSurfaceVariant">
          {subtitle}
        </AppText>
      </View>
      <BlockButton {...caller} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
  button: { minWidth: 104 },
});
