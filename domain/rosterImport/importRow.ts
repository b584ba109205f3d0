import truncate from 'lodash/truncate';

import type { NewGuest } from '@/domain/guests/commands';

/** One player's cells, before validation. An absent value is empty. */
export interface RawPlayer {
  name: string;
  rating: string;
  email: string;
  username: string;
}

/** What one row of the list contributes. A row without guests is left out. */
export interface ImportRow {
  rowNumber: number;
  teamName: string;
  guests: NewGuest[];
  /** Why the row is left out, or what was changed to accept it. Written for the organizer. */
  messages: string[];
}

/** Rejects one row. `message` is written for the organizer. */
export class RowError extends Error {}

export function createSkippedRow(rowNumber: number, message: string): ImportRow {
  return { rowNumber, teamName: '', guests: [], messages: [message] };
}

export function isSkipped(row: ImportRow): boolean {
  return row.guests.length === 0;
}

const MAX_QUOTE_LENGTH = 40;

export function quoteValue(value: string): string {
  return `“${truncate(value, { length: MAX_QUOTE_LENGTH, omission: '…' })}”`;
}
