export type CallErrorCode = never;
