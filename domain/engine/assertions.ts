export function assertInteger(name: string, value: number): void {
  if (!Number.isInteger(value)) throw new RangeError(`${name} must be an integer, got ${value}`);
}

export function assertIntegerAtLeast(name: string, value: number, minimum: number): void {
  assertInteger(name, value);
  if (value < minimum) throw new RangeError(`${name} must be at least ${minimum}, got ${value}`);
}

export function assertUniqueIds(name: string, ids: readonly string[]): void {
  if (new Set(ids).size !== ids.length) {
    throw new RangeError(`${name} must not contain duplicates`);
  }
}
