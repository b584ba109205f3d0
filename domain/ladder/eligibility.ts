import { CommandError } from '@/domain/core/CommandError';
import { formatDay } from '@/domain/format/instant';
import { hasEnded } from '@/domain/roster/eligibility';
import type { RosterContext } from '@/domain/roster/rosterUpdate';
import { isComplete, isGuestId, type Team } from '@/domain/roster/team';

import { createChallenge, markAccepted, type Challenge } from './challenge';
import { findChallengeOfTeam, type LadderContext } from './ladder';
import { getRung } from './rungs';

export const MAX_CHALLENGE_RUNGS = 3;

/** Returns why the season takes no new challenges, or null if it does. */
export function findSeasonRefusal(context: RosterContext): string | null {
  const { event, competition, now } = context;
  if (hasEnded(context)) return 'The season has ended.';
  if (now >= competition.startsAt) return null;
  return `Challenges open on ${formatDay(competition.startsAt, event.timeZone)}.`;
}

/** Returns why `team` cannot play a match now, or null if it can. */
export function findTeamRefusal({ competition }: RosterContext, team: Team): string | null {
  if (!isComplete(team, competition.teamFormat)) return `${team.name} needs a partner first.`;
  return team.status === 'confirmed' ? null : `${team.name} isn’t confirmed yet.`;
}

/** Returns why `challenger` cannot challenge `defender`, or null if it can. */
export function findChallengeRefusal(
  context: LadderContext,
  challenger: Team,
  defender: Team,
): string | null {
  const refusal =
    findSeasonRefusal(context) ??
    findTeamRefusal(context, challenger) ??
    findTeamRefusal(context, defender);
  if (refusal) return refusal;

  const { ladder } = context;
  const distance = getRung(ladder.rungs, challenger.id) - getRung(ladder.rungs, defender.id);
  if (distance < 1 || distance > MAX_CHALLENGE_RUNGS) {
    return `You can challenge up to ${MAX_CHALLENGE_RUNGS} rungs above you.`;
  }
  if (findChallengeOfTeam(ladder, challenger.id)) return 'Finish your open challenge first.';
  if (findChallengeOfTeam(ladder, defender.id)) return 'They already have an open challenge.';
  return null;
}

/** Builds a permitted challenge. One to a guest team needs no answer. */
export function issueChallenge(
  context: LadderContext,
  id: string,
  challenger: Team,
  defender: Team,
): Challenge {
  const refusal = findChallengeRefusal(context, challenger, defender);
  if (refusal) throw new CommandError('failed-precondition', refusal);
  const challenge = createChallenge({ id, sideA: challenger.id, sideB: defender.id }, context.now);
  return isGuestTeam(defender) ? markAccepted(challenge, context.now) : challenge;
}

/** True if no member has an account, so that the team cannot answer in the app. */
export function isGuestTeam({ memberIds }: Team): boolean {
  return memberIds.every(isGuestId);
}
