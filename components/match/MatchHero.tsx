import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import { DENSE_MAX_FONT_SCALE } from '@/constants/typography';
import { formatRelativeDay } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { describeResult } from '@/domain/results/describeResult';
import { getResultWinner, type MatchResult } from '@/domain/results/matchResult';
import { getLeadingSide } from '@/domain/scoring/checkResult';
import { getPoints, SIDES, type Side } from '@/domain/scoring/scoringRules';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNow } from '@/hooks/useNow';
import { formatCourt, getStatusBadge } from '@/utils/describeMatch';
import { formatVenueTime } from '@/utils/formatVenueTime';

/** The time, court and sides of a match that has no score. */
export function UnplayedMatchHero({ match }: { match: Match }) {
  const now = useNow();
  const { scheduledAt, timeZone, lineups } = match;
  return (
    <Hero hue={match.isCancelled ? 'slate' : 'blue'}>
      <Pill
        label={joinDetails(
          getStatusBadge(match).label,
          formatRelativeDay(scheduledAt, timeZone, now),
        )}
      />
      <Row gap="none" isWrapping>
        <Text variant="score" style={styles.time}>
          {formatVenueTime(scheduledAt, timeZone)}
        </Text>
        <Text variant="score" color="ball">
          {formatCourt(match)}
        </Text>
      </Row>
      <Column gap="none">
        <Text variant="heading">{lineups.A.name}</Text>
        <Text variant="heading">
          <Text color="muted">vs </Text>
          {lineups.B.name}
        </Text>
      </Column>
    </Hero>
  );
}

interface ResultHeroProps {
  match: Match;
  /** A submitted or final result. */
  result: MatchResult;
  /** True while `result` is only on this device. */
  isQueued?: boolean;
}

export function ResultHero({ match, result, isQueued = false }: ResultHeroProps) {
  return (
    <Hero hasCourtLines={result.games.length < 2}>
      {isQueued ? <Pill label="Not sent yet" /> : <Pill {...getStatusBadge(match)} />}
      <Column accessible role="group" aria-label={describeResult(match, result)} gap="sm">
        <FontScaleLimit max={DENSE_MAX_FONT_SCALE}>
          {SIDES.map((side) => (
            <ResultLine key={side} match={match} result={result} side={side} />
          ))}
        </FontScaleLimit>
      </Column>
    </Hero>
  );
}

function ResultLine({ match, result, side }: ResultHeroProps & { side: Side }) {
  const { colors } = useAppTheme();
  const outcome = describeSideOutcome(match, result, side);
  return (
    <Row style={styles.line}>
      <Column gap="none" isFlexible>
        <Text variant="heading" numberOfLines={3}>
          {match.lineups[side].name}
        </Text>
        {outcome !== null && (
          <Text variant="label" color={match.winnerSide === side ? 'ball' : 'muted'}>
            {outcome}
          </Text>
        )}
      </Column>
      {result.games.map((game, index) => {
        const isWon = getLeadingSide(game) === side;
        const backgroundColor = isWon ? colors.ball : colors.heroOverlay;
        return (
          <View key={index} style={[styles.scoreBox, { backgroundColor }]}>
            <Text variant="scoreSmall" color={isWon ? 'onBall' : 'text'} align="center">
              {getPoints(game, side)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

function describeSideOutcome(match: Match, result: MatchResult, side: Side): string | null {
  if (match.winnerSide === side) return 'Winner';
  if (result.concession === null || getResultWinner(result) === side) return null;
  return result.concession.kind === 'retirement' ? 'Retired' : 'Forfeited';
}

const styles = StyleSheet.create({
  time: { marginEnd: spacing.lg },
  line: { gap: 6, minHeight: 48 },
  scoreBox: { minWidth: 44, paddingVertical: spacing.sm, borderRadius: radii.row },
});
