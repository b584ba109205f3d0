import { MINUTE_MS } from '@/domain/core/durations';
import { MAX_SLOT_MINUTES } from '@/domain/events/eventSettings';
import { matchCollection, type Match } from '@/domain/matches/match';
import type { Team } from '@/domain/roster/team';
import { assertNoClashes } from '@/domain/schedule/clashes';
import { getEndTime, isUpcoming } from '@/domain/schedule/matchTimes';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';

import { loadSchedule } from './loadSchedule';

export function loadSeasonMatches(unit: UnitOfWork, seasonId: string): Promise<Match[]> {
  return unit.query(matchCollection, (matches) => matches.where('competitionId', '==', seasonId));
}

export function loadDrafts(unit: UnitOfWork, seasonId: string): Promise<Match[]> {
  return unit.query(matchCollection, (matches) =>
    matches.where('competitionId', '==', seasonId).where('published', '==', false),
  );
}

export async function loadTeamMatches(unit: UnitOfWork, team: Team): Promise<Match[]> {
  const matchesBySide = await Promise.all(
    ['sideA', 'sideB'].map((sideField) =>
      unit.query(matchCollection, (matches) => matches.where(sideField, '==', team.id)),
    ),
  );
  return matchesBySide.flat().filter(({ competitionId }) => competitionId === team.competitionId);
}

/** Loads the matches of all of an event's competitions that start in [`startsAt`, `endsAt`). */
export function loadMatchesBetween(
  unit: UnitOfWork,
  eventId: string,
  { startsAt, endsAt }: { startsAt: number; endsAt: number },
): Promise<Match[]> {
  return unit.query(matchCollection, (matches) =>
    matches
      .where('eventId', '==', eventId)
      .where('scheduledAt', '>=', startsAt)
      .where('scheduledAt', '<', endsAt),
  );
}

/**
 * Refuses if one of `matches`, which are all drafts or all published, double-books a court or a
 * player anywhere in the event. The caller holds the schedule lock. `field` labels the refusal.
 */
export async function assertSlotsFree(
  unit: UnitOfWork,
  { event, competition }: CompetitionScope,
  matches: Match[],
  field?: string,
): Promise<void> {
  if (matches.length === 0) return;
  const nearbyMatches = await loadMatchesBetween(unit, event.id, {
    startsAt:
      Math.min(...matches.map(({ scheduledAt }) => scheduledAt)) - MAX_SLOT_MINUTES * MINUTE_MS,
    endsAt: Math.max(...matches.map(getEndTime)),
  });

  // A generated draft and the upcoming matches that it replaces never coexist.
  const { generation } = await loadSchedule(unit, competition);
  const isPublished = matches.every(({ published }) => published);
  const coexistingMatches = nearbyMatches.filter(
    (other) => !generation || other.published === isPublished || !isUpcoming(other, unit.now),
  );
  assertNoClashes(matches, coexistingMatches, field);
}
