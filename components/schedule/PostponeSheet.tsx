import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormDateField, FormTimeField } from '@/components/ui/form/boundFields';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { Competition } from '@/domain/events/competition';
import { addDays, getVenueDate, getVenueTime } from '@/domain/events/venueTime';
import { formatLocalDay } from '@/domain/format/calendar';
import type { Match } from '@/domain/matches/match';
import { scheduleCommands } from '@/domain/schedule/commands';
import { getMatchDate } from '@/domain/schedule/matchTimes';
import { suggestMakeUpDate } from '@/domain/schedule/seasonDates';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { showSuccessToast } from '@/lib/toast';
import { formatMatchCount } from '@/utils/describePreview';
import { formatVenueTimeLabel } from '@/utils/formatVenueTime';

interface PostponeSheetProps extends SheetState {
  competition: Competition;
  /** The first unfinished match of the day. */
  firstMatch: Match;
  /** The last unfinished match of the competition. Null until it has loaded. */
  lastMatch: Match | null;
}

export function PostponeSheet(props: PostponeSheetProps) {
  const { competition, firstMatch, lastMatch, ...sheetProps } = props;
  const date = getMatchDate(firstMatch);
  const isSeason = competition.type === 'season';
  const [makeUpDate] = useState(() => {
    if (!isSeason) return null;
    const lastMatchDate = lastMatch ? getMatchDate(lastMatch) : competition.endDate;
    const today = getVenueDate(Date.now(), firstMatch.timeZone);
    return suggestMakeUpDate(competition, lastMatchDate, today);
  });
  const { run, isRunning } = useCommand(scheduleCommands.postponeDay);
  const form = useSettingsForm(scheduleCommands.postponeDay.input, {
    competitionId: competition.id,
    date,
    fromTime: getVenueTime(
      isSeason ? firstMatch.scheduledAt : competition.startsAt,
      firstMatch.timeZone,
    ),
    newDate: makeUpDate ?? addDays(date, 1),
  });

  const postpone = form.handleSubmit(async (input) => {
    const outcome = await run(input, routeFailureToForm(form));
    if (!outcome.ok) return;
    const movedMatches = formatMatchCount(outcome.output.movedCount);
    showSuccessToast(`Moved ${movedMatches} to ${formatLocalDay(input.newDate)}.`);
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={`Postpone ${formatLocalDay(date)}`}
      footer={<Button label="Postpone" isLoading={isRunning} onPress={postpone} />}
    >
      <FormDateField
        control={form.control}
        name="newDate"
        label="New date"
        hint="Times and courts stay the same."
      />
      <FormTimeField
        control={form.control}
        name="fromTime"
        label={formatVenueTimeLabel(
          'Starting with the matches at',
          firstMatch.scheduledAt,
          firstMatch.timeZone,
        )}
        hint="Earlier and finished matches stay."
      />
      <IconRow icon="bell-outline" text="Each player gets one notice." />
      {!isSeason && (
        <IconRow
          icon="layers-outline"
          text="Every division moves, and so does the tournament’s date."
        />
      )}
    </Sheet>
  );
}
