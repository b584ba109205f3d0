import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { LIMITS } from '@/domain/core/limits';
import { assignCourts } from '@/domain/engine/assignCourts';
import { getItem } from '@/domain/engine/getItem';
import { countRoundRobinRounds, type Pairing } from '@/domain/engine/roundRobin';

import type { Bye } from './byes';
import { createSidePlanner } from './plannedMatch';
import { getLastRound, listRemainingRounds } from './remainingRounds';
import { CYCLE_COUNTS, type Layout, type LayoutRequest, type SeasonPlan } from './seasonPlan';
import type { Session } from './sessions';

type QueuedPairing = Pairing & { playerIds: string[]; isEndOfRound: boolean };
type TimedPairing = Pairing & { scheduledAt: number; court: number };

export function layOutRoundRobin(request: LayoutRequest): Layout {
  const { teams, keptMatches, length } = request;
  if (length !== 'fill') {
    return layOutRounds(request, CYCLE_COUNTS[length] * countRoundRobinRounds(teams.length));
  }
  const maxMatchCount = Math.min(
    LIMITS.matchesPerSeason,
    getTotalCapacity(request) + keptMatches.length,
  );
  let layout = layOutRounds(request, Math.floor(maxMatchCount / getRoundSize(request)));
  while (layout.overflowCount > 0) layout = layOutRounds(request, layout.roundCount - 1);
  return layout;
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
  const pairings = excessCount > 0 ? [] : fillSessions(request, queue);
  return {
    roundCount,
    matchCount: queue.length,
    overflowCount: excessCount > 0 ? excessCount : queue.length - pairings.length,
    buildPlan: () => buildPlan(request, sortBy(pairings, ['scheduledAt', 'court'])),
  };
}

/** Returns the pairings that fit. One that overruns its session is carried to the next. */
function fillSessions(request: LayoutRequest, pairings: QueuedPairing[]): TimedPairing[] {
  const timedPairings: TimedPairing[] = [];
  const queue = [...pairings];
  for (const [sessionIndex, { slotTimes, bookings }] of request.sessions.entries()) {
    const sessionPairings = queue.splice(0, getSessionQuota(request, sessionIndex, queue));
    const options = { bookings, sufficientSlotCount: request.isCountOnly ? slotTimes.length : 0 };
    for (const pairing of assignCourts(sessionPairings, request.courtCount, options)) {
      const scheduledAt = slotTimes[pairing.slot];
      if (scheduledAt === undefined) queue.unshift({ ...pairing, isEndOfRound: false });
      else timedPairings.push({ ...pairing, scheduledAt });
    }
  }
  return timedPairings;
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

function buildPlan(request: LayoutRequest, orderedPairings: TimedPairing[]): SeasonPlan {
  const planSide = createSidePlanner(request);
  const matches = orderedPairings.map(({ round, scheduledAt, court, sideA, sideB }) => ({
    round,
    scheduledAt,
    court,
    sideA: planSide(sideA, scheduledAt),
    sideB: planSide(sideB, scheduledAt),
  }));
  return { matches, byes: listByes(request, orderedPairings) };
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
