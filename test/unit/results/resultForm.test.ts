import { expect, test } from 'vitest';

import type { MatchResult } from '@/domain/results/matchResult';
import {
  createDisputeFormSchema,
  createResultFormSchema,
  getRejectedGameIndex,
  getResultFormValues,
  type ResultFormValues,
} from '@/domain/results/resultForm';
import { buildGames } from '@/test/fixtures/matchDocuments';

const RULES = { bestOf: 3, pointsToWin: 11, winBy: 2 };
const schema = createResultFormSchema(RULES);
const blankValues = getResultFormValues({ games: [], concession: null }, RULES);

test.each<[string, MatchResult]>([
  ['a win in two games', { games: buildGames([11, 0], [11, 9]), concession: null }],
  ['a forfeit', { games: [], concession: { kind: 'forfeit', side: 'B' } }],
  ['a double forfeit', { games: [], concession: { kind: 'double_forfeit' } }],
])('%s survives a round trip through the form', (_, result) => {
  expect(schema.parse(getResultFormValues(result, RULES)).result).toEqual(result);
});

test.each<[string, string, Partial<ResultFormValues>]>([
  ['games', 'There is no score yet.', {}],
  ['games', 'Enter both scores for each game played.', { games: [{ A: '11', B: '' }] }],
  ['concedingSide', 'Choose a side.', { ending: 'forfeit' }],
  ['concedingSide', 'Choose a side.', { ending: 'retirement', concedingSide: 'both' }],
])('rejects %s with "%s"', (field, message, values) => {
  expect(schema.safeParse({ ...blankValues, ...values }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test.each([
  ['an unfinished game', ['11-5', '10-11', '11-3'], 1],
  ['a game with one score', ['11-10', '5-11', '11-'], 2],
  ['a game after the deciding one', ['11-5', '11-5', '11-5'], 2],
  ['a missing game', ['11-5', '-', '-'], 1],
  ['the first game of a blank form', ['-', '-', '-'], 0],
])('the error refers to %s', (_, scores, expectedIndex) => {
  const games = scores.map((score) => score.split('-')).map(([A, B]) => ({ A, B }));
  expect(getRejectedGameIndex(games, RULES)).toBe(expectedIndex);
});

test('a dispute may leave the score blank', () => {
  expect(createDisputeFormSchema(RULES).parse({ ...blankValues, note: ' Not us. ' })).toEqual({
    result: null,
    note: 'Not us.',
  });
});
