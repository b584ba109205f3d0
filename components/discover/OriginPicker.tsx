import { useDispatch } from 'react-redux';

import { DeviceLocationRow } from '@/components/places/DeviceLocationRow';
import { PlacePicker } from '@/components/places/PlacePicker';
import { ListRow } from '@/components/ui/ListRow';
import { getHomeOrigin } from '@/domain/discover/searchOrigin';
import type { Coordinates } from '@/domain/places/place';
import { useMySettings } from '@/slices/accountApi';
import { chooseDeviceLocation, setOriginChoice } from '@/slices/discoverSlice';

/** Changes Discover's place to the device's location, the home location or a typed place. */
export function OriginPicker({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const dispatch = useDispatch();
  const homeOrigin = getHomeOrigin(useMySettings().data);

  function chooseDevice(coordinates: Coordinates) {
    onClose();
    dispatch(chooseDeviceLocation(coordinates));
  }

  function chooseHome() {
    onClose();
    dispatch(setOriginChoice('home'));
  }

  return (
    <PlacePicker
      isOpen={isOpen}
      title="Search near"
      onSelect={(place) => dispatch(setOriginChoice(place))}
      onClose={onClose}
      shortcuts={
        <>
          <DeviceLocationRow onLocate={chooseDevice} />
          {homeOrigin && (
            <ListRow
              icon="home-outline"
              title="Home"
              subtitle={homeOrigin.name}
              onPress={chooseHome}
            />
          )}
        </>
      }
    />
  );
}
