import { usePreventRemove, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, useAppTheme } from '@/theme/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface AppDialogProps extends PropsWithChildren {
  title: string;
  body?: string;
  onDismiss: () => void;
}

/** Visible while it is mounted. `children` are its choices. */
export function AppDialog({ title, body, onDismiss, children }: AppDialogProps): ReactElement {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  // A dialog over a form is centred on the window, where the keyboard would cover its buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onDismiss}
    >
      <View
        onAccessibilityEscape={onDismiss}
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.backdrop,
            paddingTop: top + SPACING.lg,
            paddingBottom: bottom + SPACING.lg,
          },
        ]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <ScrollView
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="headlineSmall">
            {title}
          </AppText>
          {body !== undefined && <AppText color="onSurfaceVariant">{body}</AppText>}
          <View style={styles.choices}>{children}</View>
        </ScrollView>
      </View>
    </Modal>
  );
}

export interface ConfirmDialogProps extends Omit<AppDialogProps, 'children'> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isBusy?: boolean;
}

/** Asks before something destructive: Cancel first, the verb second. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  cancelLabel,
  isBusy,
  ...props
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog {...props}>
      <ActionButton
        variant="tonal"
        label={cancelLabel ?? t('common.cancel')}
        onPress={props.onDismiss}
      />
      <ActionButton
        variant="destructive"
        label={confirmLabel}
        onPress={onConfirm}
        isBusy={isBusy}
      />
    </AppDialog>
  );
}

/** Asks before the screen is left by the back arrow, a swipe or Android's back button. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      cancelLabel={t('common.keepEditing')}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onDismiss={() => setPendingAction(null)}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 430,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
  },
  content: { padding: SPACING.lg, gap: SPACING.sm },
  choices: { gap: SPACING.sm, marginTop: SPACING.md },
});
