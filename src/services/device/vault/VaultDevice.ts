export type VaultDevice = object;
