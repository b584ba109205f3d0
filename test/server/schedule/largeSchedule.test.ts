import { afterEach, expect, test, vi } from 'vitest';

import { MINUTE_MS } from '@/domain/core/durations';
import { scheduleBatchCollection } from '@/functions/schedule/scheduleJobs';
import {
  createFilledLeague,
  generateDraft,
  listMatches,
  publishDraft,
} from '@/test/fixtures/schedule';
import { loadStandings } from '@/test/fixtures/standings';
import { failCommitAfter } from '@/test/support/failCommitAfter';
import { createTestServer } from '@/test/support/testServer';

import { collectRecipientIds, loadStoredSchedule } from './scheduleSetup';

const TIMEOUT_MS = 5 * MINUTE_MS;

afterEach(() => vi.restoreAllMocks());

async function resumeJobs(server) {
  server.advanceTime(MINUTE_MS);
  await server.runSweeps();
}

test(
  '2,016 matches generate and publish whole or not at all',
  { timeout: TIMEOUT_MS },
  async () => {
    const server = createTestServer();
    const league = await createFilledLeague(server, 64, { courtCount: 32, playingDays: [2, 4] });

    failCommitAfter(0);
    await expect(generateDraft(server, league)).rejects.toThrow('Simulated outage');
    expect(await listMatches(server, league, {})).toEqual([]);

    failCommitAfter(3);
    await generateDraft(server, league);
    expect((await loadStoredSchedule(server, league)).job).toEqual({
      type: 'generate',
      batchCount: 14,
      appliedBatchCount: 3,
    });
    await expect(publishDraft(server, league)).rejects.toMatchObject({ code: 'aborted' });
    await resumeJobs(server);

    failCommitAfter(0);
    await expect(publishDraft(server, league)).rejects.toThrow('Simulated outage');
    expect(await listMatches(server, league)).toEqual([]);

    failCommitAfter(5);
    expect(await collectRecipientIds(server, () => publishDraft(server, league))).toEqual([]);
    expect(await collectRecipientIds(server, () => resumeJobs(server))).toHaveLength(64);

    const matches = await listMatches(server, league, {});
    const pairKeys = matches
      .filter(({ published }) => published)
      .map(({ sideA, sideB }) => [sideA, sideB].sort().join());
    expect([matches.length, new Set(pairKeys).size]).toEqual([2016, 2016]);
    expect((await loadStandings(server, league.competition.id)).totalCount).toBe(2016);
    expect(await loadStoredSchedule(server, league)).toMatchObject({
      job: null,
      jobResumesAt: null,
    });
    expect(await server.list(scheduleBatchCollection)).toEqual([]);
  },
);
