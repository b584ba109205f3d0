import { getOppositeSide } from '@/domain/scoring/scoringRules';

import {
  findChallengeSide,
  getChallengeStep,
  getChallengeTeamId,
  type Challenge,
  type ChallengeStep,
} from './challenge';
import { findChallengeOfTeam, type Ladder } from './ladder';

/** An open challenge from the perspective of one of its teams. */
export interface ChallengeTurn {
  eventId: string;
  seasonId: string;
  challenge: Challenge;
  step: ChallengeStep;
  opponentId: string;
}

export function findChallengeTurn(ladder: Ladder, teamId: string): ChallengeTurn | null {
  const challenge = findChallengeOfTeam(ladder, teamId);
  const side = challenge && findChallengeSide(challenge, teamId);
  if (!challenge || !side) return null;
  return {
    eventId: ladder.eventId,
    seasonId: ladder.id,
    challenge,
    step: getChallengeStep(challenge, side),
    opponentId: getChallengeTeamId(challenge, getOppositeSide(side)),
  };
}

/** Returns the challenge that waits for `playerId` to act. It needs no roster. */
export function findAwaitedTurn(ladder: Ladder, playerId: string): ChallengeTurn | null {
  const teamId = ladder.awaitedTeamIdsByPlayerId[playerId];
  return teamId ? findChallengeTurn(ladder, teamId) : null;
}
