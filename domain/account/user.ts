import { z } from 'zod';

import { defineCollection, type DocumentKey } from '@/domain/core/collections';
import {
  currencySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  placeNameSchema,
  skillRatingSchema,
  timestampSchema,
} from '@/domain/core/fieldSchemas';
import { notificationKindSchema } from '@/domain/notifications/notification';

/** The public profile. The server creates it; the owner may edit `displayName` and `skillRating`. */
const userSchema = z.object({
  id: idSchema,
  displayName: nameSchema,
  username: z.string(),
  skillRating: skillRatingSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileEditSchema = userSchema.pick({ displayName: true, skillRating: true });
export type ProfileEdit = z.infer<typeof profileEditSchema>;

export const userCollection = defineCollection('users', userSchema);

/** Private fields that the owner writes. The server creates the document with the profile. */
const userSettingsSchema = z.object({
  homeLat: latitudeSchema.nullable(),
  homeLng: longitudeSchema.nullable(),
  homePlaceName: placeNameSchema.nullable(),
  pushTokens: z.array(z.string()),
  mutedKinds: z.array(notificationKindSchema),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export function getUserSettingsKey(userId: string): DocumentKey<UserSettings> {
  return { path: `users/${userId}/private/settings`, schema: userSettingsSchema };
}

/** Private fields that only the server writes. Created with the profile. */
const userAccountSchema = z.object({
  payoutAccountId: z.string().nullable(),
  payoutAccountStatus: z.enum(['none', 'pending', 'active', 'needs_attention']),
  payoutCurrency: currencySchema.nullable(),
  deletionRequestedAt: timestampSchema.nullable(),
});
export type UserAccount = z.infer<typeof userAccountSchema>;

export function getUserAccountKey(userId: string): DocumentKey<UserAccount> {
  return { path: `users/${userId}/private/account`, schema: userAccountSchema };
}
