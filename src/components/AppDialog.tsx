import { usePreventRemove, useNavigation, type NavigationAction } from '@react-navigation/native';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MAX_FONT_SCALE, RADIUS, SPACING, useAppTheme } from '@/theme/theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { PinnedArea } from './PinnedArea';

interface AppDialogProps extends PropsWithChildren {
  title: string;
  body?: string;
  buttons: ReactNode;
  onDismiss: () => void;
}

/** The title, body and `children` scroll above `buttons`, with a divider while they overflow. */
function DialogSurface({
  title,
  body,
  buttons,
  children,
}: Omit<AppDialogProps, 'onDismiss'>): ReactElement {
  const { colors } = useAppTheme();
  const inset = useHasLargeText() ? SPACING.md : SPACING.lg;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // The two heights are rounded to pixels separately.
  const isOverflowing = contentHeight - viewportHeight > 1;
  return (
    <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[styles.content, { paddingTop: inset, paddingHorizontal: inset }]}
      >
        <AppText
          role="heading"
          variant="headlineSmall"
          maxFontSizeMultiplier={MAX_FONT_SCALE.pinned}
        >
          {title}
        </AppText>
        {body !== undefined && <AppText color="onSurfaceVariant">{body}</AppText>}
        {children ? <View style={styles.details}>{children}</View> : null}
      </ScrollView>
      <PinnedArea
        style={[
          styles.buttons,
          {
            paddingBottom: inset,
            paddingHorizontal: inset,
            borderColor: isOverflowing ? colors.outline : 'transparent',
          },
        ]}
      >
        {buttons}
      </PinnedArea>
    </View>
  );
}

/** Visible while it is mounted. */
export function AppDialog({ onDismiss, ...surfaceProps }: AppDialogProps): ReactElement {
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
        <DialogSurface {...surfaceProps} />
      </View>
    </Modal>
  );
}

export interface ConfirmDialogProps extends Omit<AppDialogProps, 'children' | 'buttons'> {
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
    <AppDialog
      {...props}
      buttons={
        <>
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
        </>
      }
    />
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
    flexShrink: 1,
    width: '100%',
    maxWidth: 430,
    alignSelf: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  content: { paddingBottom: SPACING.sm, gap: SPACING.sm },
  details: { marginTop: SPACING.sm },
  buttons: { borderTopWidth: 1, paddingTop: SPACING.md, gap: SPACING.sm },
});
