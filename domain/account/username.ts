import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';

/** Normalizes to lower case without a leading "@", so comparison is case-insensitive. */
export const usernameSchema = z
  .string('Enter a username.')
  .overwrite((username) => username.trim().replace(/^@/, '').toLowerCase())
  .min(3, 'Use at least 3 characters.')
  .max(20, 'Use 20 characters or fewer.')
  .regex(
    /^[a-z0-9][a-z0-9._]*$/,
    'Start with a letter or number, and use only letters, numbers, dots and underscores.',
  );

/** Uniqueness index, keyed by normalized username. Server-only. */
export const usernameCollection = defineCollection('usernames', z.object({ userId: idSchema }));
