import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { FieldButton } from '@/components/ui/form/FieldButton';
import type { Place } from '@/domain/places/place';

import { PlacePicker } from './PlacePicker';

interface PlaceFieldProps {
  label: string;
  placeName: string | null;
  onSelect(place: Place): void;
  /** Makes the field optional. */
  onClear?(): void;
  errorMessage?: string;
  helperText?: string;
}

export function PlaceField({
  label,
  placeName,
  onSelect,
  onClear,
  errorMessage,
  helperText,
}: PlaceFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="none">
      <FieldButton
        label={label}
        valueText={placeName || null}
        placeholder="Town or ZIP code"
        icon="map-marker-outline"
        error={errorMessage}
        hint={helperText}
        onPress={() => setIsPickerOpen(true)}
      />
      {onClear && placeName ? (
        <Button
          label={`Remove ${placeName}`}
          variant="text"
          size="small"
          onPress={onClear}
          style={styles.clearButton}
        />
      ) : null}
      <PlacePicker
        isOpen={isPickerOpen}
        title={label}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  clearButton: { alignSelf: 'flex-end' },
});
