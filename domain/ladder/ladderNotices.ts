import { formatDateTime, formatDeadline } from '@/domain/format/instant';
import { getTeamOrRefuse } from '@/domain/roster/roster';
import { getOppositeSide } from '@/domain/scoring/scoringRules';

import { getChallengeTeamId, listAwaitedTeamIds, type Challenge, type Proposal } from './challenge';
import type { LadderContext } from './ladder';
import { getRung, type Rungs } from './rungs';

export interface LadderNotice {
  /** The teams whose members receive the notice. */
  teamIds: string[];
  title: string;
  body: string;
  mentionedUserIds?: string[];
}

const CLOSING_REASONS = {
  withdrawn: 'The challenger took it back.',
  cancelled: 'The organizer cancelled it.',
  departed: 'The other side left the ladder.',
  expired: 'It wasn’t played in time, so nobody moves.',
};
export type ClosingCause = keyof typeof CLOSING_REASONS;

export function createChallengeNotice(
  { event, roster }: LadderContext,
  { sideA, sideB, deadline }: Challenge,
): LadderNotice {
  const challenger = getTeamOrRefuse(roster, sideA);
  return {
    teamIds: [sideB],
    title: `${challenger.name} challenged you`,
    body: `Accept by ${formatDeadline(deadline, event.timeZone)}, or you forfeit your rung in ${event.name}.`,
    mentionedUserIds: challenger.memberIds,
  };
}

export function createAcceptanceNotice(
  { event, roster }: LadderContext,
  { sideA, sideB, deadline }: Challenge,
): LadderNotice {
  const defender = getTeamOrRefuse(roster, sideB);
  return {
    teamIds: [sideA],
    title: `${defender.name} accepted your challenge`,
    body: `Agree a time, and play by ${formatDeadline(deadline, event.timeZone)}.`,
    mentionedUserIds: defender.memberIds,
  };
}

export function createProposalNotice(
  { event, roster }: LadderContext,
  challenge: Challenge,
  { side, scheduledAt, court }: Proposal,
): LadderNotice {
  const proposer = getTeamOrRefuse(roster, getChallengeTeamId(challenge, side));
  return {
    teamIds: [getChallengeTeamId(challenge, getOppositeSide(side))],
    title: `${proposer.name} suggested a time`,
    body: `${formatDateTime(scheduledAt, event.timeZone)} on court ${court}. Accept it, or suggest another.`,
    mentionedUserIds: proposer.memberIds,
  };
}

export function createTimeKeptNotice(
  { event }: LadderContext,
  { sideA, sideB }: Challenge,
): LadderNotice {
  const body = `Your challenge in ${event.name} stays at the time you agreed.`;
  return { teamIds: [sideA, sideB], title: 'Your match isn’t moving', body };
}

export function createReminderNotice({ event }: LadderContext, challenge: Challenge): LadderNotice {
  const deadline = formatDeadline(challenge.deadline, event.timeZone);
  const awaitedTeamIds = listAwaitedTeamIds(challenge);
  const title = `Your challenge in ${event.name} is running out`;
  if (!challenge.hasMatch && awaitedTeamIds.length === 1) {
    return { teamIds: awaitedTeamIds, title, body: `Answer by ${deadline}, or you forfeit.` };
  }
  const body = `Play by ${deadline}, and enter the score.`;
  return { teamIds: [challenge.sideA, challenge.sideB], title, body };
}

export function createClosingNotice(
  { event }: LadderContext,
  { sideA, sideB }: Challenge,
  cause: ClosingCause,
): LadderNotice {
  const title = `Your challenge in ${event.name} is off`;
  return { teamIds: [sideA, sideB], title, body: CLOSING_REASONS[cause] };
}

/** Tells a team its rung in `rungs`. `context.ladder` holds the earlier order. */
export function createRungNotice(
  { event, ladder }: LadderContext,
  rungs: Rungs,
  teamId: string,
  reason: string,
): LadderNotice {
  const rung = getRung(rungs, teamId);
  const direction = rung < getRung(ladder.rungs, teamId) ? 'up' : 'down';
  const title = `You moved ${direction} to rung ${rung}`;
  return { teamIds: [teamId], title, body: `${reason} in ${event.name}.` };
}
