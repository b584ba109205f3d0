import { isProposalExpired, type Challenge, type ChallengeStep } from '@/domain/ladder/challenge';
import type { ChallengeTurn } from '@/domain/ladder/challengeTurn';
import { formatVenueDateTime } from '@/utils/formatVenueTime';

const HEADLINES: Record<ChallengeStep, (opponentName: string) => string> = {
  answer: (name) => `${name} challenged you`,
  await_answer: (name) => `You challenged ${name}`,
  propose_time: (name) => `Agree a time with ${name}`,
  review_time: (name) => `${name} suggested a time`,
  await_time: (name) => `Waiting for ${name}`,
  play: (name) => `You’re playing ${name}`,
};

export function getChallengeHeadline(step: ChallengeStep, opponentName: string): string {
  return HEADLINES[step](opponentName);
}

/** Says what is due, and by when. */
export function describeChallengeDeadline(
  { challenge, step }: ChallengeTurn,
  timeZone: string,
  now: number,
): string {
  const deadline = formatVenueDateTime(challenge.deadline, timeZone, now);
  if (step === 'answer') return `Accept by ${deadline}, or you forfeit your rung.`;
  if (step === 'await_answer') return `With no answer by ${deadline}, you take their rung.`;
  if (challenge.proposal && isProposalExpired(challenge.proposal, now)) {
    return `That time has passed. Play by ${deadline}.`;
  }
  if (step === 'review_time' && !challenge.hasMatch) {
    return `Play by ${deadline}. If you don’t answer, you risk a forfeit.`;
  }
  return challenge.deadline > now ? `Play by ${deadline}.` : 'Enter the score once you’ve played.';
}

/** The state of a challenge, for someone who is not part of it. */
export function describeChallengeStage({ isAccepted, hasMatch }: Challenge): string {
  if (!isAccepted) return 'Not answered yet';
  return hasMatch ? 'Time agreed' : 'Agreeing a time';
}
