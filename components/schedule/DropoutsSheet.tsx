import { Sheet } from '@/components/ui/overlay/Sheet';
import type { Season } from '@/domain/events/competition';
import type { SheetState } from '@/hooks/useFormSheet';
import { useSchedule } from '@/slices/scheduleApi';

import { DropoutCard } from './DropoutCard';

export function DropoutsSheet({ season, ...sheetProps }: SheetState & { season: Season }) {
  const schedule = useSchedule({ id: season.id, eventId: season.eventId }).data;
  return (
    <Sheet {...sheetProps} title="Drop-outs">
      {schedule?.dropouts.map((dropout) => (
        <DropoutCard key={dropout.teamId} seasonId={season.id} dropout={dropout} />
      ))}
    </Sheet>
  );
}
