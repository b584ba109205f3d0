import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Lists collections rather than naming them, and includes those under a deleted document. */
async function listAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<DocumentReference[]> {
  const collections = await parent.listCollections();
  const documents = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  const descendants = await Promise.all(documents.map(listAllDocuments));
  return [...documents, ...descendants.flat()];
}

/** Returns the path of each document whose path or data contains any of `terms`, in any case. */
export async function findDocumentsContaining(
  { firestore }: { firestore: Firestore },
  terms: string[],
): Promise<string[]> {
  const snapshots = await firestore.getAll(...(await listAllDocuments(firestore)));
  return snapshots
    .filter((snapshot) => {
      const text = JSON.stringify([snapshot.ref.path, snapshot.data()]).toLowerCase();
      return snapshot.exists && terms.some((term) => text.includes(term.toLowerCase()));
    })
    .map(({ ref }) => ref.path);
}
