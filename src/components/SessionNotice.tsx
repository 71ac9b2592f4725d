import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSession, useSessionStore } from '@/hooks/useAppContext';
import { InlineNotice } from './InlineNotice';
import { PinnedArea } from './PinnedArea';

const SUCCESS_DURATION_MS = 3000;
/** An error or an undo action needs time to read and reach. */
const EXTENDED_DURATION_MS = 8000;

/** Shows the notice set through `useShowNotice`, on the focused screen only. */
export function SessionNotice(): ReactElement | null {
  const store = useSessionStore();
  const notice = useSession((state) => state.notice);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!notice || !isFocused) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const durationMs =
      notice.tone === 'error' || notice.action ? EXTENDED_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => store.setState({ notice: null }), durationMs);
    return () => clearTimeout(timer);
  }, [notice, isFocused, store]);

  if (!notice || !isFocused) return null;
  const { action } = notice;
  function runAction(): void {
    store.setState({ notice: null });
    action?.onPress();
  }
  return (
    <PinnedArea>
      <InlineNotice
        isStrip
        tone={notice.tone}
        text={notice.text}
        action={action && { label: action.label, onPress: runAction }}
      />
    </PinnedArea>
  );
}
