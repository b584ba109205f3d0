import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  appendRungChange,
  canReviseResult,
  EMPTY_RUNGS,
  MAX_HISTORY_LENGTH,
  reviseResult,
  syncRungs,
  type RungChange,
} from '@/domain/ladder/rungs';

const TEAM_IDS = ['a', 'b', 'c', 'd', 'e'];
const RUNGS = syncRungs(EMPTY_RUNGS, TEAM_IDS);

function buildResult(challengerId: string, defenderId: string, hasChallengerWon = true) {
  const matchId = `${challengerId}-${defenderId}`;
  return { type: 'result', matchId, challengerId, defenderId, hasChallengerWon } as const;
}

function applyChanges(...changes: RungChange[]) {
  return changes.reduce(appendRungChange, RUNGS);
}

function getOrder(...changes: RungChange[]): string {
  return applyChanges(...changes).teamIds.join('');
}

test('a winning challenger swaps with the defender, and nobody between them moves', () => {
  expect(getOrder(buildResult('d', 'a'))).toBe('dbcae');
});

test('a losing challenger stays', () => {
  expect(getOrder(buildResult('d', 'a', false))).toBe('abcde');
});

test('a winner who has been moved above the defender does not drop', () => {
  expect(getOrder({ type: 'move', teamId: 'd', rung: 1 }, buildResult('d', 'b'))).toBe('dabce');
});

test('a win over a team that has left moves nobody', () => {
  const departure: RungChange = { type: 'roster', joinedIds: [], leftIds: ['a'] };
  expect(getOrder(departure, buildResult('c', 'a'))).toBe('bcde');
});

test('a move shifts the teams in between', () => {
  expect(getOrder({ type: 'move', teamId: 'a', rung: 4 })).toBe('bcdae');
});

test('a newcomer starts last, whatever its roster index', () => {
  expect(syncRungs(RUNGS, ['f', ...TEAM_IDS]).teamIds.join('')).toBe('abcdef');
});

test('the teams below a leaver close the gap', () => {
  expect(syncRungs(RUNGS, ['a', 'c', 'd', 'e']).teamIds.join('')).toBe('acde');
});

test('a result that has left the bounded history stays applied and cannot be revised', () => {
  const laterResults = Array.from({ length: MAX_HISTORY_LENGTH }, () =>
    buildResult('e', 'd', false),
  );
  const rungs = applyChanges(buildResult('b', 'a'), ...laterResults);

  expect(rungs.history).toHaveLength(MAX_HISTORY_LENGTH);
  expect(canReviseResult(rungs, 'b-a')).toBe(false);
  expect(reviseResult(rungs, 'b-a', false).teamIds.join('')).toBe('bacde');
});

describe('for any history', () => {
  const teamId = fc.constantFrom(...TEAM_IDS);
  const result = fc
    .tuple(fc.shuffledSubarray(TEAM_IDS, { minLength: 2, maxLength: 2 }), fc.boolean())
    .map(([[challengerId, defenderId], hasWon]) => buildResult(challengerId, defenderId, hasWon));
  const move = fc.record({
    type: fc.constant('move' as const),
    teamId,
    rung: fc.integer({ min: 1, max: TEAM_IDS.length }),
  });
  const change = fc.oneof(result, move);
  const shortHistory = fc.array(change, { maxLength: 20 });
  const longHistory = fc.array(change, { maxLength: 2 * MAX_HISTORY_LENGTH, size: 'max' });

  test('each team has exactly one rung', () => {
    fc.assert(
      fc.property(longHistory, (changes) => {
        expect([...applyChanges(...changes).teamIds].sort()).toEqual(TEAM_IDS);
      }),
    );
  });

  test('replaying the stored history reproduces the order', () => {
    fc.assert(
      fc.property(longHistory, (changes) => {
        const rungs = applyChanges(...changes);
        expect(reviseResult(rungs, 'unknown-match', null).teamIds).toEqual(rungs.teamIds);
      }),
    );
  });

  test('a winning challenger ends above the defender', () => {
    fc.assert(
      fc.property(shortHistory, result, (changes, { challengerId, defenderId }) => {
        const order = getOrder(...changes, buildResult(challengerId, defenderId));
        expect(order.indexOf(challengerId)).toBeLessThan(order.indexOf(defenderId));
      }),
    );
  });

  test('a revision gives the order that the right result would have given', () => {
    const outcome = fc.constantFrom(true, false, null);
    fc.assert(
      fc.property(shortHistory, result, shortHistory, outcome, (earlier, entry, later, hasWon) => {
        const recorded = { ...entry, matchId: 'revised-match' };
        const corrected = hasWon === null ? [] : [{ ...recorded, hasChallengerWon: hasWon }];
        const rungs = applyChanges(...earlier, recorded, ...later);

        expect(reviseResult(rungs, recorded.matchId, hasWon).teamIds.join('')).toBe(
          getOrder(...earlier, ...corrected, ...later),
        );
      }),
    );
  });
});
