import { CommandError } from '@/domain/core/CommandError';

import { addTeam } from './addTeam';
import { assertRegistrationOpen } from './eligibility';
import { findTeamOfPlayer, getOwnTeamOrRefuse, updateTeam, type Roster } from './roster';
import type { RosterContext } from './rosterUpdate';
import { countVacancies, setName, type Player, type TeamMode } from './team';

interface TeamSettings {
  /** Empty selects the generated name. */
  name: string;
  mode: TeamMode;
}

/** Registers a player as the only member of a new team. */
export function enterPlayer(
  roster: Roster,
  context: RosterContext,
  player: Player,
  newTeam: { id: string } & Partial<TeamSettings>,
): Roster {
  if (findTeamOfPlayer(roster, player.id)) {
    throw new CommandError('already-exists', 'You’re already registered.');
  }
  assertRegistrationOpen(context);
  return addTeam(roster, context, { ...newTeam, members: [player] });
}

export function editOwnTeam(
  roster: Roster,
  { competition }: RosterContext,
  playerId: string,
  { name, mode }: TeamSettings,
): Roster {
  const team = { ...setName(getOwnTeamOrRefuse(roster, playerId), name), mode };
  if (competition.teamFormat !== 'doubles') {
    throw new CommandError('failed-precondition', 'Players enter this one under their own name.');
  }
  if (countVacancies(team, competition.teamFormat) < 0) {
    throw new CommandError('failed-precondition', 'A fixed team has only two players.', 'mode');
  }
  return updateTeam(roster, team.id, team);
}
