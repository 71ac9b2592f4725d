import type { Language } from '@dastak/domain/language';
import type { Owner } from '@dastak/domain/owner';
import { createContext, useCallback, useContext, type Context } from 'react';
import { useStore } from 'zustand';
import type { AppDependencies, OwnerScope } from '@/services/dependencies';
import type { Notice, SessionState, SessionStore } from '@/stores/sessionStore';

export const DependencyContext = createContext<AppDependencies | null>(null);
export const SessionContext = createContext<SessionStore | null>(null);
export const OwnerScopeContext = createContext<OwnerScope | null>(null);
export const OwnerContext = createContext<Owner | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependencyContext, 'DependencyContext');
}

export function useOwnerScope(): OwnerScope {
  return useRequiredContext(OwnerScopeContext, 'OwnerScopeContext');
}

/** The signed-in owner's live document; null until it has loaded. */
export function useOwner(): Owner | null {
  return useContext(OwnerContext);
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useSessionStore(), select);
}

export function useLanguage(): Language {
  return useSession((state) => state.language);
}

export function useIsOffline(): boolean {
  return useSession((state) => !state.hasNetwork || !state.isServerReachable);
}

/** Returns a function that shows a strip at the bottom of the current screen. */
export function useShowNotice(): (notice: Notice) => void {
  const store = useSessionStore();
  return useCallback((notice) => store.setState({ notice }), [store]);
}
