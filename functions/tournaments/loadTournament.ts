import sortBy from 'lodash/sortBy';

import { CommandError } from '@/domain/core/CommandError';
import type { Division } from '@/domain/events/competition';
import type { Tournament } from '@/domain/events/event';
import { matchCollection, UNSETTLED_STATUSES, type Match } from '@/domain/matches/match';
import { resultRecordCollection, type ResultRecord } from '@/domain/standings/resultRecord';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadRosterScopeAs } from '@/functions/roster/loadRoster';

interface DivisionScope {
  event: Tournament;
  competition: Division;
}

/**
 * Loads a division for a change by an organizer. Its result record is read before its status and
 * matches, so a unit that changes the record conflicts with any concurrent result or draw.
 */
export async function loadOrganizedDivision(
  unit: UnitOfWork,
  callerId: string,
  divisionId: string,
): Promise<DivisionScope> {
  await unit.get(resultRecordCollection.getKey(divisionId));
  const { event, competition } = await loadRosterScopeAs(unit, 'organizer', callerId, divisionId);
  if (event.type !== 'tournament' || competition.type !== 'division') {
    throw new CommandError('invalid-argument', 'That event isn’t a tournament.');
  }
  return { event, competition };
}

export function loadResultRecord(unit: UnitOfWork, divisionId: string): Promise<ResultRecord> {
  return unit.getOrRefuse(resultRecordCollection.getKey(divisionId), 'Draw the pools first.');
}

export async function loadStageMatches(
  unit: UnitOfWork,
  divisionId: string,
  stage: Match['stage'],
): Promise<Match[]> {
  const matches = await unit.query(matchCollection, (reference) =>
    reference.where('competitionId', '==', divisionId).where('stage', '==', stage),
  );
  return sortBy(matches, ['round', 'bracketSlot']);
}

/** Loads the matches of all divisions that still need a result. */
export function loadUnsettledMatches(unit: UnitOfWork, eventId: string): Promise<Match[]> {
  return unit.query(matchCollection, (reference) =>
    reference
      .where('eventId', '==', eventId)
      .where('isCancelled', '==', false)
      .where('status', 'in', UNSETTLED_STATUSES),
  );
}
