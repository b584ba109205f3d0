import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useBottomInset } from '@/components/ui/screen/screenLayout';
import { getMatchPath } from '@/domain/core/routes';
import type { Match } from '@/domain/matches/match';
import type { Bracket } from '@/domain/tournaments/bracket';
import { layOutBracket } from '@/domain/tournaments/bracketLayout';
import { listBracketNodes } from '@/domain/tournaments/bracketNodes';
import { useFontScale } from '@/hooks/useFontScale';
import { useUserId } from '@/hooks/useSession';

import { BRACKET_METRICS } from './bracketMetrics';
import { BracketTiles } from './BracketTiles';
import { CHART_TOOLBAR_HEIGHT, ChartToolbar } from './ChartToolbar';
import { findFocusPoint } from './findFocusPoint';
import { ROUND_HEADING_HEIGHT, RoundHeading } from './RoundHeading';
import { usePanZoom } from './usePanZoom';
import { getFocusTransform, type Size } from './viewport';

const HEADER_HEIGHT = 1.5 * ROUND_HEADING_HEIGHT;

interface BracketChartProps {
  bracket: Bracket;
  matches: Match[];
}

export function BracketChart(props: BracketChartProps) {
  const [size, setSize] = useState<Size | null>(null);
  const fontScale = useFontScale();
  return (
    <View
      style={[styles.clipped, { marginBottom: useBottomInset() }]}
      // A screen that another one covers has no width in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {/* The text size sets the initial zoom, so a change of it remounts the chart. */}
      {size && <MeasuredChart key={fontScale} {...props} width={size.width} height={size.height} />}
    </View>
  );
}

function MeasuredChart({ bracket, matches, width, height }: BracketChartProps & Size) {
  const userId = useUserId();
  const fontScale = useFontScale();
  const headerHeight = HEADER_HEIGHT * Math.max(1, fontScale);
  const layout = useMemo(
    () => layOutBracket(listBracketNodes(bracket), BRACKET_METRICS),
    [bracket],
  );
  const matchesBySlot = useMemo(
    () => new Map(matches.map((match) => [match.bracketSlot, match])),
    [matches],
  );
  const geometry = useMemo(
    () => ({
      viewport: { width, height: height - headerHeight - CHART_TOOLBAR_HEIGHT },
      content: { width: layout.width, height: layout.height },
    }),
    [width, height, headerHeight, layout.width, layout.height],
  );
  const focusPoint = findFocusPoint(layout, matchesBySlot, userId);
  const focusTransform = getFocusTransform(geometry, focusPoint, fontScale);
  const { hasJustDragged, ...panZoom } = usePanZoom(geometry, focusTransform);
  const openMatch = useCallback(
    ({ id }: Match) => {
      if (!hasJustDragged()) router.push(getMatchPath(id));
    },
    [hasJustDragged],
  );

  return (
    <>
      <Animated.View
        style={[styles.header, { width: layout.width, height: headerHeight }, panZoom.headerStyle]}
      >
        {layout.columns.map(({ x, heading }) => (
          <RoundHeading
            key={x}
            text={heading}
            left={x}
            top={(HEADER_HEIGHT - ROUND_HEADING_HEIGHT) / 2}
          />
        ))}
      </Animated.View>
      <GestureDetector gesture={panZoom.gesture}>
        <View role="group" aria-label="Bracket chart" collapsable={false} style={styles.clipped}>
          <Animated.View style={[styles.content, geometry.content, panZoom.contentStyle]}>
            <BracketTiles
              bracket={bracket}
              layout={layout}
              matchesBySlot={matchesBySlot}
              tileRange={panZoom.tileRange}
              onPressMatch={openMatch}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ChartToolbar
        onZoom={panZoom.zoomBy}
        onFit={panZoom.zoomToFit}
        onShowOwnMatch={focusPoint.isOwnMatch ? () => panZoom.animateTo(focusTransform) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  clipped: { flex: 1, overflow: 'hidden' },
  header: { zIndex: 1, transformOrigin: 'left top', pointerEvents: 'none' },
  content: { position: 'absolute', transformOrigin: 'left top' },
});
