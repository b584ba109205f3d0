import sumBy from 'lodash/sumBy';
import { expect, test } from 'vitest';

import { LIMITS } from '@/domain/core/limits';
import { DEFAULT_SCORING_RULES } from '@/domain/scoring/scoringRules';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';
import { OPERATIONS_PER_BATCH } from '@/functions/schedule/scheduleJobs';
import { buildMatch } from '@/test/fixtures/matchDocuments';

// The emulator does not enforce this limit, so the test estimates sizes as Firestore documents them.
const MAX_COMMIT_BYTES = 10 * 2 ** 20;

/** The document's and its parent's names, plus 32 bytes. */
const INDEX_ENTRY_OVERHEAD_BYTES = 100;

const LONG_ID = 'x'.repeat(36);
const LONG_NAME = '語'.repeat(LIMITS.nameLength);

function getByteCount(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

const isOfMatches = ({ collectionGroup }) => collectionGroup === 'matches';
const exemptFields = fieldOverrides.filter(isOfMatches).map(({ fieldPath }) => fieldPath);

function estimateMatchBytes(match): number {
  const singleFieldIndexes = Object.keys(match)
    .filter((field) => !exemptFields.includes(field))
    .flatMap((field) => [[field], [field]]);
  const compositeIndexes = indexes
    .filter(isOfMatches)
    .map(({ fields }) => fields.map(({ fieldPath }) => fieldPath));

  const indexBytes = sumBy([...singleFieldIndexes, ...compositeIndexes], (fields) => {
    const values = fields.map((field) => (field === 'playerIds' ? LONG_ID : match[field]));
    const entryCount = fields.includes('playerIds') ? match.playerIds.length : 1;
    return entryCount * (INDEX_ENTRY_OVERHEAD_BYTES + getByteCount([fields[0], values]));
  });
  return getByteCount(match) + indexBytes;
}

function buildLargestMatch() {
  const player = { id: LONG_ID, displayName: LONG_NAME };
  const lineup = { name: LONG_NAME, hasGeneratedName: false, players: [player, player] };
  const idFields = ['id', 'eventId', 'competitionId', 'seasonId', 'sideA', 'sideB'];
  return buildMatch({
    ...Object.fromEntries(idFields.map((field) => [field, LONG_ID])),
    eventName: LONG_NAME,
    competitionName: LONG_NAME,
    lineups: { A: lineup, B: lineup },
  });
}

test('a batch that rewrites two of the largest matches per operation fits in one commit', () => {
  const match = buildLargestMatch();
  expect(2 * OPERATIONS_PER_BATCH * estimateMatchBytes(match)).toBeLessThan(MAX_COMMIT_BYTES);
});

test('an edit of the settings changes no indexed field of a match', () => {
  const editedFields = ['eventName', 'competitionName', ...Object.keys(DEFAULT_SCORING_RULES)];
  expect(exemptFields).toEqual(expect.arrayContaining(editedFields));
});

test('an edit of the settings fits the matches of a 64-team round robin in one commit', () => {
  expect(2016 * getByteCount(buildLargestMatch())).toBeLessThan(MAX_COMMIT_BYTES);
});
