import { WriteBatch } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import { vi } from 'vitest';

import { seedWorld } from '@/test/fixtures/world/seedWorld';
import { readAllDocuments } from '@/test/support/searchDocuments';
import { createTestServer } from '@/test/support/testServer';

const WRITE_METHODS = ['create', 'set', 'update', 'delete'] as const;

export type Sandbox = Awaited<ReturnType<typeof createSandbox>>;

/** Seeds one world in which actions run one at a time, each from the same stored state. */
export async function createSandbox() {
  const server = createTestServer();
  const world = await seedWorld(server);
  const seededDocuments = await readAllDocuments(server.firestore);
  // Every write of the Admin SDK is staged on a WriteBatch.
  const writeSpies = WRITE_METHODS.map((method) => vi.spyOn(WriteBatch.prototype, method));

  async function restoreDocuments(paths: string[]) {
    const batch = server.firestore.batch();
    for (const path of paths) {
      const data = seededDocuments[path];
      if (data) batch.set(server.firestore.doc(path), data);
      else batch.delete(server.firestore.doc(path));
    }
    await batch.commit();
  }

  /** Runs `action`, reports its outcome and the documents that it wrote, and restores them. */
  async function runAndRollBack<Output>(action: () => Promise<Output>) {
    for (const spy of writeSpies) spy.mockClear();
    const outcome = await action().then(
      (output) => ({ output, error: null }),
      (error: Error) => ({ output: null, error }),
    );
    const writtenPaths = uniq(
      writeSpies.flatMap(({ mock }) => mock.calls.map(([{ path }]) => path)),
    );
    if (writtenPaths.length > 0) await restoreDocuments(writtenPaths);
    return { ...outcome, writtenPaths };
  }

  return { server, world, seededDocuments, runAndRollBack };
}
