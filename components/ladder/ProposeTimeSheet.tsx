import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';

import { SlotFields } from '@/components/schedule/SlotFields';
import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { DAY_MS } from '@/domain/core/durations';
import type { SportEvent } from '@/domain/events/event';
import { getVenueDate, getVenueTime } from '@/domain/events/venueTime';
import type { ChallengeTurn } from '@/domain/ladder/challengeTurn';
import { ladderCommands } from '@/domain/ladder/commands';
import type { Match } from '@/domain/matches/match';
import { useCommand } from '@/hooks/useCommand';
import type { SheetState } from '@/hooks/useFormSheet';
import { useNow } from '@/hooks/useNow';
import { routeFailureToForm } from '@/lib/routeFailureToForm';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

const DEFAULT_TIME = '18:00';

interface ProposeTimeSheetProps extends SheetState {
  event: SportEvent;
  turn: ChallengeTurn;
  opponentName: string;
  /** Null starts the form on tomorrow evening. */
  initialSlot: Pick<Match, 'scheduledAt' | 'court'> | null;
}

export function ProposeTimeSheet({
  event,
  turn: { seasonId, challenge },
  opponentName,
  initialSlot,
  ...sheetProps
}: ProposeTimeSheetProps) {
  const { timeZone, venueName } = event;
  const now = useNow();
  const { run, isRunning } = useCommand(ladderCommands.proposeTime);
  const initialInstant = initialSlot?.scheduledAt ?? Math.min(now + DAY_MS, challenge.deadline);
  const form = useForm({
    resolver: zodResolver(ladderCommands.proposeTime.input),
    defaultValues: {
      seasonId,
      challengeId: challenge.id,
      date: getVenueDate(initialInstant, timeZone),
      time: initialSlot ? getVenueTime(initialInstant, timeZone) : DEFAULT_TIME,
      court: initialSlot?.court ?? 1,
    },
  });

  const submit = form.handleSubmit(async (input) => {
    if ((await run(input, routeFailureToForm(form))).ok) sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title="Suggest a time"
      subtitle={`Against ${opponentName}`}
      footer={<Button label="Send suggestion" isLoading={isRunning} onPress={submit} />}
    >
      <FormProvider {...form}>
        <SlotFields event={event} />
      </FormProvider>
      <IconRow
        icon="timer-outline"
        text={`Play at ${venueName} by ${formatVenueDateTime(challenge.deadline, timeZone, now)}.`}
      />
    </Sheet>
  );
}
