import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { userCollection } from '@/domain/account/user';
import type { Competition } from '@/domain/events/competition';
import { getRung } from '@/domain/ladder/rungs';
import type { NewTeam } from '@/domain/roster/addTeam';
import { addCopiedTeams, assertRosterFits } from '@/domain/roster/rosterCopy';
import { holdsSpot, isGuestId, toPlayer, type Player, type Team } from '@/domain/roster/team';
import { generateId } from '@/functions/core/ids';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { loadLadder } from '@/functions/ladder/loadLadder';

import { changeRoster } from './changeRoster';
import { loadRoster } from './loadRoster';

/** Enters the teams that hold a spot in `source` into `target`, in rung order if it has rungs. */
export async function copyRoster(
  unit: UnitOfWork,
  source: Competition,
  target: CompetitionScope,
  actorId: string,
): Promise<void> {
  const { teams } = await loadRoster(unit, source);
  const { rungs } = await loadLadder(unit, source);
  const sourceTeams = sortBy(teams.filter(holdsSpot), ({ id }) => getRung(rungs, id));
  assertRosterFits(source, target.competition, sourceTeams.length);

  const copies = await Promise.all(sourceTeams.map((team) => copyTeam(unit, team)));
  const newTeams = copies.filter(({ members }) => members.length > 0);
  await changeRoster(unit, target, {
    cause: 'joined',
    actorId,
    apply: (roster, context) => addCopiedTeams(roster, context, newTeams),
  });
}

async function copyTeam(unit: UnitOfWork, team: Team): Promise<NewTeam> {
  const members = await Promise.all(team.members.map((member) => reloadPlayer(unit, member)));
  const name = team.hasGeneratedName ? '' : team.name;
  return { id: generateId(), name, mode: team.mode, members: compact(members) };
}

/** Returns the player's current profile, or null if the account has been deleted. */
async function reloadPlayer(unit: UnitOfWork, player: Player): Promise<Player | null> {
  if (isGuestId(player.id)) return player;
  const user = await unit.get(userCollection.getKey(player.id));
  return user && toPlayer(user);
}
