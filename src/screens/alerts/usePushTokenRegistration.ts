import { hasErrorCode } from '@dastak/domain/errors';
import { useEffect, useEffectEvent } from 'react';
import { useIsOffline, useOwner, useOwnerScope } from '@/hooks/useAppContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { updateOwner } from '@/services/firebase/ownerRepository';

/** Stores this phone's push token while notifications are permitted, and clears it otherwise. */
export function usePushTokenRegistration(): void {
  const scope = useOwnerScope();
  const owner = useOwner();
  const isOffline = useIsOffline();
  const { status, isLoaded } = useNotificationPermission();
  const isReady = owner !== null && isLoaded && !isOffline;

  // The stored token is no dependency of the effect: sign-out clears it, and it must stay cleared.
  const registerToken = useEffectEvent(async (isPermitted: boolean) => {
    const provider = isPermitted ? scope.device.pushTokenProvider : undefined;
    const pushToken = (await provider?.getToken()) ?? null;
    if (pushToken !== owner?.pushToken) await updateOwner(scope, { pushToken });
  });

  useEffect(() => {
    if (!isReady) return;
    registerToken(status === 'granted').catch((error: unknown) => {
      if (!hasErrorCode(error, 'writePending')) scope.device.crashReporter.report(error);
    });
  }, [isReady, status, scope]);
}
