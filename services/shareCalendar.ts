import { getRandomValues } from 'expo-crypto';

import {
  createMatchCalendar,
  type CalendarInput,
  type ExportedMatch,
} from '@/utils/export/matchCalendar';

import { shareFile } from './sharing';

// ics calls `crypto.getRandomValues` for every entry, and Hermes has no Web Crypto.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

/** Shares the matches as a calendar file, and returns `previousMatches` for the next export. */
export async function shareCalendar(input: CalendarInput): Promise<ExportedMatch[]> {
  const { content, exportedMatches } = createMatchCalendar(input);
  await shareFile({ fileName: 'dinkwell-matches.ics', mimeType: 'text/calendar', content });
  return exportedMatches;
}
