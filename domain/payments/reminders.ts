import { HOUR_MS } from '@/domain/core/durations';
import { isGuestId } from '@/domain/roster/team';

import type { Balance } from './balance';
import { getOwingPlayerIds } from './shares';

const REMINDER_LEAD_TIMES_MS = [24 * HOUR_MS, 2 * HOUR_MS];
const ORGANIZER_REMINDER_INTERVAL_MS = HOUR_MS;

export function getNextReminderAt(holdExpiresAt: number, now: number): number | null {
  const reminderTimes = REMINDER_LEAD_TIMES_MS.map((leadTimeMs) => holdExpiresAt - leadTimeMs);
  return reminderTimes.find((reminderAt) => reminderAt > now) ?? null;
}

/** A hold that is shorter than every lead time gets one reminder, halfway through. */
export function getFirstReminderAt(holdExpiresAt: number, now: number): number {
  return getNextReminderAt(holdExpiresAt, now) ?? Math.floor((now + holdExpiresAt) / 2);
}

/** The members who owe a share and whom an organizer may remind now. */
export function getRemindablePlayerIds(balance: Balance, now: number): string[] {
  const remindedAt = balance.remindedByOrganizerAt ?? -Infinity;
  if (now - remindedAt < ORGANIZER_REMINDER_INTERVAL_MS) return [];
  return getOwingPlayerIds(balance).filter((playerId) => !isGuestId(playerId));
}
