import { useAdminScope } from '@/context/AdminScopeContext';
import type { Roster } from '@/domain/roster/roster';
import {
  isScheduledSeason,
  listUndecidedDropouts,
  type Schedule,
} from '@/domain/schedule/schedule';
import type { OpenSheet } from '@/hooks/useFormSheet';
import { useUncoveredAbsences } from '@/slices/scheduleApi';

import { AbsenceCard } from './AbsenceCard';
import { DropoutCard } from './DropoutCard';
import { LateJoinersCard } from './LateJoinersCard';

interface ScheduleAlertsProps {
  schedule: Schedule;
  roster: Roster;
  openSheet: OpenSheet;
}

/** What the published schedule needs from an organizer. */
export function ScheduleAlerts({ schedule, roster, openSheet }: ScheduleAlertsProps) {
  const { event, competition } = useAdminScope();
  const scope = { event, competition, roster };
  return (
    <>
      {useUncoveredAbsences(event.id).map((uncovered) => (
        <AbsenceCard
          key={uncovered.absence.id}
          {...uncovered}
          roster={roster}
          openSheet={openSheet}
        />
      ))}
      {listUndecidedDropouts(schedule).map((dropout) => (
        <DropoutCard key={dropout.teamId} seasonId={competition.id} dropout={dropout} />
      ))}
      {isScheduledSeason(scope) && (
        <LateJoinersCard scope={scope} schedule={schedule} openSheet={openSheet} />
      )}
    </>
  );
}
