import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { getTeamPickerPath } from '@/domain/core/routes';
import { formatTimeLeft } from '@/domain/format/duration';
import { joinDetails } from '@/domain/format/text';
import type { Registration } from '@/domain/roster/registration';
import { useNow } from '@/hooks/useNow';
import { useEvent } from '@/slices/eventsApi';

/** A registration that is withdrawn at `partnerDueAt` unless its player finds a new partner. */
export function PartnerNeededRow({ registration }: { registration: Registration }) {
  const { eventId, competitionId, partnerDueAt } = registration;
  const now = useNow();
  const eventName = useEvent(eventId).data?.name;
  return (
    <ListRow
      icon="account-search-outline"
      tone="warning"
      title="Find a new partner"
      subtitle={joinDetails(eventName, partnerDueAt !== null && formatTimeLeft(partnerDueAt, now))}
      action={
        <Button
          label="Invite"
          accessibilityLabel={`Invite a new partner for ${eventName ?? 'this event'}`}
          size="small"
          onPress={() => router.push(getTeamPickerPath(eventId, competitionId))}
        />
      }
    />
  );
}
