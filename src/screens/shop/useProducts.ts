import { MAX_PRODUCT_COUNT, type Product } from '@dastak/domain/shop/product';
import { useLiveList, type LiveList } from '@/hooks/useLiveList';
import type { WithId } from '@/services/dependencies';
import { getProductListSource } from '@/services/firebase/shopRepository';

/** Every product on sale, in the operator's order. */
export function useProducts(): LiveList<WithId<Product>> {
  const list = useLiveList(getProductListSource, MAX_PRODUCT_COUNT);
  return {
    ...list,
    items: [...list.items].sort((first, second) => first.sortIndex - second.sortIndex),
  };
}
