import { router } from 'expo-router';
import { DateTime } from 'luxon';
import { useDeferredValue } from 'react';

import { GettingStarted } from '@/components/home/GettingStarted';
import { MyEventRow } from '@/components/home/MyEventRow';
import { NextMatchHero } from '@/components/home/NextMatchHero';
import { NoMatchHero } from '@/components/home/NoMatchHero';
import { PendingActions } from '@/components/home/PendingActions';
import { SentResults } from '@/components/home/SentResults';
import { UpcomingMatchRow } from '@/components/home/UpcomingMatchRow';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { PushOffer } from '@/components/notifications/PushOffer';
import { DeletionNotice } from '@/components/profile/DeletionNotice';
import { UnsentScores } from '@/components/scoring/UnsentScores';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { MY_SCHEDULE_PATH } from '@/domain/core/routes';
import { getFirstName } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { combineQueries } from '@/hooks/combineQueries';
import { useMatchesToPlay } from '@/hooks/useMatchesToPlay';
import { useMyEventIds } from '@/hooks/useMyEventIds';
import { useNow } from '@/hooks/useNow';
import { useMyProfile } from '@/slices/accountApi';

const SHOWN_MATCH_COUNT = 5;

export function HomeScreen() {
  const { data: profile } = useMyProfile();
  const today = DateTime.fromMillis(useNow(), { locale: 'en-US' }).toFormat('EEEE, MMMM d');
  const query = combineQueries({ matches: useMatchesToPlay(), eventIds: useMyEventIds() });

  return (
    <TabScreen
      eyebrow={today}
      title={profile ? `Hi, ${getFirstName(profile.displayName)}` : 'Home'}
      right={<NotificationBell />}
    >
      <DeletionNotice />
      <UnsentScores />
      <QueryBoundary query={query} skeleton={<SkeletonList heroHeight={216} />}>
        {(data) => <HomeContent {...data} />}
      </QueryBoundary>
    </TabScreen>
  );
}

interface HomeContentProps {
  matches: Match[];
  eventIds: string[];
}

function HomeContent({ matches, eventIds }: HomeContentProps) {
  // At launch, the next match is drawn without waiting for the sections below it.
  const areSectionsShown = useDeferredValue(true, false);
  const [nextMatch] = matches;
  if (!nextMatch && eventIds.length === 0) {
    return (
      <>
        <PendingActions />
        <GettingStarted />
      </>
    );
  }

  return (
    <>
      {nextMatch ? <NextMatchHero key={nextMatch.id} match={nextMatch} /> : <NoMatchHero />}
      {areSectionsShown && <HomeSections matches={matches} eventIds={eventIds} />}
    </>
  );
}

function HomeSections({ matches, eventIds }: HomeContentProps) {
  const [nextMatch, ...laterMatches] = matches.slice(0, SHOWN_MATCH_COUNT);
  return (
    <>
      <PendingActions />
      <SentResults />
      <PushOffer />
      {nextMatch && <LaterMatches matches={laterMatches} />}
      {eventIds.length > 0 && (
        <>
          <SectionHeader title="Your events" />
          <Card>
            {eventIds.map((eventId) => (
              <MyEventRow key={eventId} eventId={eventId} />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

function LaterMatches({ matches }: { matches: Match[] }) {
  return (
    <>
      <SectionHeader
        title="Coming up"
        action={{ label: 'My schedule', onPress: () => router.push(MY_SCHEDULE_PATH) }}
      />
      {matches.map((match) => (
        <UpcomingMatchRow key={match.id} match={match} />
      ))}
      {matches.length === 0 && (
        <Card>
          <ListRow
            icon="calendar-blank-outline"
            title="Nothing after this one yet"
            subtitle="We’ll tell you when a new one is published."
          />
        </Card>
      )}
    </>
  );
}
