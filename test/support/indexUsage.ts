import { appendFile, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { getRunningStack } from '@/dev/stack/stackEnvironment';
import { getServiceUrl } from '@/dev/stackAddress';
import { CACHE_DIRECTORY } from '@/scripts/projectPaths';

const USAGE_LOG_PATH = path.join(CACHE_DIRECTORY, 'index-usage.jsonl');

/** Logs the indexes that the project's queries needed. The emulator enforces none itself. */
export async function recordIndexUsage(projectId) {
  const emulatorUrl = getServiceUrl(getRunningStack(), 'firestore');
  const project = `projects/${projectId}`;
  const response = await fetch(
    `${emulatorUrl}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  const lines = reports.map(({ index }) => `${JSON.stringify(toIndexDefinition(index))}\n`);
  await appendFile(USAGE_LOG_PATH, lines.join(''));
}

/** Returns the distinct logged indexes and clears the log. */
export async function consumeIndexUsage() {
  const lines = (await readFile(USAGE_LOG_PATH, 'utf8')).split('\n').filter(Boolean);
  await rm(USAGE_LOG_PATH);
  return [...new Set(lines)].sort().map((line) => JSON.parse(line));
}

function toIndexDefinition({ name, queryScope, fields }) {
  return {
    collectionGroup: name.split('/').at(-3),
    queryScope,
    fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  };
}
