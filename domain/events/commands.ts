import { z } from 'zod';

import { usernameLookupSchema } from '@/domain/account/username';
import { defineCommands } from '@/domain/core/commands';
import { descriptionSchema, idSchema } from '@/domain/core/fieldSchemas';

import { announcementSchema } from './announcement';
import { leagueSettingsSchema } from './leagueSettings';
import { newSeasonSchema } from './newSeason';
import {
  divisionSettingsSchema,
  newTournamentSchema,
  tournamentSettingsSchema,
} from './tournamentSettings';

const eventReferenceSchema = z.object({ eventId: idSchema });

export const eventCommands = defineCommands('events', {
  createLeague: { input: leagueSettingsSchema, output: eventReferenceSchema },
  createTournament: { input: newTournamentSchema, output: eventReferenceSchema },
  updateLeague: {
    // The season is named so that a form opened before New Season cannot overwrite the new one.
    input: z.object({ seasonId: idSchema, settings: leagueSettingsSchema }),
    output: z.void(),
  },
  /** Archives `seasonId`, the league's current season, and opens its successor. */
  startNewSeason: {
    input: z.object({ seasonId: idSchema, settings: newSeasonSchema }),
    output: z.object({ seasonId: idSchema }),
  },
  updateTournament: {
    input: eventReferenceSchema.extend({ settings: tournamentSettingsSchema }),
    output: z.void(),
  },
  addDivision: {
    input: eventReferenceSchema.extend({ settings: divisionSettingsSchema }),
    output: z.object({ divisionId: idSchema }),
  },
  updateDivision: {
    input: z.object({ divisionId: idSchema, settings: divisionSettingsSchema }),
    output: z.void(),
  },
  removeDivision: { input: z.object({ divisionId: idSchema }), output: z.void() },
  cancelEvent: {
    input: eventReferenceSchema.extend({ message: descriptionSchema }),
    output: z.void(),
  },
  addCoOrganizer: {
    input: eventReferenceSchema.extend({ username: usernameLookupSchema }),
    output: z.void(),
  },
  removeCoOrganizer: { input: eventReferenceSchema.extend({ userId: idSchema }), output: z.void() },
  postAnnouncement: {
    input: announcementSchema.pick({ eventId: true, message: true }),
    output: z.object({ announcementId: idSchema }),
  },
  deleteAnnouncement: { input: z.object({ announcementId: idSchema }), output: z.void() },
});
