import fc from 'fast-check';
import { expect, test } from 'vitest';

import { rankNearbyEvents } from '@/domain/discover/nearbyEvents';
import { buildLeagueScope } from '@/test/fixtures/eventDocuments';

const AREA = { lat: 30, lng: -97, radiusMiles: 10 };

const buildEvent = (id: string, overrides) => ({
  ...buildLeagueScope({ lat: AREA.lat, lng: AREA.lng, ...overrides }).event,
  id,
});
const rankIds = (events) => rankNearbyEvents(events, AREA).map(({ event }) => event.id);

test('an event in the corner of the bounding box is excluded', () => {
  expect(rankIds([buildEvent('corner', { lat: 30.13, lng: -97.15 })])).toEqual([]);
});

test('events rank by distance and then start date, in any input order', () => {
  const events = [
    buildEvent('near-soon', { lat: 30.01, startDate: '2027-04-01' }),
    buildEvent('near-later', { lat: 30.01, startDate: '2027-05-01' }),
    buildEvent('middle', { lng: -97.08 }),
    buildEvent('far', { lat: 29.86 }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(events, { minLength: events.length }), (shuffledEvents) => {
      expect(rankIds(shuffledEvents)).toEqual(['near-soon', 'near-later', 'middle', 'far']);
    }),
  );
});
