import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { LocationFailureNotice } from '@/components/places/LocationFailureNotice';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { LocationStatus } from '@/hooks/useDeviceLocationRefresh';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { chooseDeviceLocation } from '@/slices/discoverSlice';

interface PlacePromptProps {
  locationStatus: LocationStatus;
  onEnterPlace(): void;
}

/** Asks for a place while Discover knows none. Typing stays possible during a slow location fix. */
export function PlacePrompt({ locationStatus, onEnterPlace }: PlacePromptProps) {
  const dispatch = useDispatch();
  const { requestLocation, isLocating, failure } = useLocationRequest((coordinates) =>
    dispatch(chooseDeviceLocation(coordinates)),
  );
  const isDenied = locationStatus === 'denied';
  const mustTypePlace = isDenied || failure !== null;

  return (
    <Column>
      <Hero style={styles.hero}>
        <Icon name="map-marker-radius" size={44} color="ball" />
        <Column gap="xs">
          <Text role="heading" aria-level={2} variant="title">
            Where do you play?
          </Text>
          <Text>
            {isDenied
              ? 'Location is off for Dinkwell. Tell us your town and we’ll show the leagues and tournaments around it.'
              : 'We use your location only to find leagues and tournaments near you. Other players never see it.'}
          </Text>
        </Column>
        <Column gap="sm">
          <Button
            label="Use my location"
            icon="crosshairs-gps"
            variant={mustTypePlace ? 'onHero' : 'ball'}
            isLoading={isLocating || locationStatus === 'locating'}
            onPress={requestLocation}
          />
          <Button
            label="Enter a town or ZIP"
            icon="magnify"
            variant={mustTypePlace ? 'ball' : 'onHero'}
            onPress={onEnterPlace}
          />
        </Column>
      </Hero>
      {failure && <LocationFailureNotice failure={failure} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, paddingTop: spacing.xl },
});
