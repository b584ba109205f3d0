import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import type { IconName } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { getVenueDate } from '@/domain/events/venueTime';
import { formatDateRange } from '@/domain/format/calendar';
import { formatDay } from '@/domain/format/instant';
import { formatCount, joinDetails } from '@/domain/format/text';
import { getConfirmedTeams } from '@/domain/roster/roster';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import { hasBeenPublished, type Schedule } from '@/domain/schedule/schedule';
import {
  describePreview,
  formatMatchCount,
  getSessionNoun,
  type PreviewLine,
} from '@/utils/describePreview';
import { formatVenueTime } from '@/utils/formatVenueTime';
import { getEventHue } from '@/utils/getEventHue';

const ICONS_BY_TOPIC: Record<PreviewLine['topic'], IconName> = {
  matches: 'scale-balance',
  unscheduled: 'account-alert-outline',
  wait: 'timer-sand',
  byes: 'coffee-outline',
  partners: 'account-switch-outline',
  sit_outs: 'coffee-outline',
};

export function DraftPreview({
  event,
  competition,
  roster,
  schedule,
}: RosterScope & { schedule: Schedule }) {
  const { preview, generation } = schedule;
  if (!preview) return null;

  const { timeZone } = event;
  const { startsAt, endsAt } = preview;
  const isAddition = !generation && hasBeenPublished(schedule);
  // Only a generated draft records its byes.
  const lines = describePreview(preview, competition, getConfirmedTeams(roster).length).filter(
    ({ topic }) => generation !== null || topic !== 'byes',
  );
  return (
    <>
      <Hero hue={getEventHue(event)}>
        <Row isWrapping>
          <Pill label="Draft" tone="ball" />
          <Pill label="Hidden from players" icon="eye-off-outline" />
        </Row>
        <Text variant="score">{formatMatchCount(preview.matchCount)}</Text>
        <Text variant="secondary">
          {joinDetails(
            formatCount(preview.roundCount, 'round'),
            formatCount(preview.dateCount, getSessionNoun(competition)),
            formatDateRange(getVenueDate(startsAt, timeZone), getVenueDate(endsAt, timeZone)),
          )}
        </Text>
      </Hero>
      {!isAddition && (
        <Card>
          <IconRow
            icon="flag-checkered"
            color="text"
            text={`Play ends ${formatDay(endsAt, timeZone)} at ${formatVenueTime(endsAt, timeZone)}.`}
          />
          {lines.map(({ topic, text }) => (
            <IconRow key={topic} icon={ICONS_BY_TOPIC[topic]} color="text" text={text} />
          ))}
        </Card>
      )}
      {hasBeenPublished(schedule) && (
        <Notice
          message={
            isAddition
              ? 'Publishing adds this to the schedule. No other match moves.'
              : 'Players keep the current schedule until you publish this one.'
          }
        />
      )}
    </>
  );
}
