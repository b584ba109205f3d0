import { afterEach, expect, test, vi } from 'vitest';

import { seedSampleData } from '@/dev/sampleData/seedSampleData';
import { MINUTE_MS } from '@/domain/core/durations';
import { matchCollection } from '@/domain/matches/match';
import { createTestServer } from '@/test/support/testServer';

const SEED_TIMEOUT_MS = 6 * MINUTE_MS;

afterEach(() => vi.useRealTimers());

test(
  'the sample town is in play, even in the hour that daylight saving repeats',
  async () => {
    // The seeders return to the system clock after creating history.
    vi.setSystemTime('2027-11-07T01:20:00-05:00');
    const server = createTestServer();
    server.setNow(null);

    await seedSampleData(server);

    const liveMatches = await server.list(matchCollection, { status: 'live' });
    expect(liveMatches.filter(({ stage }) => stage === 'league')).toHaveLength(2);
  },
  SEED_TIMEOUT_MS,
);
