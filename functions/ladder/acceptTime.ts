import { getAcceptableProposal } from '@/domain/ladder/challenge';
import { ladderCommands } from '@/domain/ladder/commands';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { bookChallengeMatch, planChallengeMatch } from './challengeMatches';
import { loadOwnChallenge } from './loadLadder';

export const acceptTime = defineAtomicHandler(ladderCommands.acceptTime, async (unit, call) => {
  const context = await loadOwnChallenge(unit, call);
  const proposal = getAcceptableProposal(context.challenge, context.side, call.input, unit.now);
  const match = await planChallengeMatch(unit, context, proposal);
  await bookChallengeMatch(unit, context, match, call.callerId);
});
