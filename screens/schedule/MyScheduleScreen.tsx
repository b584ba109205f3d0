import { router } from 'expo-router';

import { MatchList } from '@/components/match/MatchList';
import { MatchRow } from '@/components/match/MatchRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useMyMatches } from '@/slices/matchesApi';
import { useMySchedule } from '@/slices/myScheduleApi';

export function MyScheduleScreen() {
  const scheduleQuery = useMySchedule();
  // Home saves the next few matches, so they show offline even if this screen was never opened.
  const nextMatches = useMyMatches().data;
  const savedMatches = nextMatches?.length && !scheduleQuery.errorMessage ? nextMatches : undefined;

  return (
    <StackScreen title="My schedule" isScrollable={false}>
      <QueryBoundary
        query={{ ...scheduleQuery, data: scheduleQuery.data ?? savedMatches }}
        skeleton={<SkeletonList rowHeight={128} />}
      >
        {(matches) => (
          <MatchList
            matches={matches}
            renderMatch={(match) => <MatchRow match={match} hasEventName />}
            ListEmptyComponent={
              <EmptyState
                icon="calendar-blank-outline"
                title="No matches scheduled"
                message="Your matches appear here once an organizer publishes them."
                action={{ label: 'Find a league', onPress: () => router.navigate('/discover') }}
              />
            }
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
