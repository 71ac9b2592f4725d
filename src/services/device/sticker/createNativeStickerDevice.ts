import type { StickerDevice } from './StickerDevice';

export function createNativeStickerDevice(): StickerDevice {
  return {};
}
