import { execa } from 'execa';
import getPort from 'get-port';

import type { StackAddress } from '@/dev/stackAddress';

/** Returns one message for each reason why `stack` cannot start. */
export async function findStartupProblems(stack: StackAddress): Promise<string[]> {
  const problems: string[] = [];
  const java = await execa('java', ['-version'], { reject: false });
  if (java.failed) {
    problems.push('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
  for (const [service, port] of Object.entries(stack.ports)) {
    if ((await getPort({ host: stack.host, port })) !== port) {
      problems.push(`Port ${port} (${service}) is in use. Stop the program that listens on it.`);
    }
  }
  return problems;
}
