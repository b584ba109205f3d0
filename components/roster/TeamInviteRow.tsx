import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { getTeamPickerPath } from '@/domain/core/routes';
import type { Team } from '@/domain/roster/team';
import { useEvent } from '@/slices/eventsApi';
import { formatFirstNames } from '@/utils/roster/describeTeam';

/** One result of `useMyTeamInvites`, for a list that spans events. */
export function TeamInviteRow({ team }: { team: Team }) {
  const event = useEvent(team.eventId).data;
  const inviterNames = formatFirstNames(team.members);
  return (
    <ListRow
      icon="account-multiple-plus-outline"
      title={`${inviterNames} invited you`}
      subtitle={event?.name ?? 'To play doubles together'}
      action={
        <Button
          label="Answer"
          accessibilityLabel={`Answer the invite from ${inviterNames}`}
          variant="outline"
          size="small"
          onPress={() => router.push(getTeamPickerPath(team.eventId, team.competitionId))}
        />
      }
    />
  );
}
