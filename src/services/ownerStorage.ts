import type { AppDependencies, OwnerScope } from './dependencies';

/** Raise the version when a stored shape changes, and migrate what the server cannot supply again. */
const KEY_PREFIX = 'owner/v1/';

function getStorageKey({ ownerId }: OwnerScope, key: string): string {
  return `${KEY_PREFIX}${ownerId}/${key}`;
}

/** Reads a JSON value that belongs to the signed-in owner. */
export async function readOwnerValue<Value>(scope: OwnerScope, key: string): Promise<Value | null> {
  const text = await scope.device.storage.getItem(getStorageKey(scope, key));
  return text === null ? null : (JSON.parse(text) as Value);
}

export function isSignedIn({ firebase, ownerId }: OwnerScope): boolean {
  return firebase.auth.currentUser?.uid === ownerId;
}

/** Ignores a write that arrives after the owner's sign-out. */
export async function writeOwnerValue(
  scope: OwnerScope,
  key: string,
  value: unknown,
): Promise<void> {
  if (!isSignedIn(scope)) return;
  await scope.device.storage.setItem(getStorageKey(scope, key), JSON.stringify(value));
}

export async function clearOwnerValues({ device }: AppDependencies): Promise<void> {
  const keys = await device.storage.getAllKeys();
  await device.storage.removeMany(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
