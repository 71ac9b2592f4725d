import { z } from 'zod';
import { defineContract, documentIdSchema, emptySchema, idempotencyKeySchema } from '../contract';
import { failWith } from '../errors';
import { addressSchema } from './address';
import { PAYMENT_METHODS } from './order';
import { MAX_QUANTITY } from './pricing';
import { MAX_PRODUCT_COUNT } from './product';

const cartItemSchema = z.object({
  productId: documentIdSchema,
  qty: z.int(failWith('quantityInvalid')).min(1).max(MAX_QUANTITY),
});

export type CartItem = z.output<typeof cartItemSchema>;

const cartItemsSchema = z
  .array(cartItemSchema)
  .min(1, failWith('required'))
  .max(MAX_PRODUCT_COUNT)
  // A repeated product would bypass `MAX_QUANTITY`.
  .refine(
    (items) => new Set(items.map(({ productId }) => productId)).size === items.length,
    failWith('quantityInvalid'),
  );

export const checkoutSchema = z.object({ address: addressSchema, method: z.enum(PAYMENT_METHODS) });
export type CheckoutDetails = z.output<typeof checkoutSchema>;

const orderIdSchema = z.object({ orderId: documentIdSchema });

export const placeOrderContract = defineContract({
  name: 'placeOrder',
  input: checkoutSchema.extend({
    idempotencyKey: idempotencyKeySchema,
    items: cartItemsSchema,
    /** The total that the owner agreed to. Any other total is refused with `priceChanged`. */
    expectedTotalPaise: z.int(),
  }),
  output: z.object({
    orderId: z.string(),
    totalPaise: z.int(),
    paymentUrl: z.string().optional(),
  }),
});

export const createPaymentLinkContract = defineContract({
  name: 'createPaymentLink',
  input: orderIdSchema,
  output: z.object({ paymentUrl: z.string() }),
});

export const reportPaymentContract = defineContract({
  name: 'reportPayment',
  input: orderIdSchema,
  output: emptySchema,
});

export const cancelOrderContract = defineContract({
  name: 'cancelOrder',
  input: orderIdSchema,
  output: emptySchema,
});
