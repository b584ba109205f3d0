import range from 'lodash/range';
import { expect, test, vi } from 'vitest';

import { simulateHistory } from '@/test/support/paymentSimulation/simulateHistory';

// The injected faults would fill the output with log entries.
vi.mock('firebase-functions/logger');

test.each(range(1, 13))('faulty history %i matches the provider to the cent', async (seed) => {
  expect((await simulateHistory(seed)).violations).toEqual([]);
});
