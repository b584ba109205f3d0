import path from 'node:path';

/** npm scripts run in the project root. */
export const ROOT_DIRECTORY = process.cwd();

/** Git-ignored build output, logs and emulator data. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
