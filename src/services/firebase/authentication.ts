import { verifyCodeContract } from '@dastak/domain/auth/contracts';
import type { Language } from '@dastak/domain/language';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { AppDependencies } from '../dependencies';
import { callFunction } from './callFunction';

export async function signInWithCode(
  dependencies: AppDependencies,
  input: { phone: string; code: string; language: Language },
): Promise<void> {
  const { customToken } = await callFunction(dependencies, verifyCodeContract, input);
  await signInWithCustomToken(dependencies.firebase.auth, customToken);
}

export function subscribeToOwnerId(
  { firebase }: AppDependencies,
  listener: (ownerId: string | null) => void,
): () => void {
  return onAuthStateChanged(firebase.auth, (user) => listener(user?.uid ?? null));
}

export function endAuthSession({ firebase }: AppDependencies): Promise<void> {
  return signOut(firebase.auth);
}
