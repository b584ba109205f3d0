import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatRelativeDay } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { describeResult } from '@/domain/results/describeResult';
import { getResultWinner, type MatchResult } from '@/domain/results/matchResult';
import { getLeadingSide } from '@/domain/scoring/checkResult';
import { getPoints, SIDES, type Side } from '@/domain/scoring/scoringRules';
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
      <Text variant="score">
        {joinDetails(formatVenueTime(scheduledAt, timeZone), formatCourt(match))}
      </Text>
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
    <Hero>
      {isQueued ? <Pill label="Not sent yet" /> : <Pill {...getStatusBadge(match)} />}
      <Column accessible role="group" aria-label={describeResult(match, result)} gap="sm">
        {SIDES.map((side) => (
          <ResultLine key={side} match={match} result={result} side={side} />
        ))}
      </Column>
    </Hero>
  );
}

function ResultLine({ match, result, side }: ResultHeroProps & { side: Side }) {
  const hasConceded = result.concession !== null && getResultWinner(result) !== side;
  return (
    <Row gap="md" style={styles.line}>
      <Row isFlexible isWrapping style={styles.names}>
        <Text variant="heading" style={styles.name}>
          {match.lineups[side].name}
        </Text>
        {match.winnerSide === side && <Pill label="Won" tone="ball" icon="trophy" />}
        {hasConceded && <Pill label={result.games.length > 0 ? 'Retired' : 'Forfeited'} />}
      </Row>
      {result.games.map((game, index) => (
        <Text
          key={index}
          variant="score"
          color={getLeadingSide(game) === side ? 'ball' : 'text'}
          align="right"
          style={styles.points}
        >
          {getPoints(game, side)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 44 },
  names: { rowGap: 2 },
  name: { flexShrink: 1 },
  points: { minWidth: 36 },
});
