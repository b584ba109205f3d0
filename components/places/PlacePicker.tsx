import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { SearchField } from '@/components/ui/form/SearchField';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Coordinates, Place } from '@/domain/places/place';
import { findNearestPlace, type PlaceIndex } from '@/domain/places/placeIndex';
import { suggestPlaces } from '@/domain/places/suggestPlaces';
import { usePlaceIndex } from '@/hooks/usePlaceIndex';
import { showErrorToast } from '@/lib/toast';

import { DeviceLocationRow } from './DeviceLocationRow';

interface PlaceSearchProps {
  onSelect(place: Place): void;
  /** Rows shown until the user types. The default selects the place nearest to the device. */
  shortcuts?: ReactNode;
}

interface PlacePickerProps extends PlaceSearchProps {
  isOpen: boolean;
  title: string;
  /** Also called after a selection. */
  onClose(): void;
}

export function PlacePicker({ onSelect, shortcuts, ...sheetProps }: PlacePickerProps) {
  function selectPlace(place: Place) {
    sheetProps.onClose();
    onSelect(place);
  }

  return (
    <Sheet {...sheetProps} isTall>
      <PlaceSearch onSelect={selectPlace} shortcuts={shortcuts} />
    </Sheet>
  );
}

function PlaceSearch({ onSelect, shortcuts }: PlaceSearchProps) {
  const [text, setText] = useState('');
  const { placeIndex, hasFailed, retry } = usePlaceIndex();
  const suggestions = placeIndex ? suggestPlaces(placeIndex, text) : [];

  // A listed place replaces the exact position, because a form may publish it as a venue.
  function selectNearestPlace(index: PlaceIndex, coordinates: Coordinates) {
    const place = findNearestPlace(index, coordinates);
    if (place) onSelect(place);
    else showErrorToast('We found no US or Canadian town near you. Type a place instead.');
  }

  function renderResults() {
    const isBlank = text.trim() === '';
    if (isBlank && shortcuts) return shortcuts;
    if (hasFailed) return <ErrorState message="The list of places didn’t load." onRetry={retry} />;
    if (!placeIndex) return <SkeletonList count={3} rowHeight={48} />;
    if (isBlank) {
      return <DeviceLocationRow onLocate={(point) => selectNearestPlace(placeIndex, point)} />;
    }
    if (suggestions.length === 0) {
      return (
        <EmptyState
          icon="map-search-outline"
          title="No place found"
          message="Check the spelling, or try a US ZIP code or a larger US or Canadian town nearby."
        />
      );
    }
    return suggestions.map(({ title, subtitle, place }) => (
      <ListRow
        key={title}
        icon="map-marker-outline"
        tone="neutral"
        title={title}
        subtitle={subtitle}
        onPress={() => onSelect(place)}
      />
    ));
  }

  return (
    <>
      <SearchField
        label="Town or ZIP code"
        value={text}
        onChange={setText}
        onSubmitEditing={() => suggestions[0] && onSelect(suggestions[0].place)}
        maxLength={100}
        autoFocus
      />
      {renderResults()}
      <Text variant="caption" align="center">
        Place data: GeoNames (CC BY 4.0), US Census Bureau, © OpenStreetMap contributors
      </Text>
    </>
  );
}
