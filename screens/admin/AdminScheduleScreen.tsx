import { useState } from 'react';

import { ViewSwitch } from '@/components/competition/ViewSwitch';
import { AdminLadder } from '@/components/ladder/AdminLadder';
import { DraftPreview } from '@/components/schedule/DraftPreview';
import { EmptySchedule } from '@/components/schedule/EmptySchedule';
import { ScheduleAlerts } from '@/components/schedule/ScheduleAlerts';
import { ScheduleFooter } from '@/components/schedule/ScheduleFooter';
import { ScheduleList, type ScheduleView } from '@/components/schedule/ScheduleList';
import { ScheduleProgress } from '@/components/schedule/ScheduleProgress';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useAdminScope } from '@/context/AdminScopeContext';
import { isCompetitionReadOnly } from '@/domain/events/competition';
import { isLadderSeason } from '@/domain/ladder/ladder';
import type { Roster } from '@/domain/roster/roster';
import { isScheduledSeason, type Schedule } from '@/domain/schedule/schedule';
import { combineQueries } from '@/hooks/combineQueries';
import { useFormSheet, type OpenSheet } from '@/hooks/useFormSheet';
import { useHasMatches } from '@/slices/organizerApi';
import { useRoster } from '@/slices/rosterApi';
import { useSchedule } from '@/slices/scheduleApi';

const VIEW_OPTIONS: { value: ScheduleView; label: string }[] = [
  { value: 'draft', label: 'Draft' },
  { value: 'unsettled', label: 'Upcoming' },
  { value: 'settled', label: 'Results' },
];

export function AdminScheduleScreen() {
  return isLadderSeason(useAdminScope().competition) ? <AdminLadder /> : <MatchSchedule />;
}

function MatchSchedule() {
  const { id, eventId } = useAdminScope().competition;
  // The sheet outlives the content below it, which changes as the sheet's command takes effect.
  const [sheet, openSheet] = useFormSheet();
  const query = combineQueries({
    schedule: useSchedule({ id, eventId }),
    roster: useRoster(id),
    hasDrafts: useHasMatches({ eventId, competitionId: id, published: false }),
    hasPublishedMatches: useHasMatches({ eventId, competitionId: id, published: true }),
  });
  return (
    <>
      <QueryBoundary query={query} skeleton={<SkeletonList rowHeight={112} />}>
        {(data) => <AdminSchedule key={String(data.hasDrafts)} {...data} openSheet={openSheet} />}
      </QueryBoundary>
      {sheet}
    </>
  );
}

interface AdminScheduleProps {
  schedule: Schedule;
  roster: Roster;
  hasDrafts: boolean;
  hasPublishedMatches: boolean;
  openSheet: OpenSheet;
}

function AdminSchedule({
  schedule,
  roster,
  hasDrafts,
  hasPublishedMatches,
  openSheet,
}: AdminScheduleProps) {
  const { event, competition } = useAdminScope();
  const isReadOnly = isCompetitionReadOnly(competition);
  const scope = { event, competition, roster };
  const editableSeason = isScheduledSeason(scope) && !isReadOnly ? scope : null;
  const [view, setView] = useState(getInitialView({ isReadOnly, hasDrafts }));

  if (schedule.job) {
    return (
      <ScreenBody>
        <ScheduleProgress job={schedule.job} />
        <SkeletonList rowHeight={112} />
      </ScreenBody>
    );
  }
  if (editableSeason && !hasDrafts && !hasPublishedMatches) {
    return <EmptySchedule scope={editableSeason} openSheet={openSheet} />;
  }

  const header = (
    <>
      {hasPublishedMatches && (
        <ViewSwitch
          label="Matches to show"
          options={VIEW_OPTIONS.filter(({ value }) => value !== 'draft' || hasDrafts)}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'draft' && editableSeason && (
        <DraftPreview {...editableSeason} schedule={schedule} />
      )}
      {view === 'unsettled' && !isReadOnly && (
        <ScheduleAlerts schedule={schedule} roster={roster} openSheet={openSheet} />
      )}
    </>
  );
  const footer = editableSeason && (
    <ScheduleFooter scope={editableSeason} schedule={schedule} openSheet={openSheet} />
  );
  return (
    <ScheduleList
      view={view}
      roster={roster}
      header={header}
      footer={footer}
      openSheet={openSheet}
    />
  );
}

function getInitialView(state: { isReadOnly: boolean; hasDrafts: boolean }): ScheduleView {
  if (state.isReadOnly) return 'settled';
  return state.hasDrafts ? 'draft' : 'unsettled';
}
