import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import {
  OwnerContext,
  OwnerScopeContext,
  useDependencies,
  useOwnerScope,
  useSessionStore,
} from '@/hooks/useAppContext';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useLiveList } from '@/hooks/useLiveList';
import { endAuthSession } from '@/services/firebase/authentication';
import { getOwnerSource } from '@/services/firebase/ownerRepository';

const SERVER_TIMEOUT_MS = 3000;
/** Firestore briefly reports a document as missing when an update of it precedes its first snapshot. */
const DELETION_CONFIRMATION_MS = 3000;

/** The owner document's listener also tells the app's language, reachability and account deletion. */
function OwnerDocumentProvider({ children }: PropsWithChildren): ReactElement {
  const scope = useOwnerScope();
  const store = useSessionStore();
  const { items, isLive } = useLiveList(getOwnerSource);
  const isInForeground = useIsInForeground();
  const owner = items[0] ?? null;
  const language = owner?.language;
  const isAccountDeleted = isLive && owner === null;

  useEffect(() => {
    if (isLive) return store.setState({ isServerReachable: true });
    // The system closes a background app's connection, so the timeout starts when the app resumes.
    if (!isInForeground) return;
    const timer = setTimeout(() => store.setState({ isServerReachable: false }), SERVER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLive, isInForeground, store]);

  useEffect(() => {
    if (language) store.setState({ language });
  }, [language, store]);

  useEffect(() => {
    if (!isAccountDeleted) return;
    const timer = setTimeout(
      () => void endAuthSession(scope).catch(scope.device.crashReporter.report),
      DELETION_CONFIRMATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isAccountDeleted, scope]);

  return <OwnerContext value={owner}>{children}</OwnerContext>;
}

export function OwnerProvider({
  ownerId,
  children,
}: PropsWithChildren<{ ownerId: string }>): ReactElement {
  const dependencies = useDependencies();
  const scope = useMemo(() => ({ ...dependencies, ownerId }), [dependencies, ownerId]);
  return (
    <OwnerScopeContext value={scope}>
      <OwnerDocumentProvider>{children}</OwnerDocumentProvider>
    </OwnerScopeContext>
  );
}
