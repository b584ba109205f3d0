import { z } from 'zod';

import { CommandError } from '@/domain/core/CommandError';
import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { formatDeadline } from '@/domain/format/instant';
import { SIDES, sideSchema, type Side } from '@/domain/scoring/scoringRules';

export const DAYS_TO_ACCEPT = 3;
export const DAYS_TO_PLAY = 7;

const REMINDER_LEAD_MS = DAY_MS;

/** Lets players who are already at the court agree on a time that has just passed. */
const START_TOLERANCE_MS = HOUR_MS;

const proposalSchema = z.object({
  /** The side that made the proposal. */
  side: sideSchema,
  scheduledAt: timestampSchema,
  court: z.int(),
  proposedAt: timestampSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;

/** An open challenge of team `sideA` to the higher team `sideB`. Its match has the same id. */
export const challengeSchema = z.object({
  id: idSchema,
  sideA: idSchema,
  sideB: idSchema,
  isAccepted: z.boolean(),
  /** True once a time has been agreed. A later proposal asks to move the match. */
  hasMatch: z.boolean(),
  proposal: proposalSchema.nullable(),
  /** The end of the time to accept or, once accepted, of the time to play. */
  deadline: timestampSchema,
  /** When the sweep next examines the challenge. */
  dueAt: timestampSchema,
});
export type Challenge = z.infer<typeof challengeSchema>;

/** What one side of a challenge does next. */
export type ChallengeStep =
  'answer' | 'await_answer' | 'propose_time' | 'review_time' | 'await_time' | 'play';

const AWAITED_STEPS: ChallengeStep[] = ['answer', 'propose_time', 'review_time'];

export function createChallenge(
  { id, sideA, sideB }: Pick<Challenge, 'id' | 'sideA' | 'sideB'>,
  now: number,
): Challenge {
  const timing = getDeadlineFields(DAYS_TO_ACCEPT, now);
  return { id, sideA, sideB, isAccepted: false, hasMatch: false, proposal: null, ...timing };
}

/** Starts the time to play. */
export function markAccepted(challenge: Challenge, now: number): Challenge {
  return { ...challenge, isAccepted: true, ...getDeadlineFields(DAYS_TO_PLAY, now) };
}

/** Replaces any earlier proposal, so that it also serves as a counter-proposal. */
export function setProposal(challenge: Challenge, proposal: Proposal, timeZone: string): Challenge {
  if (!challenge.isAccepted) {
    throw new CommandError('failed-precondition', 'The challenge hasn’t been accepted yet.');
  }
  if (isProposalExpired(proposal, proposal.proposedAt)) {
    throw new CommandError('invalid-argument', 'That time has already passed.', 'time');
  }
  if (proposal.scheduledAt > challenge.deadline) {
    const message = `Play by ${formatDeadline(challenge.deadline, timeZone)}.`;
    throw new CommandError('invalid-argument', message, 'date');
  }
  return { ...challenge, proposal };
}

/** Returns the proposal that `side` can accept. `seen` is the slot that the player was shown. */
export function getAcceptableProposal(
  { proposal }: Challenge,
  side: Side,
  seen: Pick<Proposal, 'scheduledAt' | 'court'>,
  now: number,
): Proposal {
  if (proposal?.scheduledAt !== seen.scheduledAt || proposal.court !== seen.court) {
    throw new CommandError(
      'failed-precondition',
      'That suggestion has changed. Take another look.',
    );
  }
  if (proposal.side === side) {
    throw new CommandError('permission-denied', 'The other side has to accept this time.');
  }
  if (isProposalExpired(proposal, now)) {
    throw new CommandError('failed-precondition', 'That time has passed. Suggest another.');
  }
  return proposal;
}

export function isProposalExpired({ scheduledAt }: Proposal, now: number): boolean {
  return scheduledAt + START_TOLERANCE_MS <= now;
}

export function findChallengeSide(challenge: Challenge, teamId: string): Side | null {
  return SIDES.find((side) => getChallengeTeamId(challenge, side) === teamId) ?? null;
}

export function getChallengeStep(challenge: Challenge, side: Side): ChallengeStep {
  if (!challenge.isAccepted) return side === 'B' ? 'answer' : 'await_answer';
  if (challenge.proposal) return challenge.proposal.side === side ? 'await_time' : 'review_time';
  return challenge.hasMatch ? 'play' : 'propose_time';
}

/** Lists the teams whose turn it is to answer the challenge or to arrange its time. */
export function listAwaitedTeamIds(challenge: Challenge): string[] {
  return SIDES.filter((side) => AWAITED_STEPS.includes(getChallengeStep(challenge, side))).map(
    (side) => getChallengeTeamId(challenge, side),
  );
}

export function getChallengeTeamId({ sideA, sideB }: Challenge, side: Side): string {
  return side === 'A' ? sideA : sideB;
}

function getDeadlineFields(dayCount: number, now: number) {
  const deadline = now + dayCount * DAY_MS;
  return { deadline, dueAt: deadline - REMINDER_LEAD_MS };
}
