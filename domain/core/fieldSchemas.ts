import { IANAZone } from 'luxon';
import { z } from 'zod';

import { cleanLine, cleanText } from './cleanText';
import { LIMITS } from './limits';

/** A document id. The alphabet excludes path separators and Firestore's reserved names. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'That link is not valid.');

/** An instant, in milliseconds since the Unix epoch, up to the year 2200. */
export const timestampSchema = z.int().min(0).max(Date.UTC(2200, 0));

/** A calendar date at the venue, as YYYY-MM-DD. */
export const localDateSchema = z.iso.date('Choose a date.');

/** A wall-clock time at the venue, as HH:mm. */
export const localTimeSchema = z.iso.time({ precision: -1, error: 'Choose a time.' });

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export const weekdaySchema = z.int().min(1).max(7);

export const timeZoneSchema = z
  .string()
  // Luxon caches every name that it is given, so an oversized one must not reach it.
  .max(64, { error: 'Choose a time zone.', abort: true })
  .refine((zoneName) => IANAZone.create(zoneName).isValid, 'Choose a time zone.');

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const SKILL_RATINGS = [2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5] as const;

const SKILL_RATING_MESSAGE = 'Choose a rating from 2.0 to 5.5.';
export const skillRatingSchema = z
  .number(SKILL_RATING_MESSAGE)
  .min(2, SKILL_RATING_MESSAGE)
  .max(5.5, SKILL_RATING_MESSAGE)
  .multipleOf(0.5, SKILL_RATING_MESSAGE);

/** Free text that a user types. Every such field starts from one of these two, or is a name. */
export const singleLineSchema = z.string().overwrite(cleanLine);
export const multilineSchema = z.string().overwrite(cleanText);

export const nameSchema = z
  .string('Enter a name.')
  .overwrite(cleanLine)
  .min(1, 'Enter a name.')
  .max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer.`);

/** Town and state, such as "Austin, TX". */
export const placeNameSchema = singleLineSchema.max(100);

export const descriptionSchema = multilineSchema.max(
  LIMITS.descriptionLength,
  'Use 2,000 characters or fewer.',
);

export const feeCentsSchema = z
  .int('Enter the fee in dollars and cents.')
  .min(0, 'The fee cannot be negative.')
  .max(LIMITS.feeCents, 'The most a fee can be is $1,000.');

/** ISO 4217 code in upper case. */
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
