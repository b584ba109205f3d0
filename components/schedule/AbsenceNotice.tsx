import { Notice } from '@/components/ui/Notice';
import { joinDetails } from '@/domain/format/text';
import { describeAbsence, type Absence } from '@/domain/schedule/absence';
import { scheduleCommands } from '@/domain/schedule/commands';
import { useCommand } from '@/hooks/useCommand';
import { useUserId } from '@/hooks/useSession';

interface AbsenceNoticeProps {
  absence: Absence;
  /** Shown unless the absence is the viewer's own. */
  playerName?: string;
  canOrganize?: boolean;
}

export function AbsenceNotice({ absence, playerName, canOrganize = false }: AbsenceNoticeProps) {
  const isOwn = absence.playerId === useUserId();
  const { run } = useCommand(scheduleCommands.cancelAbsence);
  const { predicate, day } = describeAbsence(absence);
  const cancelAction = {
    label: `${isOwn ? 'I' : 'They'} can play after all`,
    onPress: () => run({ absenceId: absence.id }),
  };
  return (
    <Notice
      tone="warning"
      icon="account-clock-outline"
      title={`${isOwn ? 'You' : playerName} ${predicate}`}
      message={joinDetails(day, canOrganize ? 'Not covered yet' : 'The organizer knows')}
      action={isOwn || canOrganize ? cancelAction : undefined}
    />
  );
}
