import { vi } from 'vitest';

import { UnitOfWork } from '@/functions/core/UnitOfWork';

/** Makes a race deterministic: `operation` completes between the next unit's reads and its commit. */
export function runBeforeNextCommit(operation: () => Promise<unknown>) {
  const commitSpy = vi.spyOn(UnitOfWork.prototype, 'commit').mockImplementation(async function () {
    commitSpy.mockRestore();
    await operation();
    return this.commit();
  });
}
