import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sum from 'lodash/sum';

import { assertIntegerAtLeast, assertUniqueIds } from './assertions';
import { getItem } from './getItem';
import {
  countSeats,
  createEmptyCounts,
  recordMatch,
  SEATS_PER_COURT,
  type RoundRange,
} from './rotation/problem';
import { solveRotation } from './rotation/solveRotation';
import { SeededRandom } from './SeededRandom';

export type RotationMatch = { round: number; sideA: string[]; sideB: string[] };

type RotationPlan = {
  courtCount: number;
  /** How many rounds to plan, not counting those in `playedMatches`. */
  rounds: number;
  /** The number of the first planned round. Defaults to the one after `playedMatches`. */
  firstRound?: number;
  /** Matches that count toward partners, opponents and games. They may name players who left. */
  playedMatches?: readonly RotationMatch[];
  /** The round numbers that a player misses. A late arrival misses the rounds before arriving. */
  absences?: readonly { playerId: string; rounds: readonly number[] }[];
  /** Splits `rounds` into sessions, such as league nights, and evens out games within each too. */
  sessionLengths?: readonly number[];
  /** Another seed gives another schedule under the same guarantees. */
  seed?: number;
};

/**
 * Plans doubles rounds with rotating partners, and returns the new matches in round order. In order
 * of priority, it evens out games played, partnerships, and meetings between opponents.
 */
export function rotatePartners(playerIds: readonly string[], plan: RotationPlan): RotationMatch[] {
  const { courtCount, rounds, playedMatches = [], absences = [], seed = 1 } = plan;
  const firstRound = plan.firstRound ?? (maxBy(playedMatches, 'round')?.round ?? 0) + 1;
  assertUniqueIds('playerIds', playerIds);
  assertIntegerAtLeast('courtCount', courtCount, 1);
  assertIntegerAtLeast('rounds', rounds, 0);
  assertIntegerAtLeast('firstRound', firstRound, 1);
  const playerCount = playerIds.length;
  if (playerCount < SEATS_PER_COURT) return [];

  const playersById = new Map(playerIds.map((id, player) => [id, player]));
  const findPlayers = (ids: string[]) => ids.flatMap((id) => playersById.get(id) ?? []);
  const history = createEmptyCounts(playerCount);
  for (const { sideA, sideB } of playedMatches) {
    recordMatch(history, findPlayers(sideA), findPlayers(sideB));
  }
  const attendance = range(firstRound, firstRound + rounds).map((round) => {
    const roundAbsences = absences.filter((absence) => absence.rounds.includes(round));
    const absentIds = new Set(roundAbsences.map(({ playerId }) => playerId));
    return findPlayers(playerIds.filter((id) => !absentIds.has(id)));
  });

  const sessions = plan.sessionLengths && listSessionsByRound(plan.sessionLengths);
  const problem = { playerCount, courtCount, attendance, history, sessions };
  return solveRotation(problem, new SeededRandom(seed)).flatMap((players, roundIndex) => {
    const seatedIds = players
      .slice(0, countSeats(players.length, courtCount))
      .map((player) => getItem(playerIds, player));
    return chunk(seatedIds, SEATS_PER_COURT).map((ids) => ({
      round: firstRound + roundIndex,
      sideA: ids.slice(0, 2),
      sideB: ids.slice(2),
    }));
  });
}

function listSessionsByRound(sessionLengths: readonly number[]): RoundRange[] {
  return sessionLengths.flatMap((length, index) => {
    const start = sum(sessionLengths.slice(0, index));
    return range(length).map(() => ({ start, end: start + length }));
  });
}
