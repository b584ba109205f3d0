import { assertIntegerAtLeast } from './assertions';

export type CourtRequest = {
  playerIds: readonly string[];
  /** Needed only if another match names this one in `prerequisiteIds`. */
  id?: string;
  earliestSlot?: number;
  /** Matches that must be in an earlier slot. Ids that are not being planned are ignored. */
  prerequisiteIds?: readonly string[];
};

/** A court, some players, or both, that are already taken in a slot. */
export type Booking = { slot: number; court?: number | null; playerIds?: readonly string[] };

/** Slots count from 0 and courts from 1. */
export type CourtAssignment = { slot: number; court: number };

/** Gives each match a slot and a court, and returns the matches in input order. */
export function assignCourts<M extends CourtRequest>(
  matches: readonly M[],
  courtCount: number,
  { bookings = [] }: { bookings?: readonly Booking[] } = {},
): (M & CourtAssignment)[] {
  assertIntegerAtLeast('courtCount', courtCount, 1);
  const takenKeys = new Set<string>();
  const book = ({ slot, court, playerIds = [] }: Booking) => {
    takenKeys.add(`${slot} court ${court}`);
    for (const id of playerIds) takenKeys.add(`${slot} player ${id}`);
  };
  bookings.forEach(book);
  const courts = Array.from({ length: courtCount }, (_, index) => index + 1);
  const slotsById = new Map<string | undefined, number>();
  return matches.map((match) => {
    const readySlots = (match.prerequisiteIds ?? []).map((id) => (slotsById.get(id) ?? -1) + 1);
    for (let slot = Math.max(match.earliestSlot ?? 0, ...readySlots); ; slot++) {
      const court = courts.find((candidate) => !takenKeys.has(`${slot} court ${candidate}`));
      if (!court || match.playerIds.some((id) => takenKeys.has(`${slot} player ${id}`))) continue;
      book({ slot, court, playerIds: match.playerIds });
      slotsById.set(match.id, slot);
      return { ...match, slot, court };
    }
  });
}
