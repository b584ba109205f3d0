import { z } from 'zod';

import { defineCommands } from '@/domain/core/commands';
import { idSchema } from '@/domain/core/fieldSchemas';

import { leagueSettingsSchema } from './leagueSettings';
import { newTournamentSchema } from './tournamentSettings';

const eventReferenceSchema = z.object({ eventId: idSchema });

export const eventCommands = defineCommands('events', {
  createLeague: { input: leagueSettingsSchema, output: eventReferenceSchema },
  createTournament: { input: newTournamentSchema, output: eventReferenceSchema },
});
