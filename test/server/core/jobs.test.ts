import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import {
  defineJob,
  JOB_TIMEOUT_MS,
  jobBatchCollection,
  REQUEST_BUDGET_MS,
  resumeJobs,
  runJob,
} from '@/functions/core/jobs';
import { runAtomically } from '@/functions/core/runAtomically';
import { failCommitAfter } from '@/test/support/failCommitAfter';
import { createTestServer } from '@/test/support/testServer';

const totalKey = defineCollection('totals', z.object({ value: z.int() })).getKey('total');

// It is not idempotent, so a repeated batch shows in the total.
const additionJob = defineJob('add', z.int(), async (unit, addend) => {
  unit.set(totalKey, { value: ((await unit.get(totalKey))?.value ?? 0) + addend });
});

afterEach(() => vi.restoreAllMocks());

function runAddition(server, addends = [1, 10, 100]) {
  return runAtomically(server, (unit) => runJob(unit, additionJob, addends));
}

async function loadTotal(server) {
  return (await server.find(totalKey))?.value ?? 0;
}

test('a single batch is part of the caller’s commit', async () => {
  const server = createTestServer();
  failCommitAfter(1);
  await runAddition(server, [1]);
  expect(await loadTotal(server)).toBe(1);
});

test('several batches are applied before the request ends, and leave no log', async () => {
  const server = createTestServer();
  await runAddition(server);
  expect([await loadTotal(server), await server.list(jobBatchCollection)]).toEqual([111, []]);
});

test('nothing is applied or logged if the caller’s commit fails', async () => {
  const server = createTestServer();
  failCommitAfter(0);
  await expect(runAddition(server)).rejects.toThrow('Simulated outage');
  expect([await loadTotal(server), await server.list(jobBatchCollection)]).toEqual([0, []]);
});

test.each([1, 2, 3])(
  'two sweeps apply each batch once after an outage at commit %i',
  async (commitCount) => {
    const server = createTestServer();
    failCommitAfter(commitCount);
    await runAddition(server);
    server.advanceTime(JOB_TIMEOUT_MS);
    await Promise.all([resumeJobs(server, [additionJob]), resumeJobs(server, [additionJob])]);
    expect(await loadTotal(server)).toBe(111);
  },
);

test('a request that has used its time leaves the batches to the sweep', async () => {
  const server = createTestServer();
  await runAtomically(server, async (unit) => {
    await runJob(unit, additionJob, [1, 10]);
    server.advanceTime(REQUEST_BUDGET_MS);
  });
  expect(await server.list(jobBatchCollection)).toHaveLength(2);
});
