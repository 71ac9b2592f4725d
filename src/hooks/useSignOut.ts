import { endAuthSession } from '@/services/firebase/authentication';
import { updateOwner } from '@/services/firebase/ownerRepository';
import { useAction, type Action } from './useAction';
import { useOwner, useOwnerScope } from './useAppContext';

/** The session store clears the owner's stored values when the session ends. */
export function useSignOut(): Action<[]> {
  const scope = useOwnerScope();
  const hasPushToken = Boolean(useOwner()?.pushToken);
  return useAction(
    async () => {
      if (hasPushToken) await updateOwner(scope, { pushToken: null });
      await endAuthSession(scope);
    },
    // A token left on the server would send this owner's alerts to the phone's next owner.
    { worksOffline: !hasPushToken },
  );
}
