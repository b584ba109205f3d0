import { expect, test } from 'vitest';

import { getEventOutcome, shouldLeaveRoster } from '@/domain/account/deletion';
import { buildLeagueScope } from '@/test/fixtures/eventDocuments';

function buildEvent({ feeCents = 0, coOrganizerIds = [], phase = 'running' }) {
  const { event } = buildLeagueScope({ feeCents });
  const organizerIds = ['organizer', ...coOrganizerIds];
  return { ...event, organizerIds, summary: { ...event.summary, phase } };
}

test.each([
  [{ coOrganizerIds: ['sam', 'lee'] }, { type: 'transfer', successorId: 'sam' }],
  [{}, { type: 'cancel', hasFee: false }],
  [
    { feeCents: 4000, coOrganizerIds: ['sam'] },
    { type: 'cancel', hasFee: true },
  ],
  [{ phase: 'finished' }, { type: 'keep' }],
  [{ phase: 'cancelled' }, { type: 'keep' }],
])('the outcome of an owned event with %j is %j', (settings, expected) => {
  expect(getEventOutcome(buildEvent(settings), 'organizer')).toEqual(expected);
});

test('deleting a co-organizer keeps the event', () => {
  expect(getEventOutcome(buildEvent({ coOrganizerIds: ['sam'] }), 'sam')).toEqual({ type: 'keep' });
});

test.each([
  [[], true],
  [[{ status: 'final' }, { status: 'scheduled' }], true],
  [[{ status: 'final' }, { status: 'submitted' }], false],
])('with matches %j, shouldLeaveRoster is %s', (matches, expected) => {
  expect(shouldLeaveRoster(buildLeagueScope(), matches)).toBe(expected);
});

test('a deleted player always leaves a running ladder', () => {
  expect(shouldLeaveRoster(buildLeagueScope({ format: 'ladder' }), [{ status: 'final' }])).toBe(
    true,
  );
});

test('a deleted player stays in an archived season', () => {
  const { event, competition } = buildLeagueScope();
  expect(
    shouldLeaveRoster({ event, competition: { ...competition, status: 'archived' } }, []),
  ).toBe(false);
});
