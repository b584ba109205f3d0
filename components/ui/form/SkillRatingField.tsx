import { SKILL_LEVELS } from '@/constants/skillLevels';
import { formatRating } from '@/domain/format/rating';
import { joinDetails } from '@/domain/format/text';

import type { SelectFieldProps } from './fieldTypes';
import { SelectField } from './SelectField';

interface SkillRatingFieldProps extends Omit<SelectFieldProps<number>, 'options'> {
  /** Names each level, and describes the selected one below the field. */
  hasDescriptions?: boolean;
}

export function SkillRatingField({
  hasDescriptions = false,
  hint,
  ...selectProps
}: SkillRatingFieldProps) {
  const options = SKILL_LEVELS.map(({ rating, name }) => ({
    value: rating,
    label: joinDetails(formatRating(rating), hasDescriptions && name),
  }));
  const selectedLevel = SKILL_LEVELS.find(({ rating }) => rating === selectProps.value);

  return (
    <SelectField
      placeholder="Choose a rating"
      {...selectProps}
      options={options}
      hint={hasDescriptions && selectedLevel ? selectedLevel.description : hint}
    />
  );
}
