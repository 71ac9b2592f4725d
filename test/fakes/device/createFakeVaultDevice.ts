import type { VaultDevice } from '@/services/device/vault/VaultDevice';

export function createFakeVaultDevice(): VaultDevice {
  return {};
}
