import { languageSchema, type Language } from '@dastak/domain/language';
import { createStore, type StoreApi } from 'zustand';
import type { AppDependencies } from '@/services/dependencies';
import { subscribeToOwnerId } from '@/services/firebase/authentication';
import { clearOwnerValues } from '@/services/ownerStorage';

const OWNER_ID_KEY = 'session/ownerId';
const LANGUAGE_KEY = 'session/language';

export interface Notice {
  tone: 'success' | 'error';
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface SessionState {
  /** Undefined until the stored session has been read; null when signed out. */
  ownerId: string | null | undefined;
  /** True if the session began on the sign-in screen, false if it was restored at launch. */
  hasJustSignedIn: boolean;
  language: Language;
  hasNetwork: boolean;
  /** False when Firestore has not answered for 3 seconds. */
  isServerReachable: boolean;
  notice: Notice | null;
}

export type SessionStore = StoreApi<SessionState>;

/** It removes the notice, which can name the previous owner's tag or caller. */
const SIGNED_OUT_STATE: Partial<SessionState> = {
  ownerId: null,
  hasJustSignedIn: false,
  isServerReachable: true,
  notice: null,
};

export function createSessionStore({ device }: AppDependencies): SessionStore {
  return createStore<SessionState>(() => ({
    ownerId: undefined,
    hasJustSignedIn: false,
    language: device.getPreferredLanguage(),
    hasNetwork: true,
    isServerReachable: true,
    notice: null,
  }));
}

/** Firebase Authentication contacts the server before it reports a session, so the app starts from its own copy. */
async function restoreSession({ device }: AppDependencies, store: SessionStore): Promise<void> {
  const [ownerId, storedLanguage] = await Promise.all([
    device.storage.getItem(OWNER_ID_KEY),
    device.storage.getItem(LANGUAGE_KEY),
  ]);
  store.setState((state) => ({
    language: languageSchema.safeParse(storedLanguage).data ?? state.language,
    ownerId: state.ownerId === undefined && ownerId !== null ? ownerId : state.ownerId,
  }));
}

async function clearOwnerData(dependencies: AppDependencies): Promise<void> {
  const { storage, sharing } = dependencies.device;
  await Promise.all([
    storage.removeMany([OWNER_ID_KEY]),
    clearOwnerValues(dependencies),
    sharing.clearSharedFiles(),
  ]);
}

/** A launch without a session also reports null, which completes an interrupted sign-out. */
function saveOwnerId(dependencies: AppDependencies, ownerId: string | null): Promise<void> {
  return ownerId === null
    ? clearOwnerData(dependencies)
    : dependencies.device.storage.setItem(OWNER_ID_KEY, ownerId);
}

/** Keeps `store` in step with the device and the sign-in state. Returns the function that stops it. */
export function synchronizeSession(dependencies: AppDependencies, store: SessionStore): () => void {
  const { storage, network, crashReporter } = dependencies.device;
  restoreSession(dependencies, store).catch(crashReporter.report);
  const unsubscribers = [
    network.subscribe((hasNetwork) => store.setState({ hasNetwork })),
    subscribeToOwnerId(dependencies, (ownerId) => {
      store.setState((state) =>
        ownerId === null ? SIGNED_OUT_STATE : { ownerId, hasJustSignedIn: state.ownerId === null },
      );
      saveOwnerId(dependencies, ownerId).catch(crashReporter.report);
    }),
    store.subscribe(({ language }, previous) => {
      if (language !== previous.language)
        storage.setItem(LANGUAGE_KEY, language).catch(crashReporter.report);
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
