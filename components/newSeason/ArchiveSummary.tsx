import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { Season } from '@/domain/events/competition';
import { combineQueries } from '@/hooks/combineQueries';
import { useLadder } from '@/slices/ladderApi';
import { useDisputedMatches, useSubmittedMatches } from '@/slices/matchesApi';
import { useMatchCounts } from '@/slices/organizerApi';
import { useRoster } from '@/slices/rosterApi';
import { listArchiveEffects } from '@/utils/listArchiveEffects';

const APPEARANCE_BY_KIND = {
  kept: { icon: 'archive-outline', tone: 'neutral' },
  unplayed: { icon: 'calendar-remove-outline', tone: 'warning' },
  submitted: { icon: 'check-decagram-outline', tone: 'info' },
  disputed: { icon: 'scale-balance', tone: 'danger' },
  unpaid: { icon: 'credit-card-clock-outline', tone: 'warning' },
} as const;

/** What archiving `season` would do now. */
export function ArchiveSummary({ season }: { season: Season }) {
  const { id, eventId } = season;
  const query = combineQueries({
    matchCounts: useMatchCounts([id]),
    submittedMatches: useSubmittedMatches(eventId),
    disputedMatches: useDisputedMatches(eventId),
    roster: useRoster(id),
    ladder: useLadder({ id, eventId }),
  });
  return (
    <QueryBoundary query={query} skeleton={<SkeletonList count={2} />}>
      {(state) => (
        <Card>
          {listArchiveEffects(state).map(({ kind, ...text }) => (
            <ListRow key={kind} {...APPEARANCE_BY_KIND[kind]} {...text} />
          ))}
        </Card>
      )}
    </QueryBoundary>
  );
}
