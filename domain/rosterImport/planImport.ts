import partition from 'lodash/partition';
import uniqueId from 'lodash/uniqueId';

import { getItem } from '@/domain/engine/getItem';
import { formatCount } from '@/domain/format/text';
import { addGuestTeams, assignGuestIds, listMembers } from '@/domain/guests/addGuests';
import type { NewGuest, NewGuestTeam } from '@/domain/guests/commands';
import { isUsernameContact } from '@/domain/guests/contact';
import { MAX_ROSTER_TEAM_COUNT } from '@/domain/roster/addTeam';
import type { Roster } from '@/domain/roster/roster';
import type { RosterContext } from '@/domain/roster/rosterUpdate';
import { settleRoster } from '@/domain/roster/settleRoster';
import { generateTeamName, type TeamStatus } from '@/domain/roster/team';

import { groupTeams } from './groupTeams';
import { isSkipped, type ImportRow } from './importRow';
import { parseRoster, type ParsedRoster } from './parseRoster';
import { refuseList } from './readTable';

export interface PlannedTeam extends ImportRow {
  /** The status that the team gets if the roster does not change before the import. */
  status: TeamStatus;
}

export interface ImportPlan extends Omit<ParsedRoster, 'rows'> {
  teams: PlannedTeam[];
  skippedRows: ImportRow[];
}

/** Computes what importing `text` would do. Throws a `CommandError` if it cannot be imported. */
export function planImport(text: string, roster: Roster, context: RosterContext): ImportPlan {
  const { rows, ...ignoredText } = parseRoster(text, context.competition.teamFormat);
  const [skippedRows, teamRows] = partition(groupTeams(rows, listMembers(roster)), isSkipped);
  const freeEntryCount = MAX_ROSTER_TEAM_COUNT - roster.teams.length;
  if (teamRows.length > freeEntryCount) {
    refuseList(
      `That’s ${formatCount(teamRows.length, 'entry', 'entries')}, but the roster and its waitlist have room for ${freeEntryCount}.`,
    );
  }

  const guestTeams = teamRows.map((row) => assignGuestIds(toGuestTeam(row), uniqueId));
  const settledRoster = settleRoster(addGuestTeams(roster, context, guestTeams), context);
  const teams = teamRows.map((row, index) => ({
    ...row,
    status: getItem(settledRoster.teams, roster.teams.length + index).status,
  }));
  return { ...ignoredText, teams, skippedRows };
}

/** A team name that equals the generated one, as in an exported roster, stays generated. */
export function toGuestTeam(row: ImportRow): NewGuestTeam {
  return { name: row.teamName === getGeneratedName(row) ? '' : row.teamName, guests: row.guests };
}

export function getGeneratedName({ guests }: ImportRow): string {
  return generateTeamName(guests.map(({ name }) => ({ displayName: name })));
}

export function listPlannedGuests(plan: ImportPlan): NewGuest[] {
  return plan.teams.flatMap(({ guests }) => guests);
}

export function listUsernames(plan: ImportPlan): string[] {
  return listPlannedGuests(plan)
    .map(({ contact }) => contact)
    .filter(isUsernameContact);
}

/** Keeps the guests whose username has no account, with a warning and without an invite. */
export function dropUnknownUsernames(plan: ImportPlan, unknownUsernames: string[]): ImportPlan {
  const isUnknown = ({ contact }: NewGuest) => unknownUsernames.includes(contact);
  const teams = plan.teams.map((team) => ({
    ...team,
    guests: team.guests.map((guest) => (isUnknown(guest) ? { ...guest, contact: '' } : guest)),
    messages: [
      ...team.messages,
      ...team.guests
        .filter(isUnknown)
        .map(({ contact }) => `Nobody has the username @${contact}, so no invite is sent.`),
    ],
  }));
  return { ...plan, teams };
}
