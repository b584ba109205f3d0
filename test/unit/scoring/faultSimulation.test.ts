import { expect, it } from 'vitest';

import { simulateMatch } from '@/test/support/scoreSimulation/simulateMatch';

it('loses no point in 200 seeded matches with faults', { timeout: 120_000 }, async () => {
  const statuses = new Set();
  for (let seed = 1; seed <= 200; seed += 1) {
    const { violations, status } = await simulateMatch(seed);
    expect(violations, `violations for seed ${seed}`).toEqual([]);
    statuses.add(status);
  }
  expect([...statuses]).toEqual(expect.arrayContaining(['live', 'submitted', 'disputed', 'final']));
});
