export type StickerErrorCode = never;
