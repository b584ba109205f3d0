import { Row } from '@/components/ui/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getFormatLabels, PHASE_LABELS } from '@/domain/events/labels';
import { formatTimeUntil } from '@/domain/format/duration';
import type { RosterContext } from '@/domain/roster/rosterUpdate';

export function EventHero({ event, competition, now }: RosterContext) {
  const { phase } = event.summary;
  const isUpcoming = phase === 'open' && now < competition.startsAt;
  const timing = isUpcoming
    ? `Starts in ${formatTimeUntil(competition.startsAt, event.timeZone, now)}`
    : PHASE_LABELS[phase];

  return (
    <>
      <Row isWrapping>
        {getFormatLabels(event).map((label) => (
          <Pill key={label} label={label} />
        ))}
        <Pill label={timing} tone={phase === 'cancelled' ? 'danger' : 'neutral'} />
        {event.visibility === 'invite' && <Pill label="Invite only" icon="lock-outline" />}
      </Row>
      <Text variant="title" role="heading">
        {event.name}
      </Text>
      <Text color="muted">
        {event.type === 'league'
          ? `${competition.name} · run by ${event.organizerName}`
          : `Run by ${event.organizerName}`}
      </Text>
    </>
  );
}
