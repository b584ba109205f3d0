import { CommandError } from '@/domain/core/CommandError';
import { formatCount } from '@/domain/format/text';
import { ladderCommands } from '@/domain/ladder/commands';
import { createRungNotice } from '@/domain/ladder/ladderNotices';
import { appendRungChange, getRung } from '@/domain/ladder/rungs';
import { defineAtomicHandler } from '@/functions/core/commandHandler';

import { loadLadderAs } from './loadLadder';
import { saveLadder } from './saveLadder';

export const moveToRung = defineAtomicHandler(
  ladderCommands.moveToRung,
  async (unit, { callerId, input: { seasonId, teamId, rung } }) => {
    const context = await loadLadderAs(unit, 'organizer', callerId, seasonId);
    const { ladder } = context;
    const currentRung = getRung(ladder.rungs, teamId);
    const rungCount = ladder.rungs.teamIds.length;
    if (currentRung === 0) throw new CommandError('not-found', 'They’re no longer on the ladder.');
    if (rung > rungCount) {
      const message = `The ladder has only ${formatCount(rungCount, 'rung')}.`;
      throw new CommandError('invalid-argument', message, 'rung');
    }
    if (rung === currentRung) return;

    const rungs = appendRungChange(ladder.rungs, { type: 'move', teamId, rung });
    const notices = [createRungNotice(context, rungs, teamId, 'The organizer changed the order')];
    await saveLadder(unit, context, { ...ladder, rungs }, { notices, actorId: callerId });
  },
);
