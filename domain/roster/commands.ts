import { z } from 'zod';

import { usernameLookupSchema } from '@/domain/account/username';
import { defineCommands } from '@/domain/core/commands';
import { idSchema, nameSchema, singleLineSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';

import { teamModeSchema, teamStatusSchema } from './team';

/** An empty name selects the generated one. */
export const teamNameSchema = z.union(
  [nameSchema, singleLineSchema.max(0)],
  `Use ${LIMITS.nameLength} characters or fewer.`,
);

const competitionInput = z.object({ competitionId: idSchema });
const teamInput = competitionInput.extend({ teamId: idSchema });
const entryOutput = z.object({ teamId: idSchema, status: teamStatusSchema });

export const rosterCommands = defineCommands('roster', {
  /** Enters the caller alone. In doubles, the caller is listed as needing a partner. */
  join: { input: competitionInput, output: entryOutput },
  createTeam: {
    input: competitionInput.extend({
      name: teamNameSchema,
      mode: teamModeSchema,
      partnerUsername: usernameLookupSchema,
    }),
    output: entryOutput,
  },
  editTeam: {
    input: competitionInput.extend({ name: teamNameSchema, mode: teamModeSchema }),
    output: z.void(),
  },
  invitePartner: {
    input: competitionInput.extend({ partnerUsername: usernameLookupSchema }),
    output: z.void(),
  },
  withdrawInvite: { input: competitionInput.extend({ inviteeId: idSchema }), output: z.void() },
  acceptInvite: { input: teamInput, output: z.void() },
  declineInvite: { input: teamInput, output: z.void() },
  leave: { input: competitionInput, output: z.void() },

  approveTeam: { input: teamInput, output: z.void() },
  declineTeam: { input: teamInput, output: z.void() },
  removeTeam: { input: teamInput, output: z.void() },
  removeMember: { input: competitionInput.extend({ playerId: idSchema }), output: z.void() },
  pairPlayers: { input: teamInput.extend({ otherTeamId: idSchema }), output: z.void() },
  moveTeam: { input: teamInput.extend({ targetCompetitionId: idSchema }), output: z.void() },
});
