import { createLineSchema } from '@dastak/domain/text';
import { MAX_PRODUCT_COUNT, PRODUCT_PICTURES, type Product } from '@dastak/domain/shop/product';
import { z } from 'zod';
import { getProductCollection } from '../orders/orders';
import type { Database } from '../platform/firestore';

export type Catalogue = Map<string, Product>;

const MIN_PRICE_PAISE = 1000;
const MAX_PRICE_PAISE = 10_000_000;
const MAX_STICKER_COUNT = 20;
const MAX_NAME_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 160;

function createLocalizedSchema(maxLength: number): z.ZodType<Product['name']> {
  const textSchema = createLineSchema(maxLength);
  return z.strictObject({ en: textSchema, hi: textSchema });
}

/** Strict, so that a misspelt `active` is an error and not a product on sale. */
const productSchema = z.strictObject({
  id: z
    .string()
    .regex(/^[a-z\d-]{1,40}$/, 'expected 1 to 40 lower-case letters, digits or hyphens'),
  name: createLocalizedSchema(MAX_NAME_LENGTH),
  description: createLocalizedSchema(MAX_DESCRIPTION_LENGTH),
  picture: z.enum(PRODUCT_PICTURES),
  pricePaise: z
    .int()
    .min(
      MIN_PRICE_PAISE,
      `expected at least ${MIN_PRICE_PAISE}; the unit is paise, so ₹199 is 19900`,
    )
    .max(MAX_PRICE_PAISE),
  stickerCount: z.int().min(1).max(MAX_STICKER_COUNT),
  active: z.boolean().default(true),
});

const productFileSchema = z.array(productSchema).min(1).max(MAX_PRODUCT_COUNT);

/** Parses a product file's bytes. Throws an error that names the path of every invalid value. */
export function parseProductFile(bytes: Uint8Array): Catalogue {
  const json: unknown = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  const result = productFileSchema.safeParse(json);
  if (!result.success) throw new Error(`Invalid products\n${z.prettifyError(result.error)}`);

  const catalogue: Catalogue = new Map();
  for (const [sortIndex, { id, ...product }] of result.data.entries()) {
    if (catalogue.has(id))
      throw new Error(`id=${id} at [${sortIndex}] is used by an earlier product`);
    catalogue.set(id, { ...product, sortIndex });
  }
  return catalogue;
}

/** Stores `catalogue` and deactivates every other product, atomically. Returns the deactivated ids. */
export function replaceCatalogue(database: Database, catalogue: Catalogue): Promise<string[]> {
  const products = getProductCollection(database);
  return database.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(products.where('active', '==', true));
    const omittedIds = docs.map(({ id }) => id).filter((id) => !catalogue.has(id));
    for (const id of omittedIds) transaction.update(products.doc(id), { active: false });
    for (const [id, product] of catalogue) transaction.set(products.doc(id), product);
    return omittedIds;
  });
}
