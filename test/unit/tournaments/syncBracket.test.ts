import { describe, expect, test } from 'vitest';

import { voidMatchResult } from '@/domain/results/matchTransitions';
import { diffMatches } from '@/domain/schedule/matchChanges';
import { swapItems } from '@/domain/tournaments/bracketSeeds';
import { BRONZE_SLOT, FINAL_SLOT } from '@/domain/tournaments/bracketNodes';
import { describeErasedResults } from '@/domain/tournaments/erasedResults';
import { isBracketComplete, listMedalists } from '@/domain/tournaments/podium';
import {
  buildBracketState,
  getSlotMatch,
  settleSlots,
  syncState,
  withdrawSeed,
  type BracketState,
} from '@/test/fixtures/bracketDocuments';

function getSides(state: BracketState, slot: number) {
  const { sideA, sideB } = getSlotMatch(state, slot);
  return [sideA, sideB];
}

function listMedals({ matches }: BracketState) {
  return listMedalists(matches).map(({ rank, teamId }) => `${rank}: ${teamId}`);
}

function swapSeeds(state: BracketState, seed: number, otherSeed: number): BracketState {
  const seeds = swapItems(state.bracket.seeds, seed - 1, otherSeed - 1);
  return syncState({ ...state, bracket: { ...state.bracket, seeds } });
}

const FOUR_TEAMS = buildBracketState(4);
const FINISHED = settleSlots(FOUR_TEAMS, [2, 'A'], [3, 'A'], [FINAL_SLOT, 'A']);

test('the top seed of six has a bye, and then plays the winner of seeds 4 and 5', () => {
  expect(getSlotMatch(buildBracketState(6), 2)).toMatchObject({
    status: 'scheduled',
    sideA: 'seed-1',
    lineups: { B: { name: 'Winner of 4 v 5', players: [] } },
  });
});

describe('corrections', () => {
  test('correcting a semifinal replaces the finalist', () => {
    expect(getSides(settleSlots(FINISHED, [2, 'B']), FINAL_SLOT)).toEqual(['seed-4', 'seed-2']);
  });

  test('replacing a finalist names the score that it erases', () => {
    const changes = diffMatches(FINISHED.matches, settleSlots(FINISHED, [2, 'B']).matches);
    expect(describeErasedResults(changes)).toBe(
      'This erases the score of player-1 vs player-2 (Final).',
    );
  });

  test('voiding a semifinal reopens its side of the final', () => {
    const matches = FINISHED.matches.map((match) =>
      match.bracketSlot === 2 ? voidMatchResult(match, { actorId: 'organizer', now: 0 }) : match,
    );
    expect(getSlotMatch(syncState({ ...FINISHED, matches }), FINAL_SLOT)).toMatchObject({
      status: 'scheduled',
      playerIds: ['player-2'],
      lineups: { A: { name: 'Winner of 1 v 4' } },
    });
  });

  test('the result of 1 v 8 survives a swap of seeds 6 and 7', () => {
    const state = settleSlots(buildBracketState(8), [4, 'A']);
    const swapped = swapSeeds(state, 6, 7);
    expect(getSlotMatch(swapped, 4)).toEqual(getSlotMatch(state, 4));
    expect(getSides(swapped, 6)).toEqual(['seed-2', 'seed-6']);
  });

  test('a changed pairing makes unsent points obsolete', () => {
    expect(getSlotMatch(swapSeeds(FOUR_TEAMS, 3, 4), 2).attempt).toBe(2);
  });
});

describe('double forfeits', () => {
  test('the next opponent wins without playing', () => {
    const state = settleSlots(FOUR_TEAMS, [2, null], [3, 'B']);
    expect(getSlotMatch(state, FINAL_SLOT)).toMatchObject({
      status: 'forfeit',
      winnerTeamId: 'seed-3',
    });
  });

  test('two of them end the bracket without a medal', () => {
    const state = settleSlots(FOUR_TEAMS, [2, null], [3, null]);
    expect([isBracketComplete(state.matches), listMedals(state)]).toEqual([true, []]);
  });

  test('correcting one reopens the automatic forfeit without an agreement', () => {
    const state = settleSlots(FOUR_TEAMS, [2, null], [3, 'A']);
    const corrected = settleSlots(state, [2, 'A']);
    expect(getSlotMatch(corrected, FINAL_SLOT).status).toBe('scheduled');
    expect(describeErasedResults(diffMatches(state.matches, corrected.matches))).toBeNull();
  });
});

describe('withdrawals', () => {
  test('the opponent moves on at once', () => {
    expect(getSides(withdrawSeed(FOUR_TEAMS, 1), FINAL_SLOT)).toEqual(['seed-4', null]);
  });

  test('an undecided opponent moves on when it is decided', () => {
    const state = settleSlots(withdrawSeed(buildBracketState(6), 1), [5, 'B']);
    expect(getSides(state, FINAL_SLOT)).toEqual(['seed-5', null]);
  });

  test('played results stand', () => {
    expect(withdrawSeed(FINISHED, 1).matches).toEqual(FINISHED.matches);
  });
});

describe('podium', () => {
  const semifinalsPlayed = settleSlots(
    buildBracketState(4, { hasBronzeMatch: true }),
    [2, 'A'],
    [3, 'A'],
  );

  test('without a bronze match, both losing semifinalists are third', () => {
    expect(listMedals(FINISHED)).toEqual(['1: seed-1', '2: seed-2', '3: seed-4', '3: seed-3']);
  });

  test('a bronze match decides third', () => {
    const state = settleSlots(semifinalsPlayed, [FINAL_SLOT, 'B'], [BRONZE_SLOT, 'A']);
    expect(listMedals(state)).toEqual(['1: seed-2', '2: seed-1', '3: seed-4']);
  });

  test('the bracket is incomplete until the bronze match is settled', () => {
    expect(isBracketComplete(settleSlots(semifinalsPlayed, [FINAL_SLOT, 'A']).matches)).toBe(false);
  });

  test('three teams play no bronze match', () => {
    expect(buildBracketState(3, { hasBronzeMatch: true }).matches).toHaveLength(2);
  });
});
