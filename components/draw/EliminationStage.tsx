import { router } from 'expo-router';

import { Podium } from '@/components/bracket/Podium';
import { Button } from '@/components/ui/Button';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { getCompetitionPath } from '@/domain/core/routes';
import { getEntrantNoun } from '@/domain/events/labels';
import type { Match } from '@/domain/matches/match';
import type { Bracket } from '@/domain/tournaments/bracket';
import { tournamentCommands } from '@/domain/tournaments/commands';
import { combineQueries } from '@/hooks/combineQueries';
import { useCommandWithAgreement } from '@/hooks/useCommandWithAgreement';
import { useBracket, useBracketMatches } from '@/slices/tournamentsApi';
import { describeByes, listQualifierRows, type SeedRow } from '@/utils/describeDraw';

import type { DivisionProps } from './divisionProps';
import { DrawLinks } from './DrawLinks';
import { SeedList } from './SeedList';
import { StageHero } from './StageHero';
import { UndoDrawButton } from './UndoDrawButton';

export function EliminationStage(props: DivisionProps) {
  const { id: divisionId, eventId } = props.division;
  const query = combineQueries({
    bracket: useBracket(divisionId),
    matches: useBracketMatches({ eventId, divisionId }),
  });
  // The division's status can arrive a moment before its bracket.
  const skeleton = <SkeletonList heroHeight={140} />;
  return (
    <QueryBoundary query={query} skeleton={skeleton} missing={skeleton}>
      {(data) => <BracketSeeds {...props} {...data} />}
    </QueryBoundary>
  );
}

function BracketSeeds({
  event,
  division,
  roster,
  bracket,
  matches,
}: DivisionProps & { bracket: Bracket; matches: Match[] }) {
  const swapSeeds = useCommandWithAgreement(tournamentCommands.swapSeeds);
  const rows = listQualifierRows(roster, bracket.seeds);
  const noun = getEntrantNoun(division.teamFormat);

  function swapRows({ teamId }: SeedRow, otherRow: SeedRow): Promise<boolean> {
    return swapSeeds.run({ divisionId: division.id, teamId, otherTeamId: otherRow.teamId });
  }

  const header = (
    <>
      {division.status === 'finished' ? (
        <Podium matches={matches} />
      ) : (
        <StageHero
          stage="Step 3 of 3 · Elimination"
          headline={`${rows.length} ${noun}s`}
          detail={describeByes(rows.length)}
        />
      )}
      <DrawLinks division={division} />
      <SectionHeader title="Bracket seeds" hint={`Tap a ${noun} to swap seeds.`} />
    </>
  );
  const bracketPath = getCompetitionPath(event.id, 'bracket', division.id);
  return (
    <SeedList
      rows={rows}
      header={header}
      seedEdit={{
        fieldLabel: 'Swap with',
        hint: 'If this would erase a score, we’ll ask you first.',
        saveLabel: 'Swap seeds',
        onSave: swapRows,
      }}
      footer={
        <Button label="View bracket" icon="tournament" onPress={() => router.push(bracketPath)} />
      }
    >
      <UndoDrawButton divisionId={division.id} stage="elimination" />
    </SeedList>
  );
}
