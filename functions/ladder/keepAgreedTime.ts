import { CommandError } from '@/domain/core/CommandError';
import { ladderCommands } from '@/domain/ladder/commands';
import { upsertChallenge } from '@/domain/ladder/ladder';
import { createTimeKeptNotice } from '@/domain/ladder/ladderNotices';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadOwnChallenge } from './loadLadder';
import { saveLadder } from './saveLadder';

export const keepAgreedTime = defineAtomicHandler(
  ladderCommands.keepAgreedTime,
  async (unit, call) => {
    const context = await loadOwnChallenge(unit, call);
    const { ladder, challenge } = context;
    if (!challenge.hasMatch) {
      throw new CommandError('failed-precondition', 'No time has been agreed yet.');
    }
    if (!challenge.proposal) return;

    await saveLadder(unit, context, upsertChallenge(ladder, { ...challenge, proposal: null }), {
      notices: [createTimeKeptNotice(context, challenge)],
      actorId: call.callerId,
    });
  },
);
