import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { MatchRow } from '@/components/match/MatchRow';
import { PagedMatchList } from '@/components/match/PagedMatchList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ActionSheet, type SheetAction } from '@/components/ui/overlay/ActionSheet';
import { useAdminScope } from '@/context/AdminScopeContext';
import { getAdminPath, getMatchPath } from '@/domain/core/routes';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { isLadder, type SportEvent } from '@/domain/events/event';
import { formatDay } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';
import type { Roster } from '@/domain/roster/roster';
import { isMovable } from '@/domain/schedule/matchTimes';
import { isScheduledSeason } from '@/domain/schedule/schedule';
import type { OpenSheet } from '@/hooks/useFormSheet';
import type { MatchListQuery } from '@/slices/matchPagesApi';
import { formatCourt } from '@/utils/describeMatch';
import { formatVenueTime } from '@/utils/formatVenueTime';

import { DayActions } from './DayActions';
import { listMatchEdits } from './listMatchEdits';
import { useScheduleCommands } from './useScheduleCommands';

export type ScheduleView = Exclude<MatchListQuery['filter'], 'mine'>;

interface ScheduleListProps {
  view: ScheduleView;
  roster: Roster;
  header: ReactElement;
  footer: ReactNode;
  openSheet: OpenSheet;
}

/** An organizer's paged list of matches, with a menu for each match and actions for each day. */
export function ScheduleList({ view, roster, header, footer, openSheet }: ScheduleListProps) {
  const scope = useAdminScope();
  const { event, competition } = scope;
  const [selectedMatch, setSelectedMatch] = useState<Match | null>(null);
  const { confirmDelete } = useScheduleCommands(competition.id);
  const isEditable = !isCompetitionReadOnly(competition);

  function listActions(match: Match): SheetAction[] {
    const actions = listMatchEdits(match, event, openSheet);
    if (match.published) {
      const openMatch = () => router.push(getMatchPath(match.id));
      actions.push({ label: 'Open the match', icon: 'scoreboard-outline', onPress: openMatch });
    }
    if (isScheduledSeason(scope) && match.status === 'scheduled') {
      actions.push({
        label: 'Delete the match',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => confirmDelete(match),
      });
    }
    return actions;
  }

  return (
    <>
      <PagedMatchList
        key={view}
        query={{ eventId: event.id, competitionId: competition.id, filter: view }}
        header={header}
        footer={footer}
        emptyState={<NoMatches view={view} />}
        renderEntry={(match) => (
          <MatchRow
            match={match}
            onOpenMenu={isEditable && isMovable(match) ? setSelectedMatch : undefined}
          />
        )}
        renderDateAction={(firstMatch) =>
          isEditable &&
          view === 'unsettled' && (
            <DayActions firstMatch={firstMatch} roster={roster} openSheet={openSheet} />
          )
        }
      />
      <ActionSheet
        isOpen={selectedMatch !== null}
        onClose={() => setSelectedMatch(null)}
        title={selectedMatch ? formatMatchTitle(selectedMatch) : ''}
        subtitle={selectedMatch ? describeSlot(selectedMatch) : undefined}
        actions={selectedMatch ? listActions(selectedMatch) : []}
      />
    </>
  );
}

function describeSlot(match: Match): string {
  const { scheduledAt, timeZone } = match;
  return joinDetails(
    formatDay(scheduledAt, timeZone),
    formatVenueTime(scheduledAt, timeZone),
    formatCourt(match),
  );
}

function NoMatches({ view }: { view: ScheduleView }) {
  const { event, competition } = useAdminScope();
  if (view === 'settled') {
    const message = 'A match appears here once its score is final.';
    return <EmptyState icon="scoreboard-outline" title="No results yet" message={message} />;
  }
  const openDraw = () => router.replace(getAdminPath(event.id, 'bracket', competition.id));
  return (
    <EmptyState
      icon="calendar-check-outline"
      title="No matches to play"
      message={describeMatchSource(event)}
      action={
        event.type === 'tournament' ? { label: 'Go to the draw', onPress: openDraw } : undefined
      }
    />
  );
}

function describeMatchSource(event: SportEvent): string {
  if (event.type === 'tournament')
    return 'Matches come from the pools and the draw, under Bracket.';
  return isLadder(event)
    ? 'A match appears here once a challenge is accepted.'
    : 'Add a match, or generate more rounds.';
}
