import { router } from 'expo-router';

import { isOrganizer, type SportEvent } from '@/domain/events/event';
import { useMyRegistrations, useMyTeamInvites } from '@/slices/rosterApi';

import { useUserId } from './useSession';

/**
 * Returns a function to call once the viewer has left or declined the team `teamId`. If that was
 * their last tie to an invite-only event, which they may no longer read, it returns to Home.
 */
export function useExitPrivateEvent(event: SportEvent, teamId: string): () => void {
  const userId = useUserId();
  const registrations = useMyRegistrations().data ?? [];
  const invitingTeams = useMyTeamInvites().data ?? [];
  const keepsAccess =
    event.visibility === 'public' ||
    isOrganizer(event, userId) ||
    registrations.some((entry) => entry.eventId === event.id && entry.teamId !== teamId) ||
    invitingTeams.some((team) => team.eventId === event.id && team.id !== teamId);

  return () => {
    if (!keepsAccess) router.dismissTo('/');
  };
}
