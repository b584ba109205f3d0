import { describe, expect, it } from 'vitest';

import { compareSequences } from '@/domain/scoring/compareSequences';
import { reconcileSequences } from '@/domain/scoring/reconcileSequences';
import { getScoringView } from '@/domain/scoring/scoringView';
import type { Sequence } from '@/domain/scoring/sequence';
import { buildGames, buildMatch } from '@/test/fixtures/matchDocuments';
import { buildFormat, buildSequence } from '@/test/fixtures/scoringDocuments';

const match = buildMatch({ bestOf: 3 });

function createSequence(id: string, entries: string, takenOver: string[] = []) {
  return buildSequence({ id, entries, takenOver });
}

function getStandingIds(...sequences: Sequence[]) {
  return reconcileSequences(sequences, match).map(({ id }) => id);
}

describe('reconcileSequences', () => {
  it('retires a sequence that was taken over, even if the taker undoes its points', () => {
    const ids = getStandingIds(createSequence('x', 'AAA'), createSequence('y', 'AAAuuB', ['x:3']));
    expect(ids).toEqual(['y']);
  });

  it('revives a sequence that grew after it was taken over', () => {
    const ids = getStandingIds(createSequence('x', 'AAAA'), createSequence('y', 'AAAsB', ['x:3']));
    expect(ids).toEqual(['y', 'x']);
  });

  it('keeps the longer of two with the same score', () => {
    expect(getStandingIds(createSequence('x', 'AB'), createSequence('y', 'AsB'))).toEqual(['y']);
  });

  it('keeps the lower id of two with the same score and length', () => {
    expect(getStandingIds(createSequence('y', 'AB'), createSequence('x', 'BA'))).toEqual(['x']);
  });

  it('lets a sequence yield to one that passed through its score and went further', () => {
    const ids = getStandingIds(createSequence('x', 'AsBss'), createSequence('y', 'ABAA'));
    expect(ids).toEqual(['y']);
  });

  it('keeps both when each passed through the score of the other', () => {
    const ids = getStandingIds(createSequence('x', 'TAAu'), createSequence('y', 'AA'));
    expect(ids).toEqual(['x', 'y']);
  });

  it('keeps both when only an earlier game differs', () => {
    const game = 'A'.repeat(11);
    const ids = getStandingIds(createSequence('x', `B${game}eA`), createSequence('y', `${game}eA`));
    expect(ids).toEqual(['x', 'y']);
  });

  it('keeps all of a cycle in which each yields to the next', () => {
    const ids = getStandingIds(
      createSequence('x', 'TBBuuAA'),
      createSequence('y', 'VABuuBB'),
      createSequence('z', 'wAAuuAB'),
    );
    expect(ids).toEqual(['x', 'y', 'z']);
  });

  it('ignores the sequences of a voided attempt', () => {
    expect(reconcileSequences([createSequence('x', 'AA')], { ...match, attempt: 2 })).toEqual([]);
  });
});

describe('compareSequences', () => {
  it('parts at the first differing score, whatever the serves and undone points', () => {
    const sequences = [createSequence('x', 'AsBssAA'), createSequence('y', 'AAuBB')];
    expect(compareSequences(sequences, buildFormat())).toMatchObject({
      sharedScore: buildGames([1, 1]),
      branches: [
        { games: buildGames([3, 1]), laterScores: [buildGames([2, 1]), buildGames([3, 1])] },
        { games: buildGames([1, 2]), laterScores: [buildGames([1, 2])] },
      ],
    });
  });
});

describe('getScoringView', () => {
  it('prefers the unsent entries of this device to the copy on the server', () => {
    const view = getScoringView(match, [createSequence('x', 'A')], [createSequence('x', 'AAB')]);
    expect(view).toMatchObject({ entries: 'AAB', scorer: 'this_device' });
  });

  it('follows the device that took over', () => {
    const taker = createSequence('y', 'AB', ['x:1']);
    const view = getScoringView(match, [taker], [createSequence('x', 'A')]);
    expect(view).toMatchObject({ entries: 'AB', scorer: 'other_device' });
  });

  it('stays on the sequence of this device during a conflict', () => {
    const view = getScoringView(match, [createSequence('y', 'BBB')], [createSequence('x', 'A')]);
    expect(view).toMatchObject({ entries: 'A', scorer: 'this_device' });
  });

  it('falls back on the live score of the match when no sequence is known', () => {
    const liveMatch = buildMatch({ status: 'live', gameScores: buildGames([2, 1]) });
    const view = getScoringView(liveMatch, [], []);
    expect(view).toMatchObject({ entries: 'AAB', scorer: 'other_device' });
  });
});
