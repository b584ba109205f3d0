import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii } from '@/constants/layout';
import { joinDetails } from '@/domain/format/text';
import { findPlayerSide, getSideTeamId, isSettled, type Match } from '@/domain/matches/match';
import { getPoints, SIDES, type Side } from '@/domain/scoring/scoringRules';
import type { CardPosition } from '@/domain/tournaments/bracketLayout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { describeMatchScore, formatCourt, getStatusBadge } from '@/utils/describeMatch';
import { formatVenueTime } from '@/utils/formatVenueTime';

import { BRACKET_METRICS } from './bracketMetrics';

const SEED_DIGIT_WIDTH = 9;

interface BracketCardProps {
  match: Match;
  position: CardPosition;
  seedsByTeamId: Map<string | null, number>;
  userId: string;
  onPress(match: Match): void;
}

export const BracketCard = memo(function BracketCard({
  match,
  position,
  seedsByTeamId,
  userId,
  onPress,
}: BracketCardProps) {
  const { colors, tones } = useAppTheme();
  const ownSide = findPlayerSide(match, userId);
  const status = describeStatus(match);
  const borderColor = ownSide ? tones.info.accent : colors.line;
  const seedWidth = String(seedsByTeamId.size).length * SEED_DIGIT_WIDTH;

  return (
    <Touchable
      label={joinDetails(
        match.roundLabel,
        describeMatchScore(match),
        status.text,
        ownSide && 'Your match',
      )}
      onPress={() => onPress(match)}
      style={[
        styles.card,
        { left: position.x, top: position.y, backgroundColor: colors.card, borderColor },
      ]}
    >
      {SIDES.map((side) => (
        <SideLine
          key={side}
          match={match}
          side={side}
          seed={seedsByTeamId.get(getSideTeamId(match, side))}
          seedWidth={seedWidth}
          isMine={side === ownSide}
        />
      ))}
      <View style={[styles.footer, { backgroundColor: colors.field }]}>
        <CardText
          variant={status.color === 'muted' ? 'caption' : 'chip'}
          color={status.color}
          style={styles.status}
        >
          {status.text}
        </CardText>
      </View>
    </Touchable>
  );
});

interface SideLineProps {
  match: Match;
  side: Side;
  /** Undefined for a side without a team. */
  seed: number | undefined;
  /** The same for every line of the bracket, so that the names align. */
  seedWidth: number;
  isMine: boolean;
}

function SideLine({ match, side, seed, seedWidth, isMine }: SideLineProps) {
  const { colors, tones } = useAppTheme();
  const isWinner = match.winnerSide === side;
  const ownTone = isMine ? 'info' : undefined;
  const tone = isWinner ? 'success' : ownTone;

  return (
    <Row
      style={[
        styles.line,
        { borderColor: colors.line, backgroundColor: tone && tones[tone].background },
      ]}
    >
      {seed !== undefined && (
        <CardText variant="caption" color={tone} align="right" style={{ minWidth: seedWidth }}>
          {seed}
        </CardText>
      )}
      <CardText variant={seed === undefined ? 'caption' : 'label'} color={tone} style={styles.name}>
        {match.lineups[side].name}
      </CardText>
      {match.gameScores.map((game, index) => (
        <CardText key={index} variant="label" color={tone} align="right" style={styles.points}>
          {getPoints(game, side)}
        </CardText>
      ))}
      {isWinner && match.gameScores.length === 0 && <Icon name="check" size={16} color="success" />}
    </Row>
  );
}

/** A card has a fixed size. The system's text size sets the chart's zoom instead. */
function CardText(props: ComponentProps<typeof Text>) {
  return <Text allowFontScaling={false} numberOfLines={1} selectable={false} {...props} />;
}

function describeStatus(match: Match): { text: string; color: 'muted' | 'warning' | 'danger' } {
  const { label, tone } = getStatusBadge(match);
  if (isSettled(match) || match.isCancelled) return { text: label, color: 'muted' };
  if (match.status === 'scheduled') {
    return {
      text: joinDetails(formatVenueTime(match.scheduledAt, match.timeZone), formatCourt(match)),
      color: 'muted',
    };
  }
  return {
    text: joinDetails(label, formatCourt(match)),
    color: tone === 'danger' ? tone : 'warning',
  };
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: BRACKET_METRICS.cardWidth,
    height: BRACKET_METRICS.cardHeight,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  line: { flex: 1, gap: 5, paddingHorizontal: 9, borderBottomWidth: 1 },
  name: { flex: 1, fontSize: 13 },
  points: { minWidth: 16, fontSize: 13 },
  footer: { height: 26, justifyContent: 'center', paddingHorizontal: 9 },
  status: { fontSize: 12 },
});
