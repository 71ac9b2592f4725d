export type StickerDevice = object;
