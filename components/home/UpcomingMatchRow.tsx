import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getMatchPath } from '@/domain/core/routes';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { formatCourt, getStatusBadge } from '@/utils/describeMatch';
import { formatOpponent } from '@/utils/formatOpponent';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

export function UpcomingMatchRow({ match }: { match: Match }) {
  const userId = useUserId();
  const now = useNow();
  const { tone } = getStatusBadge(match);
  const pillLabel = getPillLabel(match);
  const isStacked = useIsLargeText();
  const Layout = isStacked ? Column : Row;

  return (
    <Card railTone={tone} onPress={() => router.push(getMatchPath(match.id))}>
      <Layout gap="sm">
        <Column gap="none" isFlexible={!isStacked}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {formatOpponent(match, userId)}
          </Text>
          <Text variant="secondary">
            {formatVenueDateTime(match.scheduledAt, match.timeZone, now)}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinDetails(match.roundLabel, match.eventName)}
          </Text>
        </Column>
        {pillLabel !== null && <Pill label={pillLabel} tone={tone} />}
      </Layout>
    </Card>
  );
}

function getPillLabel(match: Match): string | null {
  if (match.status !== 'scheduled' || match.lastChange === 'time')
    return getStatusBadge(match).label;
  if (match.lastChange === 'court' && match.court !== null) return `Now court ${match.court}`;
  return formatCourt(match);
}
