import { router } from 'expo-router';

import { DirectionsButton } from '@/components/event/DirectionsButton';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getCompetitionPath } from '@/domain/core/routes';
import type { SportEvent } from '@/domain/events/event';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { formatScoringRules } from '@/domain/scoring/describeScore';
import { useNow } from '@/hooks/useNow';
import { formatCourt } from '@/utils/describeMatch';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

interface MatchDetailsProps {
  match: Match;
  /** Null while it is unavailable, as when the match was opened offline. */
  event: SportEvent | null;
}

export function MatchDetails({ match, event }: MatchDetailsProps) {
  const now = useNow();
  const place = joinDetails(formatCourt(match), event?.venueName);
  const tab = match.stage === 'elimination' ? 'bracket' : 'standings';
  return (
    <Card>
      <ListRow
        icon="calendar-blank-outline"
        title={formatVenueDateTime(match.scheduledAt, match.timeZone, now)}
        subtitle={formatScoringRules(match)}
      />
      {place !== '' && (
        <ListRow
          icon="map-marker-outline"
          title={place}
          subtitle={event?.address}
          action={event && match.status === 'scheduled' && <DirectionsButton event={event} />}
        />
      )}
      <ListRow
        icon={tab === 'bracket' ? 'tournament' : 'podium'}
        title={tab === 'bracket' ? 'Bracket' : 'Standings'}
        subtitle={match.competitionName}
        onPress={() => router.push(getCompetitionPath(match.eventId, tab, match.competitionId))}
      />
    </Card>
  );
}
