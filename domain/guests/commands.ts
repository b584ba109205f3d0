import { z } from 'zod';

import { usernameSchema } from '@/domain/account/username';
import { defineCommands } from '@/domain/core/commands';
import { idSchema, nameSchema, skillRatingSchema } from '@/domain/core/fieldSchemas';
import { LIMITS } from '@/domain/core/limits';
import { MAX_ROSTER_PLAYER_COUNT, MAX_ROSTER_TEAM_COUNT } from '@/domain/roster/addTeam';
import { teamNameSchema } from '@/domain/roster/commands';
import { teamStatusSchema } from '@/domain/roster/team';

import { contactSchema, optionalContactSchema } from './contact';

const newGuestSchema = z.object({
  name: nameSchema,
  skillRating: skillRatingSchema.nullable(),
  contact: optionalContactSchema,
});
export type NewGuest = z.infer<typeof newGuestSchema>;

const newGuestTeamSchema = z.object({
  name: teamNameSchema,
  guests: z.array(newGuestSchema).min(1).max(LIMITS.rotatingTeamSize),
});
export type NewGuestTeam = z.infer<typeof newGuestTeamSchema>;

const competitionInput = z.object({ competitionId: idSchema });
const guestInput = competitionInput.extend({ guestId: idSchema });

// No output or refusal depends on whether an e-mail address has an account.
export const guestCommands = defineCommands('guests', {
  addGuest: {
    input: competitionInput.extend(newGuestSchema.shape),
    output: z.object({ guestId: idSchema, status: teamStatusSchema }),
  },
  /** Read-only, for the import preview. */
  findUnknownUsernames: {
    input: competitionInput.extend({
      usernames: z.array(usernameSchema).max(MAX_ROSTER_PLAYER_COUNT),
    }),
    output: z.array(z.string()),
  },
  importRoster: {
    input: competitionInput.extend({
      teams: z.array(newGuestTeamSchema).min(1).max(MAX_ROSTER_TEAM_COUNT),
    }),
    output: z.void(),
  },
  /** Replaces the guest's open invite, if there is one. */
  inviteAccount: { input: guestInput.extend({ contact: contactSchema }), output: z.void() },
  withdrawGuestInvite: { input: guestInput, output: z.void() },
  acceptGuestInvite: { input: guestInput, output: z.void() },
  declineGuestInvite: { input: guestInput, output: z.void() },
});
