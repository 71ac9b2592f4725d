import { randomUUID } from 'node:crypto';
import { seedOwner, seedTag } from '../../../dev/demo/seedOwner';
import { shipOrder } from '../../../functions/src/orders/fulfilment';
import {
  createStickerBatch,
  listWarehouseCodes,
  releaseStickerBatch,
} from '../../../functions/src/orders/stickerBatches';
import { generateTagCode } from '../../../functions/src/tags/tagCodes';
import { createTestServer } from '../../support/createTestServer';
import { createShopFixtures } from '../../support/shopFixtures';

const server = createTestServer();
const { dependencies } = server;
const { seedOrderWithStatus, claimSticker } = createShopFixtures(server);

async function seedBatch(count: number) {
  const batchId = randomUUID();
  return { batchId, tagCodes: await createStickerBatch(dependencies, { batchId, count }) };
}

test('a batch larger than one commit stores every code', async () => {
  const { batchId, tagCodes } = await seedBatch(251);
  expect(tagCodes).toHaveLength(251);
  expect(await listWarehouseCodes(dependencies, batchId)).toEqual(tagCodes.toSorted());
});

test("a code that collides with an existing tag's is drawn again", async () => {
  const tag = await seedTag(dependencies, await seedOwner(dependencies));
  const unusedCode = generateTagCode();
  const generateCode = jest.fn().mockReturnValueOnce(tag.code).mockReturnValueOnce(unusedCode);
  expect(
    await createStickerBatch(dependencies, { batchId: randomUUID(), count: 1, generateCode }),
  ).toEqual([unusedCode]);
});

test('nobody can link a warehouse sticker', async () => {
  const { tagCodes } = await seedBatch(1);
  await expect(claimSticker(await seedOwner(dependencies), tagCodes[0]!)).rejects.toMatchObject({
    code: 'stickerNotReleased',
  });
});

test('anybody can link a sticker of a released batch', async () => {
  const { batchId, tagCodes } = await seedBatch(1);
  await releaseStickerBatch(dependencies, batchId);
  expect(await claimSticker(await seedOwner(dependencies), tagCodes[0]!)).toMatchObject({
    tagCode: tagCodes[0],
  });
});

test('releasing a batch keeps its shipped stickers reserved', async () => {
  const { batchId, tagCodes } = await seedBatch(2);
  const { orderId } = await seedOrderWithStatus('paid');
  await shipOrder(dependencies, { orderId, trackingNo: 'EK123456789IN', tagCodes: [tagCodes[0]!] });
  expect(await releaseStickerBatch(dependencies, batchId)).toBe(1);
  await expect(claimSticker(await seedOwner(dependencies), tagCodes[0]!)).rejects.toMatchObject({
    code: 'stickerReserved',
  });
});
