import { createFirestoreFileStore } from './createFirestoreFileStore';
import { createTransferHandler } from './createTransferHandler';
import { describeFile, requireVaultDocument } from './vaultDocuments';
import { verifySignedLink } from './vaultUnlocks';

export default createTransferHandler(
  'GET',
  async (dependencies, { ownerId, request, response }) => {
    const docId = await verifySignedLink(dependencies, ownerId, request.query);
    const document = await requireVaultDocument(dependencies, ownerId, docId);
    // Every chunk is authenticated before the first byte is sent.
    const bytes = await createFirestoreFileStore(dependencies).readFile(
      describeFile(ownerId, docId, document),
    );
    // `send` would add an ETag, which is a hash of the plaintext.
    response
      .set({
        'content-type': document.contentType,
        'content-length': String(bytes.length),
        'content-disposition': 'attachment',
      })
      .end(bytes);
  },
);
