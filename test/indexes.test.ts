import isEqual from 'lodash/isEqual';
import { expect, test } from 'vitest';

import { fieldOverrides, indexes } from '@/firestore.indexes.json';

import { consumeIndexUsage } from './support/indexUsage';

const singleFieldIndexes = fieldOverrides.flatMap((override) =>
  override.indexes.map(({ queryScope, ...mode }) => ({
    collectionGroup: override.collectionGroup,
    queryScope,
    fields: [{ fieldPath: override.fieldPath, ...mode }],
  })),
);
const declaredIndexes = [...indexes, ...singleFieldIndexes];

test('firestore.indexes.json declares every index that the preceding suites needed', async () => {
  const usedIndexes = await consumeIndexUsage();
  const missingIndexes = usedIndexes.filter(
    (usedIndex) => !declaredIndexes.some((declaredIndex) => isEqual(declaredIndex, usedIndex)),
  );

  expect(usedIndexes).not.toHaveLength(0);
  expect(missingIndexes, `Declare: ${JSON.stringify(missingIndexes)}`).toHaveLength(0);
});
