import { router } from 'expo-router';

import { isOrganizer, type SportEvent } from '@/domain/events/event';
import { useMyGuestInvites } from '@/slices/guestsApi';
import { useMyRegistrations, useMyTeamInvites } from '@/slices/rosterApi';

import { useUserId } from './useSession';

/**
 * Returns a function to call once the viewer has left or declined `spotId`, a team or guest id. If
 * that was their last access grant for an invite-only event, the function navigates to Home.
 */
export function useExitPrivateEvent(event: SportEvent, spotId: string | null): () => void {
  const userId = useUserId();
  const registrations = useMyRegistrations().data ?? [];
  const invitingTeams = useMyTeamInvites().data ?? [];
  const guestInvites = useMyGuestInvites().data ?? [];
  const keepsAccess =
    event.visibility === 'public' ||
    isOrganizer(event, userId) ||
    registrations.some((entry) => entry.eventId === event.id && entry.teamId !== spotId) ||
    invitingTeams.some((team) => team.eventId === event.id && team.id !== spotId) ||
    guestInvites.some((invite) => invite.eventId === event.id && invite.guestId !== spotId);

  return () => {
    if (!keepsAccess) router.dismissTo('/');
  };
}
