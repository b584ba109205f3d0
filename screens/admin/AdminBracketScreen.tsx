import { Redirect } from 'expo-router';

import { EliminationStage } from '@/components/draw/EliminationStage';
import { PoolStage } from '@/components/draw/PoolStage';
import { SeedingStage } from '@/components/draw/SeedingStage';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminScope } from '@/context/AdminScopeContext';
import { getAdminPath } from '@/domain/core/routes';
import { useRoster } from '@/slices/rosterApi';

const STAGES_BY_STATUS = {
  open: SeedingStage,
  pools: PoolStage,
  elimination: EliminationStage,
  finished: EliminationStage,
  cancelled: CancelledDivision,
};

export function AdminBracketScreen() {
  const { event, competition } = useAdminScope();
  const rosterQuery = useRoster(competition.id);
  if (event.type !== 'tournament' || competition.type !== 'division') {
    return <Redirect href={getAdminPath(event.id, 'overview')} />;
  }

  const Stage = STAGES_BY_STATUS[competition.status];
  return (
    <QueryBoundary query={rosterQuery} skeleton={<SkeletonList heroHeight={140} />}>
      {(roster) => <Stage event={event} division={competition} roster={roster} />}
    </QueryBoundary>
  );
}

function CancelledDivision() {
  return (
    <ScreenBody>
      <EmptyState
        icon="cancel"
        title="Cancelled"
        message="A cancelled tournament has nothing left to draw."
      />
    </ScreenBody>
  );
}
