import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getRosterTotals, type EventOverview } from '@/domain/events/eventOverview';
import { getEntrantNoun, getFormatLabels, PHASE_LABELS } from '@/domain/events/labels';
import { formatDateRange } from '@/domain/format/calendar';
import { formatTimeUntil } from '@/domain/format/duration';
import { useNow } from '@/hooks/useNow';
import { describeEventSchedule } from '@/utils/describeEventSchedule';
import { getEventHue } from '@/utils/getEventHue';

export function OverviewHero({ overview }: { overview: EventOverview }) {
  const now = useNow();
  const { event, competitions } = overview;
  const { spotsTaken, capacity } = getRosterTotals(overview);
  const season = competitions.find((competition) => competition.type === 'season');
  const isArchived = season?.status === 'archived';

  return (
    <Hero hue={getEventHue(event)}>
      <Row isWrapping>
        <Pill
          label={isArchived ? PHASE_LABELS.finished : describePhase(overview, now)}
          tone={!isArchived && event.summary.phase === 'cancelled' ? 'danger' : 'neutral'}
        />
        {getFormatLabels(event).map((label) => (
          <Pill key={label} label={label} />
        ))}
      </Row>
      <Text variant="score">
        {spotsTaken} of {capacity} {season ? `${getEntrantNoun(season.teamFormat)}s` : 'entries'}
      </Text>
      <Text variant="secondary">
        {isArchived
          ? formatDateRange(season.startDate, season.endDate)
          : describeEventSchedule(event, now)}
      </Text>
    </Hero>
  );
}

function describePhase({ event, competitions: [competition] }: EventOverview, now: number): string {
  const { phase } = event.summary;
  const isUpcoming = phase === 'open' && competition && competition.startsAt > now;
  return isUpcoming
    ? `Starts in ${formatTimeUntil(competition.startsAt, event.timeZone, now)}`
    : PHASE_LABELS[phase];
}
