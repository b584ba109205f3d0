import groupBy from 'lodash/groupBy';

import { getItem } from '@/domain/engine/getItem';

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

/** Players with the same matches and bookings, such as a doubles team, who are planned as one. */
export type Entrant = {
  index: number;
  playerCount: number;
  matches: MatchNode[];
  bookedSlots: number[];
};

export type MatchNode = {
  /** The index of its request. */
  index: number;
  entrants: Entrant[];
  prerequisites: MatchNode[];
  dependents: MatchNode[];
  /** The first slot that its request and its chains of prerequisites allow. */
  earliestSlot: number;
  /** The length of its longest chain of dependents: that many slots must follow its own. */
  tailLength: number;
};

export type CourtProblem = {
  matches: MatchNode[];
  entrants: Entrant[];
  courtCount: number;
  bookedCourtsBySlot: Map<number, Set<number>>;
};

export function createCourtProblem(
  requests: readonly CourtRequest[],
  courtCount: number,
  bookings: readonly Booking[],
): CourtProblem {
  const matches = requests.map(({ earliestSlot = 0 }, index): MatchNode => ({
    index,
    entrants: [],
    prerequisites: [],
    dependents: [],
    earliestSlot: Math.max(0, earliestSlot),
    tailLength: 0,
  }));
  linkPrerequisites(requests, matches);
  const entrants = linkEntrants(requests, matches, bookings);

  const bookedCourtsBySlot = new Map<number, Set<number>>();
  for (const { slot, court } of bookings) {
    if (!court || court > courtCount) continue;
    bookedCourtsBySlot.set(slot, (bookedCourtsBySlot.get(slot) ?? new Set<number>()).add(court));
  }
  return { matches, entrants, courtCount, bookedCourtsBySlot };
}

export function getCapacity(problem: CourtProblem, slot: number): number {
  return problem.courtCount - (problem.bookedCourtsBySlot.get(slot)?.size ?? 0);
}

/** Checks the constraints that do not depend on where other matches are. */
export function isSlotAllowed(match: MatchNode, slot: number): boolean {
  return (
    slot >= match.earliestSlot &&
    match.entrants.every(({ bookedSlots }) => !bookedSlots.includes(slot))
  );
}

function linkPrerequisites(requests: readonly CourtRequest[], matches: MatchNode[]): void {
  const matchesById = new Map(requests.map(({ id }, index) => [id, getItem(matches, index)]));
  for (const match of matches) {
    const { prerequisiteIds = [] } = getItem(requests, match.index);
    match.prerequisites = prerequisiteIds.flatMap((id) => matchesById.get(id) ?? []);
    for (const prerequisite of match.prerequisites) prerequisite.dependents.push(match);
  }

  const sortedMatches = sortTopologically(matches);
  for (const match of sortedMatches) {
    for (const { earliestSlot } of match.prerequisites) {
      match.earliestSlot = Math.max(match.earliestSlot, earliestSlot + 1);
    }
  }
  for (const match of sortedMatches.reverse()) {
    for (const { tailLength } of match.dependents) {
      match.tailLength = Math.max(match.tailLength, tailLength + 1);
    }
  }
}

/** Kahn's algorithm. The loop also visits the matches that it appends. */
function sortTopologically(matches: MatchNode[]): MatchNode[] {
  const pendingCounts = matches.map(({ prerequisites }) => prerequisites.length);
  const sortedMatches = matches.filter(({ prerequisites }) => prerequisites.length === 0);
  for (const { dependents } of sortedMatches) {
    for (const dependent of dependents) {
      pendingCounts[dependent.index] = getItem(pendingCounts, dependent.index) - 1;
      if (pendingCounts[dependent.index] === 0) sortedMatches.push(dependent);
    }
  }
  if (sortedMatches.length < matches.length) {
    throw new RangeError('prerequisiteIds must not form a cycle');
  }
  return sortedMatches;
}

function linkEntrants(
  requests: readonly CourtRequest[],
  matches: MatchNode[],
  bookings: readonly Booking[],
): Entrant[] {
  const playersById = new Map<string, Pick<Entrant, 'matches' | 'bookedSlots'>>();
  for (const match of matches) {
    for (const playerId of new Set(getItem(requests, match.index).playerIds)) {
      const player = playersById.get(playerId) ?? { matches: [], bookedSlots: [] };
      player.matches.push(match);
      playersById.set(playerId, player);
    }
  }
  for (const { slot, playerIds = [] } of bookings) {
    for (const playerId of playerIds) playersById.get(playerId)?.bookedSlots.push(slot);
  }

  const groups = groupBy(
    [...playersById.values()],
    (player) => `${player.matches.map(({ index }) => index).join()}|${player.bookedSlots.join()}`,
  );
  return Object.values(groups).map((players, index) => {
    const entrant = { index, playerCount: players.length, ...getItem(players, 0) };
    for (const match of entrant.matches) match.entrants.push(entrant);
    return entrant;
  });
}
