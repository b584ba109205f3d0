import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveMatchCard } from '@/components/match/LiveMatchCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconRow } from '@/components/ui/IconRow';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { spacing } from '@/constants/layout';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import type { Standings } from '@/domain/standings/standings';
import { useMatchesWithUnsentPoints } from '@/hooks/useMatchesWithUnsentPoints';
import { useUserId } from '@/hooks/useSession';
import { useLiveMatches } from '@/slices/matchesApi';
import { listPlayerItems, listTeamItems } from '@/utils/listStandingsItems';

import { StandingsListItem } from './StandingsListItem';

interface StandingsListProps {
  standings: Standings;
  ranking: Standings['rankedBy'];
  viewSwitch: ReactNode;
}

export function StandingsList({ standings, ranking, viewSwitch }: StandingsListProps) {
  const { event, competition } = useCompetitionScope();
  const userId = useUserId();
  const liveMatches = useMatchesWithUnsentPoints(
    useLiveMatches({ eventId: event.id, competitionId: competition.id }).data,
  );
  const isDoubles = competition.teamFormat === 'doubles';
  const items = useMemo(
    () =>
      ranking === 'player'
        ? listPlayerItems(standings, userId)
        : listTeamItems(standings, userId, isDoubles ? 'Team' : 'Player'),
    [standings, ranking, userId, isDoubles],
  );
  const hasItems = items.length > 0;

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
      ListHeaderComponent={
        hasItems && viewSwitch ? <View style={styles.viewSwitch}>{viewSwitch}</View> : null
      }
      ListFooterComponent={hasItems ? listFooter : null}
      ListEmptyComponent={NoStandings}
    />
  );
}

export function NoStandings() {
  return (
    <EmptyState
      icon="podium"
      title="No standings yet"
      message="Everyone with a confirmed spot appears here, and moves as results come in."
    />
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingBottom: spacing.md },
});
