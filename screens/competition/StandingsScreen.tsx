import { useState } from 'react';

import { ViewSwitch } from '@/components/competition/ViewSwitch';
import { LadderView } from '@/components/ladder/LadderView';
import { NoStandings, StandingsList } from '@/components/standings/StandingsList';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import type { Competition } from '@/domain/events/competition';
import { useStandings } from '@/slices/standingsApi';
import { getStandingsViews, type StandingsView } from '@/utils/getStandingsViews';

export function StandingsScreen() {
  const { competition } = useCompetitionScope();
  return <StandingsViews key={competition.id} competition={competition} />;
}

function StandingsViews({ competition }: { competition: Competition }) {
  const query = useStandings(competition.id);
  const [chosenView, setChosenView] = useState<StandingsView | null>(null);
  const { options, defaultView } = getStandingsViews(competition, query.data ?? null);
  const view = options.find(({ value }) => value === chosenView)?.value ?? defaultView;
  const viewSwitch = options.length > 0 && (
    <ViewSwitch label="Ranking" options={options} value={view} onChange={setChosenView} />
  );
  if (view === 'ladder') return <LadderView viewSwitch={viewSwitch} />;

  return (
    <QueryBoundary
      query={query}
      skeleton={<SkeletonList count={8} rowHeight={44} />}
      missing={<NoStandings />}
    >
      {(standings) => (
        <StandingsList standings={standings} ranking={view} viewSwitch={viewSwitch} />
      )}
    </QueryBoundary>
  );
}
