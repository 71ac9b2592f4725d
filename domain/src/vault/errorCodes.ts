export type VaultErrorCode =
  | 'vaultFileEmpty'
  | 'vaultFileTooLarge'
  | 'vaultFileTypeUnsupported'
  | 'vaultFileUnreadable'
  | 'vaultFileDamaged'
  | 'vaultLimitReached'
  | 'vaultLocked'
  | 'vaultPasswordIncorrect'
  | 'vaultCameraDenied'
  | 'vaultCameraUnavailable';
