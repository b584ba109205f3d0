import { expect, test } from 'vitest';

import { getViewerRelation } from '@/domain/discover/viewerRelation';
import { buildTournamentScope } from '@/test/fixtures/eventDocuments';

const { event } = buildTournamentScope();

test.each([
  ['player', [], null],
  ['player', ['withdrawn'], null],
  ['player', ['waitlist'], 'waitlist'],
  ['player', ['waitlist', 'confirmed'], 'confirmed'],
  ['organizer', [], 'organizer'],
  ['organizer', ['pending'], 'pending'],
])('%s with registrations %j is %s', (viewerId, statuses, expected) => {
  const registrations = statuses.map((status) => ({ eventId: event.id, status }));
  expect(getViewerRelation(event, viewerId, registrations)).toBe(expected);
});

test('a registration in another event is ignored', () => {
  expect(
    getViewerRelation(event, 'player', [{ eventId: 'league-2', status: 'confirmed' }]),
  ).toBeNull();
});
