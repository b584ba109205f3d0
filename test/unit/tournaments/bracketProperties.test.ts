import fc from 'fast-check';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { expect, test } from 'vitest';

import { getItem } from '@/domain/engine/getItem';
import { hasBothLineups, isSettled, UNPLAYED_FIELDS, type Match } from '@/domain/matches/match';
import { getEndTime } from '@/domain/schedule/matchTimes';
import type { Side } from '@/domain/scoring/scoringRules';
import { layOutBracket } from '@/domain/tournaments/bracketLayout';
import {
  countByes,
  listBracketNodes,
  listFeederSlots,
  type BracketNode,
} from '@/domain/tournaments/bracketNodes';
import {
  buildBracketState,
  getSlotMatch,
  listClashMessages,
  recordWinner,
  settleSlots,
  syncState,
  withdrawSeed,
  type BracketState,
} from '@/test/fixtures/bracketDocuments';

const SEED_COUNTS = range(2, 257);
const METRICS = { cardWidth: 160, cardHeight: 96, columnGap: 32, rowGap: 16 };

const seedCountArbitrary = fc.oneof(
  fc.integer({ min: 2, max: 20 }),
  fc.integer({ min: 2, max: 256 }),
);
const sideStreamArbitrary = fc.infiniteStream(fc.constantFrom<Side>('A', 'B'));

function listNodes(seedCount: number, hasBronzeMatch = false): BracketNode[] {
  return listBracketNodes({ seeds: range(seedCount), hasBronzeMatch });
}

function listSeeds(nodes: BracketNode[]): number[] {
  const sources = nodes.flatMap((node) => Object.values(node.sources));
  return sortBy(sources.flatMap((source) => (source.type === 'seed' ? source.seed : [])));
}

function playToEnd(state: BracketState, pickWinner: (match: Match) => Side | null): BracketState {
  const isReady = (match: Match) => !isSettled(match) && hasBothLineups(match);
  if (!state.matches.some(isReady)) return state;
  const matches = state.matches.map((match) =>
    isReady(match) ? recordWinner(match, pickWinner(match)) : match,
  );
  return playToEnd(syncState({ ...state, matches }), pickWinner);
}

test('each of 2 to 256 seeds enters once, in one match fewer than there are seeds', () => {
  for (const seedCount of SEED_COUNTS) {
    const nodes = listNodes(seedCount);
    expect([nodes.length, listSeeds(nodes)]).toEqual([seedCount - 1, range(1, seedCount + 1)]);
  }
});

test('only the top seeds skip the first round', () => {
  for (const seedCount of SEED_COUNTS) {
    const firstRound = listNodes(seedCount).filter(({ round }) => round === 1);
    expect(listSeeds(firstRound)).toEqual(range(countByes(seedCount) + 1, seedCount + 1));
  }
});

test('the layout has a card for every match, and none overlap', () => {
  for (const seedCount of SEED_COUNTS) {
    const nodes = listNodes(seedCount, true);
    const { cards } = layOutBracket(nodes, METRICS);
    const overlappingCards = cards.slice(1).filter((card, index) => {
      const previous = getItem(cards, index);
      return card.x === previous.x && card.y - previous.y < METRICS.cardHeight + METRICS.rowGap;
    });
    expect([cards.length, overlappingCards]).toEqual([nodes.length, []]);
  }
});

test('no match starts before its feeders end', () => {
  fc.assert(
    fc.property(seedCountArbitrary, (seedCount) => {
      const state = buildBracketState(seedCount, { hasBronzeMatch: true });
      for (const node of listBracketNodes(state.bracket)) {
        const feederEnds = listFeederSlots(node).map((slot) =>
          getEndTime(getSlotMatch(state, slot)),
        );
        expect(getSlotMatch(state, node.slot).scheduledAt).toBeGreaterThanOrEqual(
          Math.max(...feederEnds),
        );
      }
    }),
    { numRuns: 12, examples: [[2], [256]] },
  );
});

test('no court or player is booked twice, whoever wins', () => {
  fc.assert(
    fc.property(seedCountArbitrary, sideStreamArbitrary, (seedCount, sides) => {
      const state = buildBracketState(seedCount, { hasBronzeMatch: true });
      const { matches } = playToEnd(state, () => sides.next().value);
      expect(listClashMessages(matches.map((match) => ({ ...match, ...UNPLAYED_FIELDS })))).toEqual(
        [],
      );
    }),
    { numRuns: 12 },
  );
});

test('any wins, double forfeits and withdrawals end in a settled, stable bracket', () => {
  const winnersArbitrary = fc.infiniteStream(
    fc.constantFrom<Side | null>('A', 'B', 'A', 'B', null),
  );
  fc.assert(
    fc.property(
      seedCountArbitrary,
      fc.array(fc.nat(), { maxLength: 4 }),
      winnersArbitrary,
      (seedCount, withdrawals, winners) => {
        const state = withdrawals.reduce(
          (previous, value) => withdrawSeed(previous, (value % seedCount) + 1),
          buildBracketState(seedCount, { hasBronzeMatch: true }),
        );
        const finished = playToEnd(state, () => winners.next().value);
        expect(finished.matches.filter((match) => !isSettled(match))).toEqual([]);
        expect(syncState(finished).matches).toEqual(finished.matches);
      },
    ),
    { numRuns: 25 },
  );
});

test('a corrected bracket ends as if the corrected result had been entered first', () => {
  const listOutcomes = ({ matches }: BracketState) =>
    matches.map(({ sideA, sideB, winnerTeamId }) => [sideA, sideB, winnerTeamId]);
  fc.assert(
    fc.property(seedCountArbitrary, fc.nat(), (seedCount, value) => {
      const state = buildBracketState(seedCount, { hasBronzeMatch: true });
      const { slot } = getItem(listBracketNodes(state.bracket), value % state.matches.length);
      const corrected = playToEnd(
        settleSlots(
          playToEnd(state, () => 'A'),
          [slot, 'B'],
        ),
        () => 'A',
      );
      const expected = playToEnd(state, ({ bracketSlot }) => (bracketSlot === slot ? 'B' : 'A'));
      expect(listOutcomes(corrected)).toEqual(listOutcomes(expected));
    }),
    { numRuns: 20 },
  );
});
