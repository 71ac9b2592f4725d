import type { StickerDevice } from '@/services/device/sticker/StickerDevice';

export function createFakeStickerDevice(): StickerDevice {
  return {};
}
