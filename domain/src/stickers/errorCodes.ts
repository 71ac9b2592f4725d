export type StickerErrorCode =
  | 'stickerUnknown'
  | 'stickerInUse'
  | 'stickerAlreadyLinked'
  | 'stickerRetired'
  | 'stickerNotReleased'
  | 'stickerReserved';
