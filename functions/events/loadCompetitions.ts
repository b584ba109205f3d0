import { CommandError } from '@/domain/core/CommandError';
import {
  divisionCollection,
  seasonCollection,
  type Competition,
  type Division,
  type Season,
} from '@/domain/events/competition';
import type { League, SportEvent, Tournament } from '@/domain/events/event';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import { assertCompetitionWritable, loadEventAs } from './loadEvent';

export function loadCurrentSeason(unit: UnitOfWork, league: League): Promise<Season> {
  const seasonKey = seasonCollection.getKey(league.currentSeasonId);
  return unit.getOrRefuse(seasonKey, 'We couldn’t find that season.');
}

export function loadDivision(unit: UnitOfWork, divisionId: string): Promise<Division> {
  return unit.getOrRefuse(divisionCollection.getKey(divisionId), 'We couldn’t find that division.');
}

/** Loads the divisions that have not been removed, in display order. */
export function loadDivisions(unit: UnitOfWork, tournament: Tournament): Promise<Division[]> {
  return Promise.all(tournament.summary.competitions.map(({ id }) => loadDivision(unit, id)));
}

/** Loads a league's current season, or a tournament's divisions. */
export async function loadCurrentCompetitions(
  unit: UnitOfWork,
  event: SportEvent,
): Promise<Competition[]> {
  return event.type === 'league'
    ? [await loadCurrentSeason(unit, event)]
    : loadDivisions(unit, event);
}

/** Loads a tournament that `callerId` organizes, with its divisions. Refuses a cancelled one. */
export async function loadEditableTournament(
  unit: UnitOfWork,
  callerId: string,
  eventId: string,
): Promise<{ tournament: Tournament; divisions: Division[] }> {
  const tournament = await loadEventAs(unit, 'organizer', callerId, eventId);
  if (tournament.type !== 'tournament') {
    throw new CommandError('invalid-argument', 'That event isn’t a tournament.');
  }
  const divisions = await loadDivisions(unit, tournament);
  divisions.forEach(assertCompetitionWritable);
  return { tournament, divisions };
}
