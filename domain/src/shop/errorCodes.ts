export type ShopErrorCode = never;
