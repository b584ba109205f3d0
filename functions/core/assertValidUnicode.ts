import { CommandError } from '@/domain/core/CommandError';

// With the `u` flag, a complete pair is one code point and does not match.
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

/**
 * Refuses a lone surrogate in any string of `value`, because Firestore cannot store one. A text
 * field produces it when its length limit cuts a pasted emoji in half.
 */
export function assertValidUnicode(value: unknown, path: string[] = []): void {
  if (typeof value === 'string' && LONE_SURROGATE_PATTERN.test(value)) {
    const message = 'This has a broken character, such as half an emoji. Delete it and try again.';
    throw new CommandError('invalid-argument', message, path.join('.'));
  }
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) assertValidUnicode(child, [...path, key]);
}
