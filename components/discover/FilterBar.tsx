import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SKILL_RATINGS } from '@/domain/core/fieldSchemas';
import {
  FORMAT_FILTER_LABELS,
  FORMAT_FILTERS,
  RADIUS_OPTIONS_MILES,
  type DiscoverFilters,
} from '@/domain/discover/filters';
import { formatMiles } from '@/domain/format/distance';
import { formatRating } from '@/domain/format/rating';
import { joinDetails } from '@/domain/format/text';

import { FilterMenu } from './FilterMenu';

const FORMAT_OPTIONS = [
  { value: null, label: 'Any format' },
  ...FORMAT_FILTERS.map((format) => ({ value: format, label: FORMAT_FILTER_LABELS[format] })),
];

interface FilterBarProps {
  filters: DiscoverFilters;
  viewerRating: number | undefined;
  onChange(changes: Partial<DiscoverFilters>): void;
}

export function FilterBar({ filters, viewerRating, onChange }: FilterBarProps) {
  const skillOptions = [
    { value: null, label: 'Any level' },
    ...SKILL_RATINGS.map((rating) => ({
      value: rating,
      label: joinDetails(formatRating(rating), rating === viewerRating && 'My level'),
    })),
  ];

  return (
    <ChipRow>
      {RADIUS_OPTIONS_MILES.map((radiusMiles) => (
        <Chip
          key={radiusMiles}
          label={formatMiles(radiusMiles)}
          isSelected={radiusMiles === filters.radiusMiles}
          onPress={() => onChange({ radiusMiles })}
        />
      ))}
      <FilterMenu
        label="Format"
        options={FORMAT_OPTIONS}
        value={filters.format}
        onChange={(format) => onChange({ format })}
      />
      <FilterMenu
        label="Skill"
        options={skillOptions}
        value={filters.skillRating}
        onChange={(skillRating) => onChange({ skillRating })}
      />
    </ChipRow>
  );
}
