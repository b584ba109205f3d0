import uniqBy from 'lodash/uniqBy';

import type { RosterUpdate } from '@/domain/roster/rosterUpdate';
import { holdsSpot } from '@/domain/roster/team';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { bracketCollection } from '@/domain/tournaments/bracket';
import { forfeitMissingSides } from '@/domain/tournaments/forfeits';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadTeamMatches } from '@/functions/schedule/loadMatches';
import { lockEventSchedule } from '@/functions/schedule/scheduleLock';

import { loadStageMatches } from './loadTournament';
import { saveDivisionMatches } from './saveDivisionMatches';
import { updateBracket } from './updateBracket';

/** A team that leaves a drawn division forfeits its remaining matches. Its results stand. */
export async function forfeitWithdrawnTeams(unit: UnitOfWork, update: RosterUpdate): Promise<void> {
  const { competition, teamChanges, after: roster } = update;
  if (competition.status !== 'pools' && competition.status !== 'elimination') return;
  const withdrawnTeams = teamChanges.flatMap(({ before, after }) =>
    before && holdsSpot(before) && after.status === 'withdrawn' ? before : [],
  );
  if (withdrawnTeams.length === 0) return;
  const informedIds = withdrawnTeams.flatMap(({ memberIds }) => memberIds);

  const bracket = await unit.get(bracketCollection.getKey(competition.id));
  if (bracket) {
    const matches = await loadStageMatches(unit, competition.id, 'elimination');
    await updateBracket(unit, update, { bracket, matches, informedIds });
    return;
  }
  await lockEventSchedule(unit, competition.eventId);
  const matchesByTeam = await Promise.all(
    withdrawnTeams.map((team) => loadTeamMatches(unit, team)),
  );
  const matches = uniqBy(matchesByTeam.flat(), 'id');
  const forfeitedMatches = matches.map((match) =>
    forfeitMissingSides(match, roster.teams, unit.now),
  );
  await saveDivisionMatches(unit, update, diffMatches(matches, forfeitedMatches), informedIds);
}
