import { expect, test } from 'vitest';
import { z } from 'zod';

import { defineCollection } from '@/domain/core/collections';
import { runAtomically } from '@/functions/core/runAtomically';
import { sweepDocuments } from '@/functions/core/sweepDocuments';
import { createTestServer } from '@/test/support/testServer';

const counterCollection = defineCollection('counters', z.object({ count: z.int() }));
const counterKey = counterCollection.getKey('first');
const otherCounterKey = counterCollection.getKey('second');

function incrementCounter(server) {
  return runAtomically(server, async (unit) => {
    const counter = await unit.get(counterKey);
    unit.set(counterKey, { count: (counter?.count ?? 0) + 1 });
  });
}

test('concurrent read-modify-write units lose no update', async () => {
  const server = createTestServer();

  await Promise.all(Array.from({ length: 25 }, () => incrementCounter(server)));

  expect(await server.get(counterKey)).toEqual({ count: 25 });
});

test('a unit that throws writes nothing', async () => {
  const server = createTestServer();

  const run = runAtomically(server, async (unit) => {
    unit.set(counterKey, { count: 1 });
    throw new Error('handler failure');
  });

  await expect(run).rejects.toThrow('handler failure');
  expect(await server.find(counterKey)).toBeNull();
});

test('a unit reads its own staged write', async () => {
  const counter = await runAtomically(createTestServer(), async (unit) => {
    unit.set(counterKey, { count: 7 });
    return unit.get(counterKey);
  });

  expect(counter).toEqual({ count: 7 });
});

test('a document that violates its schema is rejected', async () => {
  const run = runAtomically(createTestServer(), async (unit) =>
    unit.set(counterKey, { count: 0.5 }),
  );

  await expect(run).rejects.toThrow(z.ZodError);
});

test('a unit runs again when a guarded document changes before the commit', async () => {
  const server = createTestServer();
  await incrementCounter(server);

  await runAtomically(server, async (unit) => {
    const counter = await unit.get(counterKey);
    unit.guardDocument(counterKey);
    unit.set(otherCounterKey, counter);
    if (counter.count === 1) await incrementCounter(server);
  });

  expect(await server.get(otherCounterKey)).toEqual({ count: 2 });
});

test('afterCommit callbacks run only for the attempt that commits', async () => {
  const server = createTestServer();
  const committedCounts = [];

  await runAtomically(server, async (unit) => {
    const count = ((await unit.get(counterKey))?.count ?? 0) + 10;
    unit.set(counterKey, { count });
    unit.afterCommit(async () => void committedCounts.push(count));
    if (count === 10) await incrementCounter(server);
  });

  expect(committedCounts).toEqual([11]);
});

test('a sweep processes every page although one document fails', async () => {
  const server = createTestServer();
  await runAtomically(server, async (unit) => {
    for (let count = 0; count < 450; count += 1) {
      unit.set(counterCollection.getKey(`counter${count}`), { count });
    }
  });
  const processedCounts = new Set();

  const sweep = sweepDocuments(
    server,
    counterCollection,
    (reference) => reference.where('count', '>=', 0),
    async ({ count }) => {
      if (count === 3) throw new Error('document failure');
      processedCounts.add(count);
    },
  );

  await expect(sweep).rejects.toThrow(AggregateError);
  expect(processedCounts.size).toBe(449);
});
