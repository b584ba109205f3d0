import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/core/durations';

import { getDayOffset } from './instant';
import { formatCount } from './text';

/** "45 min", "31 h", "23 days". Hours run through 48, the length of a payment hold. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minutes < 60) return `${minutes} min`;
  const hours = Math.round(durationMs / HOUR_MS);
  if (hours <= 48) return `${hours} h`;
  return formatCount(Math.round(durationMs / DAY_MS), 'day');
}

/** Counts calendar days from the day after tomorrow on, so that it agrees with the date shown. */
export function formatTimeUntil(timestamp: number, timeZone: string, now: number): string {
  const dayOffset = getDayOffset(timestamp, timeZone, now);
  return dayOffset > 1 ? formatCount(dayOffset, 'day') : formatDuration(timestamp - now);
}

export function formatTimeLeft(deadline: number, now: number): string {
  return deadline > now ? `${formatDuration(deadline - now)} left` : 'Time is up';
}

export function formatTimeAgo(timestamp: number, now: number): string {
  return now - timestamp < MINUTE_MS ? 'Just now' : `${formatDuration(now - timestamp)} ago`;
}
