import { ladderCommands } from '@/domain/ladder/commands';
import { issueChallenge } from '@/domain/ladder/eligibility';
import { upsertChallenge } from '@/domain/ladder/ladder';
import { createChallengeNotice } from '@/domain/ladder/ladderNotices';
import { getOwnTeamOrRefuse, getTeamOrRefuse } from '@/domain/roster/roster';
import { defineAtomicHandler } from '@/functions/core/commandHandler';
import { generateId } from '@/functions/core/ids';

import { loadLadderAs } from './loadLadder';
import { saveLadder } from './saveLadder';

export const sendChallenge = defineAtomicHandler(
  ladderCommands.sendChallenge,
  async (unit, { callerId, input }) => {
    const context = await loadLadderAs(unit, 'viewer', callerId, input.seasonId);
    const challenger = getOwnTeamOrRefuse(context.roster, callerId);
    const defender = getTeamOrRefuse(context.roster, input.defenderId);
    const challenge = issueChallenge(context, generateId(), challenger, defender);

    await saveLadder(unit, context, upsertChallenge(context.ladder, challenge), {
      notices: [createChallengeNotice(context, challenge)],
    });
    return { challengeId: challenge.id };
  },
);
