import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/ScreenStates';
import { useDependencies } from '@/hooks/useAppContext';
import { clearOwnerValues } from '@/services/ownerStorage';
import { useAppTheme } from '@/theme/theme';

/** It renders outside the navigator, so it cannot use `ScreenFrame`. */
function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const dependencies = useDependencies();

  // Stored values are painted first, so one that causes the error would cause it on every launch.
  function restartScreens(): void {
    clearOwnerValues(dependencies).catch(dependencies.device.crashReporter.report).finally(onRetry);
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingBottom: bottom }]}>
      <View style={{ height: top, backgroundColor: colors.header }} />
      <EmptyState
        tone="warning"
        icon="alert-circle-outline"
        title={t('account.crashTitle')}
        body={t('account.crashBody')}
      >
        <ActionButton label={t('common.retry')} icon="refresh" onPress={restartScreens} />
      </EmptyState>
    </View>
  );
}

interface ErrorCatcherState {
  hasError: boolean;
}

/** React catches rendering errors only in a class component. */
class ErrorCatcher extends Component<
  PropsWithChildren<{ onError: (error: unknown) => void }>,
  ErrorCatcherState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorCatcherState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

/** Reports a rendering error and offers to mount the screens again. */
export function ErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = useDependencies().device;
  return <ErrorCatcher onError={crashReporter.report}>{children}</ErrorCatcher>;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
