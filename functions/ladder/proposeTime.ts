import { setProposal } from '@/domain/ladder/challenge';
import { ladderCommands } from '@/domain/ladder/commands';
import { isGuestTeam } from '@/domain/ladder/eligibility';
import { upsertChallenge } from '@/domain/ladder/ladder';
import { createProposalNotice } from '@/domain/ladder/ladderNotices';
import { getTeamOrRefuse } from '@/domain/roster/roster';
import { resolveSlot } from '@/domain/schedule/matchTimes';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { bookChallengeMatch, planChallengeMatch } from './challengeMatches';
import { loadOwnChallenge } from './loadLadder';
import { saveLadder } from './saveLadder';

export const proposeTime = defineAtomicHandler(ladderCommands.proposeTime, async (unit, call) => {
  const context = await loadOwnChallenge(unit, call);
  const { event, roster, ladder, side } = context;
  const proposal = { ...resolveSlot(event, call.input), side, proposedAt: unit.now };
  const challenge = setProposal(context.challenge, proposal, event.timeZone);
  // A proposal reserves nothing, so its slot is checked here and again on acceptance.
  const match = await planChallengeMatch(unit, context, proposal);

  if (isGuestTeam(getTeamOrRefuse(roster, challenge.sideB))) {
    await bookChallengeMatch(unit, context, match, call.callerId);
    return;
  }
  await saveLadder(unit, context, upsertChallenge(ladder, challenge), {
    notices: [createProposalNotice(context, challenge, proposal)],
  });
});
