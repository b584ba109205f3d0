import {
  collection as getCollectionReference,
  doc,
  onSnapshot,
  query,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import isEqual from 'lodash/isEqual';

import type { Collection, DocumentKey } from '@/domain/core/collections';

interface LiveObserver<Value> {
  next(value: Value): void;
  error(error: unknown): void;
}

/**
 * Subscribes an observer and returns the unsubscribe function. A source emits nothing until the
 * server has answered, because offline Firestore reports an uncached query as empty.
 */
export type LiveSource<Value> = (observer: LiveObserver<Value>) => () => void;

// Metadata events are the only signal that a cached result has been confirmed by the server.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Emits the document's data, or null while it does not exist. */
export function observeDocument<Data>(
  firestore: Firestore,
  key: DocumentKey<Data>,
): LiveSource<Data | null> {
  return (observer) => {
    let emittedData: Data | null | undefined;
    return onSnapshot(doc(firestore, key.path), LISTEN_OPTIONS, {
      error: observer.error,
      next(snapshot) {
        if (emittedData === undefined && snapshot.metadata.fromCache) return;
        const data = (snapshot.data() ?? null) as Data | null;
        if (isEqual(data, emittedData)) return;
        emittedData = data;
        observer.next(data);
      },
    });
  };
}

/** Emits the query's documents. Unchanged documents keep their identity between emissions. */
export function observeQuery<Data>(
  firestore: Firestore,
  collection: Collection<Data>,
  ...constraints: QueryConstraint[]
): LiveSource<Data[]> {
  return (observer) => {
    const dataById = new Map<string, Data>();
    let hasEmitted = false;
    const reference = getCollectionReference(firestore, collection.path);
    return onSnapshot(query(reference, ...constraints), LISTEN_OPTIONS, {
      error: observer.error,
      next(snapshot) {
        const changes = snapshot.docChanges();
        for (const change of changes) {
          if (change.type === 'removed') dataById.delete(change.doc.id);
          else dataById.set(change.doc.id, change.doc.data() as Data);
        }
        const shouldEmit = hasEmitted ? changes.length > 0 : !snapshot.metadata.fromCache;
        if (!shouldEmit) return;
        hasEmitted = true;
        observer.next(snapshot.docs.map(({ id }) => dataById.get(id) as Data));
      },
    });
  };
}

export function mapSource<Value, Result>(
  source: LiveSource<Value>,
  transform: (value: Value) => Result,
): LiveSource<Result> {
  return (observer) =>
    source({ error: observer.error, next: (value) => observer.next(transform(value)) });
}

/** Emits the concatenation of the lists, once every source has emitted. */
export function concatSources<Item>(...sources: LiveSource<Item[]>[]): LiveSource<Item[]> {
  return (observer) => {
    const lists: (Item[] | null)[] = sources.map(() => null);
    const emitIfComplete = () => {
      if (lists.every((list) => list !== null)) observer.next(lists.flat());
    };
    const unsubscribers = sources.map((source, index) =>
      source({
        error: observer.error,
        next(list) {
          lists[index] = list;
          emitIfComplete();
        },
      }),
    );
    if (sources.length === 0) emitIfComplete();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}

/** Emits the documents that exist, in the order of `ids`. */
export function observeDocuments<Data>(
  firestore: Firestore,
  collection: Pick<Collection<Data>, 'getKey'>,
  ids: string[],
): LiveSource<Data[]> {
  const sources = ids.map((id) =>
    mapSource(observeDocument(firestore, collection.getKey(id)), (data) => (data ? [data] : [])),
  );
  return concatSources<Data>(...sources);
}
