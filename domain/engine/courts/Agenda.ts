import type { MatchNode } from './problem';

/** The slots in which one entrant is busy, in ascending order. */
export class Agenda {
  readonly slots: number[] = [];
  /** Parallel to `slots`. Null is a booking. */
  private readonly matches: (MatchNode | null)[] = [];

  constructor(bookedSlots: readonly number[]) {
    for (const slot of bookedSlots) this.add(slot, null);
  }

  /** Binary search. */
  countSlotsBefore(slot: number): number {
    let low = 0;
    let high = this.slots.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.slots[middle] ?? slot) < slot) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** The range check is explicit because an out-of-range array read takes a slow path. */
  findSlot(index: number): number | undefined {
    return index >= 0 && index < this.slots.length ? this.slots[index] : undefined;
  }

  findMatch(slot: number): MatchNode | null {
    const index = this.countSlotsBefore(slot);
    return this.findSlot(index) === slot ? (this.matches[index] ?? null) : null;
  }

  add(slot: number, match: MatchNode | null): void {
    const index = this.countSlotsBefore(slot);
    for (let target = this.slots.length; target > index; target--)
      this.copyEntry(target - 1, target);
    this.slots[index] = slot;
    this.matches[index] = match;
  }

  remove(slot: number, match: MatchNode): void {
    const index = this.matches.indexOf(match, this.countSlotsBefore(slot));
    for (let source = index + 1; source < this.slots.length; source++)
      this.copyEntry(source, source - 1);
    this.slots.pop();
    this.matches.pop();
  }

  /** Entries are shifted in place: `splice` would allocate an array for every search move. */
  private copyEntry(source: number, target: number): void {
    this.slots[target] = this.slots[source] ?? 0;
    this.matches[target] = this.matches[source] ?? null;
  }
}
