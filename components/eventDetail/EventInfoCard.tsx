import { DirectionsButton } from '@/components/event/DirectionsButton';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { formatMiles } from '@/domain/format/distance';
import { formatCount, joinDetails } from '@/domain/format/text';
import { useDistanceMiles } from '@/hooks/useDistanceMiles';
import type { EventParticipations } from '@/hooks/useParticipations';
import { describeCalendar, describeRefundTerms, describeScoring } from '@/utils/describeEventTerms';

export function EventInfoCard({ participations }: Pick<EventParticipations, 'participations'>) {
  const [context] = participations;
  const { event, competition } = context;
  const distanceMiles = useDistanceMiles(event);
  const address = event.address ? `${event.address}\n${event.placeName}` : event.placeName;
  const venueDetails = joinDetails(
    distanceMiles !== null && formatMiles(distanceMiles),
    formatCount(event.courtCount, 'court'),
  );
  const paidParticipation =
    participations.find(({ team }) => team && team.feeCents > 0) ??
    participations.find((participation) => participation.competition.feeCents > 0);

  return (
    <Card>
      <ListRow icon="calendar-blank-outline" {...describeCalendar(context)} />
      <ListRow
        icon="map-marker-outline"
        title={event.venueName}
        subtitle={`${address}\n${venueDetails}`}
        action={<DirectionsButton event={event} />}
      />
      {event.type === 'league' && (
        <ListRow icon="scoreboard-outline" {...describeScoring(competition.scoringRules)} />
      )}
      {paidParticipation && (
        <ListRow icon="cash-refund" {...describeRefundTerms(paidParticipation)} />
      )}
    </Card>
  );
}
