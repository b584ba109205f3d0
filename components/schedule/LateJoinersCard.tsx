import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { scheduleCommands } from '@/domain/schedule/commands';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import { listLateJoiners, type Schedule } from '@/domain/schedule/schedule';
import { useCommand } from '@/hooks/useCommand';
import type { OpenSheet } from '@/hooks/useFormSheet';
import { useNow } from '@/hooks/useNow';
import { useByeLists } from '@/slices/scheduleApi';

import { AddMatchSheet } from './AddMatchSheet';
import { GenerateSheet } from './GenerateSheet';

/** By scheduling mode. Generating would replace the matches of a manual schedule. */
const REMEDIES = {
  auto_rr: {
    hint: 'They joined after the schedule was made.',
    label: 'Generate again',
    Sheet: GenerateSheet,
  },
  manual: {
    hint: 'They’re confirmed and ready to play.',
    label: 'Add their match',
    Sheet: AddMatchSheet,
  },
};

interface LateJoinersCardProps {
  scope: RosterScope;
  schedule: Schedule;
  openSheet: OpenSheet;
}

export function LateJoinersCard({ scope, schedule, openSheet }: LateJoinersCardProps) {
  const { id: seasonId, teamFormat } = scope.competition;
  const [team, ...otherTeams] = listLateJoiners(schedule, scope.roster);
  const now = useNow();
  const [byeList] = useByeLists(team && teamFormat !== 'shuffle' ? [seasonId] : null).data ?? [];
  const { run, isRunning } = useCommand(scheduleCommands.fillByes);
  if (!team) return null;

  const canFillByes =
    otherTeams.length === 0 && (byeList?.byes ?? []).some(({ scheduledAt }) => scheduledAt > now);
  const names = otherTeams.length > 0 ? `${team.name} and ${otherTeams.length} more` : team.name;
  const remedy = REMEDIES[scope.event.schedulingMode];
  return (
    <Card railTone="info">
      <ListRow
        icon="account-plus-outline"
        title={`No matches yet for ${names}`}
        subtitle={canFillByes ? 'They can play whoever has a bye.' : remedy.hint}
      />
      <ButtonRow>
        <Button
          label={remedy.label}
          variant={canFillByes ? 'outline' : 'primary'}
          size="small"
          isFlexible
          onPress={() => openSheet((state) => <remedy.Sheet {...state} {...scope} />)}
        />
        {canFillByes && (
          <Button
            label="Fill the byes"
            size="small"
            isFlexible
            isLoading={isRunning}
            onPress={() => run({ seasonId, teamId: team.id })}
          />
        )}
      </ButtonRow>
    </Card>
  );
}
