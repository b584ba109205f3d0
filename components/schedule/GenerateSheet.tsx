import { useEffect, useState } from 'react';

import { UnpaidEntriesNotice } from '@/components/payouts/UnpaidEntriesNotice';
import { Button } from '@/components/ui/Button';
import { OptionCardsField } from '@/components/ui/form/OptionCardsField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { countRoundRobinRounds } from '@/domain/engine/roundRobin';
import { getEntrantNoun } from '@/domain/events/labels';
import { formatCount, joinDetails } from '@/domain/format/text';
import { getConfirmedTeams } from '@/domain/roster/roster';
import { scheduleCommands } from '@/domain/schedule/commands';
import type { RosterScope } from '@/domain/schedule/plannedMatch';
import { hasBeenPublished, type Schedule } from '@/domain/schedule/schedule';
import type { ScheduleLength, Shortfall } from '@/domain/schedule/seasonPlan';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { useSchedule } from '@/slices/scheduleApi';
import { formatMatchCount, getSessionNoun } from '@/utils/describePreview';

import { ShortfallRemedies, type Remedy } from './ShortfallRemedies';

interface LengthOption {
  value: ScheduleLength;
  label: string;
  description: string;
}

const FILL_OPTION: LengthOption = {
  value: 'fill',
  label: 'As many rounds as fit',
  description: 'Uses all of your dates and hours',
};

const SHUFFLE_OPTIONS: LengthOption[] = [
  FILL_OPTION,
  { value: 'once', label: 'Partner everyone once', description: 'As near as whole rounds allow' },
  { value: 'twice', label: 'Partner everyone twice', description: 'Twice as many rounds' },
];

export function GenerateSheet({
  event,
  competition,
  roster,
  isOpen,
  onClose,
}: RosterScope & SheetState) {
  const { id: seasonId, teamFormat } = competition;
  const isShuffle = teamFormat === 'shuffle';
  const teamCount = getConfirmedTeams(roster).length;
  const schedule = useSchedule({ id: seasonId, eventId: event.id }).data;
  const { run, isRunning } = useCommand(scheduleCommands.generateSchedule);
  const [length, setLength] = useState<ScheduleLength>(isShuffle ? 'fill' : 'once');
  const [isCompact, setIsCompact] = useState(false);
  const [shortfall, setShortfall] = useState<Shortfall | null>(null);

  // The screen behind the sheet shows the progress of a large draft.
  const hasJob = Boolean(schedule?.job);
  useEffect(() => {
    if (hasJob) onClose();
  }, [hasJob, onClose]);

  async function generateDraft(remedy: Remedy = {}) {
    if (isRunning) return;
    const outcome = await run({ seasonId, length, isCompact, ...remedy });
    if (!outcome.ok) return;
    if (outcome.output.shortfall) setShortfall(outcome.output.shortfall);
    else onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Generate the schedule"
      subtitle={joinDetails(
        formatCount(teamCount, getEntrantNoun(teamFormat)),
        formatCount(event.courtCount, 'court'),
      )}
      footer={
        shortfall && !isRunning ? (
          <Button label="Back" variant="outline" onPress={() => setShortfall(null)} />
        ) : (
          <Button label="Generate" isLoading={isRunning} onPress={() => generateDraft()} />
        )
      }
    >
      {shortfall ? (
        <ShortfallRemedies
          event={event}
          competition={competition}
          shortfall={shortfall}
          onSelect={generateDraft}
        />
      ) : (
        <>
          <UnpaidEntriesNotice roster={roster} />
          <OptionCardsField<ScheduleLength>
            label="Length"
            isLabelHidden
            options={isShuffle ? SHUFFLE_OPTIONS : listRoundRobinOptions(teamCount)}
            value={length}
            onChange={setLength}
          />
          {length !== 'fill' && (
            <SwitchField
              label="Finish as early as possible"
              hint={`Fills each ${getSessionNoun(competition)} before using the next`}
              value={isCompact}
              onChange={setIsCompact}
            />
          )}
          {schedule && <IconRow icon="eye-off-outline" text={describeOutcome(schedule)} />}
        </>
      )}
    </Sheet>
  );
}

function listRoundRobinOptions(teamCount: number): LengthOption[] {
  const describeCycles = (cycleCount: number) =>
    joinDetails(
      formatCount(cycleCount * countRoundRobinRounds(teamCount), 'round'),
      formatMatchCount((cycleCount * teamCount * (teamCount - 1)) / 2),
    );
  return [
    { value: 'once', label: 'Play everyone once', description: describeCycles(1) },
    { value: 'twice', label: 'Play everyone twice', description: describeCycles(2) },
    FILL_OPTION,
  ];
}

function describeOutcome(schedule: Schedule): string {
  const draft = schedule.preview ? 'This replaces your draft.' : 'You get a draft to check first.';
  return hasBeenPublished(schedule)
    ? `${draft} Matches that have started stay as they are.`
    : draft;
}
