import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import {
  BRONZE_SLOT,
  FINAL_SLOT,
  getRoundHeading,
  listFeederSlots,
  type BracketNode,
} from './bracketNodes';

export interface BracketMetrics {
  cardWidth: number;
  cardHeight: number;
  columnGap: number;
  rowGap: number;
}

/** `x` and `y` are the card's top left corner. */
export interface CardPosition extends BracketNode {
  x: number;
  y: number;
}

/** The curve from the card of `slot` to the next round. It spans `columnGap` from `x`. */
export interface Connector {
  slot: number;
  x: number;
  top: number;
  bottom: number;
  /** SVG path data, in layout coordinates. */
  path: string;
}

export interface BracketLayout {
  width: number;
  height: number;
  columns: { x: number; heading: string }[];
  /** By round, top to bottom. */
  cards: CardPosition[];
  connectors: Connector[];
}

/** Positions the rounds left to right. Byes take no row, and the bronze match is under the final. */
export function layOutBracket(nodes: BracketNode[], metrics: BracketMetrics): BracketLayout {
  const { cardWidth, cardHeight, columnGap, rowGap } = metrics;
  const nodesBySlot = new Map(nodes.map((node) => [node.slot, node]));
  const cards: CardPosition[] = [];
  const connectors: Connector[] = [];
  let nextRowY = 0;

  function positionSubtree(slot: number): CardPosition {
    const node = nodesBySlot.get(slot);
    if (!node) throw new RangeError(`nodes has no slot ${slot}`);
    const feederSlots = listFeederSlots(node);
    const rowY = nextRowY;
    if (feederSlots.length === 0) nextRowY += cardHeight + rowGap;
    // A single feeder fills the lower side, so it sits half a card lower.
    if (feederSlots.length === 1) nextRowY += cardHeight / 2;

    const feeders = feederSlots.map(positionSubtree);
    const y = feeders.length === 2 ? mean(feeders.map((feeder) => feeder.y)) : rowY;
    const card = { ...node, x: (node.round - 1) * (cardWidth + columnGap), y };
    cards.push(card);
    connectors.push(...feeders.map((feeder) => connectCards(feeder, card, metrics)));
    return card;
  }

  const finalCard = positionSubtree(FINAL_SLOT);
  const bronzeNode = nodesBySlot.get(BRONZE_SLOT);
  // The extra half card leaves room for the bronze match's heading.
  const bronzeY = finalCard.y + 1.5 * cardHeight + rowGap;
  if (bronzeNode) cards.push({ ...bronzeNode, x: finalCard.x, y: bronzeY });

  const sortedCards = sortBy(cards, ['x', 'y']);
  return {
    width: finalCard.x + cardWidth,
    height: Math.max(...cards.map(({ y }) => y)) + cardHeight,
    columns: uniqBy(sortedCards, 'x').map(({ x, slot }) => ({ x, heading: getRoundHeading(slot) })),
    cards: sortedCards,
    connectors,
  };
}

function connectCards(from: CardPosition, to: CardPosition, metrics: BracketMetrics): Connector {
  const startX = from.x + metrics.cardWidth;
  const middleX = startX + metrics.columnGap / 2;
  const startY = from.y + metrics.cardHeight / 2;
  const endY = to.y + metrics.cardHeight / 2;
  return {
    slot: from.slot,
    x: startX,
    top: Math.min(startY, endY),
    bottom: Math.max(startY, endY),
    path: `M${startX} ${startY} C${middleX} ${startY} ${middleX} ${endY} ${to.x} ${endY}`,
  };
}
