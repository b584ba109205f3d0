import { afterAll, vi } from 'vitest';

import { runFileCleanups } from './fileCleanup';

// Many tests inject failures, which the server would log.
vi.mock('firebase-functions/logger');

afterAll(async () => {
  vi.restoreAllMocks();
  await runFileCleanups();
});
