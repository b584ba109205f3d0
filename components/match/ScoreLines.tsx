import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { findPlayerSide, isSettled, type Match } from '@/domain/matches/match';
import { findGameError, getLeadingSide } from '@/domain/scoring/checkResult';
import { getPoints, SIDES, type Side } from '@/domain/scoring/scoringRules';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useUserId } from '@/hooks/useSession';

const MIN_BOX_WIDTH = 32;

/** Every box has room for two digits at any text size, so that the games line up. */
const TWO_DIGIT_WIDTH = 24;

/** One line per side, with a box for each game. */
export function ScoreLines({ match }: { match: Match }) {
  const ownSide = findPlayerSide(match, useUserId());
  return (
    <Column gap="xs">
      {SIDES.map((side) => (
        <ScoreLine key={side} match={match} side={side} isMine={side === ownSide} />
      ))}
    </Column>
  );
}

function ScoreLine({ match, side, isMine }: { match: Match; side: Side; isMine: boolean }) {
  const { colors, tones } = useAppTheme();
  const isLargeText = useIsLargeText();
  const minWidth = Math.max(MIN_BOX_WIDTH, TWO_DIGIT_WIDTH * useFontScale());
  const { name, players } = match.lineups[side];
  const isWinner = match.winnerSide === side;
  const isMuted = players.length === 0 || (isSettled(match) && !isWinner);

  return (
    <Row gap="xs" style={styles.line}>
      <Row rowGap="none" isFlexible isWrapping={isLargeText} style={styles.names}>
        <Text
          variant={isMuted ? 'body' : 'bodyStrong'}
          color={isMuted ? 'muted' : 'text'}
          numberOfLines={2}
          style={styles.name}
        >
          {name}
        </Text>
        {isWinner && <Icon name="check-circle" size={16} color="success" />}
        {isMine && (
          <Text variant="chip" color="info">
            You
          </Text>
        )}
      </Row>
      {match.gameScores.map((game, index) => {
        const isWon = findGameError(game, match) === null && getLeadingSide(game) === side;
        const backgroundColor = isWon ? tones.success.background : colors.field;
        return (
          <View key={index} style={[styles.scoreBox, { minWidth, backgroundColor }]}>
            <Text variant="bodyStrong" color={isWon ? 'success' : 'text'} align="center">
              {getPoints(game, side)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 26 },
  names: { marginRight: spacing.xs },
  name: { flexShrink: 1 },
  scoreBox: { paddingVertical: 3, borderRadius: 7 },
});
