import type { BracketMetrics } from '@/domain/tournaments/bracketLayout';

/** Two rounds fit a 390 pt screen. */
export const BRACKET_METRICS: BracketMetrics = {
  cardWidth: 165,
  cardHeight: 98,
  columnGap: 28,
  rowGap: 20,
};

/** The chart mounts only the horizontal tiles of this height that are near the viewport. */
export const TILE_HEIGHT = 240;
