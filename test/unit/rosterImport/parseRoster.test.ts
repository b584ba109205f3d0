import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { LIMITS } from '@/domain/core/limits';
import { parseRoster } from '@/domain/rosterImport/parseRoster';

function listGuests(text: string) {
  return parseRoster(text, 'singles').rows.flatMap(({ guests }) => guests);
}

const DANA = { name: 'Dana Reyes', skillRating: 3.5, contact: '' };
const SAM = { name: 'Sam Okafor', skillRating: 4, contact: '' };

const EQUIVALENT_LISTS = {
  'with commas': 'Name,Rating\nDana Reyes,3.5\nSam Okafor,4.0',
  'copied from a spreadsheet': 'Name\tRating\r\nDana Reyes\t3.5\r\nSam Okafor\t4\r\n',
  'with semicolons and decimal commas': 'Name;Rating\nDana Reyes;3,5\nSam Okafor;4,0',
  'with a byte order mark and a separator line':
    '\uFEFFsep=;\nName;Rating\nDana Reyes;3,5\nSam Okafor;4',
  'with other headings in another order':
    'SKILL LEVEL,Phone,player_name\n3.50,555,Dana Reyes\n4+,556,Sam Okafor',
  'with first and last names apart': 'Surname,First Name,DUPR\nReyes,Dana,3.5\nOkafor,Sam,4',
  'with a name beside a surname': 'Name,Surname,Level\nDana,Reyes,3.5\nSam Okafor,Okafor,4',
  'with last names first': 'Name,Rating\n"Reyes, Dana",3.5\n"Okafor, Sam",4',
  'with a title and empty rows':
    'Players\nSpring, 2027\n\n,Name,Rating\n,,\n,Dana Reyes,3.5\n\n,Sam Okafor,4',
  'with a repeated header': 'Name,Rating\nDana Reyes,3.5\nName,Rating\nSam Okafor,4',
  'with stray spaces': ' Name , Rating \n Dana\u00a0 Reyes\u200B , 3.5\nSam Okafor ,4 ',
  'with terminal colors':
    '\x1B[1;4mName,Rating\x1B[0m\n\x1B[1;31m"Reyes, Dana"\x1B[0m,3.5\nSam \x1B[32mOka\x1B[mfor,4',
  'with other number formats': 'Name,Rating\nDana Reyes,３．５\nSam Okafor,4.0E+00',
  'without a header': 'Dana Reyes,3.5\nSam Okafor,4',
  'typed as a numbered list': '1. Dana Reyes (3,5)\n2) Sam Okafor - 4.0',
};

test.each(Object.entries(EQUIVALENT_LISTS))('a list %s gives the same players', (_, text) => {
  expect(listGuests(text)).toEqual([DANA, SAM]);
});

test.each([
  'Name,Rating,Partner,Partner rating\nDana Reyes,3.5,Sam Okafor,4',
  'Name,Rating,Partner’s name,Rating\nDana Reyes,3.5,Sam Okafor,4',
  'Player 1,Player #2,Rating 1,Rating 2\nDana Reyes,Sam Okafor,3.5,4',
  'P1 first,P1 last,P1 DUPR,P2 first,P2 last,P2 DUPR\nDana,Reyes,3.5,Sam,Okafor,4',
  'Dana Reyes 3.5 & Sam Okafor 4.0',
  'Dana Reyes (3.5) / Sam Okafor (4)',
])('doubles partners are read from %j', (text) => {
  expect(parseRoster(text, 'doubles').rows.map(({ guests }) => guests)).toEqual([[DANA, SAM]]);
});

test('a placeholder is not a partner', () => {
  const { rows } = parseRoster('Name,Rating,Partner\nDana Reyes,3.5,TBD', 'doubles');
  expect(rows[0].guests).toEqual([DANA]);
});

test.each([
  ['Name\nReyes, Dana', 'Dana Reyes'],
  ['Name\nWalter Smith, Jr.', 'Walter Smith Jr.'],
  ['First,Last\nLi,Na', 'Li Na'],
  ['Name\n王芳', '王芳'],
])('%j names %s', (text, name) => {
  expect(listGuests(text)).toMatchObject([{ name }]);
});

test.each([
  ['Name,Email\nDana,Dana@Example.com', 'dana@example.com'],
  ['Name,Email,Username\nDana,dana@example.com,@Dana.R', 'dana.r'],
  ['Dana Reyes <dana+league@example.com>', 'dana+league@example.com'],
  ['Dana Reyes @dana', 'dana'],
])('%j invites %s', (text, contact) => {
  expect(listGuests(text)).toMatchObject([{ contact }]);
});

test.each([
  ['Dana,3.742,', { skillRating: 3.5 }, 'rounded to 3.5'],
  ['Dana,good,', { skillRating: null }, '“good” isn’t a rating'],
  ['Dana,35,', { skillRating: null }, '“35” isn’t a rating'],
  ['Dana,,dana at home', { contact: '' }, 'isn’t an e-mail address'],
])('the row %j is accepted with a warning', (row, guest, warning) => {
  expect(parseRoster(`Name,Rating,Email\n${row}`, 'singles').rows).toMatchObject([
    { guests: [guest], messages: [expect.stringContaining(warning)] },
  ]);
});

test.each([
  ['Name,Rating\n\n,3.5', 3, 'A name is missing'],
  ['Name,Rating,Notes\nDana,3,5,', 2, 'more values than there are headings'],
  ['Name\nBob & Sue', 2, 'more than one player'],
  ['Name\nDana Reyes, Sam Okafor', 2, 'may be more than a name'],
  ['Name\n"Dana Reyes\nSam Okafor"', 2, 'more than one line'],
  ['Name\nTotal players', 2, 'doesn’t look like a name'],
  ['Name\nJos\uFFFD', 2, 'CSV UTF-8'],
  [`Name\n${'x'.repeat(61)}`, 2, 'longer than 60'],
  ['Reyes,Dana', 1, 'Add a first row of headings'],
])('%j leaves out row %i and says why', (text, rowNumber, cause) => {
  expect(parseRoster(text, 'singles').rows).toMatchObject([
    { rowNumber, guests: [], messages: [expect.stringContaining(cause)] },
  ]);
});

test('unused titles and columns are reported', () => {
  expect(parseRoster('Spring\nName,Phone,Partner\nDana,555,Sam', 'shuffle')).toMatchObject({
    ignoredTitles: ['Spring'],
    ignoredHeadings: ['Phone', 'Partner'],
  });
});

test.each([
  ['at least one player', ' \n,,\n'],
  ['Row 2 has a stray quotation mark', 'Name,Rating\n"Dana,3.5\nSam,4'],
  ['Row 1 has no heading for the names', 'Who,Rating\nDana,3.5'],
  ['Save it as “CSV UTF-8”', 'PK\u0003\u0004\0\0'],
  ['more than 1,000 rows', 'Dana\n'.repeat(LIMITS.importRows + 1)],
  ['more than 1 MB', 'é'.repeat(LIMITS.importBytes / 2 + 1)],
])('a whole list is refused with "%s"', (message, text) => {
  expect(() => parseRoster(text, 'singles')).toThrow(message);
});

test('exactly the row limit is accepted', () => {
  expect(listGuests(`Name\n${'Dana\n'.repeat(LIMITS.importRows)}`)).toHaveLength(LIMITS.importRows);
});

test('the delimiter, line ending, quoting and column order never change the players', () => {
  const guestArbitrary = fc.record({
    name: fc.stringMatching(/^[A-ZÉ][a-zñ]{2,8} O’[A-Z][a-z]{2,8}$/),
    skillRating: fc.constantFrom(null, 2, 3.5, 5.5),
    contact: fc.constantFrom('', 'pat@example.com'),
  });
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    columns: fc.shuffledSubarray(['Name', 'Rating', 'Email'], { minLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(guestArbitrary, { minLength: 1 }), formatArbitrary, (guests, format) => {
      const records = guests.map(({ name, skillRating, contact }) => ({
        Name: name,
        Rating: skillRating?.toFixed(1).replace('.', ','),
        Email: contact,
      }));
      expect(listGuests(Papa.unparse(records, format))).toEqual(guests);
    }),
  );
});
