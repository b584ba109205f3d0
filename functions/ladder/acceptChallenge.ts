import { markAccepted } from '@/domain/ladder/challenge';
import { ladderCommands } from '@/domain/ladder/commands';
import { upsertChallenge } from '@/domain/ladder/ladder';
import { createAcceptanceNotice } from '@/domain/ladder/ladderNotices';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadReceivedChallenge } from './loadLadder';
import { saveLadder } from './saveLadder';

export const acceptChallenge = defineAtomicHandler(
  ladderCommands.acceptChallenge,
  async (unit, call) => {
    const context = await loadReceivedChallenge(unit, call);
    // Both partners of a doubles team may accept.
    if (context.challenge.isAccepted) return;

    const challenge = markAccepted(context.challenge, unit.now);
    await saveLadder(unit, context, upsertChallenge(context.ladder, challenge), {
      notices: [createAcceptanceNotice(context, challenge)],
    });
  },
);
