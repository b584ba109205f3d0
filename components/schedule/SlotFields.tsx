import range from 'lodash/range';
import { useFormContext } from 'react-hook-form';

import { FormDateField, FormSelectField, FormTimeField } from '@/components/ui/form/boundFields';
import type { SportEvent } from '@/domain/events/event';
import type { SlotInput } from '@/domain/schedule/commands';
import { useNow } from '@/hooks/useNow';
import { formatVenueTimeLabel } from '@/utils/formatVenueTime';

/** The date, time and court of a match. It reads the form from a `FormProvider`. */
export function SlotFields({ event }: { event: SportEvent }) {
  const { control } = useFormContext<SlotInput>();
  const timeLabel = formatVenueTimeLabel('Start time', useNow(), event.timeZone);
  const courtOptions = range(1, event.courtCount + 1).map((court) => ({
    value: court,
    label: `Court ${court}`,
  }));
  return (
    <>
      <FormDateField control={control} name="date" label="Date" />
      <FormTimeField control={control} name="time" label={timeLabel} />
      <FormSelectField control={control} name="court" label="Court" options={courtOptions} />
    </>
  );
}
