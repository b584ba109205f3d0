import times from 'lodash/times';
import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radii } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Column } from './Flex';

const PULSE_DURATION_MS = 800;
const REPEAT_FOREVER = -1;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({ height, width = '100%', radius = radii.row }: SkeletonProps) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      style={{ height, width, borderRadius: radius, backgroundColor: colors.line, opacity }}
    />
  );
}

interface SkeletonListProps {
  count?: number;
  rowHeight?: number;
  /** Adds a hero-shaped block above the rows. */
  heroHeight?: number;
}

export function SkeletonList({ count = 4, rowHeight = 72, heroHeight }: SkeletonListProps) {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {heroHeight !== undefined && <Skeleton height={heroHeight} radius={radii.hero} />}
      {times(count, (index) => (
        <Skeleton key={index} height={rowHeight} radius={radii.card} />
      ))}
    </Column>
  );
}
