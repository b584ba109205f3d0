import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { formatCount } from '@/domain/format/text';
import type { Standings } from '@/domain/standings/standings';
import { seedQualifiers } from '@/domain/tournaments/bracketSeeds';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { useCommand } from '@/hooks/useCommand';
import { showSuccessToast } from '@/lib/toast';
import { useStandings } from '@/slices/standingsApi';
import { listQualifierRows } from '@/utils/describeDraw';

import type { DivisionProps } from './divisionProps';
import { DrawLinks } from './DrawLinks';
import { SeedList } from './SeedList';
import { StageHero } from './StageHero';
import { UndoDrawButton } from './UndoDrawButton';

export function PoolStage(props: DivisionProps) {
  return (
    <QueryBoundary
      query={useStandings(props.division.id)}
      skeleton={<SkeletonList heroHeight={140} />}
    >
      {(standings) => <PoolProgress {...props} standings={standings} />}
    </QueryBoundary>
  );
}

function PoolProgress({ division, roster, standings }: DivisionProps & { standings: Standings }) {
  const { run, isRunning } = useCommand(tournamentCommands.advanceToElimination);
  const { playedCount } = standings;
  const totalCount = standings.totalCount ?? playedCount;
  const isComplete = playedCount === standings.totalCount;
  const rows = playedCount > 0 ? listQualifierRows(roster, seedQualifiers(standings)) : [];

  async function advanceDivision() {
    const outcome = await run({ divisionId: division.id });
    if (outcome.ok) showSuccessToast('The bracket is set. We’ve told the players.');
  }

  const header = (
    <>
      <StageHero
        stage="Step 2 of 3 · Pools"
        headline={`${playedCount} of ${totalCount} played`}
        detail={
          isComplete
            ? 'Every pool score is final.'
            : `You can advance after ${formatCount(totalCount - playedCount, 'more final score')}.`
        }
      />
      <DrawLinks division={division} />
      {rows.length > 0 && (
        <SectionHeader title={isComplete ? 'Advancing' : 'Advancing if pools ended now'} />
      )}
    </>
  );
  return (
    <SeedList
      rows={rows}
      header={header}
      footer={
        <Button
          label="Advance to elimination"
          isDisabled={!isComplete}
          isLoading={isRunning}
          onPress={advanceDivision}
        />
      }
    >
      <UndoDrawButton divisionId={division.id} stage="pool" />
    </SeedList>
  );
}
