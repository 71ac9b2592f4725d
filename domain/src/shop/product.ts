import type { LocalizedText } from '../language';

export const MAX_PRODUCT_COUNT = 50;
export const PRODUCT_PICTURES = ['car', 'keys', 'luggage', 'pet', 'home', 'pack'] as const;
export type ProductPictureName = (typeof PRODUCT_PICTURES)[number];

/** `products/{productId}`. */
export interface Product {
  name: LocalizedText;
  description: LocalizedText;
  picture: ProductPictureName;
  pricePaise: number;
  /** How many stickers, each with its own code, one unit contains. */
  stickerCount: number;
  /** The Shop lists products in ascending order of this index. */
  sortIndex: number;
  active: boolean;
}
