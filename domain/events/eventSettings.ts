import { z } from 'zod';

import { localDateSchema } from '@/domain/core/fieldSchemas';

import { competitionBaseSchema } from './competition';
import { eventBaseSchema } from './event';

// Settings are the values that an organizer enters. These parts serve leagues and tournaments.

/** Bounded so that every derived instant satisfies `timestampSchema`. */
export const eventDateSchema = localDateSchema.refine(
  (date) => date >= '2000-01-01' && date < '2100-01-01',
  'Check the year.',
);

export const eventDetailsSchema = eventBaseSchema
  .pick({
    name: true,
    description: true,
    visibility: true,
    requiresApproval: true,
    venueName: true,
    address: true,
    lat: true,
    lng: true,
    timeZone: true,
    courtCount: true,
  })
  .extend({ placeName: eventBaseSchema.shape.placeName.min(1, 'Choose a town or ZIP code.') });
export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const entrySettingsSchema = competitionBaseSchema.pick({
  teamFormat: true,
  skillMin: true,
  skillMax: true,
  capacity: true,
  feeCents: true,
  scoringRules: true,
});
export type EntrySettings = z.infer<typeof entrySettingsSchema>;

/** Each date is inclusive, in the venue's time zone. */
export const deadlineSettingsSchema = z.object({
  /** Null closes registration when a season ends, or when a tournament starts. */
  closingDate: eventDateSchema.nullable(),
  /** Null ends automatic refunds when play starts. */
  refundDate: eventDateSchema.nullable(),
});
export type DeadlineSettings = z.infer<typeof deadlineSettingsSchema>;

export const MAX_SLOT_MINUTES = 180;

export const slotMinutesSchema = z
  .int('Choose the time for each match.')
  .min(10, 'Allow at least 10 minutes for a match.')
  .max(MAX_SLOT_MINUTES, 'Allow at most 3 hours for a match.');

export function addFieldIssue(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

export function checkSkillRange(settings: EntrySettings, context: z.RefinementCtx): void {
  if (settings.skillMax < settings.skillMin) {
    addFieldIssue(context, 'skillMax', 'The highest rating can’t be below the lowest.');
  }
}

export function checkDeadlines(
  { closingDate, refundDate }: DeadlineSettings,
  lastDate: string,
  context: z.RefinementCtx,
): void {
  if (closingDate !== null && closingDate > lastDate) {
    addFieldIssue(context, 'closingDate', 'Sign-ups must close by the last day of play.');
  }
  if (refundDate !== null && refundDate > lastDate) {
    addFieldIssue(context, 'refundDate', 'Refunds must end by the last day of play.');
  }
}
