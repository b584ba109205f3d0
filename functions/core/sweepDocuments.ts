import type { CollectionReference, Query } from 'firebase-admin/firestore';

import type { Collection } from '@/domain/core/collections';

import type { ServerContext } from './serverContext';

const PAGE_SIZE = 200;

/**
 * Calls `processDocument` for each result of the query, a page at a time. The data may be stale,
 * so `processDocument` rereads it inside `runAtomically`. One failure does not stop the rest;
 * failures are thrown together at the end.
 */
export async function sweepDocuments<Data>(
  server: ServerContext,
  collection: Collection<Data>,
  buildDueQuery: (reference: CollectionReference) => Query,
  processDocument: (data: Data, documentId: string) => Promise<unknown>,
): Promise<void> {
  const dueQuery = buildDueQuery(server.firestore.collection(collection.path)).limit(PAGE_SIZE);
  const errors: unknown[] = [];
  let page = await dueQuery.get();
  while (true) {
    for (const snapshot of page.docs) {
      await processDocument(snapshot.data() as Data, snapshot.id).catch((cause: unknown) => {
        errors.push(new Error(`Sweep failed for ${snapshot.ref.path}`, { cause }));
      });
    }
    if (page.size < PAGE_SIZE) break;
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
  if (errors.length > 0) throw new AggregateError(errors, `Sweep of ${collection.path} failed`);
}
