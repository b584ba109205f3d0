import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { getNewSeasonPath } from '@/domain/core/routes';

export function NewSeasonRow({ eventId }: { eventId: string }) {
  return (
    <ListRow
      icon="calendar-refresh-outline"
      title="New season"
      subtitle="Archive this one and start the next"
      onPress={() => router.push(getNewSeasonPath(eventId))}
    />
  );
}

export function SeasonEndedNotice({
  eventId,
  seasonName,
}: {
  eventId: string;
  seasonName: string;
}) {
  return (
    <Notice
      icon="flag-checkered"
      title={`${seasonName} has ended`}
      message="Run it again with the same settings, and the same players if you like."
      action={{
        label: 'Start a new season',
        onPress: () => router.push(getNewSeasonPath(eventId)),
      }}
    />
  );
}
