import deburr from 'lodash/deburr';

import { CommandError } from '@/domain/core/CommandError';
import { addTeam } from '@/domain/roster/addTeam';
import { canFillSpots, hasEnded } from '@/domain/roster/eligibility';
import type { Roster } from '@/domain/roster/roster';
import type { RosterContext } from '@/domain/roster/rosterUpdate';
import type { Player } from '@/domain/roster/team';

import type { NewGuest, NewGuestTeam } from './commands';

export interface GuestTeam extends NewGuestTeam {
  id: string;
  guests: (NewGuest & { id: string })[];
}

/** Names with equal keys count as the same person. */
export function getNameKey(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/[\s.'’-]/g, '');
}

export function listMembers(roster: Roster): Player[] {
  return roster.teams.flatMap(({ members }) => members);
}

export function canAddGuests(scope: Omit<RosterContext, 'now'>): boolean {
  return canFillSpots(scope.competition) && !hasEnded(scope);
}

export function assignGuestIds(team: NewGuestTeam, generateId: () => string): GuestTeam {
  const guests = team.guests.map((guest) => ({ ...guest, id: `guest-${generateId()}` }));
  return { ...team, id: generateId(), guests };
}

/** Adds approved teams of guests. */
export function addGuestTeams(roster: Roster, context: RosterContext, teams: GuestTeam[]): Roster {
  const { competition } = context;
  if (!canAddGuests(context)) {
    throw new CommandError(
      'failed-precondition',
      `${competition.name} can’t take new players now.`,
    );
  }
  assertNamesAvailable(roster, teams);
  return teams.reduce(
    (currentRoster, { id, name, guests }) =>
      addTeam(currentRoster, context, {
        id,
        name,
        members: guests.map(toGuestPlayer),
        mode: guests.length > 2 ? 'rotating' : 'fixed',
        isApproved: true,
      }),
    roster,
  );
}

function toGuestPlayer({ id, name, skillRating }: GuestTeam['guests'][number]): Player {
  return { id, displayName: name, username: null, skillRating };
}

/** A guest has no username, so only the name tells two guests apart. */
function assertNamesAvailable(roster: Roster, teams: GuestTeam[]): void {
  const nameKeys = new Set(listMembers(roster).map(({ displayName }) => getNameKey(displayName)));
  for (const { name } of teams.flatMap(({ guests }) => guests)) {
    if (nameKeys.has(getNameKey(name))) {
      const message = `${name} is already on the roster. If this is someone else, add an initial or a nickname.`;
      throw new CommandError('already-exists', message, 'name');
    }
    nameKeys.add(getNameKey(name));
  }
}
