import { HOUR_MS } from '@/domain/core/durations';
import { getMatchPath } from '@/domain/core/routes';
import { formatTime } from '@/domain/format/instant';
import { joinDetails } from '@/domain/format/text';
import type { Match } from '@/domain/matches/match';
import { formatMatchTitle } from '@/domain/results/describeResult';

import type { NotificationPayload } from './notification';

export const REMINDER_LEAD_MS = HOUR_MS;

export function isReminderDue(match: Match, now: number): boolean {
  const isPending = match.published && !match.isCancelled && match.status === 'scheduled';
  const startsSoon = now < match.scheduledAt && match.scheduledAt <= now + REMINDER_LEAD_MS;
  return isPending && startsSoon && !match.isReminded;
}

/** It states the time rather than a countdown, so it stays true when read later. */
export function createMatchReminder(match: Match): NotificationPayload {
  const time = formatTime(match.scheduledAt, match.timeZone);
  return {
    title: joinDetails(`You play at ${time}`, match.court !== null && `Court ${match.court}`),
    body: `${formatMatchTitle(match)}, in ${match.eventName}.`,
    path: getMatchPath(match.id),
  };
}
