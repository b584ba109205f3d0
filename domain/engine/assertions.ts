export function assertIntegerAtLeast(name: string, value: number, minimum: number): void {
  if (!Number.isInteger(value) || value < minimum) {
    throw new RangeError(`${name} must be an integer of at least ${minimum}, got ${value}`);
  }
}

export function assertUniqueIds(name: string, ids: readonly string[]): void {
  if (new Set(ids).size !== ids.length) {
    throw new RangeError(`${name} must not contain duplicates`);
  }
}
