export const SEATS_PER_COURT = 4;

/**
 * The players present in a round, by seat. Each court takes four consecutive seats: side A's two,
 * then side B's two. The players after the last full court sit out.
 */
export type Round = number[];

/** What is counted: games by player, and partnerships and opponent meetings by `getPairKey`. */
export type ByMeasure<T> = { games: T; partners: T; opponents: T };

/** The rounds from index `start` up to, but excluding, `end`. */
export type RoundRange = { start: number; end: number };

/** Players are the integers from 0 to `playerCount` - 1. */
export type RotationProblem = {
  playerCount: number;
  courtCount: number;
  /** The players present in each round to plan. */
  attendance: number[][];
  /** Counts from the matches already played. */
  history: ByMeasure<Int32Array>;
  /** The session of each round, if games must also be even within each session. */
  sessions?: RoundRange[];
};

export function getPairKey(playerCount: number, first: number, second: number): number {
  return Math.min(first, second) * playerCount + Math.max(first, second);
}

export function countSeats(presentCount: number, courtCount: number): number {
  return SEATS_PER_COURT * Math.min(courtCount, Math.floor(presentCount / SEATS_PER_COURT));
}

/** Returns the most consecutive sit-outs needed if the groups sitting out are to mix. */
export function getMaxWait(presentCount: number, seatCount: number): number {
  return Math.floor(presentCount / seatCount);
}

export function createEmptyCounts(playerCount: number): ByMeasure<Int32Array> {
  return {
    games: new Int32Array(playerCount),
    partners: new Int32Array(playerCount ** 2),
    opponents: new Int32Array(playerCount ** 2),
  };
}

/** Adds a match to `counts`. A side has fewer than two players if some have left. */
export function recordMatch(counts: ByMeasure<Int32Array>, sideA: number[], sideB: number[]): void {
  const players = [...sideA, ...sideB];
  players.forEach((player, index) => {
    counts.games[player] = (counts.games[player] ?? 0) + 1;
    for (const other of players.slice(index + 1)) {
      const arePartners = sideA.includes(player) === sideA.includes(other);
      const pairCounts = arePartners ? counts.partners : counts.opponents;
      const key = getPairKey(counts.games.length, player, other);
      pairCounts[key] = (pairCounts[key] ?? 0) + 1;
    }
  });
}
