import { router } from 'expo-router';

import { MatchRow } from '@/components/match/MatchRow';
import { ConfirmAllButton } from '@/components/results/ConfirmAllButton';
import { DisputeCard } from '@/components/results/DisputeCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminScope } from '@/context/AdminScopeContext';
import { getCompetitionPath } from '@/domain/core/routes';
import { combineQueries } from '@/hooks/combineQueries';
import { useDisputedMatches, useSubmittedMatches } from '@/slices/matchesApi';

export function AdminDisputesScreen() {
  const { event } = useAdminScope();
  const query = combineQueries({
    disputed: useDisputedMatches(event.id),
    submitted: useSubmittedMatches(event.id),
  });

  return (
    <QueryBoundary query={query} skeleton={<SkeletonList count={2} rowHeight={220} />}>
      {({ disputed, submitted }) => (
        <ScreenList
          data={submitted}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <MatchRow match={item} hasDate />}
          footer={
            submitted.length > 0 && <ConfirmAllButton eventId={event.id} matches={submitted} />
          }
          ListHeaderComponent={
            <>
              {disputed.length > 0 && <SectionHeader title="Needs your decision" />}
              {disputed.map((match) => (
                <DisputeCard key={match.id} match={match} />
              ))}
              {submitted.length > 0 && <SectionHeader title="Waiting for the other side" />}
            </>
          }
          ListEmptyComponent={disputed.length === 0 ? NoDisputes : null}
        />
      )}
    </QueryBoundary>
  );
}

function NoDisputes() {
  const { event } = useAdminScope();
  return (
    <EmptyState
      icon="scale-balance"
      title="No disputes"
      message="If two sides disagree on a score, you decide it here. To set or correct any other score, open its match."
      action={{
        label: 'See matches',
        onPress: () => router.push(getCompetitionPath(event.id, 'matches')),
      }}
    />
  );
}
