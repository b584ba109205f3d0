import { useState } from 'react';

import { PlacePicker } from '@/components/places/PlacePicker';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAccountWrite } from '@/hooks/useAccountWrite';
import { saveHomePlace } from '@/lib/firebase/accountWrites';
import { useMySettings } from '@/slices/accountApi';

export function HomePlaceRow() {
  const placeName = useMySettings().data?.homePlaceName;
  const savePlace = useAccountWrite(saveHomePlace);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="home-map-marker"
        title="Home location"
        subtitle={placeName ?? 'Private. Finds leagues near you.'}
        onPress={() => setIsPickerOpen(true)}
        action={
          placeName && (
            <IconButton icon="close" label="Remove home location" onPress={() => savePlace(null)} />
          )
        }
      />
      <PlacePicker
        isOpen={isPickerOpen}
        title="Home location"
        onSelect={savePlace}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
