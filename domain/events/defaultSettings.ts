import { formatRatingRange } from '@/domain/format/rating';
import { DEFAULT_SCORING_RULES } from '@/domain/scoring/scoringRules';

import type { DeadlineSettings, EntrySettings, EventDetails } from './eventSettings';
import { TEAM_FORMAT_LABELS } from './labels';
import type { LeagueSettings } from './leagueSettings';
import {
  MAX_AUTO_CONFIRM_MINUTES,
  type DivisionSettings,
  type NewTournament,
} from './tournamentSettings';
import { addDays, getNextWeekdayDate, getVenueDate } from './venueTime';

const TUESDAY = 2;
const SATURDAY = 6;
const SIGN_UP_DAYS = 14;
const SEASON_WEEKS = 8;
const SEASON_NAMES = ['Winter', 'Spring', 'Summer', 'Fall'];

const DEFAULT_ENTRY_SETTINGS = {
  teamFormat: 'doubles',
  skillMin: 2,
  skillMax: 5.5,
  feeCents: 0,
  scoringRules: DEFAULT_SCORING_RULES,
} satisfies Partial<EntrySettings>;

export function getDefaultLeagueSettings(now: number, timeZone: string): LeagueSettings {
  const startDate = getDefaultStartDate(now, timeZone, TUESDAY);
  return {
    ...getDefaultDetails(timeZone),
    ...DEFAULT_ENTRY_SETTINGS,
    format: 'round_robin',
    schedulingMode: 'auto_rr',
    capacity: 12,
    seasonName: suggestSeasonName(startDate),
    startDate,
    endDate: addDays(startDate, (SEASON_WEEKS - 1) * 7),
    playingDays: [TUESDAY],
    startTime: '18:00',
    endTime: '20:00',
    skippedDates: [],
    slotMinutes: 30,
  };
}

export function getDefaultTournamentSettings(now: number, timeZone: string): NewTournament {
  return {
    ...getDefaultDetails(timeZone),
    date: getDefaultStartDate(now, timeZone, SATURDAY),
    startTime: '09:00',
    slotMinutes: 30,
    autoConfirmMinutes: MAX_AUTO_CONFIRM_MINUTES,
    divisions: [DEFAULT_DIVISION_SETTINGS],
  };
}

export const DEFAULT_DIVISION_SETTINGS: DivisionSettings = {
  ...DEFAULT_ENTRY_SETTINGS,
  name: suggestDivisionName(DEFAULT_ENTRY_SETTINGS),
  capacity: 16,
  poolSize: 4,
  advancePerPool: 2,
  eliminationScoringRules: { ...DEFAULT_SCORING_RULES, pointsToWin: 15 },
  hasBronzeMatch: true,
};

/**
 * Names the northern meteorological season that contains `startDate`, such as "Spring 2027". A name
 * in `usedNames` gets a numeric suffix.
 */
export function suggestSeasonName(startDate: string, usedNames: string[] = []): string {
  const [year, month] = startDate.split('-');
  const baseName = `${SEASON_NAMES[Math.floor((Number(month) % 12) / 3)]} ${year}`;
  let name = baseName;
  for (let suffix = 2; usedNames.includes(name); suffix += 1) name = `${baseName} (${suffix})`;
  return name;
}

/** Returns a name such as "Open Doubles" or "Singles 3.0–3.5". */
export function suggestDivisionName({
  teamFormat,
  skillMin,
  skillMax,
}: Pick<EntrySettings, 'teamFormat' | 'skillMin' | 'skillMax'>): string {
  const label = TEAM_FORMAT_LABELS[teamFormat];
  const isOpen =
    skillMin === DEFAULT_ENTRY_SETTINGS.skillMin && skillMax === DEFAULT_ENTRY_SETTINGS.skillMax;
  return isOpen ? `Open ${label}` : `${label} ${formatRatingRange(skillMin, skillMax)}`;
}

/** The empty `placeName` fails validation until a place, and with it `lat` and `lng`, is chosen. */
function getDefaultDetails(timeZone: string): EventDetails & DeadlineSettings {
  return {
    name: '',
    description: '',
    visibility: 'public',
    requiresApproval: false,
    venueName: '',
    address: '',
    placeName: '',
    lat: 0,
    lng: 0,
    timeZone,
    courtCount: 4,
    closingDate: null,
    refundDate: null,
  };
}

/** Returns the first `weekday` that is at least `SIGN_UP_DAYS` after `now`. */
export function getDefaultStartDate(now: number, timeZone: string, weekday: number): string {
  const earliestDate = addDays(getVenueDate(now, timeZone), SIGN_UP_DAYS);
  return getNextWeekdayDate(earliestDate, weekday);
}
