import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getMatchPath } from '@/domain/core/routes';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { getPoints, SIDES } from '@/domain/scoring/scoringRules';
import { describeMatchScore, formatCourt } from '@/utils/describeMatch';

interface LiveMatchCardProps {
  match: Match;
  /** For a list that spans events. */
  hasEventName?: boolean;
}

export function LiveMatchCard({ match, hasEventName = false }: LiveMatchCardProps) {
  const games = match.gameScores;
  const statusLabel = joinDetails('Live', formatCourt(match));
  return (
    <Card
      railTone="warning"
      accessibilityLabel={joinDetails(describeMatchScore(match), statusLabel)}
      onPress={() => router.push(getMatchPath(match.id))}
    >
      <Row justify="space-between" isWrapping>
        <Pill label={statusLabel} tone="warning" />
        <Text variant="caption">
          {match.bestOf > 1 ? `Game ${games.length}` : match.roundLabel}
        </Text>
      </Row>
      <Column gap="none">
        {SIDES.map((side) => (
          <Row key={side} gap="xs">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {match.lineups[side].name}
            </Text>
            {games.map((game, index) => (
              <Text
                key={index}
                variant="scoreSmall"
                color={index === games.length - 1 ? 'text' : 'muted'}
                align="right"
                style={styles.points}
              >
                {getPoints(game, side)}
              </Text>
            ))}
          </Row>
        ))}
      </Column>
      {hasEventName && (
        <Text variant="caption" numberOfLines={1}>
          {match.eventName}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  points: { minWidth: 40 },
});
