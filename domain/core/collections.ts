import type { z } from 'zod';

/** A Firestore document's path and schema, independent of the client and admin SDKs. */
export interface DocumentKey<Data> {
  path: string;
  schema: z.ZodType<Data>;
}

export interface Collection<Data> {
  path: string;
  schema: z.ZodType<Data>;
  getKey(documentId: string): DocumentKey<Data>;
}

export function defineCollection<Data>(path: string, schema: z.ZodType<Data>): Collection<Data> {
  return { path, schema, getKey: (documentId) => ({ path: `${path}/${documentId}`, schema }) };
}
