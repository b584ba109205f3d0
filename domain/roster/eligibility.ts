import { CommandError } from '@/domain/core/CommandError';
import { isCompetitionReadOnly, type Competition } from '@/domain/events/competition';
import { isOrganizer } from '@/domain/events/event';

import type { RosterContext } from './rosterUpdate';
import type { Player } from './team';

type SkillRange = Pick<Competition, 'skillMin' | 'skillMax'>;

/** A guest without a rating is never out of range. */
export function isOutsideSkillRange(
  { skillRating }: Pick<Player, 'skillRating'>,
  { skillMin, skillMax }: SkillRange,
): boolean {
  return skillRating !== null && (skillRating < skillMin || skillRating > skillMax);
}

/** An organizer's own entry needs no approval, since they would be the one to give it. */
export function requiresApproval(
  player: Pick<Player, 'id' | 'skillRating'>,
  { event, competition }: Omit<RosterContext, 'now'>,
): boolean {
  if (isOrganizer(event, player.id)) return false;
  return event.requiresApproval || isOutsideSkillRange(player, competition);
}

/** False once a division is drawn, or a competition has ended: no further team gets a spot. */
export function canFillSpots({ status }: Pick<Competition, 'status'>): boolean {
  return status === 'draft' || status === 'open' || status === 'active';
}

export function hasEnded({ event, competition }: Omit<RosterContext, 'now'>): boolean {
  const isFinished = competition.status === 'finished' || event.summary.phase === 'finished';
  return isFinished || isCompetitionReadOnly(competition);
}

export function isRegistrationOpen(competition: Competition, now: number): boolean {
  const isPublished = competition.status !== 'draft';
  return isPublished && canFillSpots(competition) && now < competition.registrationClosesAt;
}

export function assertRegistrationOpen({ competition, now }: RosterContext): void {
  if (isRegistrationOpen(competition, now)) return;
  throw new CommandError(
    'failed-precondition',
    competition.status === 'draft' ? 'Registration hasn’t opened yet.' : 'Registration has closed.',
  );
}
