import type { Tone } from '@/constants/theme';
import type { Competition } from '@/domain/events/competition';
import { getEntrantNoun } from '@/domain/events/labels';
import { formatRating } from '@/domain/format/rating';
import {
  formatCount,
  formatList,
  formatOrdinal,
  getFirstName,
  joinDetails,
} from '@/domain/format/text';
import {
  countSpotsTaken,
  getWaitlistPosition,
  needsApproval,
  needsPartner,
  type Roster,
} from '@/domain/roster/roster';
import { isGuestId, type Player, type Team, type TeamMode } from '@/domain/roster/team';

interface Badge {
  label: string;
  tone: Tone;
}

export const TEAM_MODE_LABELS: Record<TeamMode, string> = {
  fixed: 'Fixed partners',
  rotating: 'Rotating partners',
};

/** "9 of 12 teams". */
export function describeOccupancy({ capacity, teamFormat }: Competition, roster: Roster): string {
  return `${countSpotsTaken(roster)} of ${formatCount(capacity, getEntrantNoun(teamFormat))}`;
}

export function formatFirstNames(players: Player[]): string {
  return formatList(players.map(({ displayName }) => getFirstName(displayName)));
}

/** "3.5 · @dana", or "Guest" for an unrated player without an account. */
export function describePlayer({ id, skillRating, username }: Player): string {
  return joinDetails(
    skillRating !== null && formatRating(skillRating),
    username !== null && `@${username}`,
    isGuestId(id) && 'Guest',
  );
}

/** "Dana Reyes 3.5 · Sam Okafor 3.0". A name that is already the team's name is left out. */
export function describeMembers({ members, hasGeneratedName }: Team): string {
  if (members.length === 1 && hasGeneratedName) return members.map(describePlayer).join('');
  return joinDetails(...members.map(formatNameWithRating));
}

export function formatNameWithRating({ displayName, skillRating }: Player): string {
  return skillRating === null ? displayName : `${displayName}\u00a0${formatRating(skillRating)}`;
}

export function describeTeamStatus(roster: Roster, team: Team): Badge {
  if (needsApproval(team)) return { label: 'Needs approval', tone: 'warning' };
  if (team.status === 'waitlist') {
    return { label: `Waitlist #${getWaitlistPosition(roster, team.id)}`, tone: 'warning' };
  }
  if (needsPartner(team)) return { label: 'Needs a partner', tone: 'info' };
  if (team.status === 'awaiting_payment') return { label: 'Spot held', tone: 'warning' };
  return { label: 'Confirmed', tone: 'success' };
}

/** Returns what the title of its roster section does not already say about a team, if anything. */
export function getRosterBadge(roster: Roster, team: Team): Badge | null {
  if (team.status === 'waitlist') {
    const position = formatOrdinal(getWaitlistPosition(roster, team.id));
    return { label: `${position} in line`, tone: 'neutral' };
  }
  const isHeld = team.holdExpiresAt !== null || team.partnerDueAt !== null;
  return isHeld ? { label: 'Spot held', tone: 'warning' } : null;
}
