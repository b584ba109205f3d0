import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { IconRow } from '@/components/ui/IconRow';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { Tone } from '@/constants/theme';
import {
  describeAvailability,
  describeFee,
  describeFormat,
  describeSkillRange,
} from '@/domain/discover/eventListing';
import { matchesFilters } from '@/domain/discover/filters';
import type { SportEvent } from '@/domain/events/event';
import { PHASE_LABELS } from '@/domain/events/labels';
import { formatMiles } from '@/domain/format/distance';
import { ALL_LEVELS_LABEL } from '@/domain/format/rating';
import { formatCount, joinDetails } from '@/domain/format/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';
import { describeEventSchedule } from '@/utils/describeEventSchedule';
import { getEventHue } from '@/utils/getEventHue';

interface EventCardProps {
  event: SportEvent;
  onPress(): void;
  distanceMiles?: number;
  /** Adds "Your level" if the event is limited to a range that includes this rating. */
  viewerRating?: number;
  /** The viewer's relation to the event, such as "Joined". It replaces "Your level". */
  statusLabel?: string;
  statusTone?: Tone;
}

export function EventCard({
  event,
  onPress,
  distanceMiles,
  viewerRating,
  statusLabel,
  statusTone = 'info',
}: EventCardProps) {
  const now = useNow();
  const isStacked = useIsLargeText();
  const FooterLayout = isStacked ? Column : Row;
  const { phase } = event.summary;
  const availability = describeAvailability(event, now);
  const skillRange = describeSkillRange(event);
  const isViewerLevel =
    skillRange !== ALL_LEVELS_LABEL &&
    viewerRating !== undefined &&
    matchesFilters(event, { format: null, skillRating: viewerRating });

  return (
    <Card isPadded={false} onPress={onPress}>
      <Hero isBand hue={getEventHue(event)} style={styles.section}>
        <Row isWrapping>
          {distanceMiles !== undefined && <Pill label={formatMiles(distanceMiles)} />}
          <Pill label={skillRange} />
          {phase !== 'open' && (
            <Pill label={PHASE_LABELS[phase]} tone={phase === 'cancelled' ? 'danger' : 'neutral'} />
          )}
          {event.visibility === 'invite' && <Pill label="Invite only" icon="lock-outline" />}
          {statusLabel ? (
            <Pill
              label={statusLabel}
              tone={statusTone}
              icon={statusTone === 'success' ? 'check-circle' : undefined}
            />
          ) : (
            isViewerLevel && <Pill label="Your level" tone="ball" />
          )}
        </Row>
        <Text variant="heading">{event.name}</Text>
      </Hero>

      <Column gap="sm" style={styles.section}>
        <IconRow icon="calendar-blank-outline" text={describeEventSchedule(event, now)} />
        <IconRow
          icon="map-marker-outline"
          text={joinDetails(event.venueName, formatCount(event.courtCount, 'court'))}
        />
        <IconRow icon="trophy-outline" text={describeFormat(event)} />
        <FooterLayout gap="md">
          <Column gap="xs" isFlexible={!isStacked}>
            <Row gap={isStacked ? 'sm' : 'xs'} rowGap="none" isWrapping>
              <Text variant="label">{availability.headline}</Text>
              <Text variant="secondary">{availability.detail}</Text>
            </Row>
            <ProgressBar
              label="Spots taken"
              progress={availability.takenFraction}
              tone={availability.hasOpenSpots ? 'info' : 'neutral'}
            />
          </Column>
          <Text variant="value">{describeFee(event)}</Text>
        </FooterLayout>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
