import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dastak/domain/durations';
import { checkStickerContract, claimStickerContract } from '@dastak/domain/stickers/contracts';
import { deleteTagContract } from '@dastak/domain/tags/contracts';
import { formatTagCode } from '@dastak/domain/tags/tagCode';
import { Timestamp } from 'firebase-admin/firestore';
import { seedOwner, seedTag, type SeededOwner } from '../../../dev/demo/seedOwner';
import { seedSticker } from '../../../dev/demo/seedSticker';
import { GUESS_LIMIT } from '../../../functions/src/stickers/claimRules';
import { getStickerStockReference } from '../../../functions/src/stickers/stickerStock';
import { generateTagCode } from '../../../functions/src/tags/tagCodes';
import { getTagCollection } from '../../../functions/src/tags/tags';
import { createTestServer } from '../../support/createTestServer';

const server = createTestServer();
const { dependencies } = server;
let owner: SeededOwner;
let otherOwner: SeededOwner;

beforeEach(async () => {
  [owner, otherOwner] = await Promise.all([seedOwner(dependencies), seedOwner(dependencies)]);
});

function claimSticker(claimant: SeededOwner, tagCode: string, idempotencyKey = randomUUID()) {
  const input = { idempotencyKey, tagCode, label: 'Bruno', category: 'pet' };
  return server.call(claimStickerContract, input, { owner: claimant });
}

function checkSticker(claimant: SeededOwner, tagCode: string) {
  return server.call(checkStickerContract, { tagCode }, { owner: claimant });
}

async function expectRefusal(claimant: SeededOwner, tagCode: string, code: string) {
  await expect(checkSticker(claimant, tagCode)).rejects.toMatchObject({ code });
  await expect(claimSticker(claimant, tagCode)).rejects.toMatchObject({ code });
}

async function seedDeletedSticker() {
  const { tagId, tagCode } = await claimSticker(owner, await seedSticker(dependencies));
  await server.call(deleteTagContract, { tagId }, { owner });
  return tagCode;
}

function seedDeliveredSticker() {
  const reservedUntil = Timestamp.fromMillis(dependencies.clock.now() + 7 * DAY_MS);
  return seedSticker(dependencies, { state: 'shipped', buyerId: owner.ownerId, reservedUntil });
}

test('a claim with the code as typed creates an active sticker tag', async () => {
  const tagCode = await seedSticker(dependencies);
  const { tagId } = await claimSticker(owner, formatTagCode(tagCode).toLowerCase());
  const tag = await getTagCollection(dependencies, owner.ownerId).doc(tagId).get();
  expect(tag.data()).toMatchObject({ code: tagCode, kind: 'sticker', status: 'active' });
});

test('a claim is recorded in the stock', async () => {
  const { tagCode } = await claimSticker(owner, await seedSticker(dependencies));
  const stock = await getStickerStockReference(dependencies, tagCode).get();
  expect(stock.data()).toMatchObject({
    claimedBy: owner.ownerId,
    claimedAt: expect.any(Timestamp),
  });
});

test('checking a code does not reserve it', async () => {
  const tagCode = await seedSticker(dependencies);
  await checkSticker(owner, tagCode);
  await expect(claimSticker(otherOwner, tagCode)).resolves.toMatchObject({ tagCode });
});

test('a repeated idempotencyKey returns the same tag', async () => {
  const tagCode = await seedSticker(dependencies);
  const idempotencyKey = randomUUID();
  const firstResult = await claimSticker(owner, tagCode, idempotencyKey);
  expect(await claimSticker(owner, tagCode, idempotencyKey)).toEqual(firstResult);
});

test('an unknown code is refused', () => expectRefusal(owner, generateTagCode(), 'stickerUnknown'));

test("another owner's sticker is in use", async () => {
  const { tagCode } = await claimSticker(owner, await seedSticker(dependencies));
  await expectRefusal(otherOwner, tagCode, 'stickerInUse');
});

test("another owner's eTag is in use", async () => {
  await expectRefusal(otherOwner, (await seedTag(dependencies, owner)).code, 'stickerInUse');
});

test("the owner's own tag is reported as already linked", async () => {
  await expectRefusal(owner, (await seedTag(dependencies, owner)).code, 'stickerAlreadyLinked');
});

test('of 20 concurrent claims exactly one succeeds', async () => {
  const tagCode = await seedSticker(dependencies);
  const claimants = await Promise.all(Array.from({ length: 20 }, () => seedOwner(dependencies)));
  const outcomes = await Promise.all(
    claimants.map((claimant) =>
      claimSticker(claimant, tagCode).then(
        () => 'claimed',
        (error) => error.code,
      ),
    ),
  );
  expect(outcomes.sort()).toEqual(['claimed', ...Array(19).fill('stickerInUse')]);
});

describe('a deleted sticker', () => {
  test('cannot be claimed by another owner', async () => {
    await expectRefusal(otherOwner, await seedDeletedSticker(), 'stickerRetired');
  });

  test('can be linked again by its last owner', async () => {
    const tagCode = await seedDeletedSticker();
    await expect(claimSticker(owner, tagCode)).resolves.toMatchObject({ tagCode });
  });
});

describe('stock', () => {
  test('in the warehouse cannot be claimed', async () => {
    const tagCode = await seedSticker(dependencies, { state: 'warehouse' });
    await expectRefusal(owner, tagCode, 'stickerNotReleased');
  });

  test('in transit can be claimed by its buyer', async () => {
    const tagCode = await seedSticker(dependencies, { state: 'shipped', buyerId: owner.ownerId });
    await expect(claimSticker(owner, tagCode)).resolves.toMatchObject({ tagCode });
  });

  test('in transit is reserved for its buyer', async () => {
    const tagCode = await seedSticker(dependencies, { state: 'shipped', buyerId: owner.ownerId });
    await expectRefusal(otherOwner, tagCode, 'stickerReserved');
  });

  test('is reserved for its buyer 6 days after delivery', async () => {
    const tagCode = await seedDeliveredSticker();
    server.advanceClock(6 * DAY_MS);
    await expectRefusal(otherOwner, tagCode, 'stickerReserved');
  });

  test('can be claimed by anyone 7 days after delivery', async () => {
    const tagCode = await seedDeliveredSticker();
    server.advanceClock(7 * DAY_MS);
    await expect(claimSticker(otherOwner, tagCode)).resolves.toMatchObject({ tagCode });
  });
});

describe('the guess limit', () => {
  async function exhaustGuesses() {
    for (let index = 0; index < GUESS_LIMIT.maxCount; index++) {
      await expect(checkSticker(owner, generateTagCode())).rejects.toMatchObject({
        code: 'stickerUnknown',
      });
    }
  }

  test('refuses even a valid code after 10 wrong ones', async () => {
    await exhaustGuesses();
    await expectRefusal(owner, await seedSticker(dependencies), 'rateLimited');
  });

  test('ends after an hour', async () => {
    await exhaustGuesses();
    server.advanceClock(GUESS_LIMIT.windowMs);
    await expect(checkSticker(owner, await seedSticker(dependencies))).resolves.toEqual({});
  });

  test('does not count valid codes', async () => {
    const tagCode = await seedSticker(dependencies);
    for (let index = 0; index < GUESS_LIMIT.maxCount; index++) await checkSticker(owner, tagCode);
    await expect(claimSticker(owner, tagCode)).resolves.toMatchObject({ tagCode });
  });
});
