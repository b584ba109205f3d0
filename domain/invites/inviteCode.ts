import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { idSchema } from '@/domain/core/fieldSchemas';

/** Excludes the look-alikes 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const INVITE_CODE_LENGTH = 6;

export const CODE_NOT_FOUND = 'Code not found';

/** Fits a whole pasted invite message. */
const MAX_INPUT_LENGTH = 1000;

const INVITE_LINK_PATTERN = /\/invite\/([a-z0-9]+)/i;
/** Whitespace, dashes of any kind, and the invisible characters that messaging apps insert. */
const SEPARATOR_PATTERN = /[\s\-\u200b-\u2015\u2060\u2212]/g;

/** `getRandomIndex` returns a uniform integer in [0, upperBound). */
export function generateInviteCode(getRandomIndex: (upperBound: number) => number): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Extracts the code from typed text, an invite link, or a message that contains a link. */
function normalizeInviteCode(text: string): string {
  const code = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  return code.replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export const inviteCodeSchema = z
  .string('Enter the invite code.')
  .max(MAX_INPUT_LENGTH, { error: CODE_NOT_FOUND, abort: true })
  .overwrite(normalizeInviteCode)
  .min(1, 'Enter the invite code.')
  .regex(
    new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
    `${CODE_NOT_FOUND}. A code has ${INVITE_CODE_LENGTH} letters and numbers.`,
  );

/** Index from code to event, keyed by code. Server-only. */
export const inviteCodeCollection = defineCollection(
  'inviteCodes',
  z.object({
    eventId: idSchema,
    /** Incrementing it makes a redemption conflict with a concurrent replacement of the code. */
    redemptionCount: z.int(),
  }),
);
