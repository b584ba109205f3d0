import { useDispatch } from 'react-redux';

import { DeviceLocationRow } from '@/components/places/DeviceLocationRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { chooseDeviceLocation, setOriginChoice } from '@/slices/discoverSlice';

/** Offers the device's location to a user who sees results for home and was never asked. */
export function LocationOffer() {
  const dispatch = useDispatch();
  return (
    <Card>
      <DeviceLocationRow
        onLocate={(coordinates) => dispatch(chooseDeviceLocation(coordinates))}
        action={
          <IconButton
            icon="close"
            label="Keep my home location"
            onPress={() => dispatch(setOriginChoice('home'))}
          />
        }
      />
    </Card>
  );
}
