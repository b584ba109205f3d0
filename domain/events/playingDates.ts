import type { Season } from './competition';
import { addDays, getWeekday } from './venueTime';

type SeasonCalendar = Pick<Season, 'startDate' | 'endDate' | 'playingDays' | 'skippedDates'>;

/** Lists the dates on which a season plays, in order. */
export function listPlayingDates(calendar: SeasonCalendar): string[] {
  const dates: string[] = [];
  for (let date = calendar.startDate; date <= calendar.endDate; date = addDays(date, 1)) {
    const isPlayingDay = calendar.playingDays.includes(getWeekday(date));
    if (isPlayingDay && !calendar.skippedDates.includes(date)) dates.push(date);
  }
  return dates;
}
