import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSession, useSessionStore } from '@/hooks/useAppContext';
import { InlineNotice } from './InlineNotice';
import { PinnedArea } from './PinnedArea';

/** Shows the notice set through `useShowNotice`, on the focused screen only. */
export function SessionNotice(): ReactElement | null {
  const store = useSessionStore();
  const notice = useSession((state) => state.notice);
  const isFocused = useIsFocused();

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
