import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';

import { countRoundRobinRounds, roundRobin, type Pairing } from '@/domain/engine/roundRobin';
import type { Match } from '@/domain/matches/match';

type Meeting = Pick<Match, 'round' | 'sideA' | 'sideB'>;

export function getLastRound(meetings: Pick<Match, 'round'>[]): number {
  return maxBy(meetings, 'round')?.round ?? 0;
}

/**
 * Lists the pairings of a round robin that `keptMatches` do not cover, one group per new round.
 * Pairings left over from earlier rounds, such as a late joiner's, are spread over the groups.
 */
export function listRemainingRounds(
  teamIds: string[],
  roundCount: number,
  keptMatches: Meeting[],
): Pairing[][] {
  const cycleCount = Math.max(1, Math.ceil(roundCount / countRoundRobinRounds(teamIds.length)));
  const allPairings = roundRobin(teamIds, { cycleCount, maxRounds: roundCount });
  const pairings = renumberRounds(omitPlayed(allPairings, keptMatches), keptMatches);

  const lastKeptRound = getLastRound(keptMatches);
  const [overduePairings, newPairings] = partition(pairings, ({ round }) => round <= lastKeptRound);
  const rounds = Object.values(groupBy(newPairings, 'round'));
  if (rounds.length === 0) return Object.values(groupBy(overduePairings, 'round'));
  return rounds.map((round, roundIndex) => [
    ...overduePairings.filter((_, index) => index % rounds.length === roundIndex),
    ...round,
  ]);
}

/** Each kept match cancels the earliest pairing of the same two teams. */
function omitPlayed(pairings: Pairing[], keptMatches: Meeting[]): Pairing[] {
  const getPairKey = ({ sideA, sideB }: Meeting) => [sideA, sideB].sort().join(' ');
  const pairingsByKey = groupBy(pairings, getPairKey);
  const playedPairings = new Set(
    Object.entries(groupBy(keptMatches, getPairKey)).flatMap(
      ([key, meetings]) => pairingsByKey[key]?.slice(0, meetings.length) ?? [],
    ),
  );
  return pairings.filter((pairing) => !playedPairings.has(pairing));
}

/** Moves a pairing whose team has a kept match in its round to the first round that both have free. */
function renumberRounds(pairings: Pairing[], keptMatches: Meeting[]): Pairing[] {
  const getKeys = ({ round, sideA, sideB }: Meeting) => [`${round} ${sideA}`, `${round} ${sideB}`];
  const usedKeys = new Set(keptMatches.flatMap(getKeys));
  const isFree = (pairing: Pairing) => getKeys(pairing).every((key) => !usedKeys.has(key));
  const reserveRound = (pairing: Pairing) => getKeys(pairing).forEach((key) => usedKeys.add(key));

  const [unchangedPairings, displacedPairings] = partition(pairings, isFree);
  unchangedPairings.forEach(reserveRound);
  const firstNewRound = getLastRound(keptMatches) + 1;
  const movedPairings = displacedPairings.map((pairing) => {
    const movedPairing = { ...pairing, round: firstNewRound };
    while (!isFree(movedPairing)) movedPairing.round += 1;
    reserveRound(movedPairing);
    return movedPairing;
  });
  return [...unchangedPairings, ...movedPairings];
}
