import clamp from 'lodash/clamp';

import { HOUR_MS, SECOND_MS } from '@/domain/core/durations';

const MIN_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
const RETRY_DELAY_TO_AGE_RATIO = 0.25;

/** Exponential backoff without a counter: the delay grows with the age of the record. */
export function getRetryAt(createdAt: number, now: number): number {
  const delayMs = Math.round((now - createdAt) * RETRY_DELAY_TO_AGE_RATIO);
  return now + clamp(delayMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
}
