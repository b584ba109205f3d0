import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { FilterBar } from '@/components/discover/FilterBar';
import { LocationOffer } from '@/components/discover/LocationOffer';
import { NearbyEventCard } from '@/components/discover/NearbyEventCard';
import { NoEventsFound } from '@/components/discover/NoEventsFound';
import { OriginPicker } from '@/components/discover/OriginPicker';
import { PlacePrompt } from '@/components/discover/PlacePrompt';
import { InviteCodeForm } from '@/components/invites/InviteCodeForm';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScreenList } from '@/components/ui/screen/ScreenList';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { matchesFilters, type DiscoverFilters } from '@/domain/discover/filters';
import { formatCount } from '@/domain/format/text';
import { useDeviceLocationRefresh } from '@/hooks/useDeviceLocationRefresh';
import { useSearchOrigin } from '@/hooks/useSearchOrigin';
import { useIsOnline } from '@/hooks/useSession';
import { useMyProfile, useMySettings } from '@/slices/accountApi';
import { useNearbyEvents } from '@/slices/discoverApi';
import { selectFilters, selectOriginChoice, updateFilters } from '@/slices/discoverSlice';

const SKELETON = <SkeletonList count={3} rowHeight={210} />;

export function DiscoverScreen() {
  const dispatch = useDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOnline = useIsOnline();
  const { data: profile } = useMyProfile();
  const settingsQuery = useMySettings();
  const filters = useSelector(selectFilters);
  const originChoice = useSelector(selectOriginChoice);
  const locationStatus = useDeviceLocationRefresh();
  const origin = useSearchOrigin();
  const nearbyQuery = useNearbyEvents(
    origin && { lat: origin.lat, lng: origin.lng, radiusMiles: filters.radiusMiles },
  );

  const nearbyEvents = nearbyQuery.data ?? [];
  const matchingEvents = nearbyEvents.filter(({ event }) => matchesFilters(event, filters));
  const hiddenCount = nearbyEvents.length - matchingEvents.length;
  const isLoadingHome = isOnline && settingsQuery.data === undefined && !settingsQuery.errorMessage;
  const shouldOfferLocation =
    origin?.source === 'home' && originChoice === 'device' && locationStatus === 'undetermined';

  const openPicker = () => setIsPickerOpen(true);
  const changeFilters = (changes: Partial<DiscoverFilters>) => dispatch(updateFilters(changes));
  const clearFilters = () => changeFilters({ format: null, skillRating: null });

  function renderEmptyList() {
    if (!origin && isLoadingHome) return SKELETON;
    if (!origin) return <PlacePrompt locationStatus={locationStatus} onEnterPlace={openPicker} />;
    return (
      <QueryBoundary query={nearbyQuery} skeleton={SKELETON}>
        {() => (
          <NoEventsFound
            radiusMiles={filters.radiusMiles}
            hiddenCount={hiddenCount}
            onChangeFilters={changeFilters}
            onClearFilters={clearFilters}
            onChangePlace={openPicker}
          />
        )}
      </QueryBoundary>
    );
  }

  return (
    <TabScreen
      title="Discover"
      isScrollable={false}
      right={
        origin && (
          <Chip
            label={origin.name}
            accessibilityLabel={`Change place: ${origin.name}`}
            icon={origin.source === 'device' ? 'crosshairs-gps' : 'map-marker'}
            onPress={openPicker}
          />
        )
      }
    >
      <ScreenList
        data={matchingEvents}
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <NearbyEventCard {...item} />}
        ListHeaderComponent={
          <>
            <InviteCodeForm />
            {origin && (
              <FilterBar
                filters={filters}
                viewerRating={profile?.skillRating}
                onChange={changeFilters}
              />
            )}
            {shouldOfferLocation && <LocationOffer />}
          </>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          matchingEvents.length > 0 && hiddenCount > 0 ? (
            <Notice
              tone="neutral"
              icon="filter-outline"
              message={`Your filters hide ${formatCount(hiddenCount, 'more event')} nearby.`}
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          ) : null
        }
      />
      <OriginPicker isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} />
    </TabScreen>
  );
}
