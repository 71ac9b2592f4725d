import type {
  DocumentData,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

export interface DumpedDocument {
  path: string;
  collectionName: string;
  data: DocumentData;
  updateTime: Timestamp;
}

/** Every document at every depth, also below a parent document that does not exist. */
export async function dumpFirestore(
  parent: Firestore | DocumentReference,
): Promise<DumpedDocument[]> {
  const collectionDumps = (await parent.listCollections()).map(async (collection) => {
    const [{ docs }, references] = await Promise.all([
      collection.get(),
      collection.listDocuments(),
    ]);
    const documents = docs.map((document) => ({
      path: document.ref.path,
      collectionName: collection.id,
      data: document.data(),
      updateTime: document.updateTime,
    }));
    return [...documents, ...(await Promise.all(references.map(dumpFirestore))).flat()];
  });
  return (await Promise.all(collectionDumps)).flat();
}

/** The documents whose path or content contains `text`. */
export async function findDocumentsContaining(firestore: Firestore, text: string) {
  return (await dumpFirestore(firestore)).filter((document) =>
    JSON.stringify(document).includes(text),
  );
}
