import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';
import type { Tournament } from '@/domain/events/event';
import { getVenueDate } from '@/domain/events/venueTime';
import type { Roster } from '@/domain/roster/roster';
import { holdsSpot, type Player } from '@/domain/roster/team';

/** Who has arrived at a tournament, keyed by its id. One check-in covers all of a player's divisions. */
export const checkInListCollection = defineCollection(
  'checkInLists',
  z.object({ eventId: idSchema, playerIds: z.array(idSchema) }),
);

/** True from the start of the tournament's date at the venue until its last final. */
export function isMatchDay({ date, timeZone, status }: Tournament, now: number): boolean {
  return status !== 'finished' && status !== 'cancelled' && getVenueDate(now, timeZone) >= date;
}

/** Lists, by name, each player who holds a spot in any of `rosters`. */
export function listExpectedPlayers(rosters: Roster[]): Player[] {
  const teams = rosters.flatMap((roster) => roster.teams.filter(holdsSpot));
  const players = uniqBy(
    teams.flatMap(({ members }) => members),
    'id',
  );
  return sortBy(players, ({ displayName }) => displayName.toLowerCase());
}
