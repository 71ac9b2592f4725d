import type { ScreenMap } from '@/navigation/routes';

export type StickerRoutes = {
  LinkSticker: undefined;
  StickerDetails: { tagCode: string };
  ShareTag: { tagId: string };
};

export const stickerScreens: ScreenMap<StickerRoutes> = {
  LinkSticker: () => null,
  StickerDetails: () => null,
  ShareTag: () => null,
};
