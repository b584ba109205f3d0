import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { CommandError } from '@/domain/core/CommandError';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';

import { holdsSpot, teamSchema, type Team } from './team';

/**
 * The current teams of one competition, keyed by competition id. It is the source of truth for
 * spots and the waitlist: every change writes it, so its version serializes registrations.
 */
const rosterSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** Incremented by every change, because a write of equal data keeps the Firestore version. */
  revision: z.int(),
  /** When the registrations become inactive, well after play ends. Null once they have. */
  deactivatesAt: timestampSchema.nullable(),
  teams: z.array(teamSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const rosterCollection = defineCollection('rosters', rosterSchema);

export function createEmptyRoster({ id, eventId }: { id: string; eventId: string }): Roster {
  return { id, eventId, revision: 0, deactivatesAt: null, teams: [] };
}

export function getConfirmedTeams(roster: Roster): Team[] {
  return roster.teams.filter((team) => team.status === 'confirmed');
}

export function countSpotsTaken(roster: Roster): number {
  return roster.teams.filter(holdsSpot).length;
}

/** Returns the waitlisted teams, next to be promoted first. */
export function getWaitlist(roster: Roster): Team[] {
  const waitingTeams = roster.teams.filter((team) => team.status === 'waitlist');
  return sortBy(waitingTeams, 'queueNumber');
}

/** Returns the team's position on the waitlist, from 1, or 0 if it is not waiting. */
export function getWaitlistPosition(roster: Roster, teamId: string): number {
  return getWaitlist(roster).findIndex(({ id }) => id === teamId) + 1;
}

export function needsApproval(team: Team): boolean {
  return team.status === 'awaiting_approval' || team.applicantIds.length > 0;
}

export function needsPartner(team: Team): boolean {
  return team.status === 'forming' || team.partnerDueAt !== null;
}

export function getTeamsNeedingApproval(roster: Roster): Team[] {
  return roster.teams.filter(needsApproval);
}

export function getTeamsNeedingPartner(roster: Roster): Team[] {
  return roster.teams.filter(needsPartner);
}

export function findTeam(roster: Roster, teamId: string): Team | null {
  return roster.teams.find(({ id }) => id === teamId) ?? null;
}

export function getTeamOrRefuse(roster: Roster, teamId: string): Team {
  const team = findTeam(roster, teamId);
  if (!team) throw new CommandError('not-found', 'That team is no longer in this event.');
  return team;
}

export function findTeamOfPlayer(roster: Roster, playerId: string): Team | null {
  return roster.teams.find(({ memberIds }) => memberIds.includes(playerId)) ?? null;
}

export function getOwnTeamOrRefuse(roster: Roster, playerId: string): Team {
  const team = findTeamOfPlayer(roster, playerId);
  if (!team) throw new CommandError('permission-denied', 'You aren’t registered for this.');
  return team;
}

export function updateTeam(roster: Roster, teamId: string, fields: Partial<Team>): Roster {
  const updatedTeam = { ...getTeamOrRefuse(roster, teamId), ...fields };
  return {
    ...roster,
    teams: roster.teams.map((team) => (team.id === teamId ? updatedTeam : team)),
  };
}
