import { router } from 'expo-router';

import { CalendarButton } from '@/components/export/CalendarButton';
import { DatedList } from '@/components/match/DatedList';
import { MatchRow } from '@/components/match/MatchRow';
import { AbsenceNotice } from '@/components/schedule/AbsenceNotice';
import { ByeRow } from '@/components/schedule/ByeRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { Match } from '@/domain/matches/match';
import type { ScheduleEntry } from '@/domain/schedule/playerSchedule';
import { useMatchesWithUnsentPoints } from '@/hooks/useMatchesWithUnsentPoints';
import { useScheduleEntries } from '@/hooks/useScheduleEntries';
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
          <ScheduleEntries matches={matches} isComplete={matches === scheduleQuery.data} />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

function ScheduleEntries({ matches, isComplete }: { matches: Match[]; isComplete: boolean }) {
  const entries = useScheduleEntries(useMatchesWithUnsentPoints(matches));
  return (
    <DatedList
      entries={entries}
      renderEntry={renderEntry}
      footer={isComplete && matches.length > 0 && <CalendarButton matches={matches} />}
      ListEmptyComponent={
        <EmptyState
          icon="calendar-blank-outline"
          title="No matches scheduled"
          message="Your matches appear here once an organizer publishes them."
          action={{ label: 'Find a league', onPress: () => router.navigate('/discover') }}
        />
      }
    />
  );
}

function renderEntry(entry: ScheduleEntry) {
  if (entry.type === 'bye') return <ByeRow eventId={entry.eventId} round={entry.round} />;
  if (entry.type === 'absence') return <AbsenceNotice absence={entry.absence} />;
  return <MatchRow match={entry.match} hasEventName />;
}
