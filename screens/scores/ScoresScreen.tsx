import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import differenceBy from 'lodash/differenceBy';

import { LiveMatchCard } from '@/components/match/LiveMatchCard';
import { MatchRow } from '@/components/match/MatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { MY_SCHEDULE_PATH } from '@/domain/core/routes';
import type { Match } from '@/domain/matches/match';
import { useMatchesWithUnsentPoints } from '@/hooks/useMatchesWithUnsentPoints';
import { useMyEventIds } from '@/hooks/useMyEventIds';
import { useLiveMatchesOfEvents, useMyMatches } from '@/slices/matchesApi';
import { useMyRecentResults } from '@/slices/myScheduleApi';

const SHOWN_SCHEDULED_COUNT = 3;

export function ScoresScreen() {
  const myMatchesQuery = useMyMatches();
  const recentResults = useMyRecentResults().data ?? [];
  const eventIds = useMyEventIds().data ?? null;
  // The tab stays mounted, and each point of each live match would cost it a read.
  const liveMatchesQuery = useLiveMatchesOfEvents(useIsFocused() ? eventIds : null);
  const liveMatches = useMatchesWithUnsentPoints(liveMatchesQuery.data);
  const myMatches = useMatchesWithUnsentPoints(myMatchesQuery.data);

  return (
    <TabScreen title="Scores">
      <QueryBoundary query={myMatchesQuery} skeleton={<SkeletonList rowHeight={128} />}>
        {() => (
          <ScoreSections
            liveMatches={liveMatches}
            myMatches={limitScheduledMatches(differenceBy(myMatches, liveMatches, 'id'))}
            recentResults={recentResults}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

interface ScoreSectionsProps {
  liveMatches: Match[];
  myMatches: Match[];
  recentResults: Match[];
}

function ScoreSections({ liveMatches, myMatches, recentResults }: ScoreSectionsProps) {
  if (liveMatches.length + myMatches.length + recentResults.length === 0) {
    return (
      <EmptyState
        icon="scoreboard-outline"
        title="No scores yet"
        message="Your matches, your results and the live scores of your events appear here."
        action={{ label: 'Find a league', onPress: () => router.navigate('/discover') }}
      />
    );
  }

  return (
    <>
      {liveMatches.length > 0 && <SectionHeader title="Live now" />}
      {liveMatches.map((match) => (
        <LiveMatchCard key={match.id} match={match} hasEventName />
      ))}
      {myMatches.length > 0 && (
        <SectionHeader
          title="My matches"
          action={{ label: 'My schedule', onPress: () => router.push(MY_SCHEDULE_PATH) }}
        />
      )}
      {myMatches.map(renderMatchRow)}
      {recentResults.length > 0 && <SectionHeader title="Recent results" />}
      {recentResults.map(renderMatchRow)}
    </>
  );
}

function renderMatchRow(match: Match) {
  return <MatchRow key={match.id} match={match} hasDate hasEventName />;
}

function limitScheduledMatches(matches: Match[]): Match[] {
  const scheduledMatches = matches.filter(({ status }) => status === 'scheduled');
  return differenceBy(matches, scheduledMatches.slice(SHOWN_SCHEDULED_COUNT), 'id');
}
