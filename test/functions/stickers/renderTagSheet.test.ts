import { execFileSync } from 'node:child_process';
import { renderTagSheetContract } from '@dastak/domain/stickers/contracts';
import { seedOwner, seedTag } from '../../../dev/demo/seedOwner';
import { createTestServer } from '../../support/createTestServer';
import { decodeQrCodes } from '../../support/decodeQrCodes';

const server = createTestServer();
const { dependencies } = server;

test("the sheet's QR codes hold the tag's scan URL", async () => {
  const owner = await seedOwner(dependencies);
  const tag = await seedTag(dependencies, owner);
  const input = { tagId: tag.id, language: 'hi' };
  const { pdfBase64 } = await server.call(renderTagSheetContract, input, { owner });
  const png = execFileSync('pdftoppm', ['-png', '-'], { input: Buffer.from(pdfBase64, 'base64') });
  expect(await decodeQrCodes(png)).toEqual(Array(3).fill(server.getUrl(`scanTag/${tag.code}`)));
});

test("another owner's tag is not found", async () => {
  const tag = await seedTag(dependencies, await seedOwner(dependencies));
  const owner = await seedOwner(dependencies);
  await expect(
    server.call(renderTagSheetContract, { tagId: tag.id, language: 'en' }, { owner }),
  ).rejects.toMatchObject({ code: 'notFound' });
});
