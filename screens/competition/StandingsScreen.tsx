import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LadderView } from '@/components/ladder/LadderView';
import { LiveMatchCard } from '@/components/match/LiveMatchCard';
import { StandingsListItem } from '@/components/standings/StandingsListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { ViewSwitch } from '@/components/competition/ViewSwitch';
import { IconRow } from '@/components/ui/IconRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SkeletonList } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/layout';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import { isLadderSeason } from '@/domain/ladder/ladder';
import type { Standings } from '@/domain/standings/standings';
import { useUserId } from '@/hooks/useSession';
import { useLiveMatches } from '@/slices/matchesApi';
import { useStandings } from '@/slices/standingsApi';
import { listPlayerItems, listTeamItems } from '@/utils/listStandingsItems';

const RANKING_OPTIONS = [
  { value: 'team', label: 'By team' },
  { value: 'player', label: 'By player' },
] as const;

export function StandingsScreen() {
  return isLadderSeason(useCompetitionScope().competition) ? <LadderView /> : <StandingsTables />;
}

function StandingsTables() {
  const { competition } = useCompetitionScope();
  return (
    <QueryBoundary
      query={useStandings(competition.id)}
      skeleton={<SkeletonList count={8} rowHeight={44} />}
      missing={<NoStandings />}
    >
      {(standings) => <StandingsList key={standings.id} standings={standings} />}
    </QueryBoundary>
  );
}

function StandingsList({ standings }: { standings: Standings }) {
  const { event, competition } = useCompetitionScope();
  const userId = useUserId();
  const liveMatches = useLiveMatches({ eventId: event.id, competitionId: competition.id }).data;
  const [chosenRanking, setChosenRanking] = useState<Standings['rankedBy'] | null>(null);
  const ranking = chosenRanking ?? standings.rankedBy;
  const isDoubles = competition.teamFormat === 'doubles';
  const items = useMemo(
    () =>
      ranking === 'player'
        ? listPlayerItems(standings, userId)
        : listTeamItems(standings, userId, isDoubles ? 'Team' : 'Player'),
    [standings, ranking, userId, isDoubles],
  );
  const hasItems = items.length > 0;

  const rankingSwitch = (
    <View style={styles.rankingSwitch}>
      <ViewSwitch
        label="Ranking"
        options={RANKING_OPTIONS}
        value={ranking}
        onChange={setChosenRanking}
      />
    </View>
  );
  const listFooter = (
    <>
      {liveMatches?.map((match) => (
        <LiveMatchCard key={match.id} match={match} />
      ))}
      <IconRow
        icon="information-outline"
        text="Ranked by wins, then head-to-head when two are level, then point difference, then points scored. Only final scores count."
      />
    </>
  );

  return (
    <ScreenList
      gap="none"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <StandingsListItem item={item} />}
      ListHeaderComponent={hasItems && isDoubles ? rankingSwitch : null}
      ListFooterComponent={hasItems ? listFooter : null}
      ListEmptyComponent={NoStandings}
    />
  );
}

function NoStandings() {
  return (
    <EmptyState
      icon="podium"
      title="No standings yet"
      message="Everyone with a confirmed spot appears here, and moves as results come in."
    />
  );
}

const styles = StyleSheet.create({
  rankingSwitch: { paddingBottom: spacing.md },
});
