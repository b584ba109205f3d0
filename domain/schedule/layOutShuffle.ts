import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';

import { LIMITS } from '@/domain/core/limits';
import { getItem } from '@/domain/engine/getItem';
import { rotatePartners } from '@/domain/engine/rotatePartners';
import { SEATS_PER_COURT } from '@/domain/engine/rotation/problem';

import { listAbsentIds } from './absence';
import { toRotationMatch } from './preview';
import { getLastRound } from './remainingRounds';
import { CYCLE_COUNTS, type Layout, type LayoutRequest, type PlannedMatch } from './seasonPlan';

type ShuffleRequest = Pick<LayoutRequest, 'teams' | 'keptMatches' | 'absences' | 'courtCount'>;
type TimedRound = Pick<PlannedMatch, 'round' | 'scheduledAt'>;

/** A round of a shuffle takes one slot, on as many courts as its players fill. */
export function layOutShuffle(request: LayoutRequest): Layout {
  const { teams, keptMatches, sessions, courtCount, length, isCompact } = request;
  const roundSize = Math.min(courtCount, Math.floor(teams.length / SEATS_PER_COURT));
  const freeTimesBySession = sessions.map(({ slotTimes, bookings }) =>
    slotTimes.filter((_, slot) => !bookings.some((booking) => booking.slot === slot)),
  );

  // A match uses two of the n(n - 1) / 2 possible partnerships.
  const matchesPerCycle = (teams.length * (teams.length - 1)) / 4;
  const totalMatchCount =
    length === 'fill'
      ? keptMatches.length + freeTimesBySession.flat().length * roundSize
      : CYCLE_COUNTS[length] * matchesPerCycle;
  const newMatchCount = Math.min(totalMatchCount, LIMITS.matchesPerSeason) - keptMatches.length;
  const newRoundCount = Math.max(0, Math.floor(newMatchCount / roundSize));

  const lastKeptRound = getLastRound(keptMatches);
  const timesBySession = selectSlotTimes(freeTimesBySession, newRoundCount, isCompact);
  const roundTimes = timesBySession.flat();
  const roundsBySession = timesBySession.map((slotTimes) =>
    slotTimes.map((scheduledAt) => ({
      round: lastKeptRound + roundTimes.indexOf(scheduledAt) + 1,
      scheduledAt,
    })),
  );
  return {
    roundCount: lastKeptRound + newRoundCount,
    matchCount: newRoundCount * roundSize,
    overflowCount: (newRoundCount - roundTimes.length) * roundSize,
    buildPlan: () => ({ matches: pairSessions(request, roundsBySession), byes: [] }),
  };
}

/**
 * The best mix of partners evens out games only over the whole season. If it leaves a session
 * uneven, the rounds are solved again with each session as a constraint.
 */
function pairSessions(request: ShuffleRequest, roundsBySession: TimedRound[][]): PlannedMatch[] {
  const matches = pairShuffleRounds(request, roundsBySession.flat());
  const matchesByRound = groupBy(matches, 'round');
  const gameSpreads = roundsBySession.map((rounds) =>
    getGameSpread(
      request,
      rounds.flatMap(({ round }) => matchesByRound[round] ?? []),
    ),
  );
  if (Math.max(...gameSpreads) <= 1) return matches;
  return pairShuffleRounds(
    request,
    roundsBySession.flat(),
    roundsBySession.map(({ length }) => length),
  );
}

/** Returns the difference between the most and the fewest of `matches` that a player has. */
function getGameSpread({ teams }: ShuffleRequest, matches: PlannedMatch[]): number {
  const gamesByPlayerId = countBy(
    matches.flatMap(({ sideA, sideB }) => [...sideA.playerIds, ...sideB.playerIds]),
  );
  const gameCounts = teams.flatMap((team) => team.memberIds.map((id) => gamesByPlayerId[id] ?? 0));
  return Math.max(...gameCounts) - Math.min(...gameCounts);
}

/** Pairs the players who are present in each of `rounds`, which are in time order. */
export function pairShuffleRounds(
  request: ShuffleRequest,
  rounds: TimedRound[],
  sessionLengths?: number[],
): PlannedMatch[] {
  const playerIds = request.teams.flatMap(({ memberIds }) => memberIds);
  // The solver numbers the rounds consecutively from 1.
  const rotation = rotatePartners(playerIds, {
    courtCount: request.courtCount,
    rounds: rounds.length,
    firstRound: 1,
    sessionLengths,
    playedMatches: request.keptMatches.map(toRotationMatch),
    absences: rounds.flatMap(({ scheduledAt }, index) =>
      listAbsentIds(request.absences, scheduledAt).map((playerId) => ({
        playerId,
        rounds: [index + 1],
      })),
    ),
  });
  return Object.values(groupBy(rotation, 'round')).flatMap((matches) =>
    matches.map((match, courtIndex) => {
      const { round, scheduledAt } = getItem(rounds, match.round - 1);
      const sideA = { teamId: null, playerIds: match.sideA };
      const sideB = { teamId: null, playerIds: match.sideB };
      return { round, scheduledAt, court: courtIndex + 1, sideA, sideB };
    }),
  );
}

/** Selects up to `count` slots in all, from the start of each session. */
function selectSlotTimes(timesBySession: number[][], count: number, isCompact: boolean) {
  let remainingCount = count;
  return timesBySession.map((slotTimes, index) => {
    const sessionCount = isCompact ? 1 : timesBySession.length - index;
    const selectedTimes = slotTimes.slice(0, Math.ceil(remainingCount / sessionCount));
    remainingCount -= selectedTimes.length;
    return selectedTimes;
  });
}
