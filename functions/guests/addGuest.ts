import { getItem } from '@/domain/engine/getItem';
import { assignGuestIds } from '@/domain/guests/addGuests';
import { guestCommands } from '@/domain/guests/commands';
import { getTeamOrRefuse } from '@/domain/roster/roster';
import { generateId } from '@/functions/core/ids';
import { defineRosterHandler } from '@/functions/roster/defineRosterHandler';
import { loadRoster } from '@/functions/roster/loadRoster';

import { enterGuests } from './enterGuests';
import { assertInvitable } from './findInvitees';

export const addGuest = defineRosterHandler(
  guestCommands.addGuest,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    await assertInvitable(unit, await loadRoster(unit, scope.competition), input.contact);
    const team = assignGuestIds({ name: '', guests: [input] }, generateId);
    const roster = await enterGuests(unit, scope, callerId, [team]);
    return { guestId: getItem(team.guests, 0).id, status: getTeamOrRefuse(roster, team.id).status };
  },
);
