import range from 'lodash/range';
import { expect, test } from 'vitest';

import { LIMITS } from '@/domain/core/limits';
import { NOTIFICATIONS_PER_COMMIT } from '@/functions/notifications/notifyUsers';
import { MATCHES_PER_COMMIT } from '@/functions/schedule/writeMatches';
import { buildMatch } from '@/test/fixtures/matchDocuments';
import { estimateWriteBytes } from '@/test/support/estimateWriteBytes';

// The emulator does not count index entries, so these tests estimate the sizes.
const MAX_COMMIT_BYTES = 10 * 2 ** 20;
const MAX_DOCUMENT_BYTES = 2 ** 20;

const LONG_ID = 'x'.repeat(36);
const LONG_NAME = '語'.repeat(LIMITS.nameLength);
const PLAYER_IDS = range(4).map((index) => `${index}`.repeat(LONG_ID.length));

const player = { id: LONG_ID, displayName: LONG_NAME };
const lineup = { name: LONG_NAME, hasGeneratedName: false, players: [player, player] };
const idFields = ['id', 'eventId', 'competitionId', 'seasonId', 'sideA', 'sideB'];
const largestMatch = buildMatch({
  ...Object.fromEntries(idFields.map((field) => [field, LONG_ID])),
  eventName: LONG_NAME,
  competitionName: LONG_NAME,
  lineups: { A: lineup, B: lineup },
  playerIds: PLAYER_IDS,
});

const largestNotification = {
  id: LONG_ID,
  userId: LONG_ID,
  kind: 'schedule_change',
  payload: { title: LONG_NAME.repeat(2), body: LONG_NAME.repeat(5), path: LONG_ID.repeat(3) },
  mentionedUserIds: PLAYER_IDS,
  createdAt: largestMatch.scheduledAt,
  readAt: null,
};

test('a batch of the largest matches and one of the largest notifications fit in one commit', () => {
  const byteCount =
    MATCHES_PER_COMMIT * estimateWriteBytes('matches', null, largestMatch) +
    NOTIFICATIONS_PER_COMMIT * estimateWriteBytes('notifications', null, largestNotification);
  expect(byteCount).toBeLessThan(MAX_COMMIT_BYTES);
});

test.each([
  ['moving', { scheduledAt: 0, court: 64, lastChange: 'time', isReminded: true }],
  ['publishing', { published: !largestMatch.published }],
  ['cancelling', { isCancelled: true }],
])('%s a match takes no more of a commit than creating it', (_, fields) => {
  expect(estimateWriteBytes('matches', largestMatch, { ...largestMatch, ...fields })).toBeLessThan(
    estimateWriteBytes('matches', null, largestMatch),
  );
});

test('a logged batch of the largest matches fits in one document', () => {
  const batch = Array(MATCHES_PER_COMMIT).fill({
    type: 'create',
    id: LONG_ID,
    match: largestMatch,
  });
  expect(estimateWriteBytes('jobBatches', null, { batch })).toBeLessThan(MAX_DOCUMENT_BYTES);
});
