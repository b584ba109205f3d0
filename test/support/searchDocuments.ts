import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Lists collections rather than naming them, and includes those under a deleted document. */
async function listAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<DocumentReference[]> {
  const collections = await parent.listCollections();
  const documents = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  const descendants = await Promise.all(documents.map(listAllDocuments));
  return [...documents, ...descendants.flat()];
}

/** Returns the data of every document, keyed by path. */
export async function readAllDocuments(
  firestore: Firestore,
): Promise<Record<string, DocumentData>> {
  const snapshots = await firestore.getAll(...(await listAllDocuments(firestore)));
  return Object.fromEntries(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
}

/** Returns the path of each document whose path or data contains any of `terms`, in any case. */
export async function findDocumentsContaining(
  { firestore }: { firestore: Firestore },
  terms: string[],
): Promise<string[]> {
  return Object.entries(await readAllDocuments(firestore))
    .filter((entry) => {
      const text = JSON.stringify(entry).toLowerCase();
      return terms.some((term) => text.includes(term.toLowerCase()));
    })
    .map(([path]) => path);
}
