import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { formatCount, joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { describeServe, formatCall, getScoreAnnouncement } from '@/domain/scoring/describeScore';
import { findSideAtWinningScore } from '@/domain/scoring/scoreState';
import { getPoints, SIDES, type Side } from '@/domain/scoring/scoringRules';
import { useLiveScore, type LiveScoreResult } from '@/hooks/useLiveScore';

import { EndedGamesPill } from './EndedGamesPill';
import { ScoreAnnouncer } from './ScoreAnnouncer';
import { SideStatusPill } from './SideStatusPill';
import { SyncPill } from './SyncPill';

/** The read-only score of a match, point by point. */
export function LiveScore({ match }: { match: Match }) {
  const score = useLiveScore(match);
  // The Match page stays mounted under the scoreboard, which makes its own announcements.
  const isFocused = useIsFocused();
  const { state, view } = score;
  const hasStarted = view.scorer !== 'nobody';
  const isInPlay = hasStarted && !findSideAtWinningScore(state.game, match);

  return (
    <Hero>
      <Row isWrapping>
        {hasStarted ? (
          <SyncPill matchId={match.id} isSynced={score.isSynced} />
        ) : (
          <Pill label="Not started" />
        )}
        <EndedGamesPill games={state.endedGames} />
      </Row>
      {SIDES.map((side) => (
        <SideLine key={side} score={score} side={side} />
      ))}
      {isInPlay && (
        <Text variant="secondary">
          {joinDetails(formatCall(state), describeServe(match, state))}
        </Text>
      )}
      {hasStarted && isFocused && <ScoreAnnouncer message={getScoreAnnouncement(match, state)} />}
    </Hero>
  );
}

function SideLine({ score, side }: { score: LiveScoreResult; side: Side }) {
  const { match, state, view } = score;
  const { name } = match.lineups[side];
  const points = getPoints(state.game, side);
  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <Text variant="heading">{name}</Text>
        {view.scorer !== 'nobody' && <SideStatusPill score={score} side={side} />}
      </Column>
      <Text
        role="img"
        aria-label={`${name}: ${formatCount(points, 'point')}`}
        variant="money"
        align="right"
        style={styles.points}
      >
        {points}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  points: { minWidth: 60 },
});
