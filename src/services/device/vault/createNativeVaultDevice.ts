import type { VaultDevice } from './VaultDevice';

export function createNativeVaultDevice(): VaultDevice {
  return {};
}
