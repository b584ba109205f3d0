import { useFormContext, useWatch } from 'react-hook-form';

import {
  FormNumberField,
  FormSegmentedField,
  FormSkillRatingField,
} from '@/components/ui/form/boundFields';
import type { TeamFormat } from '@/domain/events/competition';
import type { EntrySettings } from '@/domain/events/eventSettings';
import { getEntrantNoun, TEAM_FORMAT_LABELS } from '@/domain/events/labels';

import { FieldRow } from './FormLayout';

const SEGMENT_LABELS = { ...TEAM_FORMAT_LABELS, shuffle: 'Shuffle' };

export function TeamFormatField({ teamFormats }: { teamFormats: readonly TeamFormat[] }) {
  const { control } = useFormContext<EntrySettings>();
  const isShuffle = useWatch({ control, name: 'teamFormat' }) === 'shuffle';
  return (
    <FormSegmentedField
      control={control}
      name="teamFormat"
      label="Played as"
      options={teamFormats.map((value) => ({ value, label: SEGMENT_LABELS[value] }))}
      hint={isShuffle ? 'Players join alone and get a new partner each round.' : null}
    />
  );
}

export function SkillRangeFields() {
  const { control } = useFormContext<EntrySettings>();
  return (
    <FieldRow>
      <FormSkillRatingField control={control} name="skillMin" label="Lowest rating" />
      <FormSkillRatingField control={control} name="skillMax" label="Highest rating" />
    </FieldRow>
  );
}

export function CapacityField() {
  const { control } = useFormContext<EntrySettings>();
  const entrantNoun = getEntrantNoun(useWatch({ control, name: 'teamFormat' }));
  return (
    <FormNumberField
      control={control}
      name="capacity"
      label={`Number of ${entrantNoun}s`}
      hint={`Once it’s full, new ${entrantNoun}s go on the waitlist.`}
    />
  );
}
