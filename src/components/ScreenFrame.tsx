import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '@/hooks/useAppContext';
import { SPACING, useAppTheme } from '@/theme/theme';
import { InlineNotice } from './InlineNotice';
import { PinnedArea } from './PinnedArea';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SessionNotice } from './SessionNotice';

interface ScreenBodyProps extends PropsWithChildren {
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** A tab bar below the screen already clears the home indicator. */
  hasTabBar?: boolean;
  /** Aligns the footer with the wider padding of a form. */
  isForm?: boolean;
}

/** Pinned below the scrolling content. */
export function ScreenFooter({
  isForm,
  children,
}: Pick<ScreenBodyProps, 'isForm' | 'children'>): ReactElement {
  const borderColor = useAppTheme().colors.outlineVariant;
  return (
    <PinnedArea style={[styles.footer, isForm && styles.formFooter, { borderColor }]}>
      {children}
    </PinnedArea>
  );
}

/** Everything of a screen but its header: safe areas, keyboard avoidance, notice and footer. */
export function ScreenBody({ footer, hasTabBar, isForm, children }: ScreenBodyProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.background }]}>
      {/* Android draws edge to edge and does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
        <SessionNotice />
        {footer ? <ScreenFooter isForm={isForm}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export interface ScreenFrameProps extends ScreenHeaderProps, Omit<ScreenBodyProps, 'hasTabBar'> {
  /** What the Offline banner says is unavailable on this screen. */
  offlineHint?: string;
}

export function ScreenFrame({
  footer,
  isForm,
  offlineHint,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ScreenBody footer={footer} isForm={isForm} hasTabBar={headerProps.tabIcon !== undefined}>
      <ScreenHeader {...headerProps} />
      {isOffline && (
        <PinnedArea>
          <InlineNotice
            isStrip
            tone="warning"
            icon="cloud-off-outline"
            title={t('common.offline')}
            text={offlineHint ?? t('common.offlineHint')}
          />
        </PinnedArea>
      )}
      {children}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, padding: SPACING.md, paddingTop: 12, gap: SPACING.sm },
  formFooter: { paddingHorizontal: SPACING.lg },
});
