import type { Order } from '@dastak/domain/shop/order';
import type { Product } from '@dastak/domain/shop/product';
import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import type { OwnerScope, WithId } from '../dependencies';
import { createDocumentSource, createQuerySource, type ListSource } from './documents';

export function getProductListSource({ firebase }: OwnerScope): ListSource<WithId<Product>> {
  return createQuerySource<Product>(
    'products',
    query(collection(firebase.firestore, 'products'), where('active', '==', true)),
  );
}

export function getOrderListSource({ firebase, ownerId }: OwnerScope): ListSource<WithId<Order>> {
  return createQuerySource<Order>(
    'orders',
    query(
      collection(firebase.firestore, 'orders'),
      where('ownerId', '==', ownerId),
      orderBy('createdAt', 'desc'),
    ),
  );
}

/** For a page size of 1. It has its own key, so that it does not shorten the stored order list. */
export function getLatestOrderSource(scope: OwnerScope): ListSource<WithId<Order>> {
  return { ...getOrderListSource(scope), key: 'latestOrder' };
}

export function getOrderSource(
  { firebase }: OwnerScope,
  orderId: string,
): ListSource<WithId<Order>> {
  return createDocumentSource<Order>(doc(firebase.firestore, 'orders', orderId), 'orders');
}
