import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';

export const MAX_USERNAME_LENGTH = 20;
const LOOKUP_ERROR = 'That isn’t a username. Ask for the one under their name in their Profile.';

/** Lower case without a leading "@", so comparison is case-insensitive. */
const normalizedUsernameSchema = z
  .string('Enter a username.')
  .overwrite((username) => username.trim().replace(/^@/, '').toLowerCase());

export const usernameSchema = normalizedUsernameSchema
  .min(3, 'Use at least 3 characters.')
  .max(MAX_USERNAME_LENGTH, `Use ${MAX_USERNAME_LENGTH} characters or fewer.`)
  .regex(
    /^[a-z0-9][a-z0-9._]*$/,
    'Start with a letter or number, and use only letters, numbers, dots and underscores.',
  );

/** Another person's username, for which the rules of choosing one would be no help. */
export const usernameLookupSchema = normalizedUsernameSchema
  .min(1, 'Enter a username.')
  .max(MAX_USERNAME_LENGTH, LOOKUP_ERROR)
  .refine((username) => usernameSchema.safeParse(username).success, LOOKUP_ERROR);

/** Uniqueness index, keyed by normalized username. Server-only. */
export const usernameCollection = defineCollection('usernames', z.object({ userId: idSchema }));
