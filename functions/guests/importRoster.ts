import { assignGuestIds } from '@/domain/guests/addGuests';
import { guestCommands } from '@/domain/guests/commands';
import { generateId } from '@/functions/core/ids';
import { defineRosterHandler } from '@/functions/roster/defineRosterHandler';

import { enterGuests } from './enterGuests';

export const importRoster = defineRosterHandler(
  guestCommands.importRoster,
  'organizer',
  async (unit, scope, { callerId, input }) => {
    const teams = input.teams.map((team) => assignGuestIds(team, generateId));
    await enterGuests(unit, scope, callerId, teams);
  },
);
