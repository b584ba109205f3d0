import range from 'lodash/range';
import { useFormContext } from 'react-hook-form';

import { FormDateField, FormSelectField, FormTimeField } from '@/components/ui/form/boundFields';
import type { SlotInput } from '@/domain/schedule/commands';

/** The date, time and court of a match. It reads the form from a `FormProvider`. */
export function SlotFields({ courtCount }: { courtCount: number }) {
  const { control } = useFormContext<SlotInput>();
  const courtOptions = range(1, courtCount + 1).map((court) => ({
    value: court,
    label: `Court ${court}`,
  }));
  return (
    <>
      <FormDateField control={control} name="date" label="Date" />
      <FormTimeField control={control} name="time" label="Start time" />
      <FormSelectField control={control} name="court" label="Court" options={courtOptions} />
    </>
  );
}
