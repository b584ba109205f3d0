import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/core/durations';
import { buildLeagueScope, EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildLineup, buildMatch } from '@/test/fixtures/matchDocuments';
import { createMatchCalendar } from '@/utils/export/matchCalendar';

const { event } = buildLeagueScope();
const match = buildMatch({ scheduledAt: Date.UTC(2027, 2, 10, 0, 30) });

function exportCalendar(overrides = {}) {
  return createMatchCalendar({
    userId: 'b1',
    matches: [match],
    events: [event],
    previousMatches: [],
    now: EVENT_CREATED_AT,
    ...overrides,
  });
}

function listValues({ content }, property: string): string[] {
  const lines = content.replace(/\r\n[ \t]/g, '').split('\r\n');
  return lines
    .filter((line) => line.startsWith(`${property}:`))
    .map((line) => line.slice(property.length + 1));
}

test('an entry has the match’s instants in UTC', () => {
  const calendar = exportCalendar();
  expect(listValues(calendar, 'DTSTART')).toEqual(['20270310T003000Z']);
  expect(listValues(calendar, 'DTEND')).toEqual(['20270310T010000Z']);
});

test('an entry names the opponent, the court and the venue', () => {
  const calendar = exportCalendar();
  expect(listValues(calendar, 'SUMMARY')).toEqual(['Pickleball vs Lob City · Court 1']);
  expect(listValues(calendar, 'LOCATION')[0]).toContain(event.venueName);
});

test('a moved match keeps its UID and gets a higher SEQUENCE', () => {
  const first = exportCalendar();
  const second = exportCalendar({
    matches: [{ ...match, scheduledAt: match.scheduledAt + HOUR_MS }],
    now: EVENT_CREATED_AT + 1000,
  });
  expect(listValues(second, 'UID')).toEqual(listValues(first, 'UID'));
  expect(Number(listValues(second, 'SEQUENCE')[0])).toBeGreaterThan(
    Number(listValues(first, 'SEQUENCE')[0]),
  );
});

test('a future match that a new schedule replaced is cancelled', () => {
  const calendar = exportCalendar({
    matches: [{ ...match, id: 'match-2' }],
    previousMatches: exportCalendar().exportedMatches,
  });
  expect(listValues(calendar, 'UID')).toEqual(['match-2@dinkwell', 'match-1@dinkwell']);
  expect(listValues(calendar, 'STATUS')).toEqual(['CONFIRMED', 'CANCELLED']);
});

test('a played match is not cancelled', () => {
  const calendar = exportCalendar({
    matches: [{ ...match, id: 'match-2' }],
    previousMatches: [match],
    now: match.scheduledAt + HOUR_MS,
  });
  expect(listValues(calendar, 'STATUS')).toEqual(['CONFIRMED']);
});

test('a team name cannot add a property', () => {
  const lineups = { ...match.lineups, A: buildLineup('Lob\r\nUID:other', ['a1']) };
  expect(listValues(exportCalendar({ matches: [{ ...match, lineups }] }), 'UID')).toHaveLength(1);
});
