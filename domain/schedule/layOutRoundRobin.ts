import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { LIMITS } from '@/domain/core/limits';
import { assignCourts, packCourts, type CourtAssignment } from '@/domain/engine/assignCourts';
import { getItem } from '@/domain/engine/getItem';
import { countRoundRobinRounds, type Pairing } from '@/domain/engine/roundRobin';

import type { Bye } from './byes';
import { findMinCount } from './findMinCount';
import { createSidePlanner } from './plannedMatch';
import { getLastRound, listRemainingRounds } from './remainingRounds';
import { CYCLE_COUNTS, type Layout, type LayoutRequest, type SeasonPlan } from './seasonPlan';
import { selectPairings } from './selectPairings';
import type { Session } from './sessions';

type QueuedPairing = Pairing & { playerIds: string[]; isEndOfRound: boolean };
type TimedPairing = Pairing & { scheduledAt: number; court: number };
type FilledSession = Session & { pairings: (QueuedPairing & CourtAssignment)[] };

export function layOutRoundRobin(request: LayoutRequest): Layout {
  const { teams, keptMatches, length } = request;
  if (length !== 'fill') {
    return layOutRounds(request, CYCLE_COUNTS[length] * countRoundRobinRounds(teams.length));
  }
  const maxMatchCount = Math.min(
    LIMITS.matchesPerSeason,
    getTotalCapacity(request) + keptMatches.length,
  );
  const maxRoundCount = Math.floor(maxMatchCount / getRoundSize(request));
  const longestLayout = layOutRounds(request, maxRoundCount);
  if (longestLayout.overflowCount === 0) return longestLayout;

  const hasOverflow = (roundCount: number) => layOutRounds(request, roundCount).overflowCount > 0;
  const overflowingRoundCount = findMinCount(1, maxRoundCount - 1, hasOverflow) ?? maxRoundCount;
  return layOutRounds(request, overflowingRoundCount - 1);
}

function layOutRounds(request: LayoutRequest, roundCount: number): Layout {
  const teamIds = request.teams.map(({ id }) => id);
  const queue = listRemainingRounds(teamIds, roundCount, request.keptMatches).flatMap((round) =>
    round.map((pairing) => ({
      ...pairing,
      playerIds: [pairing.sideA, pairing.sideB],
      isEndOfRound: pairing === round.at(-1),
    })),
  );
  // The court solver is skipped when the slots cannot suffice.
  const excessCount = queue.length - getTotalCapacity(request);
  const sessions = excessCount > 0 ? [] : fillSessions(request, queue);
  const fittedCount = sumBy(sessions, ({ pairings }) => pairings.length);
  return {
    roundCount,
    matchCount: queue.length,
    overflowCount: excessCount > 0 ? excessCount : queue.length - fittedCount,
    buildPlan: () => buildPlan(request, sessions, roundCount),
  };
}

/** Gives each session the pairings that fit. One that overruns a session is carried to the next. */
function fillSessions(request: LayoutRequest, allPairings: QueuedPairing[]): FilledSession[] {
  let queue = allPairings;
  return request.sessions.map((session, sessionIndex) => {
    const { slotTimes, bookings } = session;
    const selection = selectPairings(queue, {
      quota: getSessionQuota(request, sessionIndex, queue),
      slotCount: slotTimes.length,
      remainingSlotCount: sumBy(request.sessions.slice(sessionIndex), 'slotTimes.length'),
    });
    const [candidates, laterPairings] = partition(queue, (pairing) => selection.has(pairing));
    const [pairings, carriedPairings] = partition(
      packCourts(candidates, request.courtCount, slotTimes.length, { bookings }),
      ({ slot }) => slot < slotTimes.length,
    );
    queue = [
      ...carriedPairings.map((pairing) => ({ ...pairing, isEndOfRound: false })),
      ...laterPairings,
    ];
    return { ...session, pairings };
  });
}

/** Optimizes the players' rest. The packed timetable stays if the optimized one would overrun. */
function timePairings({ courtCount }: LayoutRequest, session: FilledSession): TimedPairing[] {
  const { pairings, slotTimes, bookings } = session;
  const optimizedPairings = assignCourts(pairings, courtCount, { bookings });
  const isWithinSession = optimizedPairings.every(({ slot }) => slot < slotTimes.length);
  return (isWithinSession ? optimizedPairings : pairings).map((pairing) => ({
    ...pairing,
    scheduledAt: getItem(slotTimes, pairing.slot),
  }));
}

/** An even share of `queue`, rounded up to whole rounds if they fit, so that teams play equally. */
function getSessionQuota(request: LayoutRequest, sessionIndex: number, queue: QueuedPairing[]) {
  const { sessions, isCompact } = request;
  const capacity = getCapacity(request, getItem(sessions, sessionIndex));
  if (isCompact) return capacity;

  const share = Math.ceil(queue.length / (sessions.length - sessionIndex));
  const roundedShare =
    queue.findIndex(({ isEndOfRound }, index) => isEndOfRound && index + 1 >= share) + 1;
  return roundedShare > 0 && roundedShare <= capacity ? roundedShare : Math.min(share, capacity);
}

function buildPlan(
  request: LayoutRequest,
  sessions: FilledSession[],
  roundCount: number,
): SeasonPlan {
  const timedPairings = sessions.flatMap((session) => timePairings(request, session));
  const orderedPairings = sortBy(timedPairings, ['scheduledAt', 'court']);
  const planSide = createSidePlanner(request);
  const matches = orderedPairings.map(({ round, scheduledAt, court, sideA, sideB }) => ({
    round,
    scheduledAt,
    court,
    sideA: planSide(sideA, scheduledAt),
    sideB: planSide(sideB, scheduledAt),
  }));
  // A round after `roundCount` holds only catch-up pairings, so missing it is not a bye.
  const regularPairings = orderedPairings.filter(({ round }) => round <= roundCount);
  return { matches, byes: listByes(request, regularPairings) };
}

function listByes({ teams, keptMatches }: LayoutRequest, orderedPairings: TimedPairing[]): Bye[] {
  const teamIds = teams.map(({ id }) => id);
  const lastKeptRound = getLastRound(keptMatches);
  const newPairings = orderedPairings.filter(({ round }) => round > lastKeptRound);
  return Object.values(groupBy(newPairings, 'round')).flatMap((pairings) => {
    const { round, scheduledAt } = getItem(pairings, 0);
    const playingIds = pairings.flatMap(({ sideA, sideB }) => [sideA, sideB]);
    return difference(teamIds, playingIds).map((teamId) => ({ teamId, round, scheduledAt }));
  });
}

function getRoundSize({ teams }: LayoutRequest): number {
  return Math.floor(teams.length / 2);
}

function getCapacity(request: LayoutRequest, { slotTimes }: Session): number {
  return slotTimes.length * Math.min(request.courtCount, getRoundSize(request));
}

function getTotalCapacity(request: LayoutRequest): number {
  return sumBy(request.sessions, (session) => getCapacity(request, session));
}
