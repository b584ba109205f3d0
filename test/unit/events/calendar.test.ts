import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { listPlayingDates } from '@/domain/events/playingDates';
import { summarizeLeague, summarizeTournament } from '@/domain/events/summarizeEvent';
import { getVenueInstant } from '@/domain/events/venueTime';
import {
  buildLeagueScope,
  buildTournamentScope,
  EVENT_CREATED_AT,
} from '@/test/fixtures/eventDocuments';

const SEASON_DATES = { startDate: '2027-03-09', endDate: '2027-03-30' };
const SEASON_START = Date.parse('2027-03-09T18:00-06:00');
const SEASON_END = Date.parse('2027-03-31T00:00-05:00');

describe('season calendar', () => {
  test('6 PM stays 6 PM across a daylight saving change', () => {
    const instants = ['2027-03-09', '2027-03-16'].map((date) =>
      getVenueInstant(date, '18:00', 'America/Chicago'),
    );
    expect(instants).toEqual([SEASON_START, Date.parse('2027-03-16T18:00-05:00')]);
  });

  test('playing dates include both ends and omit skipped dates', () => {
    const calendar = { ...SEASON_DATES, playingDays: [2], skippedDates: ['2027-03-16'] };
    expect(listPlayingDates(calendar)).toEqual(['2027-03-09', '2027-03-23', '2027-03-30']);
  });

  test('by default, refunds end at the start and registration closes at the end', () => {
    expect(buildLeagueScope(SEASON_DATES).competition).toMatchObject({
      refundUntil: SEASON_START,
      registrationClosesAt: SEASON_END - 1,
    });
  });

  test('a closing date includes that whole day at the venue', () => {
    const { competition } = buildLeagueScope({ closingDate: '2027-03-05' });
    expect(competition.registrationClosesAt).toBe(Date.parse('2027-03-06T00:00-06:00') - 1);
  });

  test('a ladder stores no playing days', () => {
    expect(buildLeagueScope({ format: 'ladder' }).competition.playingDays).toEqual([]);
  });
});

describe('league summary', () => {
  const { event, competition } = buildLeagueScope(SEASON_DATES);

  test.each([
    [SEASON_START - 1, 'open', true],
    [SEASON_START, 'running', true],
    [SEASON_END - 1, 'running', true],
    [SEASON_END, 'finished', false],
  ])('at %d the phase is %s and isListed is %s', (now, phase, isListed) => {
    expect(summarizeLeague(event, competition, now)).toMatchObject({
      summary: { phase },
      isListed,
    });
  });

  test('an invite-only league is not listed', () => {
    expect(buildLeagueScope({ visibility: 'invite' }).event.isListed).toBe(false);
  });

  test('the next phase change is never already due', () => {
    const nowArbitrary = fc.integer({ min: SEASON_START - DAY_MS, max: SEASON_END + DAY_MS });
    fc.assert(
      fc.property(nowArbitrary, (now) => {
        const { phaseChangesAt } = summarizeLeague(event, competition, now);
        expect(phaseChangesAt ?? Infinity).toBeGreaterThan(now);
      }),
    );
  });
});

describe('tournament summary', () => {
  function summarizeWithStatuses(statuses: string[]) {
    const { event, divisions } = buildTournamentScope({ divisions: statuses.map(() => ({})) });
    const changed = divisions.map((division, index) => ({ ...division, status: statuses[index] }));
    return summarizeTournament(event, changed, EVENT_CREATED_AT);
  }

  test.each([
    [['open', 'open'], 'open'],
    [['open', 'finished'], 'pools'],
    [['pools', 'elimination'], 'pools'],
    [['elimination', 'finished'], 'elimination'],
    [['finished', 'cancelled'], 'finished'],
    [['cancelled', 'cancelled'], 'cancelled'],
  ])('divisions in %j give the status %s', (statuses, expectedStatus) => {
    expect(summarizeWithStatuses(statuses).status).toBe(expectedStatus);
  });

  test('omits a division that was cancelled singly', () => {
    const { competitions } = summarizeWithStatuses(['cancelled', 'open']).summary;
    expect(competitions.map(({ id }) => id)).toEqual(['division-2']);
  });
});
