import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

const OVERSIZED_STRING_LENGTH = 20_000;
const OVERSIZED_ARRAY_LENGTH = 5000;

/** Values that pass a type check and lie on the boundary of some field. */
const BOUNDARY_STRINGS = [
  ...['', ' ', '\u0000', '..', 'a/b', '__id__', 'constructor', '🏓'.repeat(30)],
  ...['2000-01-01', '2099-12-31', '2027-02-30', '00:00', '23:59', '24:00', 'Pacific/Kiritimati'],
];
const BOUNDARY_NUMBERS = [-1, 0, 0.5, 1, 64, 256];

const RANDOM_VALUES = fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), 10);

export interface Mutation {
  /** Names the replaced field and its new value. */
  label: string;
  input: unknown;
}

/** Copies `input` once for each value that `listReplacements` gives for it or any nested field. */
export function listMutations(
  input: unknown,
  listReplacements: (value: unknown) => unknown[],
): Mutation[] {
  function visitField(value: unknown, path: string[]): Mutation[] {
    const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
    return [
      ...listReplacements(value).map((replacement) => ({
        label: `${path.join('.')} = ${JSON.stringify(replacement)?.slice(0, 60)}`,
        input: set({ input: cloneDeep(input) }, path, replacement).input,
      })),
      ...children.flatMap(([key, child]) => visitField(child, [...path, key])),
    ];
  }
  return visitField(input, ['input']);
}

export function listMistypedValues(value: unknown): unknown[] {
  // The type of a nullable field is unknown, but no field holds nested arrays.
  if (value === null) return [[[]]];
  return [[[]], ...['text', 7, true].filter((other) => typeof other !== typeof value)];
}

export function listOversizedValues(value: unknown): unknown[] {
  if (typeof value === 'string') return ['x'.repeat(OVERSIZED_STRING_LENGTH) + value];
  if (typeof value === 'number') return [Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER];
  const hasItems = Array.isArray(value) && value.length > 0;
  return hasItems ? [Array(OVERSIZED_ARRAY_LENGTH).fill(value[0])] : [];
}

export function listInvalidUnicodeValues(value: unknown): unknown[] {
  return typeof value === 'string' ? ['\ud83d'] : [];
}

/** Some of these are valid for a given field. `undefined` omits the field. */
export function listUnusualValues(): unknown[] {
  return [undefined, null, [], {}, ...BOUNDARY_STRINGS, ...BOUNDARY_NUMBERS, ...RANDOM_VALUES];
}

/** Returns a seeded sample of at most `maxCount` items. */
export function sampleItems<Item>(items: Item[], maxCount: number): Item[] {
  const count = Math.min(maxCount, items.length);
  return fc.sample(fc.subarray(items, { minLength: count, maxLength: count }), 1)[0];
}
