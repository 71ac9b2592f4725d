import { randomUUID } from 'node:crypto';
import { createTagContract, deleteTagContract } from '@dastak/domain/tags/contracts';
import { MAX_TAG_COUNT } from '@dastak/domain/tags/tag';
import { seedOwner, seedTag } from '../../../dev/demo/seedOwner';
import { getOwnerCollection } from '../../../functions/src/platform/firestore';
import { getTagCodeReference } from '../../../functions/src/tags/tagCodes';
import { getTagCollection } from '../../../functions/src/tags/tags';
import { createTestServer } from '../../support/createTestServer';

const server = createTestServer();
const { dependencies } = server;

function buildInput(overrides = {}) {
  return { idempotencyKey: randomUUID(), label: 'Car', category: 'car', ...overrides };
}

test('createTag stores an active eTag with normalised details', async () => {
  const owner = await seedOwner(dependencies);
  const { tagId, tagCode } = await server.call(
    createTagContract,
    buildInput({ label: ' My  car ', vehicleNumber: 'ka 01 ab 1234' }),
    { owner },
  );
  const tag = await getTagCollection(dependencies, owner.ownerId).doc(tagId).get();
  expect(tag.data()).toMatchObject({
    code: tagCode,
    kind: 'etag',
    status: 'active',
    label: 'My car',
    vehicleNumber: 'KA01AB1234',
  });
});

test('a repeated idempotencyKey returns the same tag', async () => {
  const owner = await seedOwner(dependencies);
  const input = buildInput();
  const firstResult = await server.call(createTagContract, input, { owner });
  expect(await server.call(createTagContract, input, { owner })).toEqual(firstResult);
});

describe('the tag limit', () => {
  async function seedOwnerBelowLimit() {
    const owner = await seedOwner(dependencies);
    const tags = getOwnerCollection<object>(dependencies, owner.ownerId, 'tags');
    const batch = dependencies.firestore.batch();
    for (let index = 1; index < MAX_TAG_COUNT; index++) batch.create(tags.doc(), {});
    await batch.commit();
    return owner;
  }

  test('a repeated request for the last allowed tag returns that tag', async () => {
    const owner = await seedOwnerBelowLimit();
    const input = buildInput();
    const firstResult = await server.call(createTagContract, input, { owner });
    expect(await server.call(createTagContract, input, { owner })).toEqual(firstResult);
  });

  test('of two concurrent requests for the last allowed tag, one is refused', async () => {
    const owner = await seedOwnerBelowLimit();
    const results = await Promise.allSettled(
      [buildInput(), buildInput()].map((input) => server.call(createTagContract, input, { owner })),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'tagLimitReached' } },
    ]);
  });
});

test('createTag refuses a signed-out caller', async () => {
  await expect(server.call(createTagContract, buildInput())).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('createTag names the invalid field', async () => {
  const owner = await seedOwner(dependencies);
  await expect(
    server.call(createTagContract, buildInput({ label: '🚗'.repeat(41) }), { owner }),
  ).rejects.toMatchObject({
    code: 'invalidInput',
    details: { field: 'label', reason: 'textTooLong' },
  });
});

test('deleteTag retires the code', async () => {
  const owner = await seedOwner(dependencies);
  const tag = await seedTag(dependencies, owner);
  await server.call(deleteTagContract, { tagId: tag.id }, { owner });
  expect((await getTagCodeReference(dependencies, tag.code).get()).data()).toEqual({
    state: 'retired',
    ownerId: null,
  });
});

test("deleteTag refuses another owner's tag", async () => {
  const tag = await seedTag(dependencies, await seedOwner(dependencies));
  const owner = await seedOwner(dependencies);
  await expect(server.call(deleteTagContract, { tagId: tag.id }, { owner })).rejects.toMatchObject({
    code: 'notFound',
  });
});
