import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { bundleFunctions } from './functionsBundle';

const APP_OUTPUT_DIRECTORY = 'dist/app';
const FUNCTIONS_OUTPUT_DIRECTORY = 'dist/functions';
const TOOLING_SOURCE_PATTERN = /^(dev|test|bench)\//;
const PAPER_INDEX_PATTERN = /\/react-native-paper\/(src|lib\/\w+)\/index\./;

/**
 * Builds every production bundle, and fails if one contains a file from dev/, test/ or bench/, or
 * the whole of react-native-paper.
 */
async function main(): Promise<void> {
  await bundleFunctions('functions/index.ts', FUNCTIONS_OUTPUT_DIRECTORY);
  await checkSources(FUNCTIONS_OUTPUT_DIRECTORY, 'functions/createFunctions.ts');

  // The Hermes compiler has no build for Linux on Arm, and bytecode is irrelevant to this check.
  const flags = ['--platform=all', '--no-bytecode', `--output-dir=${APP_OUTPUT_DIRECTORY}`];
  await execa('expo', ['export', ...flags, '--source-maps'], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  for (const platform of ['ios', 'android', 'web']) {
    await checkSources(path.join(APP_OUTPUT_DIRECTORY, '_expo/static/js', platform), 'start.tsx');
  }
}

/** `expectedSource` proves that source paths were resolved relative to the project root. */
async function checkSources(bundleDirectory: string, expectedSource: string): Promise<void> {
  const sources = await listSources(bundleDirectory);
  if (!sources.includes(expectedSource)) {
    throw new Error(`The source maps in ${bundleDirectory} do not list ${expectedSource}`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(`${bundleDirectory} contains ${toolingSources.join(', ')}`);
  }
  if (sources.some((source) => PAPER_INDEX_PATTERN.test(source))) {
    throw new Error(
      `${bundleDirectory} contains the index of react-native-paper: its Babel plugin has no ` +
        "mapping for an imported name, or Metro's cache is stale (run `expo export --clear`)",
    );
  }
  console.log(`${bundleDirectory}: ${sources.length} sources, none from dev/, test/ or bench/`);
}

async function listSources(bundleDirectory: string): Promise<string[]> {
  const sources: string[] = [];
  for (const fileName of await readdir(bundleDirectory)) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMapJson = await readFile(path.join(bundleDirectory, fileName), 'utf8');
    sources.push(...(JSON.parse(sourceMapJson) as { sources: string[] }).sources);
  }
  // esbuild prefixes "../../" and Metro prefixes "/".
  return sources.map((source) => source.replace(/^[./]+/, ''));
}

void main();
