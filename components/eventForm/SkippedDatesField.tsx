import partition from 'lodash/partition';
import without from 'lodash/without';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { SelectField } from '@/components/ui/form/SelectField';
import { isValidDateRange, type SeasonSettings } from '@/domain/events/leagueSettings';
import { listPlayingDates } from '@/domain/events/playingDates';
import { formatLocalDay } from '@/domain/format/calendar';
import { formatCount } from '@/domain/format/text';

export function SkippedDatesField() {
  const { control } = useFormContext<SeasonSettings>();
  const { field } = useController({ control, name: 'skippedDates' });
  const [startDate, endDate, playingDays] = useWatch({
    control,
    name: ['startDate', 'endDate', 'playingDays'],
  });
  const calendar = { startDate, endDate, playingDays, skippedDates: [] };
  const [skippedDates, playingDates] = partition(
    isValidDateRange(calendar) ? listPlayingDates(calendar) : [],
    (date) => field.value.includes(date),
  );

  return (
    <>
      <SelectField
        label="Skip a date"
        placeholder="Holidays, court closures"
        options={playingDates.map((date) => ({ value: date, label: formatLocalDay(date) }))}
        value={null}
        onChange={(date) => field.onChange([...field.value, date])}
        isDisabled={playingDates.length === 0}
        hint={`The season has ${formatCount(playingDates.length, 'playing date')}.`}
      />
      {skippedDates.length > 0 && (
        <Row isWrapping>
          {skippedDates.map((date) => (
            <Chip
              key={date}
              icon="close"
              label={formatLocalDay(date)}
              accessibilityLabel={`Stop skipping ${formatLocalDay(date)}`}
              onPress={() => field.onChange(without(field.value, date))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
