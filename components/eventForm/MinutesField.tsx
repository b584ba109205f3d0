import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormSelectField } from '@/components/ui/form/boundFields';
import { MAX_AUTO_CONFIRM_MINUTES } from '@/domain/events/tournamentSettings';
import { formatCount } from '@/domain/format/text';

const FIELDS = {
  slotMinutes: {
    label: 'Time for each match',
    hint: 'Matches on a court start this far apart.',
    presets: [15, 20, 30, 40, 45, 60, 90],
  },
  autoConfirmMinutes: {
    label: 'Confirm scores automatically after',
    hint: 'A score becomes final if the other side hasn’t answered by then.',
    presets: [5, 10, 15, 30, 60, MAX_AUTO_CONFIRM_MINUTES],
  },
};

type MinutesFieldName = keyof typeof FIELDS;

export function MinutesField({ name }: { name: MinutesFieldName }) {
  const { control } = useFormContext<Record<MinutesFieldName, number>>();
  const currentMinutes = useWatch({ control, name });
  const { presets, ...labels } = FIELDS[name];
  const options = sortBy(union(presets, [currentMinutes])).map((minutes) => ({
    value: minutes,
    label: minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute'),
  }));
  return <FormSelectField control={control} name={name} options={options} {...labels} />;
}
