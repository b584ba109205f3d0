import { router } from 'expo-router';

import { EventCard } from '@/components/event/EventCard';
import type { Tone } from '@/constants/theme';
import { getEventPath } from '@/domain/core/routes';
import type { NearbyEvent } from '@/domain/discover/nearbyEvents';
import { getViewerRelation, type ViewerRelation } from '@/domain/discover/viewerRelation';
import { useUserId } from '@/hooks/useSession';
import { useMyProfile } from '@/slices/accountApi';
import { useMyRegistrations } from '@/slices/rosterApi';

const STATUS_PROPS_BY_RELATION: Record<ViewerRelation, { statusLabel: string; statusTone: Tone }> =
  {
    confirmed: { statusLabel: 'Joined', statusTone: 'success' },
    pending: { statusLabel: 'Entry pending', statusTone: 'warning' },
    waitlist: { statusLabel: 'On the waitlist', statusTone: 'warning' },
    organizer: { statusLabel: 'Organizing', statusTone: 'info' },
  };

export function NearbyEventCard({ event, distanceMiles }: NearbyEvent) {
  const { data: profile } = useMyProfile();
  const { data: registrations = [] } = useMyRegistrations();
  const relation = getViewerRelation(event, useUserId(), registrations);
  return (
    <EventCard
      event={event}
      distanceMiles={distanceMiles}
      viewerRating={profile?.skillRating}
      {...(relation && STATUS_PROPS_BY_RELATION[relation])}
      onPress={() => router.navigate(getEventPath(event.id))}
    />
  );
}
