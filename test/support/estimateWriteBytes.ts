import get from 'lodash/get';
import isPlainObject from 'lodash/isPlainObject';
import sumBy from 'lodash/sumBy';
import xorBy from 'lodash/xorBy';

import { fieldOverrides, indexes } from '@/firestore.indexes.json';

/** The document's and its parent's names, plus 32 bytes. */
const INDEX_ENTRY_OVERHEAD_BYTES = 100;

/**
 * Estimates a write's share of a commit as Firestore documents it: the document, and each index
 * entry that is added or removed. `before` is null for a creation, and `after` for a deletion.
 */
export function estimateWriteBytes(collectionId: string, before, after): number {
  const changedEntries = xorBy(
    listIndexEntries(collectionId, before),
    listIndexEntries(collectionId, after),
    'key',
  );
  return getByteCount(after ?? before) + sumBy(changedEntries, 'byteCount');
}

function listIndexEntries(collectionId: string, document) {
  if (!document) return [];
  const isOfCollection = ({ collectionGroup }) => collectionGroup === collectionId;
  const exemptFields = fieldOverrides.filter(isOfCollection).map(({ fieldPath }) => fieldPath);
  const singleFieldIndexes = Object.entries(document)
    .filter(([field]) => !exemptFields.includes(field))
    .flatMap(([field, value]) => listLeafPaths(field, value))
    .flatMap((fieldPath) => ['ASCENDING', 'DESCENDING'].map((order) => [{ fieldPath, order }]));
  const compositeIndexes = indexes.filter(isOfCollection).map(({ fields }) => fields);

  return [...singleFieldIndexes, ...compositeIndexes].flatMap((fields) => {
    const values = fields.map(({ fieldPath }) => get(document, fieldPath));
    // An array field has one entry for each of its elements.
    return (values.find(Array.isArray) ?? [null]).map((element) => {
      const entryValues = values.map((value) => (Array.isArray(value) ? element : value));
      return {
        key: JSON.stringify([fields, entryValues]),
        byteCount: INDEX_ENTRY_OVERHEAD_BYTES + getByteCount([fields[0].fieldPath, entryValues]),
      };
    });
  });
}

function listLeafPaths(path: string, value): string[] {
  if (!isPlainObject(value)) return [path];
  return Object.entries(value).flatMap(([key, child]) => listLeafPaths(`${path}.${key}`, child));
}

function getByteCount(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}
