import uniqBy from 'lodash/uniqBy';

import { LIMITS } from '@/domain/core/limits';
import { getNameKey } from '@/domain/guests/addGuests';
import type { NewGuest } from '@/domain/guests/commands';
import type { Player } from '@/domain/roster/team';

import { createSkippedRow, isSkipped, quoteValue, type ImportRow } from './importRow';

interface Listing {
  guest: NewGuest;
  team: ImportRow;
  rowNumber: number;
}

/**
 * Returns one row for each team, and one for each row that is left out. Rows with the same team
 * name become one team. A repeat of earlier players only supplies the details that they lacked.
 */
export function groupTeams(rows: ImportRow[], members: Player[]): ImportRow[] {
  const grouper = new TeamGrouper(members);
  return rows.flatMap((row) => (isSkipped(row) ? row : (grouper.addRow(row) ?? [])));
}

class TeamGrouper {
  private readonly memberNameKeys: Set<string>;
  private readonly memberUsernames: Set<string | null>;
  private readonly listingsByNameKey = new Map<string, Listing>();
  private readonly teamsByNameKey = new Map<string, ImportRow>();

  constructor(members: Player[]) {
    this.memberNameKeys = new Set(members.map(({ displayName }) => getNameKey(displayName)));
    this.memberUsernames = new Set(members.map(({ username }) => username));
  }

  /** Returns a new team or a skipped row, or null if `row` joined an earlier team. */
  addRow(row: ImportRow): ImportRow | null {
    const { rowNumber, teamName, guests, messages } = row;
    const skipReason = this.findRosterConflict(guests) ?? this.mergeRepeatedGuests(guests);
    if (skipReason) return createSkippedRow(rowNumber, skipReason);

    const earlierTeam = this.teamsByNameKey.get(getNameKey(teamName));
    const team = earlierTeam ?? { rowNumber, teamName, guests: [], messages: [] };
    if (team.guests.length + guests.length > LIMITS.rotatingTeamSize) {
      const subject = teamName ? quoteValue(teamName) : 'A team';
      const message = `${subject} can’t have more than ${LIMITS.rotatingTeamSize} players.`;
      return createSkippedRow(rowNumber, message);
    }

    if (getNameKey(teamName) !== '') this.teamsByNameKey.set(getNameKey(teamName), team);
    team.messages.push(...messages);
    for (const guest of guests.map((original) => ({ ...original }))) {
      team.guests.push(guest);
      this.listingsByNameKey.set(getNameKey(guest.name), { guest, team, rowNumber });
    }
    return earlierTeam ? null : team;
  }

  private findRosterConflict(guests: NewGuest[]): string | null {
    if (uniqBy(guests, ({ name }) => getNameKey(name)).length < guests.length) {
      return 'It names the same player twice.';
    }
    const member = guests.find(
      ({ name, contact }) =>
        this.memberNameKeys.has(getNameKey(name)) || this.memberUsernames.has(contact),
    );
    return member ? `${member.name} is already on the roster.` : null;
  }

  /** Returns why the row is left out, or null if none of `guests` was listed before. */
  private mergeRepeatedGuests(guests: NewGuest[]): string | null {
    const repeats = guests.flatMap((repeat) => {
      const listing = this.listingsByNameKey.get(getNameKey(repeat.name));
      return listing ? { ...listing, repeat } : [];
    });
    const [first] = repeats;
    if (!first) return null;

    const message = `${first.guest.name} is already in row ${first.rowNumber}`;
    if (repeats.length < guests.length || repeats.some(({ team }) => team !== first.team)) {
      return `${message}, without this partner.`;
    }
    const hasOtherContact = repeats.some(
      ({ guest, repeat }) => guest.contact && repeat.contact && guest.contact !== repeat.contact,
    );
    if (hasOtherContact)
      return `${message}. If this is someone else, add an initial or a nickname.`;

    for (const { guest, repeat } of repeats) {
      guest.skillRating ??= repeat.skillRating;
      guest.contact ||= repeat.contact;
    }
    return `${message}.`;
  }
}
