import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getMatchPath } from '@/domain/core/routes';
import { formatDate } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { describeMatchScore, formatCourt, getStatusBadge } from '@/utils/describeMatch';
import { formatVenueTime } from '@/utils/formatVenueTime';

import { ScoreLines } from './ScoreLines';

interface MatchRowProps {
  match: Match;
  /** For a row outside a list that is grouped by date. */
  hasDate?: boolean;
  /** For a list that spans events. */
  hasEventName?: boolean;
  /** If set, a press calls this instead of opening the match. */
  onOpenMenu?(match: Match): void;
}

export const MatchRow = memo(function MatchRow({
  match,
  hasDate = false,
  hasEventName = false,
  onOpenMenu,
}: MatchRowProps) {
  const badge = getStatusBadge(match);
  const details = joinDetails(
    hasDate && formatDate(match.scheduledAt, match.timeZone),
    formatVenueTime(match.scheduledAt, match.timeZone),
    formatCourt(match),
    match.roundLabel,
  );
  const hasBadge = badge.tone !== 'info';
  const eventName = hasEventName && match.eventName;

  return (
    <Card
      railTone={badge.tone}
      accessibilityLabel={joinDetails(describeMatchScore(match), badge.label, details, eventName)}
      onPress={() => (onOpenMenu ? onOpenMenu(match) : router.push(getMatchPath(match.id)))}
    >
      {hasEventName && (
        <Text variant="chip" color="muted" numberOfLines={1}>
          {match.eventName}
        </Text>
      )}
      <ScoreLines match={match} />
      <Row justify="space-between" isWrapping={hasBadge}>
        <Text
          variant="caption"
          color={match.status === 'scheduled' ? 'text' : 'muted'}
          style={styles.details}
        >
          {details}
        </Text>
        {hasBadge && <Pill {...badge} />}
        {!hasBadge && onOpenMenu && <Icon name="pencil-outline" size={18} color="primary" />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
});
