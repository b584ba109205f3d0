import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { RADIUS_OPTIONS_MILES, type DiscoverFilters } from '@/domain/discover/filters';
import { formatMiles } from '@/domain/format/distance';
import { formatCount } from '@/domain/format/text';

interface NoEventsFoundProps {
  radiusMiles: number;
  /** Events in range that the format and skill filters exclude. */
  hiddenCount: number;
  onChangeFilters(changes: Partial<DiscoverFilters>): void;
  onClearFilters(): void;
  onChangePlace(): void;
}

export function NoEventsFound({
  radiusMiles,
  hiddenCount,
  onChangeFilters,
  onClearFilters,
  onChangePlace,
}: NoEventsFoundProps) {
  const widerRadiusMiles = RADIUS_OPTIONS_MILES.find((option) => option > radiusMiles);
  const widenAction = widerRadiusMiles
    ? {
        label: `Search within ${formatMiles(widerRadiusMiles)}`,
        onPress: () => onChangeFilters({ radiusMiles: widerRadiusMiles }),
      }
    : { label: 'Try another place', onPress: onChangePlace };

  if (hiddenCount > 0) {
    return (
      <EmptyState
        icon="filter-outline"
        title="Nothing matches your filters"
        message={`They hide ${formatCount(hiddenCount, 'event')} within ${formatMiles(radiusMiles)}.`}
        action={{ label: 'Clear filters', onPress: onClearFilters }}
        secondaryAction={widenAction}
      />
    );
  }
  return (
    <EmptyState
      icon="map-search-outline"
      title={`No leagues within ${formatMiles(radiusMiles)}`}
      message="Look farther, or start the first one."
      action={widenAction}
      secondaryAction={{ label: 'Start a league', onPress: () => router.push('/create-event') }}
    />
  );
}
