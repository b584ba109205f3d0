import { build, type Metafile } from 'esbuild';
import { expect, test } from 'vitest';

const APP_ENTRY_POINTS = ['./index.ts', './app/**/*.tsx'];

/** Resolves the project's run-time imports as Metro does for `platform`. */
async function buildImportGraph(entryPoints: string[], platform: string) {
  const { metafile } = await build({
    entryPoints,
    resolveExtensions: [`.${platform}.tsx`, `.${platform}.ts`, '.tsx', '.ts'],
    loader: { '.png': 'empty', '.json': 'empty' },
    packages: 'external',
    bundle: true,
    splitting: true,
    format: 'esm',
    outdir: 'dist',
    write: false,
    metafile: true,
    logLevel: 'error',
  });
  return metafile.inputs;
}

function listCycles(graph: Metafile['inputs']): string[] {
  const cycles: string[] = [];
  const visitedFiles = new Set<string>();
  function visitFile(file: string, importers: string[]) {
    if (importers.includes(file)) {
      cycles.push([...importers.slice(importers.indexOf(file)), file].join(' > '));
    }
    if (visitedFiles.has(file)) return;
    visitedFiles.add(file);
    for (const { path, external } of graph[file].imports) {
      if (!external) visitFile(path, [...importers, file]);
    }
  }
  for (const file of Object.keys(graph)) visitFile(file, []);
  return cycles;
}

// In a cycle, a module reads the exports of another before they are initialized.
test.each([
  ['ios', APP_ENTRY_POINTS],
  ['android', APP_ENTRY_POINTS],
  ['web', APP_ENTRY_POINTS],
  ['node', ['./functions/index.ts']],
])('the %s bundle has no import cycle', async (platform, entryPoints) => {
  const graph = await buildImportGraph(entryPoints, platform);
  expect(Object.keys(graph)).toContain('domain/matches/match.ts');
  expect(listCycles(graph)).toEqual([]);
});
