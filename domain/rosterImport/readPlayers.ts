import range from 'lodash/range';

import { LIMITS } from '@/domain/core/limits';
import { isEmailContact } from '@/domain/guests/contact';

import type { Column, Field } from './columns';
import { quoteValue, RowError, type RawPlayer } from './importRow';

export interface RawTeam {
  name: string;
  players: RawPlayer[];
}

const EMPTY_PLAYER: RawPlayer = { name: '', rating: '', email: '', username: '' };

const PLACEHOLDER_PATTERN =
  /^(?:[-–—?.]+|#?n\/a|nr|null|nan|none|tb[ad]|unrated|unknown|(?:needs?|no) (?:a )?partner)$/i;
const PARTNER_SEPARATOR = / ?[&/] ?| \+ | and /i;
const LIST_MARKER = /^(?:\d+(?:[.)](?!\d)|[ \t,;|])|[-–*•])/;

/** Reads a row under a header. */
export function readColumns(cells: string[], columns: (Column | null)[]): RawTeam {
  assertCellsAligned(cells, columns);
  function getCell(field: Field, playerIndex: number): string {
    const columnIndex = columns.findIndex(
      (column) => column?.field === field && column.playerIndex === playerIndex,
    );
    const cell = cells[columnIndex] ?? '';
    // "Na" is a name, so only the upper-case form is a placeholder.
    return PLACEHOLDER_PATTERN.test(cell) || cell === 'NA' ? '' : cell;
  }

  const players = range(LIMITS.rotatingTeamSize).flatMap((index) => {
    const names = joinName(
      getCell('name', index),
      getCell('firstName', index),
      getCell('lastName', index),
    );
    if (names === '' && index > 0) return [];
    const [name = '', ...partnerNames] = names.split(PARTNER_SEPARATOR);
    const rating = getCell('rating', index);
    return [
      { name, rating, email: getCell('email', index), username: getCell('username', index) },
      ...partnerNames.map((partnerName) => ({ ...EMPTY_PLAYER, name: partnerName, rating })),
    ];
  });
  return { name: getCell('team', 0), players };
}

/** Beside a "Surname" column, a "Name" column may hold either the first name or the full name. */
function joinName(name: string, firstName: string, lastName: string): string {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  const givenName = name || firstName;
  return givenName.includes(` ${lastName}`) ? givenName : `${givenName} ${lastName}`.trim();
}

/** An unquoted delimiter, as in the rating 3,5, shifts the later cells to the wrong columns. */
function assertCellsAligned(cells: string[], columns: (Column | null)[]): void {
  if (cells.length <= columns.length) return;
  const hasSplitRating = columns.some(
    (column, index) =>
      column?.field === 'rating' && /^\d,\d+$/.test(cells.slice(index, index + 2).join()),
  );
  if (hasSplitRating || cells.slice(columns.length).some((cell) => cell !== '')) {
    throw new RowError(
      'It has more values than there are headings. Put quotation marks around a value with a comma.',
    );
  }
}

/** Reads a line of a list without a header, such as "1. Dana Reyes (3.5) & Sam Okafor @sam". */
export function readLine(line: string): RawTeam {
  const parts = line
    .replace(LIST_MARKER, '')
    .replace(/\b(\d),(\d{1,3})(?![\d.-])/g, '$1.$2')
    .split(PARTNER_SEPARATOR);
  return { name: '', players: parts.map(readLinePart) };
}

function readLinePart(text: string): RawPlayer {
  const player = { ...EMPTY_PLAYER };
  for (const cell of text.split(/[\t;|,]/)) {
    const nameWords: string[] = [];
    for (const word of cell.split(' ').filter((candidate) => /[\p{L}\d]/u.test(candidate))) {
      const value = word.replace(/^[(<[]|[)>\]]$/g, '');
      if (isEmailContact(value)) player.email = value;
      else if (value.startsWith('@')) player.username = value;
      else if (/^\d(\.\d+)?\+?$/.test(value)) player.rating ||= value;
      else if (/\p{L}/u.test(value)) nameWords.push(word);
    }
    if (nameWords.length === 0) continue;
    if (player.name !== '') {
      throw new RowError(
        `We can’t tell what ${quoteValue(nameWords.join(' '))} is. Add a first row of headings, such as “Last name, First name” or “Name, Partner”.`,
      );
    }
    player.name = nameWords.join(' ');
  }
  return player;
}
