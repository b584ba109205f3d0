import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '@/domain/core/durations';
import { listMatchesToPlay } from '@/domain/matches/listMatchesToPlay';
import { buildMatch } from '@/test/fixtures/matchDocuments';

const NOW = Date.UTC(2027, 2, 9);

function listIds(...overrides) {
  return listMatchesToPlay(overrides.map(buildMatch), NOW).map(({ id }) => id);
}

test('a match in play precedes an earlier scheduled one', () => {
  expect(
    listIds(
      { id: 'scheduled', scheduledAt: NOW - HOUR_MS },
      { id: 'live', status: 'live', scheduledAt: NOW },
    ),
  ).toEqual(['live', 'scheduled']);
});

test('a match abandoned last week follows the upcoming one', () => {
  expect(
    listIds(
      { id: 'abandoned', status: 'live', scheduledAt: NOW - 7 * DAY_MS },
      { id: 'upcoming', scheduledAt: NOW + HOUR_MS },
    ),
  ).toEqual(['upcoming', 'abandoned']);
});

test.each(['submitted', 'final', 'forfeit'])('a %s match is excluded', (status) => {
  expect(listIds({ status })).toEqual([]);
});

test('future scheduled matches are all listed, in time order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat()), (offsets) => {
      const matches = offsets.map((offset) => buildMatch({ scheduledAt: NOW + offset }));

      const listedOffsets = listMatchesToPlay(matches, NOW).map((match) => match.scheduledAt - NOW);

      expect(listedOffsets).toEqual(offsets.toSorted((left, right) => left - right));
    }),
  );
});
