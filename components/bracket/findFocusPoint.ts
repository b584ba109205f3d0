import findLast from 'lodash/findLast';

import { isSettled, type Match } from '@/domain/matches/match';
import type { BracketLayout } from '@/domain/tournaments/bracketLayout';
import { FINAL_SLOT } from '@/domain/tournaments/bracketNodes';

import { BRACKET_METRICS } from './bracketMetrics';

/** Finds the right edge of the viewer's latest match, else of the first unplayed one or the final. */
export function findFocusPoint(
  { cards }: BracketLayout,
  matchesBySlot: Map<number | null, Match>,
  userId: string,
) {
  const entries = cards.flatMap((card) => {
    const match = matchesBySlot.get(card.slot);
    return match ? { ...card, match } : [];
  });
  const ownEntry = findLast(entries, ({ match }) => match.playerIds.includes(userId));
  const { x = 0, y = 0 } =
    ownEntry ??
    entries.find(({ match }) => !isSettled(match)) ??
    entries.find(({ slot }) => slot === FINAL_SLOT) ??
    {};
  const { cardWidth, cardHeight } = BRACKET_METRICS;
  return { x: x + cardWidth, y: y + cardHeight / 2, isOwnMatch: ownEntry !== undefined };
}
