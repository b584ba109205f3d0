import deburr from 'lodash/deburr';
import findKey from 'lodash/findKey';

const HEADINGS_BY_FIELD = {
  name: ['name', 'names', 'fullname', 'displayname', 'firstandlastname'],
  firstName: ['first', 'firstname', 'fname', 'givenname', 'forename'],
  lastName: ['last', 'lastname', 'lname', 'surname', 'familyname'],
  rating: [
    'rating',
    'skill',
    'level',
    'skilllevel',
    'skillrating',
    'selfrating',
    'dupr',
    'duprrating',
    'utpr',
  ],
  email: ['email', 'emailaddress', 'mail'],
  username: ['username', 'handle'],
  team: ['team', 'teams', 'teamname'],
};

export type Field = keyof typeof HEADINGS_BY_FIELD;

export interface Column {
  field: Field;
  /** 0 for the row's first player, 1 for the partner. */
  playerIndex: number;
}

const MAX_HEADING_LENGTH = 60;

/** Splits a normalized heading such as "player2email" into subject, number, field and number. */
const HEADING_PATTERN =
  /^(?:your|member|dinkwell)?(?:(player|participant|attendee|partner|teammate|p(?=\d))(?:s$)?)?([1-6])?([a-z]*)([1-6])?$/;

function parseHeading(heading: string): Column | null {
  if (heading.length > MAX_HEADING_LENGTH) return null;
  const normalizedHeading = deburr(heading)
    .toLowerCase()
    .replace(/\(.*\)|['’]s\b|#(?=\s*\d)|[^a-z\d#]/g, '');
  const match = HEADING_PATTERN.exec(normalizedHeading);
  if (!match) return null;

  const [, subject, leadingNumber, fieldHeading = '', trailingNumber] = match;
  const field =
    subject && fieldHeading === ''
      ? 'name'
      : (findKey(HEADINGS_BY_FIELD, (headings) => headings.includes(fieldHeading)) as
          Field | undefined);
  if (!field) return null;
  const defaultNumber = subject === 'partner' || subject === 'teammate' ? 2 : 1;
  return { field, playerIndex: Number(leadingNumber ?? trailingNumber ?? defaultNumber) - 1 };
}

function isNameColumn(column: Column | null): boolean {
  return column !== null && ['name', 'firstName', 'lastName'].includes(column.field);
}

/** Maps each heading to its column, or to null if the import does not use it. */
export function parseColumns(headings: string[]): (Column | null)[] {
  const columns: (Column | null)[] = [];
  const hasColumn = (field: Field, playerIndex: number) =>
    columns.some((column) => column?.field === field && column.playerIndex === playerIndex);

  for (const column of headings.map(parseHeading)) {
    if (!column || !hasColumn(column.field, column.playerIndex)) {
      columns.push(column);
      continue;
    }
    // In "Name, Rating, Partner, Rating", the repeated heading describes the partner.
    const followsPartner = columns.some((previous) => previous?.playerIndex === 1);
    const isPartnerColumn = followsPartner && !hasColumn(column.field, 1);
    columns.push(isPartnerColumn ? { ...column, playerIndex: 1 } : null);
  }
  if (columns.some(isNameColumn)) return columns;
  // Without a name column, a team column holds the players, as in "Dana & Sam".
  return columns.map((column) =>
    column?.field === 'team' ? { ...column, field: 'name' } : column,
  );
}

export function countKnownHeadings(cells: string[]): number {
  return cells.filter((cell) => parseHeading(cell) !== null).length;
}

export function hasNameColumn(columns: (Column | null)[]): boolean {
  return columns.some(isNameColumn);
}
