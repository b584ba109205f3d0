import { addGuestTeams, type GuestTeam } from '@/domain/guests/addGuests';
import type { Roster } from '@/domain/roster/roster';
import type { UnitOfWork } from '@/functions/core/UnitOfWork';
import type { CompetitionScope } from '@/functions/events/loadEvent';
import { changeRoster } from '@/functions/roster/changeRoster';

import { sendGuestInvites } from './guestInvites';

/** Adds `teams` to the roster, invites their guests' contacts, and returns the new roster. */
export async function enterGuests(
  unit: UnitOfWork,
  scope: CompetitionScope,
  actorId: string,
  teams: GuestTeam[],
): Promise<Roster> {
  const { after } = await changeRoster(unit, scope, {
    cause: 'joined',
    actorId,
    apply: (roster, context) => addGuestTeams(roster, context, teams),
  });
  const guests = teams.flatMap((team) => team.guests);
  await sendGuestInvites(unit, scope, guests);
  return after;
}
