import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import {
  FormOptionCardsField,
  FormSelectField,
  FormTimeField,
} from '@/components/ui/form/boundFields';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { getVenueTime } from '@/domain/events/venueTime';
import { formatDay } from '@/domain/format/instant';
import type { Match } from '@/domain/matches/match';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getEndTime } from '@/domain/schedule/matchTimes';
import { useCommand } from '@/hooks/useCommand';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { formatVenueTime, formatVenueTimeLabel } from '@/utils/formatVenueTime';

import { listPlayerOptions } from './listPlayerOptions';
import type { MatchSheetProps } from './matchSheetProps';

interface AbsenceSheetProps extends MatchSheetProps {
  /** The viewer's id. Null for an organizer, who chooses the player. */
  playerId: string | null;
}

export function AbsenceSheet({ match, playerId, ...sheetProps }: AbsenceSheetProps) {
  const { run, isRunning } = useCommand(scheduleCommands.reportAbsence);
  // The schema drops `arrivalTime` unless the type is `late`.
  const extent = {
    type: 'day',
    arrivalTime: getVenueTime(getEndTime(match), match.timeZone),
  } as const;
  const form = useForm({
    resolver: zodResolver(scheduleCommands.reportAbsence.input),
    defaultValues: { matchId: match.id, playerId: playerId ?? '', extent },
  });
  const { control } = form;
  const isLate = useWatch({ control, name: 'extent.type' }) === 'late';

  const report = form.handleSubmit(async (input) => {
    if ((await run(input, routeFailureToForm(form))).ok) sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={playerId ? 'Can’t make it?' : 'Mark a player absent'}
      subtitle={match.eventName}
      footer={
        <Button
          label={playerId ? 'Let them know' : 'Save'}
          isLoading={isRunning}
          onPress={report}
        />
      }
    >
      {!playerId && (
        <FormSelectField
          control={control}
          name="playerId"
          label="Player"
          options={listPlayerOptions(match)}
        />
      )}
      <FormOptionCardsField
        control={control}
        name="extent.type"
        label="How long"
        isLabelHidden
        options={listExtentOptions(match)}
      />
      {isLate && (
        <FormTimeField
          control={control}
          name="extent.arrivalTime"
          label={formatVenueTimeLabel('Ready to play at', match.scheduledAt, match.timeZone)}
        />
      )}
      {playerId && (
        <IconRow
          icon="bell-outline"
          text={`We’ll tell the organizer${match.playerIds.length > 2 ? ' and your partner' : ''}.`}
        />
      )}
    </Sheet>
  );
}

function listExtentOptions({ scheduledAt, timeZone }: Match) {
  return [
    { value: 'day', label: 'The whole day', description: formatDay(scheduledAt, timeZone) },
    {
      value: 'match',
      label: 'Just this match',
      description: formatVenueTime(scheduledAt, timeZone),
    },
    { value: 'late', label: 'Running late', description: 'Missing only the early matches' },
  ];
}
