import { useEffect, useMemo, type ComponentType, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DependencyContext, SessionContext } from '@/hooks/useAppContext';
import { createI18n } from '@/locales/createI18n';
import type { AppDependencies } from '@/services/dependencies';
import { removeVaultFiles } from '@/services/vault/temporaryFiles';
import { createSessionStore, synchronizeSession } from '@/stores/sessionStore';
import { createTheme } from '@/theme/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { NoticeCoordinator } from './NoticeCoordinator';
import { SessionRouter } from './SessionRouter';

function ThemedApp(): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark), [isDark]);
  // `PaperProvider` would add a second copy of the icon font to the release bundles.
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle="light-content" />
      <NoticeCoordinator />
      <ErrorBoundary>
        <SessionRouter />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function createApp(dependencies: AppDependencies): ComponentType {
  const sessionStore = createSessionStore(dependencies);
  const i18n = createI18n(sessionStore.getState().language);
  sessionStore.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  return function App(): ReactElement {
    useEffect(() => synchronizeSession(dependencies, sessionStore), []);
    useEffect(() => {
      // The app may have been killed while a document was open.
      const { vault, crashReporter } = dependencies.device;
      removeVaultFiles(vault.fileSystem).catch(crashReporter.report);
    }, []);
    return (
      <DependencyContext value={dependencies}>
        <SessionContext value={sessionStore}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView style={styles.root}>
              <SafeAreaProvider>
                <ThemedApp />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </SessionContext>
      </DependencyContext>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
