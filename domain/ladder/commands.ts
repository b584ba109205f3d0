import { z } from 'zod';

import { defineCommands } from '@/domain/core/commands';
import { idSchema, timestampSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { slotInput } from '@/domain/schedule/commands';

const seasonInput = z.object({ seasonId: idSchema });
const challengeInput = seasonInput.extend({ challengeId: idSchema });

export const ladderCommands = defineCommands('ladder', {
  sendChallenge: {
    input: seasonInput.extend({ defenderId: idSchema }),
    output: z.object({ challengeId: idSchema }),
  },
  acceptChallenge: { input: challengeInput, output: z.void() },
  /** Records a forfeit by the challenged team. */
  declineChallenge: { input: challengeInput, output: z.void() },
  /** For an organizer, or for the challenger until the challenge is accepted. Nobody moves. */
  cancelChallenge: { input: challengeInput, output: z.void() },

  /** Proposes a slot, counters the other side's, or asks to move the agreed match. */
  proposeTime: { input: challengeInput.extend(slotInput.shape), output: z.void() },
  /** Names the slot that the caller saw, so that a newer proposal is never accepted unseen. */
  acceptTime: {
    input: challengeInput.extend({ scheduledAt: timestampSchema, court: slotInput.shape.court }),
    output: z.void(),
  },
  /** Drops a proposal to move the agreed match. */
  keepAgreedTime: { input: challengeInput, output: z.void() },

  /** For an organizer. The teams in between shift by one rung. */
  moveToRung: {
    input: seasonInput.extend({
      teamId: idSchema,
      rung: z.int('Choose a rung.').min(1).max(LIMITS.teamsPerCompetition),
    }),
    output: z.void(),
  },
});
