import groupBy from 'lodash/groupBy';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Connector } from '@/domain/tournaments/bracketLayout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { BRACKET_METRICS, TILE_HEIGHT } from './bracketMetrics';

const MAX_STROKE_WIDTH = 3;

export interface StyledConnector extends Connector {
  /** `mine` leads the viewer on; `decided` carries another winner. */
  state: 'open' | 'decided' | 'mine';
}

/** Draws one tile of the curves, with an SVG per column: Android rasterizes each SVG whole. */
export const ConnectorTile = memo(function ConnectorTile({
  connectors,
  tileIndex,
}: {
  connectors: StyledConnector[];
  tileIndex: number;
}) {
  const { colors, tones } = useAppTheme();
  const strokes = { open: colors.outline, decided: tones.success.accent, mine: tones.info.accent };
  const { columnGap } = BRACKET_METRICS;
  const top = tileIndex * TILE_HEIGHT;
  const crossingConnectors = connectors.filter(
    (connector) =>
      connector.bottom + MAX_STROKE_WIDTH > top &&
      connector.top - MAX_STROKE_WIDTH < top + TILE_HEIGHT,
  );

  return Object.entries(groupBy(crossingConnectors, 'x')).map(([left, columnConnectors]) => (
    <Svg
      key={left}
      aria-hidden
      width={columnGap}
      height={TILE_HEIGHT}
      viewBox={`${left} ${top} ${columnGap} ${TILE_HEIGHT}`}
      style={[styles.tile, { left: Number(left), top }]}
    >
      {columnConnectors.map(({ slot, path, state }) => (
        <Path
          key={slot}
          d={path}
          fill="none"
          stroke={strokes[state]}
          strokeWidth={state === 'mine' ? MAX_STROKE_WIDTH : 2}
        />
      ))}
    </Svg>
  ));
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
