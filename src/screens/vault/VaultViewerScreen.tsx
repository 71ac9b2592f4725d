import { SECOND_MS } from '@dastak/domain/durations';
import { hasErrorCode } from '@dastak/domain/errors';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { PinnedArea } from '@/components/PinnedArea';
import { ScreenFrame } from '@/components/ScreenFrame';
import { EmptyState, FailureState } from '@/components/ScreenStates';
import { useShowNotice } from '@/hooks/useAppContext';
import { useErrorText } from '@/hooks/useErrorText';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING, TONE_ROLES, useAppTheme } from '@/theme/theme';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';
import { TransferProgress } from './TransferProgress';
import { useDocumentDownload, type DownloadState } from './useDocumentDownload';
import { useVaultAccess } from './useVaultAccess';
import { useVaultDocument } from './useVaultDocument';

const WARNING_SECOND_COUNT = 30;

/** Not a live region: a screen reader would announce every second. */
function Countdown({ remainingMs }: { remainingMs: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const secondCount = Math.ceil(remainingMs / SECOND_MS);
  const time = `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
  const { text, container } =
    TONE_ROLES[secondCount > WARNING_SECOND_COUNT ? 'primary' : 'warning'];
  return (
    <PinnedArea role="timer" style={[styles.countdown, { backgroundColor: colors[container] }]}>
      <AppIcon name="timer-lock-outline" color={text} />
      <AppText variant="labelLarge" color={text} style={styles.time}>
        {t('vault.locksIn', { time })}
      </AppText>
    </PinnedArea>
  );
}

interface ViewerContentProps {
  state: DownloadState;
  title: string;
  isInForeground: boolean;
  onRetry: () => void;
}

function ViewerContent({
  state,
  title,
  isInForeground,
  onRetry,
}: ViewerContentProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  // Kept here, so that it outlasts the time in the background.
  const [password, setPassword] = useState('');

  // Unmounting the viewers also deletes a PDF's temporary file.
  if (!isInForeground) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('vault.hiddenTitle')}
        body={t('vault.hiddenBody')}
      />
    );
  }
  if (state.status === 'failed') {
    const body = getErrorText(state.error);
    return <FailureState title={t('vault.openFailed')} body={body} onRetry={onRetry} />;
  }
  if (state.status === 'downloading') {
    return (
      <View style={styles.progress}>
        <TransferProgress label={t('vault.opening')} fraction={state.fraction} />
      </View>
    );
  }
  return state.file.contentType === 'application/pdf' ? (
    <PdfViewer
      file={state.file}
      password={password}
      onPasswordChange={setPassword}
      onRetry={onRetry}
    />
  ) : (
    <ImageViewer file={state.file} title={title} onRetry={onRetry} />
  );
}

export function VaultViewerScreen({ navigation, route }: ScreenProps<'VaultViewer'>): ReactElement {
  const { t } = useTranslation();
  const { docId, title } = route.params;
  const showNotice = useShowNotice();
  const isFocused = useIsFocused();
  // Read here, so that a return from the background checks the deadline before anything shows.
  const isInForeground = useIsInForeground();
  const { unlock, lockDocument } = useVaultAccess(docId);
  const list = useVaultDocument(docId);
  const { state, retry } = useDocumentDownload(unlock?.signedUrl);
  const isDeleted = list.isLive && list.items.length === 0;
  const isLinkRefused = state.status === 'failed' && hasErrorCode(state.error, 'vaultLocked');
  const isOpen = unlock !== null && !isDeleted && !isLinkRefused;

  // From iOS 26 a swipe anywhere goes back by default, which would conflict with panning.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  useEffect(() => {
    if (isOpen || !isFocused) return;
    lockDocument();
    if (!isDeleted) showNotice({ tone: 'success', text: t('vault.lockedAgain') });
    navigation.goBack();
  }, [isOpen, isFocused, isDeleted, lockDocument, navigation, showNotice, t]);

  return (
    <ScreenFrame
      title={title}
      offlineHint={t('vault.offlineHint')}
      action={{
        label: t('vault.lockNow'),
        icon: 'lock-outline',
        isLabelHidden: true,
        onPress: lockDocument,
      }}
    >
      {isOpen && (
        <>
          <Countdown remainingMs={unlock.remainingMs} />
          <ViewerContent
            state={state}
            title={title}
            isInForeground={isInForeground}
            onRetry={retry}
          />
        </>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  time: { fontVariant: ['tabular-nums'] },
  progress: { flex: 1, justifyContent: 'center', padding: SPACING.md },
});
