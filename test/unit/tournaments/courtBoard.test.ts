import fc from 'fast-check';
import unionBy from 'lodash/unionBy';
import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { getItem } from '@/domain/engine/getItem';
import type { Match } from '@/domain/matches/match';
import { buildCourtBoard } from '@/domain/tournaments/courtBoard';
import { startMatchOnCourt } from '@/domain/tournaments/startMatchOnCourt';
import {
  buildBracketState,
  listClashMessages,
  recordWinner,
  syncState,
} from '@/test/fixtures/bracketDocuments';
import { buildLineup, buildMatch } from '@/test/fixtures/matchDocuments';

const NOW = Date.UTC(2027, 2, 8, 16);

/** The two letters of `id` are the players' ids. */
function buildSingles(
  id: string,
  court: number,
  startMinute: number,
  overrides: Partial<Match> = {},
) {
  const lineups = { A: buildLineup('A', [id.charAt(0)]), B: buildLineup('B', [id.charAt(1)]) };
  return buildMatch({
    id,
    court,
    lineups,
    scheduledAt: NOW + startMinute * MINUTE_MS,
    ...overrides,
  });
}

function listBoardIds(
  matches: Match[],
  field: 'currentMatch' | 'suggestedMatch',
  checkedInIds: string[] = [],
) {
  const board = buildCourtBoard(matches, { courtCount: 2, checkedInIds, now: NOW });
  return board.map((status) => status[field]?.id ?? null);
}

describe('buildCourtBoard', () => {
  test('the earliest due match holds its court', () => {
    const matches = [
      buildSingles('cd', 1, -10),
      buildSingles('ab', 1, -40),
      buildSingles('ef', 2, 5),
    ];
    expect(listBoardIds(matches, 'currentMatch')).toEqual(['ab', null]);
  });

  test('a submitted score frees the court', () => {
    const matches = [buildSingles('ab', 1, -10, { status: 'submitted' })];
    expect(listBoardIds(matches, 'currentMatch')).toEqual([null, null]);
  });

  test('a due match waits while one of its players is on another court', () => {
    const matches = [buildSingles('ab', 1, -40, { status: 'live' }), buildSingles('ac', 2, -10)];
    expect(listBoardIds(matches, 'currentMatch')).toEqual(['ab', null]);
  });

  test('a free court is offered the overdue match of a busy court', () => {
    const matches = [
      buildSingles('ab', 1, -40),
      buildSingles('cd', 1, -10),
      buildSingles('ef', 2, 20),
    ];
    expect(listBoardIds(matches, 'suggestedMatch')).toEqual([null, 'cd']);
  });

  test('two free courts are never offered the same player', () => {
    const matches = [
      buildSingles('ab', 2, 10),
      buildSingles('ac', 1, 40),
      buildSingles('de', 2, 40),
    ];
    expect(listBoardIds(matches, 'suggestedMatch')).toEqual(['de', 'ab']);
  });

  test('a match whose players have checked in is offered first', () => {
    const matches = [
      buildSingles('ab', 1, 0),
      buildSingles('cd', 2, 10),
      buildSingles('ef', 2, 40),
    ];
    expect(listBoardIds(matches, 'suggestedMatch', ['c', 'e', 'f'])).toEqual([null, 'ef']);
  });

  test('a match of another day is not offered', () => {
    expect(listBoardIds([buildSingles('ab', 1, 24 * 60)], 'suggestedMatch')).toEqual([null, null]);
  });
});

describe('startMatchOnCourt', () => {
  const matches = [
    buildSingles('ab', 1, -5),
    buildSingles('cd', 2, 10),
    buildSingles('ae', 1, 25),
    buildSingles('fg', 1, 55),
  ];

  test('delays only the matches that would overlap', () => {
    const { delayedMatches } = startMatchOnCourt(matches, { matchId: 'fg', court: 2, now: NOW });
    expect(delayedMatches).toMatchObject([{ id: 'cd', scheduledAt: NOW + 30 * MINUTE_MS }]);
  });

  test('a late start on the planned court delays the rest of that court', () => {
    const { delayedMatches } = startMatchOnCourt(matches, { matchId: 'ab', court: 1, now: NOW });
    expect(delayedMatches).toMatchObject([
      { id: 'ae', scheduledAt: NOW + 30 * MINUTE_MS },
      { id: 'fg', scheduledAt: NOW + 60 * MINUTE_MS },
    ]);
  });

  test('refuses a late start of a match that has points', () => {
    const liveMatches = [buildSingles('ab', 1, -10, { status: 'live' })];
    const call = { matchId: 'ab', court: 1, now: NOW };
    expect(() => startMatchOnCourt(liveMatches, call)).toThrow('already started');
  });

  test.each([
    ['a busy court', 'cd', 1, 'Court 1 is in use.'],
    ['a busy player', 'ae', 2, 'isn’t ready'],
    ['a match that is on court', 'ab', 2, 'already started'],
  ])('refuses %s', (_, matchId, court, message) => {
    expect(() => startMatchOnCourt(matches, { matchId, court, now: NOW })).toThrow(message);
  });

  test('following the suggestions books nothing twice, however early or late play runs', () => {
    const initialState = buildBracketState(24, { hasBronzeMatch: true });
    const stepArbitrary = fc.record({ elapsedMinutes: fc.nat(25), courtIndex: fc.nat(15) });
    fc.assert(
      fc.property(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), (steps) => {
        let { matches: dayMatches } = initialState;
        let now = Math.min(...dayMatches.map(({ scheduledAt }) => scheduledAt)) - 40 * MINUTE_MS;
        for (const { elapsedMinutes, courtIndex } of steps) {
          now += elapsedMinutes * MINUTE_MS;
          const board = buildCourtBoard(dayMatches, { courtCount: 16, checkedInIds: [], now });
          const { court, currentMatch, suggestedMatch } = getItem(board, courtIndex);
          const changedMatches = currentMatch ? [recordWinner(currentMatch, 'A')] : [];
          if (suggestedMatch) {
            const call = startMatchOnCourt(dayMatches, { matchId: suggestedMatch.id, court, now });
            changedMatches.push(call.startedMatch, ...call.delayedMatches);
          }
          dayMatches = syncState({
            ...initialState,
            matches: unionBy(changedMatches, dayMatches, 'id'),
          }).matches;
          expect(listClashMessages(dayMatches)).toEqual([]);
        }
      }),
      { numRuns: 40 },
    );
  });
});
