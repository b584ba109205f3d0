import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS } from '@/domain/core/durations';
import { seasonSettingsSchema } from '@/domain/events/leagueSettings';
import { suggestNextSeason } from '@/domain/events/newSeason';
import { listPlayingDates } from '@/domain/events/playingDates';
import { createEmptyLadder } from '@/domain/ladder/ladder';
import { createEmptyRoster } from '@/domain/roster/roster';
import { buildLeagueScope, EVENT_CREATED_AT } from '@/test/fixtures/eventDocuments';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { listArchiveEffects } from '@/utils/listArchiveEffects';

const JUNE_FIRST = Date.UTC(2027, 5, 1, 18);

const { event, competition } = buildLeagueScope({
  closingDate: '2027-03-15',
  skippedDates: ['2027-03-16'],
});

test('the suggested season moves the dates by whole weeks and drops the skipped ones', () => {
  expect(suggestNextSeason(event, competition, [], JUNE_FIRST)).toMatchObject({
    seasonName: 'Summer 2027',
    startDate: '2027-06-21',
    endDate: '2027-08-15',
    closingDate: '2027-06-28',
    refundDate: null,
    skippedDates: [],
  });
});

test('the suggested name differs from those of earlier seasons', () => {
  const { seasonName } = suggestNextSeason(event, competition, ['Summer 2027'], JUNE_FIRST);
  expect(seasonName).toBe('Summer 2027 (2)');
});

test('on any day, the suggestion is valid and has the same number of weeks', () => {
  fc.assert(
    fc.property(fc.nat(1000), (dayCount) => {
      const now = EVENT_CREATED_AT + dayCount * DAY_MS;
      const settings = seasonSettingsSchema.parse(suggestNextSeason(event, competition, [], now));
      expect(listPlayingDates(settings)).toHaveLength(8);
    }),
  );
});

test('the archive summary counts unplayed, unconfirmed and disputed matches separately', () => {
  const effects = listArchiveEffects({
    matchCounts: [{ playedCount: 4, totalCount: 10 }],
    submittedMatches: [buildMatch({ id: 'submitted' })],
    disputedMatches: [buildMatch({ id: 'disputed' })],
    roster: createEmptyRoster(competition),
    ladder: createEmptyLadder(competition),
  });
  expect(effects.map(({ title }) => title)).toEqual([
    'It’s archived',
    '4 unplayed matches are cancelled',
    '1 unconfirmed score becomes final',
    '1 disputed score won’t count',
  ]);
});
