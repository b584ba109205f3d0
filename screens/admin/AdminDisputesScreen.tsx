import { router } from 'expo-router';

import { MatchRow } from '@/components/match/MatchRow';
import { DisputeCard } from '@/components/results/DisputeCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminScope } from '@/context/AdminScopeContext';
import { getCompetitionPath } from '@/domain/core/routes';
import { formatCount } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { resultCommands } from '@/domain/results/commands';
import { combineQueries } from '@/hooks/combineQueries';
import { useCommand } from '@/hooks/useCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { showSuccessToast } from '@/lib/toast';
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
          footer={submitted.length > 0 && <ConfirmAllButton matches={submitted} />}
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

function ConfirmAllButton({ matches }: { matches: Match[] }) {
  const { event } = useAdminScope();
  const confirm = useConfirm();
  const { run, isRunning } = useCommand(resultCommands.confirmSubmittedResults);
  const label = `Confirm ${formatCount(matches.length, 'submitted score')}`;

  async function confirmAll() {
    const isConfirmed = await confirm({
      title: `${label}?`,
      message: 'This skips the wait for the other side. You can still correct a score afterwards.',
      confirmLabel: 'Make final',
    });
    if (!isConfirmed) return;

    const submissions = matches.flatMap((match) =>
      match.submissions.map(({ id }) => ({ matchId: match.id, submissionId: id })),
    );
    const outcome = await run({ eventId: event.id, submissions });
    if (outcome.ok) {
      showSuccessToast(`${formatCount(outcome.output.confirmedCount, 'score')} confirmed`);
    }
  }

  return <Button label={label} icon="check-all" isLoading={isRunning} onPress={confirmAll} />;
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
