import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  copyPlayerToMatch,
  copyPlayerToResultRecord,
  copyPlayerToTeam,
  createDeletedPlayer,
} from '@/domain/account/playerCopies';
import { setName } from '@/domain/roster/team';
import { applyRoster, createResultRecord } from '@/domain/standings/resultRecord';
import { buildLeagueScope } from '@/test/fixtures/eventDocuments';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { buildPlayer, buildTeam } from '@/test/fixtures/rosterDocuments';

const dana = buildPlayer('a1', { displayName: 'Dana Reyes' });
const sam = buildPlayer('a2', { displayName: 'Sam Okafor' });
const deletedDana = createDeletedPlayer(dana.id);
const team = buildTeam('team-a', [dana, sam]);

const buildRecord = (recordedTeam) =>
  applyRoster(createResultRecord(buildLeagueScope().competition), [recordedTeam]);

test('a generated team name follows the player', () => {
  expect(copyPlayerToTeam(team, deletedDana).name).toBe('Deleted player & Sam');
});

test('a typed team name stays', () => {
  const namedTeam = setName(team, 'Lob City');
  expect(copyPlayerToTeam(namedTeam, deletedDana).name).toBe('Lob City');
  expect(copyPlayerToResultRecord(buildRecord(namedTeam), deletedDana).teams[0].name).toBe(
    'Lob City',
  );
});

test.each([
  ['a rename keeps every note', dana, ['Mine', 'Theirs']],
  ['a deletion clears only the notes of that player', deletedDana, ['', 'Theirs']],
])('%s', (_title, player, expectedNotes) => {
  const resultLog = [
    { actorId: dana.id, note: 'Mine' },
    { actorId: 'b1', note: 'Theirs' },
  ];
  const match = copyPlayerToMatch(buildMatch({ resultLog }), player);
  expect(match.resultLog.map(({ note }) => note)).toEqual(expectedNotes);
});

test('after any renames, the result record equals one built from the renamed team', () => {
  const renameArbitrary = fc.record({
    id: fc.constantFrom(dana.id, sam.id, 'stranger'),
    displayName: fc.lorem({ maxCount: 3 }),
  });
  fc.assert(
    fc.property(fc.array(renameArbitrary), (renames) => {
      const players = renames.map((rename) => buildPlayer(rename.id, rename));
      expect(players.reduce(copyPlayerToResultRecord, buildRecord(team))).toEqual(
        buildRecord(players.reduce(copyPlayerToTeam, team)),
      );
    }),
  );
});
