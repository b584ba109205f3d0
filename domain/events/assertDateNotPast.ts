import { CommandError } from '@/domain/core/CommandError';

import { getVenueDate } from './venueTime';

/** Refuses a `date` that is before today in `timeZone`. `field` names the input that holds it. */
export function assertDateNotPast(
  field: string,
  date: string,
  timeZone: string,
  now: number,
): void {
  if (date < getVenueDate(now, timeZone)) {
    throw new CommandError('invalid-argument', 'That date has already passed.', field);
  }
}
