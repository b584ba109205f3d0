import { createHash } from 'node:crypto';

const ID_LENGTH = 24;

/** Derives a stable document id from `parts`, so that a repeated operation targets one document. */
export function deriveId(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, ID_LENGTH);
}

/** Returns a random, unguessable document id. */
export function generateId(): string {
  return deriveId(crypto.randomUUID());
}
