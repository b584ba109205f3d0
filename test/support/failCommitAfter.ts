import { WriteBatch } from 'firebase-admin/firestore';
import { vi } from 'vitest';

/** Lets `successCount` commits through, and fails the next one. */
export function failCommitAfter(successCount: number) {
  vi.restoreAllMocks();
  const { commit } = WriteBatch.prototype;
  let commitCount = 0;
  vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function () {
    return commitCount++ === successCount
      ? Promise.reject(new Error('Simulated outage'))
      : commit.call(this);
  });
}
