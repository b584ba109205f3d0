import { router, Slot } from 'expo-router';

import { CompetitionSwitcher } from '@/components/event/CompetitionSwitcher';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { Pill } from '@/components/ui/Pill';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { CompetitionScopeContext, type ViewedCompetition } from '@/context/CompetitionScopeContext';
import { getCompetitionPath, type CompetitionTab } from '@/domain/core/routes';
import type { Competition } from '@/domain/events/competition';
import { formatCount, joinDetails } from '@/domain/format/text';
import type { Standings } from '@/domain/standings/standings';
import { useEventRoute } from '@/hooks/useEventRoute';
import { useLiveMatches } from '@/slices/matchesApi';
import { useStandings } from '@/slices/standingsApi';

/** The layout of a season or division. Each tab is a child route that reads its scope. */
export function CompetitionShell() {
  const { eventId, tab, query } = useEventRoute();
  const competition = query.data?.competition ?? null;
  const isCourtBoard = tab === 'courts';
  const standings = useStandings(competition?.id ?? null).data;
  const liveCount = useLiveMatches(competition && { eventId, competitionId: competition.id }).data
    ?.length;

  return (
    <StackScreen
      title={query.data?.event.name ?? ''}
      subtitle={
        isCourtBoard
          ? 'All divisions'
          : joinDetails(competition?.name, standings && describeProgress(standings))
      }
      right={
        liveCount && !isCourtBoard ? (
          <Pill label={`${liveCount} live`} tone="warning" icon="circle" />
        ) : null
      }
      subHeader={query.data && <CompetitionTabs scope={query.data} pathSegment={tab} />}
      isScrollable={false}
      isFullWidth={isCourtBoard}
    >
      <QueryBoundary query={query}>
        {(scope) => (
          <CompetitionScopeContext value={scope}>
            <Slot />
          </CompetitionScopeContext>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

function CompetitionTabs({
  scope,
  pathSegment,
}: {
  scope: ViewedCompetition;
  pathSegment: string;
}) {
  const { event, competition, competitions } = scope;
  const tabs = listTabs(competition);
  const selectedTab = tabs.find(({ value }) => value === pathSegment)?.value ?? 'standings';

  function openTab(tab: CompetitionTab, competitionId: string) {
    router.replace(getCompetitionPath(event.id, tab, competitionId));
  }

  return (
    <>
      <ChipTabs tabs={tabs} value={selectedTab} onChange={(tab) => openTab(tab, competition.id)} />
      {selectedTab !== 'courts' && (
        <CompetitionSwitcher
          competition={competition}
          competitions={competitions}
          onSelect={(competitionId) => openTab(selectedTab, competitionId)}
        />
      )}
    </>
  );
}

interface TabOption {
  value: CompetitionTab;
  label: string;
}

const RANKING_TABS: Record<Competition['type'], TabOption[]> = {
  season: [{ value: 'standings', label: 'Standings' }],
  division: [
    { value: 'standings', label: 'Pools' },
    { value: 'bracket', label: 'Bracket' },
    { value: 'courts', label: 'Courts' },
  ],
};

function listTabs({ type, teamFormat }: Competition): TabOption[] {
  return [
    ...RANKING_TABS[type],
    { value: 'matches', label: 'Matches' },
    { value: 'teams', label: teamFormat === 'doubles' ? 'Teams' : 'Players' },
    { value: 'news', label: 'News' },
  ];
}

function describeProgress({ playedCount, totalCount }: Standings): string | null {
  if (!totalCount || totalCount < playedCount) {
    return playedCount > 0 ? `${formatCount(playedCount, 'match', 'matches')} played` : null;
  }
  return `${playedCount.toLocaleString('en-US')} of ${totalCount.toLocaleString('en-US')} played`;
}
