import range from 'lodash/range';
import { expect, test } from 'vitest';

import { simulateHistory } from '@/test/support/paymentSimulation/simulateHistory';

test.each(range(1, 13))('faulty history %i matches the provider to the cent', async (seed) => {
  expect((await simulateHistory(seed)).violations).toEqual([]);
});
