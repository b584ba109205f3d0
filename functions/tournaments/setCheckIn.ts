import union from 'lodash/union';
import without from 'lodash/without';

import { CommandError } from '@/domain/core/CommandError';
import { isOrganizer } from '@/domain/events/event';
import {
  checkInListCollection,
  isMatchDay,
  listExpectedPlayers,
} from '@/domain/tournaments/checkIn';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { loadDivisions } from '@/functions/events/loadCompetitions';
import { assertCompetitionWritable, loadEventAs } from '@/functions/events/loadEvent';
import { loadRoster } from '@/functions/roster/loadRoster';

/** A player checks in on the day. An organizer checks anyone in, at any time. */
export const setCheckIn = defineAtomicHandler(
  tournamentCommands.setCheckIn,
  async (unit, { callerId, input: { eventId, playerId, isCheckedIn } }) => {
    const role = playerId === callerId ? 'viewer' : 'organizer';
    const event = await loadEventAs(unit, role, callerId, eventId);
    if (event.type !== 'tournament') {
      throw new CommandError('invalid-argument', 'Only tournaments have check-in.');
    }
    const divisions = await loadDivisions(unit, event);
    divisions.forEach(assertCompetitionWritable);
    if (!isOrganizer(event, callerId) && !isMatchDay(event, unit.now)) {
      throw new CommandError(
        'failed-precondition',
        'Check-in is open on the day of the tournament.',
      );
    }
    const rosters = await Promise.all(divisions.map((division) => loadRoster(unit, division)));
    if (!listExpectedPlayers(rosters).some(({ id }) => id === playerId)) {
      throw new CommandError('permission-denied', 'Only a player with a spot can check in.');
    }

    const listKey = checkInListCollection.getKey(eventId);
    const previousIds = (await unit.get(listKey))?.playerIds ?? [];
    const playerIds = isCheckedIn ? union(previousIds, [playerId]) : without(previousIds, playerId);
    unit.set(listKey, { eventId, playerIds });
  },
);
