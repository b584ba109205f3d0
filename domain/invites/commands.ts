import { z } from 'zod';

import { defineCommands } from '@/domain/core/commands';
import { idSchema } from '@/domain/core/fieldSchemas';

import { inviteCodeSchema } from './inviteCode';

export const inviteCommands = defineCommands('invites', {
  redeemInviteCode: {
    input: z.object({ inviteCode: inviteCodeSchema }),
    output: z.object({ eventId: idSchema }),
  },
  replaceInviteCode: {
    input: z.object({ eventId: idSchema }),
    output: z.object({ inviteCode: z.string() }),
  },
});
