import type { World } from '@/test/fixtures/world/seedWorld';

export const PLAYERS = ['player', 'opponent'] as const;
export const ORGANIZERS = ['coOrganizer', 'organizer'] as const;
/** Those who can see the invite-only events. */
export const VIEWERS = ['invited', ...PLAYERS, ...ORGANIZERS] as const;
export const SIGNED_IN = ['stranger', ...VIEWERS, 'otherOrganizer'] as const;
export const ROLES = ['signedOut', ...SIGNED_IN] as const;

export type Role = (typeof ROLES)[number];

export function getUserId({ users }: World, role: Role): string | null {
  return role === 'signedOut' ? null : users[role].id;
}

export function buildExpectedOutcomes(allowedRoles: readonly Role[]) {
  return Object.fromEntries(
    ROLES.map((role) => [role, allowedRoles.includes(role) ? 'allowed' : 'denied']),
  );
}
