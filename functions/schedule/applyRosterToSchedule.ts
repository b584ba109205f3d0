import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';

import { getItem } from '@/domain/engine/getItem';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { getEntrantNoun } from '@/domain/events/labels';
import type { Match } from '@/domain/matches/match';
import { findTeam, getConfirmedTeams } from '@/domain/roster/roster';
import type { RosterUpdate } from '@/domain/roster/rosterUpdate';
import { holdsSpot, type Team } from '@/domain/roster/team';
import type { Bye } from '@/domain/schedule/byes';
import { convertToByes, removeShufflePlayer } from '@/domain/schedule/dropouts';
import { applyTeamToMatch, hasReserves, rotateLineups } from '@/domain/schedule/lineups';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { isUpcoming } from '@/domain/schedule/matchTimes';
import { isScheduledSeason } from '@/domain/schedule/schedule';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';

import { loadSeasonMatches, loadTeamMatches } from './loadMatches';
import { loadAbsences, loadSchedule, updateByes, updateSchedule } from './loadSchedule';
import { saveMatchChanges } from './saveMatchChanges';
import { lockEventSchedule } from './scheduleLock';

/** Carries changed teams into their upcoming line-ups, and turns a drop-out's matches into byes. */
export async function applyRosterToSchedule(unit: UnitOfWork, update: RosterUpdate): Promise<void> {
  if (isCompetitionReadOnly(update.competition)) return;
  for (const { before, after } of update.teamChanges) {
    if (!before || !holdsSpot(before)) continue;
    if (after.status === 'withdrawn') {
      if (isScheduledSeason(update)) await removeFromSchedule(unit, update, after);
    } else if (before.name !== after.name || !isEqual(before.memberIds, after.memberIds)) {
      await updateLineups(unit, update, before, after);
    }
  }
}

async function updateLineups(unit: UnitOfWork, update: RosterUpdate, previous: Team, team: Team) {
  await lockEventSchedule(unit, update.event.id);
  // A tournament often runs behind its times, so there only the status shows that play has begun.
  const isEditable = (match: Match) =>
    isScheduledSeason(update) ? isUpcoming(match, unit.now) : match.status === 'scheduled';
  const matches = await loadTeamMatches(unit, team);
  let updatedMatches = matches.map((match) =>
    isEditable(match) ? applyTeamToMatch(match, previous, team) : match,
  );
  if (hasReserves(team) && !isEqual(previous.memberIds, team.memberIds)) {
    const absences = await loadAbsences(unit, update.event.id);
    updatedMatches = partition(updatedMatches, 'published').flatMap((schedule) =>
      rotateLineups(schedule, team, absences, isEditable),
    );
  }
  await saveMatchChanges(unit, update, diffMatches(matches, updatedMatches), update);
}

async function removeFromSchedule(unit: UnitOfWork, update: RosterUpdate, team: Team) {
  const { event, competition, actorId } = update;
  await lockEventSchedule(unit, event.id);
  const isShuffle = competition.teamFormat === 'shuffle';
  const matches = await (isShuffle
    ? loadSeasonMatches(unit, competition.id)
    : loadTeamMatches(unit, team));
  if (matches.length === 0) return;

  const remainingMatches = isShuffle
    ? await fillShuffleVacancies(unit, update, team, matches)
    : matches.filter((match) => !isUpcoming(match, unit.now));
  const changes = diffMatches(matches, remainingMatches);
  const deletedMatches = changes.flatMap((change) => (change.after === null ? change.before : []));
  await addByes(unit, update, deletedMatches);

  if (!isShuffle && remainingMatches.length > 0) {
    const { dropouts } = await loadSchedule(unit, competition);
    const dropout = { teamId: team.id, areResultsKept: null };
    await updateSchedule(unit, competition, { dropouts: unionBy(dropouts, [dropout], 'teamId') });
  }
  const reason = `A ${getEntrantNoun(competition.teamFormat)} dropped out.`;
  // The roster has already told the team's own members.
  const informedIds = team.memberIds;
  await saveMatchChanges(unit, update, changes, { actorId, reason, informedIds });
}

async function fillShuffleVacancies(
  unit: UnitOfWork,
  { event, after: roster }: RosterUpdate,
  { memberIds }: Team,
  matches: Match[],
): Promise<Match[]> {
  const absences = await loadAbsences(unit, event.id);
  const context = { teams: getConfirmedTeams(roster), absences, now: unit.now };
  return partition(matches, 'published').flatMap((schedule) =>
    removeShufflePlayer(schedule, getItem(memberIds, 0), context),
  );
}

/** Adds to the published byes and to those of a generated draft, and drops withdrawn teams' byes. */
async function addByes(unit: UnitOfWork, update: RosterUpdate, deletedMatches: Match[]) {
  const { competition, after: roster } = update;
  const mergeByes = (byes: Bye[], matches: Match[]) => [
    ...byes.filter(({ teamId }) => findTeam(roster, teamId)),
    ...convertToByes(matches, roster.teams),
  ];
  const [publishedMatches, drafts] = partition(deletedMatches, 'published');
  await updateByes(unit, update, (byes) => mergeByes(byes, publishedMatches));

  const { generation } = await loadSchedule(unit, competition);
  if (!generation) return;
  const byes = mergeByes(generation.byes, drafts);
  await updateSchedule(unit, competition, { generation: { ...generation, byes } });
}
