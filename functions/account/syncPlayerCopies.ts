import {
  copyPlayerToMatch,
  copyPlayerToResultRecord,
  copyPlayerToTeam,
  createDeletedPlayer,
} from '@/domain/account/playerCopies';
import { userCollection } from '@/domain/account/user';
import { getEventKey } from '@/domain/events/event';
import { matchCollection } from '@/domain/matches/match';
import { teamCollection, toPlayer, type Player } from '@/domain/roster/team';
import { resultRecordCollection } from '@/domain/standings/resultRecord';
import { runAtomically } from '@/functions/core/runAtomically';
import type { ServerContext } from '@/functions/core/serverContext';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import { loadEvent } from '@/functions/events/loadEvent';
import { changeRoster } from '@/functions/roster/changeRoster';
import { loadRosterScope } from '@/functions/roster/loadRoster';
import { updateStandings } from '@/functions/standings/updateStandings';

import { listCompetitionIds, loadOrganizedEvents, loadPlayerMatches } from './loadUserActivity';

/**
 * Makes every copy of a profile equal the stored one, or "Deleted player" if there is none.
 * It commits once per competition and event, and is safe to repeat or run concurrently.
 */
export async function syncPlayerCopies(server: ServerContext, userId: string): Promise<void> {
  for (const competitionId of await listCompetitionIds(server, userId)) {
    await runAtomically(server, async (unit) => {
      const player = await loadCurrentPlayer(unit, userId);
      await copyToMatches(unit, competitionId, player);
      // The standings go first, because they recognize a generated team name by the old name.
      await copyToStandings(unit, competitionId, player);
      await copyToTeams(unit, competitionId, player);
    });
  }
  for (const { id: eventId } of await loadOrganizedEvents(server, userId)) {
    await runAtomically(server, async (unit) => {
      if ((await loadEvent(unit, eventId)).organizerId !== userId) return;
      const { displayName } = await loadCurrentPlayer(unit, userId);
      unit.update(getEventKey(eventId), { organizerName: displayName });
    });
  }
}

/** The guard stops a slow run from overwriting the copies of a later rename or a deletion. */
async function loadCurrentPlayer(unit: UnitOfWork, userId: string): Promise<Player> {
  const userKey = userCollection.getKey(userId);
  const user = await unit.get(userKey);
  if (!user) return createDeletedPlayer(userId);
  unit.guardDocument(userKey);
  return toPlayer(user);
}

async function copyToMatches(unit: UnitOfWork, competitionId: string, player: Player) {
  for (const match of await loadPlayerMatches(unit, competitionId, player.id)) {
    unit.set(matchCollection.getKey(match.id), copyPlayerToMatch(match, player));
  }
}

async function copyToStandings(unit: UnitOfWork, competitionId: string, player: Player) {
  if (!(await unit.get(resultRecordCollection.getKey(competitionId)))) return;
  await updateStandings(unit, competitionId, (record) => copyPlayerToResultRecord(record, player));
}

async function copyToTeams(unit: UnitOfWork, competitionId: string, player: Player) {
  await changeRoster(unit, await loadRosterScope(unit, competitionId), {
    cause: 'edited',
    actorId: player.id,
    apply: (roster) => ({
      ...roster,
      teams: roster.teams.map((team) => copyPlayerToTeam(team, player)),
    }),
  });
  const withdrawnTeams = await unit.query(teamCollection, (teams) =>
    teams
      .where('competitionId', '==', competitionId)
      .where('memberIds', 'array-contains', player.id)
      .where('status', '==', 'withdrawn'),
  );
  for (const team of withdrawnTeams) {
    unit.set(teamCollection.getKey(team.id), copyPlayerToTeam(team, player));
  }
}
