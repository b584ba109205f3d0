import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkResult } from '@/domain/scoring/checkResult';
import { findMilestone } from '@/domain/scoring/courtSituation';
import { createIncrementalFold } from '@/domain/scoring/createIncrementalFold';
import { getEntriesForScore, getRallyEntries } from '@/domain/scoring/deriveEntries';
import { ENTRY } from '@/domain/scoring/entries';
import { applyEntry, foldEntries } from '@/domain/scoring/foldEntries';
import { reconcileSequences } from '@/domain/scoring/reconcileSequences';
import { getGames } from '@/domain/scoring/scoreState';
import { listTakenOver } from '@/domain/scoring/sequence';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { buildFormat, buildSequence } from '@/test/fixtures/scoringDocuments';

const formats = fc
  .record({
    bestOf: fc.constantFrom(1, 3),
    pointsToWin: fc.constantFrom(11, 15, 21),
    scoringSystem: fc.constantFrom('side_out', 'rally'),
    isDoubles: fc.boolean(),
  })
  .map(buildFormat);
const singleEntries = fc.constantFrom(...Object.values(ENTRY));
const entryStrings = fc.string({
  unit: fc.oneof(singleEntries, fc.constantFrom('A', 'B')),
  maxLength: 150,
  size: 'max',
});

/** States reached by rallies alone, with no corrections. */
const playedStates = fc
  .tuple(formats, fc.array(fc.constantFrom('A', 'B'), { maxLength: 250, size: 'max' }))
  .map(([format, rallyWinners]) => {
    let state = foldEntries('', format);
    for (const winner of rallyWinners) {
      for (const entry of getRallyEntries(state, winner, format)) {
        state = applyEntry(state, entry, format);
      }
    }
    return { state, format };
  });

const sequenceSets = fc
  .array(fc.string({ unit: fc.constantFrom(...'AABBabsu'), maxLength: 8 }), {
    minLength: 1,
    maxLength: 4,
  })
  .map((list) => list.map((entries, index) => buildSequence({ id: `sequence-${index}`, entries })));

describe('the incremental fold', () => {
  it('equals the full fold after entries are appended', () => {
    fc.assert(
      fc.property(formats, entryStrings, entryStrings, (format, prefix, suffix) => {
        const foldIncrementally = createIncrementalFold();
        foldIncrementally(prefix, format);
        const entries = prefix + suffix;
        expect(foldIncrementally(entries, format)).toEqual(foldEntries(entries, format));
      }),
    );
  });

  it('equals the full fold after the entries are replaced', () => {
    fc.assert(
      fc.property(formats, entryStrings, entryStrings, (format, oldEntries, entries) => {
        const foldIncrementally = createIncrementalFold();
        foldIncrementally(oldEntries, format);
        expect(foldIncrementally(entries, format)).toEqual(foldEntries(entries, format));
      }),
    );
  });

  it('equals the full fold after the format changes', () => {
    fc.assert(
      fc.property(formats, formats, entryStrings, (oldFormat, format, entries) => {
        const foldIncrementally = createIncrementalFold();
        foldIncrementally(entries, oldFormat);
        expect(foldIncrementally(entries, format)).toEqual(foldEntries(entries, format));
      }),
    );
  });
});

describe('the fold', () => {
  it('reverts any action with Undo', () => {
    fc.assert(
      fc.property(formats, entryStrings, singleEntries, (format, entries, entry) => {
        const state = foldEntries(entries, format);
        fc.pre(entry !== ENTRY.undo && applyEntry(state, entry, format) !== state);
        expect(foldEntries(entries + entry + ENTRY.undo, format)).toEqual(state);
      }),
    );
  });

  it('yields no negative score and no extra game for any entries', () => {
    fc.assert(
      fc.property(formats, entryStrings, (format, entries) => {
        const { game, endedGames } = foldEntries(entries, format);
        expect(Math.min(game.pointsA, game.pointsB)).toBeGreaterThanOrEqual(0);
        expect(endedGames.length).toBeLessThan(format.bestOf);
      }),
    );
  });

  it('keeps a doubles starting server on the right exactly on even scores', () => {
    fc.assert(
      fc.property(playedStates, ({ state: { game, rightPlayerIndex }, format }) => {
        fc.pre(format.isDoubles);
        expect(rightPlayerIndex).toEqual({ A: game.pointsA % 2, B: game.pointsB % 2 });
      }),
    );
  });

  it('declares the match won exactly when its score can be submitted', () => {
    fc.assert(
      fc.property(playedStates, ({ state, format }) => {
        const isWon = findMilestone(state, format)?.kind === 'match_won';
        expect(isWon).toBe(checkResult(getGames(state), format).ok);
      }),
    );
  });

  it('reproduces a score from the entries derived from it', () => {
    fc.assert(
      fc.property(playedStates, ({ state, format }) => {
        const games = getGames(state);
        expect(getGames(foldEntries(getEntriesForScore(games), format))).toEqual(games);
      }),
    );
  });
});

describe('reconciliation', () => {
  const match = buildMatch();

  it('does not depend on arrival order', () => {
    fc.assert(
      fc.property(sequenceSets, (sequences) => {
        const standing = reconcileSequences(sequences, match);
        expect(reconcileSequences(sequences.toReversed(), match)).toEqual(standing);
      }),
    );
  });

  it('leaves at least one sequence standing', () => {
    fc.assert(
      fc.property(sequenceSets, (sequences) => {
        expect(reconcileSequences(sequences, match)).not.toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });

  it('leaves only a sequence that took over all the others', () => {
    fc.assert(
      fc.property(sequenceSets, entryStrings, (sequences, entries) => {
        const taker = buildSequence({ id: 'taker', entries, takenOver: listTakenOver(sequences) });
        expect(reconcileSequences([...sequences, taker], match)).toEqual([taker]);
      }),
    );
  });
});
