import uniqBy from 'lodash/uniqBy';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { PlaceField } from '@/components/places/PlaceField';
import { FormSelectField, FormStepperField, FormTextField } from '@/components/ui/form/boundFields';
import { TIME_ZONE_OPTIONS } from '@/constants/timeZones';
import { LIMITS } from '@/domain/core/limits';
import type { EventDetails } from '@/domain/events/eventSettings';
import type { Place } from '@/domain/places/place';

export function VenueFields() {
  const { control, setValue } = useFormContext<EventDetails>();
  const placeName = useController({ control, name: 'placeName' });
  const timeZone = useWatch({ control, name: 'timeZone' });

  function selectPlace(place: Place) {
    placeName.field.onChange(place.name);
    for (const field of ['lat', 'lng', 'timeZone'] as const) {
      setValue(field, place[field], { shouldDirty: true });
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="venueName"
        kind="name"
        label="Venue name"
        placeholder="e.g. Riverside Park"
      />
      <PlaceField
        label="Location"
        placeName={placeName.field.value || null}
        onSelect={selectPlace}
        helperText="A ZIP code gives players a more exact distance."
        errorMessage={placeName.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="address"
        kind="name"
        label="Street address (optional)"
        hint="Players get directions to it."
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        options={getTimeZoneOptions(timeZone)}
      />
      <FormStepperField
        control={control}
        name="courtCount"
        label="Courts"
        min={1}
        max={LIMITS.courtsPerEvent}
      />
    </>
  );
}

/** Adds `timeZone`, labelled with its city, if it is not among the common zones. */
function getTimeZoneOptions(timeZone: string) {
  const cityName = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  return uniqBy([...TIME_ZONE_OPTIONS, { value: timeZone, label: `${cityName} Time` }], 'value');
}
