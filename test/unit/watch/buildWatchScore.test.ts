import { expect, test } from 'vitest';

import { foldEntries } from '@/domain/scoring/foldEntries';
import { getScoringFormat } from '@/domain/scoring/scoreState';
import { getScoringView } from '@/domain/scoring/scoringView';
import { buildWatchScore } from '@/domain/watch/buildWatchScore';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { buildSequence } from '@/test/fixtures/scoringDocuments';

const WON_GAME = 'A'.repeat(11);

function buildScore(entries: string, { userId = 'a1', isOwnDevice = true } = {}) {
  const match = buildMatch({ bestOf: 3 });
  const sequences = entries === '' ? [] : [buildSequence({ entries })];
  const view = getScoringView(match, sequences, isOwnDevice ? sequences : []);
  const state = foldEntries(view.entries, getScoringFormat(match));
  return buildWatchScore({ match, view, state }, userId);
}

test('an unstarted match can be scored but not undone', () => {
  expect(buildScore('')).toMatchObject({
    headline: '0 – 0 – 2',
    isInPlay: false,
    canScore: true,
    canUndo: false,
  });
});

test('"us" is the side of the wearer', () => {
  expect(buildScore('AA', { userId: 'b2' })).toMatchObject({
    us: { side: 'B', points: 0, isServing: false },
    them: { side: 'A', points: 2, isServing: true },
  });
});

test('game point replaces the description of the serve', () => {
  expect(buildScore('A'.repeat(10)).detail).toBe('Game point');
});

test('scoring continues after a won game', () => {
  expect(buildScore(WON_GAME, { userId: 'b1' })).toMatchObject({
    headline: 'They won game 1',
    detail: 'Next rally starts game 2',
    canScore: true,
  });
});

test('nobody is serving once a game is won', () => {
  expect(buildScore(WON_GAME)).toMatchObject({
    us: { isServing: false },
    them: { isServing: false },
  });
});

test('a won match allows only undo', () => {
  expect(buildScore(`${WON_GAME}e${WON_GAME}`)).toMatchObject({
    headline: 'You won',
    canScore: false,
    canUndo: true,
  });
});

test('another device that keeps score is named', () => {
  expect(buildScore('A', { userId: 'b1', isOwnDevice: false })).toMatchObject({
    isScoredElsewhere: true,
    detail: 'Player a1’s phone is scoring',
  });
});
