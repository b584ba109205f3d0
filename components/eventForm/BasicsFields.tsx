import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form/boundFields';
import type { EventDetails } from '@/domain/events/eventSettings';

export function BasicsFields({ exampleName }: { exampleName: string }) {
  const { control } = useFormContext<EventDetails>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        kind="name"
        label="Event name"
        placeholder={`e.g. ${exampleName}`}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Who it’s for, what to bring, where to park"
        multiline
      />
    </>
  );
}
