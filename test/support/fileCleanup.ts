const cleanups: (() => Promise<unknown>)[] = [];

/** Registers `cleanup` to run after the current test file. */
export function addFileCleanup(cleanup: () => Promise<unknown>) {
  cleanups.push(cleanup);
}

export async function runFileCleanups() {
  for (const cleanup of cleanups.splice(0)) await cleanup();
}
