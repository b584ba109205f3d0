import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BracketChart } from '@/components/bracket/BracketChart';
import { BracketList } from '@/components/bracket/BracketList';
import { Podium } from '@/components/bracket/Podium';
import { ViewSwitch } from '@/components/competition/ViewSwitch';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { usePagePadding } from '@/components/ui/screen/screenLayout';
import { SkeletonList } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/layout';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import { getCompetitionPath } from '@/domain/core/routes';
import type { Division } from '@/domain/events/competition';
import type { Match } from '@/domain/matches/match';
import type { Bracket } from '@/domain/tournaments/bracket';
import { isBracketComplete } from '@/domain/tournaments/podium';
import { combineQueries } from '@/hooks/combineQueries';
import { useIsScreenReaderOn } from '@/hooks/useIsScreenReaderOn';
import { useMatchesWithUnsentPoints } from '@/hooks/useMatchesWithUnsentPoints';
import { useStandings } from '@/slices/standingsApi';
import { useBracket, useBracketMatches } from '@/slices/tournamentsApi';
import { describeAdvancing } from '@/utils/describeDraw';

const VIEW_OPTIONS = [
  { value: 'podium', label: 'Podium' },
  { value: 'chart', label: 'Chart' },
  { value: 'list', label: 'List' },
] as const;

type BracketView = (typeof VIEW_OPTIONS)[number]['value'];

export function BracketScreen() {
  const { event, competition } = useCompetitionScope();
  const query = combineQueries({
    bracket: useBracket(competition.id),
    matches: useBracketMatches({ eventId: event.id, divisionId: competition.id }),
  });
  const matches = useMatchesWithUnsentPoints(query.data?.matches);
  if (competition.type !== 'division')
    return <Redirect href={getCompetitionPath(event.id, 'standings')} />;

  return (
    <QueryBoundary
      query={query}
      skeleton={<SkeletonList rowHeight={98} />}
      missing={<NoBracket division={competition} />}
    >
      {({ bracket }) => <BracketViews key={bracket.drawId} bracket={bracket} matches={matches} />}
    </QueryBoundary>
  );
}

function BracketViews({ bracket, matches }: { bracket: Bracket; matches: Match[] }) {
  const pagePadding = usePagePadding();
  const matchView = useIsScreenReaderOn() ? 'list' : 'chart';
  const [chosenView, setChosenView] = useState<BracketView | null>(null);
  const isComplete = isBracketComplete(matches);
  const options = VIEW_OPTIONS.filter(({ value }) => isComplete || value !== 'podium');
  const view =
    options.find(({ value }) => value === chosenView)?.value ?? (isComplete ? 'podium' : matchView);

  return (
    <>
      <View style={[pagePadding, styles.viewSwitch]}>
        <ViewSwitch label="Bracket view" options={options} value={view} onChange={setChosenView} />
      </View>
      {view === 'chart' && <BracketChart bracket={bracket} matches={matches} />}
      {view === 'list' && <BracketList matches={matches} />}
      {view === 'podium' && (
        <ScreenBody>
          <Podium matches={matches} />
        </ScreenBody>
      )}
    </>
  );
}

function NoBracket({ division }: { division: Division }) {
  const advancePerPool = useStandings(division.id).data?.advancePerPool ?? division.advancePerPool;
  const poolsPath = getCompetitionPath(division.eventId, 'standings', division.id);
  return (
    <EmptyState
      icon="tournament"
      title="Pools come first"
      message={describeAdvancing(advancePerPool)}
      action={{ label: 'See the pools', onPress: () => router.replace(poolsPath) }}
    />
  );
}

const styles = StyleSheet.create({
  viewSwitch: { paddingBottom: spacing.sm },
});
