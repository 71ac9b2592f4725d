import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSession, useSessionStore } from '@/hooks/useAppContext';

const SUCCESS_DURATION_MS = 3000;
/** An error or an undo action needs time to read and reach. */
const EXTENDED_DURATION_MS = 8000;

/** Announces each notice and clears it on time. It is mounted outside the screens, so navigation restarts neither. */
export function NoticeCoordinator(): null {
  const store = useSessionStore();
  const notice = useSession((state) => state.notice);
  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const durationMs =
      notice.tone === 'error' || notice.action ? EXTENDED_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => store.setState({ notice: null }), durationMs);
    return () => clearTimeout(timer);
  }, [notice, store]);
  return null;
}
