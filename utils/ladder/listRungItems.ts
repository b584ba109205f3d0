import keyBy from 'lodash/keyBy';

import { findChallengeOfTeam, type LadderContext } from '@/domain/ladder/ladder';
import { getRung } from '@/domain/ladder/rungs';
import { isComplete, type Team } from '@/domain/roster/team';

export interface RungItem {
  rung: number;
  team: Team;
  /** Why the team cannot be challenged now, if it cannot. */
  status: string | null;
  isLast: boolean;
}

/** Lists the rungs from the top. A team that the roster snapshot lacks is omitted. */
export function listRungItems(context: LadderContext): RungItem[] {
  const teamsById = keyBy(context.roster.teams, 'id');
  const teams = context.ladder.rungs.teamIds.flatMap((teamId) => teamsById[teamId] ?? []);
  return teams.map((team, index) => ({
    rung: index + 1,
    team,
    status: describeStatus(context, team),
    isLast: index === teams.length - 1,
  }));
}

function describeStatus({ competition, ladder }: LadderContext, team: Team): string | null {
  const challenge = findChallengeOfTeam(ladder, team.id);
  if (challenge) {
    return challenge.sideA === team.id
      ? `Challenging #${getRung(ladder.rungs, challenge.sideB)}`
      : `Challenged by #${getRung(ladder.rungs, challenge.sideA)}`;
  }
  if (!isComplete(team, competition.teamFormat)) return 'Needs a partner';
  return team.status === 'confirmed' ? null : 'Spot held';
}
