import type {
  CollectionReference,
  DocumentData,
  DocumentSnapshot,
  PartialWithFieldValue,
  Query,
  Timestamp,
  WriteBatch,
} from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

import type { Collection, DocumentKey } from '@/domain/core/collections';
import { CommandError } from '@/domain/core/CommandError';

import type { ServerContext } from './serverContext';

interface TrackedDocument {
  /** The version that was read. Absent if the document was written without being read. */
  stored?: { data: unknown; updateTime: Timestamp | undefined };
  /** The value after this unit's writes. Null if the document is absent or deleted. */
  current: unknown;
}

/**
 * Collects reads and writes and commits them as one batch, with optimistic concurrency.
 *
 * A document that is read and then changed commits only if nobody else changed it in between.
 * A document that is only read is not checked, unless `guardDocument` is called. `get` observes this
 * unit's own writes. Returned values must not be mutated.
 */
export class UnitOfWork {
  /** The time of this attempt, in epoch milliseconds. */
  readonly now: number;

  private readonly documentsByPath = new Map<string, TrackedDocument>();
  private readonly guardedPaths = new Set<string>();
  private readonly merges: { path: string; fields: DocumentData }[] = [];
  private readonly commitCallbacks: (() => Promise<void>)[] = [];

  constructor(readonly server: ServerContext) {
    this.now = server.getNow();
  }

  async get<Data>(key: DocumentKey<Data>): Promise<Data | null> {
    const document =
      this.documentsByPath.get(key.path) ??
      this.trackSnapshot(await this.server.firestore.doc(key.path).get());
    return document.current as Data | null;
  }

  async getOrRefuse<Data>(key: DocumentKey<Data>, notFoundMessage: string): Promise<Data> {
    const data = await this.get(key);
    if (data === null) throw new CommandError('not-found', notFoundMessage);
    return data;
  }

  /** Filters on stored values and returns current values. Inserts by others are not detected. */
  async query<Data>(
    collection: Collection<Data>,
    buildQuery: (reference: CollectionReference) => Query,
  ): Promise<Data[]> {
    const snapshot = await buildQuery(this.server.firestore.collection(collection.path)).get();
    return snapshot.docs
      .map((documentSnapshot) => this.trackSnapshot(documentSnapshot).current as Data | null)
      .filter((data) => data !== null);
  }

  /** Creates or replaces the document. Throws if `data` violates the key's schema. */
  set<Data>(key: DocumentKey<Data>, data: NoInfer<Data>): void {
    this.stageDocument(key.path, key.schema.parse(data));
  }

  /** Replaces top-level fields of a document that this unit has read or set. */
  update<Data>(key: DocumentKey<Data>, fields: Partial<NoInfer<Data>>): void {
    const current = this.documentsByPath.get(key.path)?.current as Data | null | undefined;
    if (!current) throw new Error(`update requires an existing, loaded document: ${key.path}`);
    this.set(key, { ...current, ...fields });
  }

  delete(key: DocumentKey<unknown>): void {
    this.stageDocument(key.path, null);
  }

  /**
   * Deep-merges `fields`, which may hold `FieldValue` transforms, without a read, a precondition
   * or validation. `get` does not observe it. Suits values that another document serializes.
   */
  merge<Data>(key: DocumentKey<Data>, fields: PartialWithFieldValue<NoInfer<Data>>): void {
    this.merges.push({ path: key.path, fields: fields as DocumentData });
  }

  /** Makes the commit depend on a loaded document being unchanged. Costs one write. */
  guardDocument(key: DocumentKey<unknown>): void {
    if (!this.documentsByPath.get(key.path)?.stored?.updateTime) {
      throw new Error(`guardDocument requires an existing, loaded document: ${key.path}`);
    }
    this.guardedPaths.add(key.path);
  }

  /** Registers an external effect. It runs once, after the commit; its failure is only logged. */
  afterCommit(callback: () => Promise<void>): void {
    this.commitCallbacks.push(callback);
  }

  /** Commits the staged writes and returns the `afterCommit` callbacks. */
  async commit(): Promise<(() => Promise<void>)[]> {
    const writes = [...this.documentsByPath].filter(
      ([path, { stored, current }]) =>
        !stored || this.guardedPaths.has(path) || !isEqual(stored.data, current),
    );
    if (writes.length + this.merges.length > 0) {
      const { firestore } = this.server;
      const batch = firestore.batch();
      for (const [path, document] of writes) this.addWrite(batch, path, document);
      for (const { path, fields } of this.merges) {
        batch.set(firestore.doc(path), fields, { merge: true });
      }
      await batch.commit();
    }
    return this.commitCallbacks;
  }

  private addWrite(batch: WriteBatch, path: string, { stored, current }: TrackedDocument): void {
    const reference = this.server.firestore.doc(path);
    const data = current as DocumentData | null;
    if (!stored?.updateTime) {
      if (data === null) batch.delete(reference);
      else if (stored) batch.create(reference, data);
      else batch.set(reference, data);
      return;
    }

    const precondition = { lastUpdateTime: stored.updateTime };
    if (data === null) {
      batch.delete(reference, precondition);
      return;
    }
    const storedData = stored.data as DocumentData;
    const changedFields = pickBy(data, (value, field) => !isEqual(value, storedData[field]));
    // Firestore rejects an empty update, so an unchanged guarded document rewrites its values.
    const hasChanges = Object.keys(changedFields).length > 0;
    batch.update(reference, hasChanges ? changedFields : data, precondition);
  }

  private stageDocument(path: string, current: unknown): void {
    this.documentsByPath.set(path, { ...this.documentsByPath.get(path), current });
  }

  /** Keeps the first version read, because earlier decisions in this unit may depend on it. */
  private trackSnapshot(snapshot: DocumentSnapshot): TrackedDocument {
    const trackedDocument = this.documentsByPath.get(snapshot.ref.path);
    if (trackedDocument) return trackedDocument;

    const data = snapshot.data() ?? null;
    const document = { stored: { data, updateTime: snapshot.updateTime }, current: data };
    this.documentsByPath.set(snapshot.ref.path, document);
    return document;
  }
}
