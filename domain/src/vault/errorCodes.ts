export type VaultErrorCode = never;
