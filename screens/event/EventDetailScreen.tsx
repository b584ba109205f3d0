import { router } from 'expo-router';

import { CheckInCard } from '@/components/courts/CheckInCard';
import { ApprovalNotice } from '@/components/eventDetail/ApprovalNotice';
import { CancellationNotice } from '@/components/eventDetail/CancellationNotice';
import { DivisionCard } from '@/components/eventDetail/DivisionCard';
import { EntryCard } from '@/components/eventDetail/EntryCard';
import { EventFacts } from '@/components/eventDetail/EventFacts';
import { EventHero } from '@/components/eventDetail/EventHero';
import { EventInfoCard } from '@/components/eventDetail/EventInfoCard';
import { MainAction } from '@/components/eventDetail/MainAction';
import { OrganizerEntryCard } from '@/components/eventDetail/OrganizerEntryCard';
import { PastSeasons } from '@/components/eventDetail/PastSeasons';
import { ShareEventButton } from '@/components/eventDetail/ShareEventButton';
import { ParticipantsCard } from '@/components/eventDetail/ParticipantsCard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { HeroScreen } from '@/components/ui/screen/HeroScreen';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { getCompetitionPath } from '@/domain/core/routes';
import { useParticipations, type EventParticipations } from '@/hooks/useParticipations';
import { getEventHue } from '@/utils/getEventHue';

export function EventDetailScreen({ eventId }: { eventId: string }) {
  const query = useParticipations(eventId);
  const content = (
    <QueryBoundary query={query} skeleton={<SkeletonList heroHeight={150} />}>
      {(data) => <EventDetail {...data} />}
    </QueryBoundary>
  );
  return query.data ? content : <StackScreen title="Event">{content}</StackScreen>;
}

function EventDetail({ event, competitions, participations }: EventParticipations) {
  const [{ competition, now }] = participations;
  const isCancelled = event.summary.phase === 'cancelled';
  return (
    <HeroScreen
      title={event.name}
      hue={getEventHue(event)}
      hero={<EventHero event={event} competition={competition} now={now} />}
      right={!isCancelled && <ShareEventButton event={event} />}
      footer={<MainAction participations={participations} />}
    >
      <EventFacts participations={participations} />
      {isCancelled && <CancellationNotice event={event} />}
      {event.type === 'tournament' && <CheckInCard event={event} />}
      {participations.map((participation) => (
        <EntryCard key={participation.competition.id} participation={participation} />
      ))}
      {event.type === 'league' && <ApprovalNotice participation={participations[0]} />}
      <EventInfoCard participations={participations} />
      <ParticipantsCard participations={participations} />
      <Row isWrapping>
        <Button
          label="Standings"
          icon="podium"
          variant="outline"
          isFlexible
          onPress={() => router.push(getCompetitionPath(event.id, 'standings'))}
        />
        <Button
          label="Schedule"
          icon="calendar-month-outline"
          variant="outline"
          isFlexible
          onPress={() => router.push(getCompetitionPath(event.id, 'matches'))}
        />
      </Row>
      {event.type === 'league' ? (
        <OrganizerEntryCard participation={participations[0]} />
      ) : (
        <>
          <SectionHeader title="Divisions" />
          {participations.map((participation) => (
            <DivisionCard key={participation.competition.id} participation={participation} />
          ))}
        </>
      )}
      {event.description !== '' && (
        <>
          <SectionHeader title="About" />
          <Text selectable>{event.description}</Text>
        </>
      )}
      <PastSeasons competitions={competitions} />
    </HeroScreen>
  );
}
