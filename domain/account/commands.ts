import { z } from 'zod';

import { defineCommands } from '@/domain/core/commands';
import {
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  placeNameSchema,
  skillRatingSchema,
} from '@/domain/core/fieldSchemas';

import { usernameSchema } from './username';

export const accountCommands = defineCommands('account', {
  createProfile: {
    input: z.object({
      displayName: nameSchema,
      username: usernameSchema,
      skillRating: skillRatingSchema,
      home: z
        .object({ name: placeNameSchema, lat: latitudeSchema, lng: longitudeSchema })
        .nullable(),
    }),
    output: z.void(),
  },
  requestDeletion: { input: z.object({}), output: z.void() },
  cancelDeletion: { input: z.object({}), output: z.void() },
});
