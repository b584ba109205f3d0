import fc from 'fast-check';
import attempt from 'lodash/attempt';
import range from 'lodash/range';
import { expect, test } from 'vitest';

import { CommandError } from '@/domain/core/CommandError';
import { guestCommands } from '@/domain/guests/commands';
import { dropUnknownUsernames, planImport, toGuestTeam } from '@/domain/rosterImport/planImport';
import { buildLeagueScope, EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildIrregularRoster } from '@/test/fixtures/irregularRoster';
import { buildPlayer, buildRoster } from '@/test/fixtures/rosterDocuments';
import { createRosterCsv } from '@/utils/export/competitionCsv';

function buildContext(settings = {}) {
  return { ...buildLeagueScope(settings), now: EVENT_CREATED_AT };
}

const SINGLES = buildContext();
const DOUBLES = buildContext({ teamFormat: 'doubles' });

function planList(text: string, context = SINGLES, existingTeams = []) {
  return planImport(text, buildRoster(context, existingTeams), context);
}

test('the irregular sign-up sheet gives 36 players and names its four bad rows', () => {
  const plan = planList(buildIrregularRoster({ username: 'dana', email: 'sam@example.com' }));
  expect(plan.teams).toHaveLength(36);
  expect(plan.skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([41, 42, 43, 44]);
});

test('a repeated name is left out, whatever its case and accents', () => {
  expect(planList('José Núñez\nJOSE NUNEZ').skippedRows).toMatchObject([
    { rowNumber: 2, messages: ['José Núñez is already in row 1.'] },
  ]);
});

test('a namesake with another address is told how to differ', () => {
  const { skippedRows } = planList('Pat Lee a@example.com\nPat Lee b@example.com');
  expect(skippedRows[0].messages[0]).toContain('add an initial or a nickname');
});

test.each(['dana reyes', 'D. Reyes @dana'])('%j is recognized as a member', (text) => {
  const members = [buildPlayer('dana', { displayName: 'Dana Reyes' })];
  const { skippedRows } = planList(text, SINGLES, [{ id: 'team', members }]);
  expect(skippedRows[0].messages[0]).toContain('already on the roster');
});

test('partners who list each other are one team with both ratings', () => {
  const { teams } = planList('Name,Rating,Partner\nDana,3.5,Sam\nSam,4,Dana', DOUBLES);
  expect(teams).toMatchObject([{ guests: [{ skillRating: 3.5 }, { skillRating: 4 }] }]);
});

test('a second partner for one player is left out', () => {
  const { skippedRows } = planList('Dana & Sam\nLee & Sam', DOUBLES);
  expect(skippedRows[0].messages).toEqual(['Sam is already in row 1, without this partner.']);
});

test('rows with one team name form one team', () => {
  const { teams } = planList('Team,Name\nLob City,Dana\n,Lee\nlob city,Sam', DOUBLES);
  expect(teams).toMatchObject([
    { teamName: 'Lob City', guests: [{ name: 'Dana' }, { name: 'Sam' }], status: 'confirmed' },
    { guests: [{ name: 'Lee' }], status: 'forming' },
  ]);
});

test('players beyond the capacity are planned for the waitlist', () => {
  const { teams } = planList('Ana\nBen\nCy', buildContext({ capacity: 2 }));
  expect(teams.map(({ status }) => status)).toEqual(['confirmed', 'confirmed', 'waitlist']);
});

test('more entries than a roster holds are refused', () => {
  const text = range(513)
    .map((index) => `Pat No${index}`)
    .join('\n');
  expect(() => planList(text)).toThrow('have room for 512');
});

test('an unknown username keeps the guest and drops the invite', () => {
  const { teams } = dropUnknownUsernames(planList('Dana @dana\nSam @sam'), ['sam']);
  expect(teams).toMatchObject([
    { guests: [{ contact: 'dana' }], messages: [] },
    { guests: [{ contact: '' }], messages: [expect.stringContaining('@sam')] },
  ]);
});

test('an exported roster imports as the same teams', () => {
  const roster = buildRoster(DOUBLES, [
    { id: 'a', name: 'Lob, "City"', members: [buildPlayer('dana'), buildPlayer('sam')] },
    { id: 'b', members: [buildPlayer('lee'), buildPlayer('ana')] },
  ]);
  const toGuests = (...names: string[]) =>
    names.map((name) => ({ name, skillRating: 3.5, contact: name }));
  expect(planList(createRosterCsv(roster), DOUBLES).teams.map(toGuestTeam)).toEqual([
    { name: 'Lob, "City"', guests: toGuests('dana', 'sam') },
    { name: '', guests: toGuests('lee', 'ana') },
  ]);
});

test('any text is either refused or planned as input that the server accepts', () => {
  const unit = fc.oneof(
    fc.constantFrom(
      'Name',
      'Partner',
      'Team',
      'Rating',
      'Dana',
      'Sam',
      '3,5',
      '@',
      ' & ',
      ',',
      ';',
      '"',
      '\n',
      '\t',
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40 }), (text) => {
      const plan = attempt(() => planList(text, DOUBLES));
      if (plan instanceof Error) {
        expect(plan).toBeInstanceOf(CommandError);
        return;
      }
      const input = { competitionId: 'season-1', teams: plan.teams.map(toGuestTeam) };
      expect(guestCommands.importRoster.input.safeParse(input).success).toBe(plan.teams.length > 0);
    }),
    { numRuns: 1000 },
  );
});
