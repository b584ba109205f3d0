import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { OnHeroContext } from '@/context/ThemeContext';
import { formatCount } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { getCourtName } from '@/domain/scoring/describeScore';
import { getPoints, type Side } from '@/domain/scoring/scoringRules';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AddPointButton, RemovePointButton } from './PointButtons';
import { useDeferredScore, useScoreboardScore } from './ScoreboardContext';
import { ScoreDigits } from './ScoreDigits';
import { SideStatusPill } from './SideStatusPill';
import { useScoreboardLayout } from './useScoreboardLayout';

interface SidePanelProps {
  side: Side;
  isEditable: boolean;
}

/** One side's name, score and point buttons. The serving side is lit. */
export function SidePanel({ side, isEditable }: SidePanelProps) {
  const score = useDeferredScore();
  const { colors, shadows } = useAppTheme();
  const { isLandscape, isCompact } = useScoreboardLayout();
  const { match, state } = score;
  const { name } = match.lineups[side];
  const points = getPoints(state.game, side);
  const isServing = state.serve.side === side;

  const digits = <SideDigits side={side} />;
  const hasDigitsBetweenButtons = isEditable && !isLandscape;

  // Only the background changes with the serve, so a screen reader's focus stays on its button.
  return (
    <Column
      gap={isCompact ? 'xs' : 'sm'}
      style={[
        styles.panel,
        isLandscape && styles.equalWidth,
        isCompact && styles.compact,
        { backgroundColor: colors.card, borderColor: colors.line, boxShadow: shadows.card },
      ]}
    >
      <View style={[styles.gradientFrame, !isServing && styles.transparent]}>
        <ServeGradient />
      </View>
      <OnHeroContext value={isServing}>
        {isLandscape ? (
          <Column gap="xs" style={styles.stackedHeader}>
            <Text variant="heading" numberOfLines={1}>
              {name}
            </Text>
            <SideStatusPill score={score} side={side} />
          </Column>
        ) : (
          <Row style={styles.header}>
            <LineupNames match={match} side={side} />
            <SideStatusPill score={score} side={side} />
          </Row>
        )}
        {!hasDigitsBetweenButtons && digits}
        {isEditable && (
          <Row style={hasDigitsBetweenButtons && styles.growing}>
            <RemovePointButton match={match} side={side} isDisabled={points === 0} />
            {hasDigitsBetweenButtons && digits}
            <AddPointButton match={match} side={side} isWide={isLandscape} />
          </Row>
        )}
      </OnHeroContext>
    </Column>
  );
}

/** Stays mounted, so that a side-out creates and measures no view. */
const ServeGradient = memo(function ServeGradient() {
  const { gradients } = useAppTheme();
  return (
    <LinearGradient
      colors={gradients.blue}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.gradient}
    />
  );
});

function SideDigits({ side }: { side: Side }) {
  const { match, state } = useScoreboardScore();
  const points = getPoints(state.game, side);
  const label = `${match.lineups[side].name}: ${formatCount(points, 'point')}`;
  return <ScoreDigits points={points} label={label} />;
}

const LineupNames = memo(function LineupNames({ match, side }: { match: Match; side: Side }) {
  const { name, hasGeneratedName, players } = match.lineups[side];
  return (
    <Column gap="none" isFlexible>
      <Text variant="heading" numberOfLines={hasGeneratedName ? 2 : 1} style={styles.name}>
        {name}
      </Text>
      {!hasGeneratedName && (
        <Text variant="secondary" numberOfLines={1}>
          {players.map((_, index) => getCourtName(match, side, index)).join(' & ')}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  panel: { flexGrow: 1, padding: spacing.lg, borderWidth: 1, borderRadius: radii.hero },
  equalWidth: { flexBasis: 0 },
  compact: { padding: spacing.md },
  // Covers the border too.
  gradientFrame: { position: 'absolute', inset: -1 },
  gradient: { flex: 1, borderRadius: radii.hero },
  transparent: { opacity: 0 },
  header: { minHeight: 42 },
  stackedHeader: { minHeight: 52 },
  name: { lineHeight: 21 },
  growing: { flexGrow: 1 },
});
