export type AccountErrorCode = never;
