import { CommandError } from '@/domain/core/CommandError';
import { getEventPath, getPaymentPath } from '@/domain/core/routes';
import type { Competition, TeamFormat } from '@/domain/events/competition';
import { formatDay, formatDeadline } from '@/domain/format/instant';
import { formatMoney } from '@/domain/format/money';
import type { NotificationPayload } from '@/domain/notifications/notification';

import { addTeam, type NewTeam } from './addTeam';
import { getRegistrationId } from './registration';
import { findTeamOfPlayer, type Roster } from './roster';
import type { RosterContext } from './rosterUpdate';

/** Singles and shuffle entries are both teams of one, so only doubles is incompatible. */
export function canCopyRoster(source: TeamFormat, target: TeamFormat): boolean {
  return (source === 'doubles') === (target === 'doubles');
}

/** Refuses unless each of `teamCount` teams from `source` can keep its spot in `target`. */
export function assertRosterFits(source: Competition, target: Competition, teamCount: number) {
  if (!canCopyRoster(source.teamFormat, target.teamFormat)) {
    const message = 'A roster can’t be copied to or from doubles.';
    throw new CommandError('invalid-argument', message, 'copiesRoster');
  }
  if (teamCount > target.capacity) {
    const message = `The roster you’re copying needs ${teamCount} spots.`;
    throw new CommandError('invalid-argument', message, 'capacity');
  }
}

/** Enters `teams` as approved. A fee is due by the start, or within the usual hold after it. */
export function addCopiedTeams(roster: Roster, context: RosterContext, teams: NewTeam[]): Roster {
  const { startsAt } = context.competition;
  const holdExpiresAt = startsAt > context.now ? startsAt : undefined;
  return teams.reduce(
    (grownRoster, team) =>
      addTeam(grownRoster, context, { ...team, isApproved: true, holdExpiresAt }),
    roster,
  );
}

/** Tells a player of the previous season where they stand on `roster`, the new season's. */
export function createNewSeasonNotice(
  { event, competition }: Omit<RosterContext, 'now'>,
  roster: Roster,
  playerId: string,
): NotificationPayload {
  const team = findTeamOfPlayer(roster, playerId);
  const title = `${event.name} has a new season`;
  if (team?.holdExpiresAt) {
    const fee = formatMoney(team.feeCents, team.currency);
    const deadline = formatDeadline(team.holdExpiresAt, event.timeZone);
    return {
      title,
      body: `Your spot in ${competition.name} is held. The ${fee} fee is due by ${deadline}.`,
      path: getPaymentPath(getRegistrationId(competition.id, playerId)),
    };
  }

  let nextStep = 'Sign up to play.';
  if (team) nextStep = team.status === 'forming' ? 'You need a partner.' : 'You’re in.';
  const startDay = formatDay(competition.startsAt, event.timeZone);
  const body = `${competition.name} runs from ${startDay}. ${nextStep}`;
  return { title, body, path: getEventPath(event.id) };
}
