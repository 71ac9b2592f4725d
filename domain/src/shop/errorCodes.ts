export type ShopErrorCode =
  | 'pinInvalid'
  | 'quantityInvalid'
  | 'productUnavailable'
  | 'priceChanged'
  | 'cashLimitExceeded'
  | 'cashNeedsPin'
  | 'orderNotCancellable'
  | 'orderNotPayable';
