import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { World } from '@/test/fixtures/world/seedWorld';

interface SampleParts {
  /** Documents by path. A Firestore timestamp has the fields `_seconds` and `_nanoseconds`. */
  firestore: Record<string, Record<string, unknown>>;
  /** AsyncStorage values by key. */
  phone: Record<string, string>;
  /** The ids by which tests find the sample's users, events and matches. */
  world: World;
}

function getPartPath(version: string, part: keyof SampleParts): string {
  return path.join('test', 'storedData', version, `${part}.jsonl`);
}

/** Writes one [key, value] pair a line. Throws if the file exists: a released sample is frozen. */
export function writeSamplePart<Part extends keyof SampleParts>(
  version: string,
  part: Part,
  content: SampleParts[Part],
): void {
  const filePath = getPartPath(version, part);
  const lines = Object.entries(content).map((entry) => `${JSON.stringify(entry)}\n`);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, lines.sort().join(''), { flag: 'wx' });
}

export function readSamplePart<Part extends keyof SampleParts>(
  version: string,
  part: Part,
): SampleParts[Part] {
  const lines = readFileSync(getPartPath(version, part), 'utf8').trimEnd().split('\n');
  return Object.fromEntries(lines.map((line) => JSON.parse(line)));
}
