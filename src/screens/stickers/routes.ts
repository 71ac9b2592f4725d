import type { ScreenMap } from '@/navigation/routes';
import { LinkStickerScreen } from './LinkStickerScreen';
import { ShareTagScreen } from './ShareTagScreen';
import { StickerDetailsScreen } from './StickerDetailsScreen';

export type StickerRoutes = {
  LinkSticker: undefined;
  StickerDetails: { tagCode: string };
  ShareTag: { tagId: string };
};

export const stickerScreens: ScreenMap<StickerRoutes> = {
  LinkSticker: LinkStickerScreen,
  StickerDetails: StickerDetailsScreen,
  ShareTag: ShareTagScreen,
};
