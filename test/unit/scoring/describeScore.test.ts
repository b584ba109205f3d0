import { describe, expect, it } from 'vitest';

import { describeScorer, getCourtName, getSpokenCall } from '@/domain/scoring/describeScore';
import { findClosedReason } from '@/domain/scoring/findClosedReason';
import { foldEntries } from '@/domain/scoring/foldEntries';
import { getScoringFormat } from '@/domain/scoring/scoreState';
import { buildGames, buildLineup, buildMatch } from '@/test/fixtures/matchDocuments';
import { buildSequence } from '@/test/fixtures/scoringDocuments';

function createLineup(name: string, displayNames: string[]) {
  const players = displayNames.map((displayName) => ({ id: displayName, displayName }));
  return { name, hasGeneratedName: false, players };
}

const match = buildMatch({
  bestOf: 3,
  lineups: {
    A: createLineup('Lob City', ['Dana Reyes', 'Sam Ortiz']),
    B: createLineup('Net Gains', ['Lee Park', 'Sam Wu']),
  },
});

describe('getSpokenCall', () => {
  const wonGame = 'A'.repeat(11);

  it.each([
    ['AAs', 'Side out. 0, 2, 1.'],
    ['AAss', '0, 2, 2.'],
    ['AV', 'Time-out, Net Gains.'],
    ['A'.repeat(10), 'Game point. 10, 0, 2.'],
    [`B${wonGame}`, 'Game, Lob City, 11 to 1.'],
    [`${wonGame}e`, 'Change ends. 0, 0, 2.'],
    [`${wonGame}e${wonGame}`, 'Match, Lob City, 11 to 0.'],
  ])('after %s says "%s"', (entries, expected) => {
    expect(getSpokenCall(match, foldEntries(entries, getScoringFormat(match)))).toBe(expected);
  });
});

describe('names', () => {
  it('uses a full name only where first names collide', () => {
    expect([0, 1].map((index) => getCourtName(match, 'A', index))).toEqual(['Dana', 'Sam Ortiz']);
  });

  it.each([
    ['Lee Park', 'Lee’s phone'],
    ['organizer', 'Another phone'],
  ])('names the device of %s', (ownerId, expected) => {
    expect(describeScorer(match, buildSequence({ ownerId }))).toBe(expected);
  });
});

describe('findClosedReason', () => {
  it.each([
    [{ status: 'final', gameScores: buildGames([11, 7]) }, 'This match is final'],
    [{ isCancelled: true }, 'This match is closed'],
    [{ published: false }, 'Not ready to score yet'],
    [
      { lineups: { ...match.lineups, B: buildLineup('Winner of 4 v 5', []) } },
      'Not ready to score yet',
    ],
  ])('closes the scoreboard (case %#)', (overrides, expectedTitle) => {
    expect(findClosedReason(buildMatch(overrides), false)?.title).toBe(expectedTitle);
  });

  it('keeps the scoreboard open during a sequence conflict', () => {
    const disputedMatch = buildMatch({ status: 'disputed', hasSequenceConflict: true });
    expect(findClosedReason(disputedMatch, false)).toBeNull();
  });
});
