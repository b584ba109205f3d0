import { Redirect, router } from 'expo-router';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CheckInCard } from '@/components/courts/CheckInCard';
import { CourtCard } from '@/components/courts/CourtCard';
import { ConfirmAllButton } from '@/components/results/ConfirmAllButton';
import { FinalResultSheet } from '@/components/results/FinalResultSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useCompetitionScope } from '@/context/CompetitionScopeContext';
import { SECOND_MS } from '@/domain/core/durations';
import { getAdminPath, getCompetitionPath } from '@/domain/core/routes';
import { isOrganizer, type Tournament } from '@/domain/events/event';
import type { Match } from '@/domain/matches/match';
import { isMatchDay } from '@/domain/tournaments/checkIn';
import { buildCourtBoard } from '@/domain/tournaments/courtBoard';
import { combineQueries } from '@/hooks/combineQueries';
import { useFormSheet } from '@/hooks/useFormSheet';
import { useMatchesWithUnsentPoints } from '@/hooks/useMatchesWithUnsentPoints';
import { useNow } from '@/hooks/useNow';
import { useUserId } from '@/hooks/useSession';
import { useCheckedInIds, useCourtBoardMatches } from '@/slices/tournamentsApi';

const MIN_COLUMN_WIDTH = 310;
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export function CourtsScreen() {
  const { event } = useCompetitionScope();
  const query = combineQueries({
    matches: useCourtBoardMatches(event.id),
    checkedInIds: useCheckedInIds(event.id),
  });
  const matches = useMatchesWithUnsentPoints(query.data?.matches);
  if (event.type !== 'tournament')
    return <Redirect href={getCompetitionPath(event.id, 'matches')} />;

  return (
    <QueryBoundary query={query} skeleton={<SkeletonList rowHeight={170} />}>
      {({ checkedInIds }) => (
        <CourtBoard event={event} matches={matches} checkedInIds={checkedInIds} />
      )}
    </QueryBoundary>
  );
}

interface CourtBoardProps {
  event: Tournament;
  matches: Match[];
  checkedInIds: string[];
}

function CourtBoard({ event, matches, checkedInIds }: CourtBoardProps) {
  const now = useNow(REFRESH_INTERVAL_MS);
  const userId = useUserId();
  const [sheet, openSheet] = useFormSheet();
  const isOrganizing = isOrganizer(event, userId);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)));
  const board = buildCourtBoard(matches, { courtCount: event.courtCount, checkedInIds, now });
  // A player's own court comes first. An organizer's board keeps its positions between taps.
  const orderedBoard = isOrganizing
    ? board
    : sortBy(board, [
        ({ currentMatch }) => !currentMatch?.playerIds.includes(userId),
        ({ nextMatch }) => !nextMatch?.playerIds.includes(userId),
      ]);
  const submittedMatches = matches.filter(({ status }) => status === 'submitted');
  const canSendMatch = isOrganizing && isMatchDay(event, now);
  const openScoreSheet = (match: Match) =>
    openSheet((state) => <FinalResultSheet {...state} match={match} />);

  return (
    <>
      <ScreenList
        data={matches.length > 0 ? chunk(orderedBoard, columnCount) : []}
        ListHeaderComponent={<CheckInCard event={event} />}
        ListEmptyComponent={<IdleCourts event={event} isOrganizing={isOrganizing} />}
        footer={
          isOrganizing &&
          submittedMatches.length > 0 && (
            <ConfirmAllButton eventId={event.id} matches={submittedMatches} />
          )
        }
        renderItem={({ item: statuses }) => (
          <Row gap="md" align="stretch">
            {range(columnCount).map((column) => (
              <View key={column} style={styles.cell}>
                {statuses[column] && (
                  <CourtCard
                    status={statuses[column]}
                    checkedInIds={checkedInIds}
                    canSendMatch={canSendMatch}
                    now={now}
                    onEnterScore={openScoreSheet}
                  />
                )}
              </View>
            ))}
          </Row>
        )}
      />
      {sheet}
    </>
  );
}

function IdleCourts({ event, isOrganizing }: { event: Tournament; isOrganizing: boolean }) {
  if (event.status === 'finished' || event.status === 'cancelled') {
    const openResults = () => router.replace(getCompetitionPath(event.id, 'matches'));
    return (
      <EmptyState
        icon="flag-checkered"
        title="Play is over"
        message="There are no matches left to play."
        action={{ label: 'See results', onPress: openResults }}
      />
    );
  }
  const openDraw = () => router.push(getAdminPath(event.id, 'bracket'));
  return (
    <EmptyState
      icon="view-grid-outline"
      title="Nothing on court"
      message="Matches appear here as soon as the next pools or bracket are drawn."
      action={isOrganizing ? { label: 'Go to the draw', onPress: openDraw } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
