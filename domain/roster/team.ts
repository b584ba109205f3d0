import { z } from 'zod';

import type { User } from '@/domain/account/user';
import { defineCollection } from '@/domain/core/collections';
import {
  currencySchema,
  feeCentsSchema,
  idSchema,
  skillRatingSchema,
  timestampSchema,
} from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import type { TeamFormat } from '@/domain/events/competition';
import { getFirstName } from '@/domain/format/text';

/** A copy of a public profile, or a guest: a player without an account, whose username is null. */
export const playerSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  username: z.string().nullable(),
  skillRating: skillRatingSchema.nullable(),
});
export type Player = z.infer<typeof playerSchema>;

export function isGuestId(playerId: string): boolean {
  return playerId.startsWith('guest-');
}

/** True if no member has an account, so that nobody can pay or be notified in the app. */
export function hasOnlyGuests({ memberIds }: { memberIds: string[] }): boolean {
  return memberIds.every(isGuestId);
}

export function toPlayer({ id, displayName, username, skillRating }: User): Player {
  return { id, displayName, username, skillRating };
}

/** Only `awaiting_payment` and `confirmed` teams hold a spot. Only `confirmed` are scheduled. */
export const teamStatusSchema = z.enum([
  'forming',
  'awaiting_approval',
  'waitlist',
  'awaiting_payment',
  'confirmed',
  'withdrawn',
]);
export type TeamStatus = z.infer<typeof teamStatusSchema>;

export const teamModeSchema = z.enum(['fixed', 'rotating']);
export type TeamMode = z.infer<typeof teamModeSchema>;

export const teamSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  competitionId: idSchema,
  divisionId: idSchema.nullable(),
  name: z.string(),
  /** True when `name` is derived from the members' names and follows them. */
  hasGeneratedName: z.boolean(),
  mode: teamModeSchema,
  status: teamStatusSchema,
  memberIds: z.array(idSchema),
  members: z.array(playerSchema),
  inviteeIds: z.array(idSchema),
  invitees: z.array(playerSchema),
  /** Invitees who accepted, and become members of this placed team when an organizer approves. */
  applicantIds: z.array(idSchema),
  /** True once an organizer has approved the present members. */
  isApproved: z.boolean(),
  /** Orders the waitlist, lowest first. Null unless the status is `waitlist`. */
  queueNumber: z.int().nullable(),
  /** `feeCents`, `currency` and `refundUntil` are the competition's terms at registration. */
  feeCents: feeCentsSchema,
  currency: currencySchema,
  refundUntil: timestampSchema,
  /** When an unpaid spot is released. Null unless the status is `awaiting_payment`. */
  holdExpiresAt: timestampSchema.nullable(),
  /** When a placed team that lost a partner is withdrawn, unless it has found another. */
  partnerDueAt: timestampSchema.nullable(),
  seed: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Team = z.infer<typeof teamSchema>;

/** Per-team projection of the roster, for queries across events. It keeps withdrawn teams. */
export const teamCollection = defineCollection('teams', teamSchema);

export function holdsSpot({ status }: Pick<Team, 'status'>): boolean {
  return status === 'awaiting_payment' || status === 'confirmed';
}

/** A placed team holds a spot or a position on the waitlist. */
export function isPlaced(team: Pick<Team, 'status'>): boolean {
  return holdsSpot(team) || team.status === 'waitlist';
}

export function isComplete(team: Pick<Team, 'members'>, teamFormat: TeamFormat): boolean {
  return team.members.length >= (teamFormat === 'doubles' ? 2 : 1);
}

export function getMaxMemberCount(team: Pick<Team, 'mode'>, teamFormat: TeamFormat): number {
  if (teamFormat !== 'doubles') return 1;
  return team.mode === 'rotating' ? LIMITS.rotatingTeamSize : 2;
}

/** Returns how many more players the team can take. An applicant reserves a vacancy. */
export function countVacancies(team: Team, teamFormat: TeamFormat): number {
  return getMaxMemberCount(team, teamFormat) - team.members.length - team.applicantIds.length;
}

export function getApplicants(team: Team): Player[] {
  return team.invitees.filter(({ id }) => team.applicantIds.includes(id));
}

export function getPlayersAwaitingApproval(team: Team): Player[] {
  return team.status === 'awaiting_approval' ? team.members : getApplicants(team);
}

/** Returns "Dana Reyes", "Dana & Sam" or "Dana, Sam & Lee". */
export function generateTeamName(members: Pick<Player, 'displayName'>[]): string {
  if (members.length <= 1) return members[0]?.displayName ?? '';
  const firstNames = members.map(({ displayName }) => getFirstName(displayName));
  return `${firstNames.slice(0, -1).join(', ')} & ${firstNames.at(-1)}`;
}

/** An empty `name` selects the generated name. */
export function setName(team: Team, name: string): Team {
  return { ...team, name: name || generateTeamName(team.members), hasGeneratedName: name === '' };
}

export function setMembers(team: Team, members: Player[]): Team {
  const name = team.hasGeneratedName ? generateTeamName(members) : team.name;
  return { ...team, name, members, memberIds: members.map(({ id }) => id) };
}

export function setInvitees(team: Team, invitees: Player[]): Team {
  const inviteeIds = invitees.map(({ id }) => id);
  const applicantIds = team.applicantIds.filter((id) => inviteeIds.includes(id));
  return { ...team, invitees, inviteeIds, applicantIds };
}

/** Drops the invites and deadlines of a team that can no longer change, so that no sweep finds it. */
export function clearPendingActions(team: Team): Team {
  return { ...setInvitees(team, []), holdExpiresAt: null, partnerDueAt: null };
}
