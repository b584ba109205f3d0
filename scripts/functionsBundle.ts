import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildContext } from 'esbuild';
import pick from 'lodash/pick';

import rootManifest from '@/package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

/** Prepares `outputDirectory` as a Cloud Functions source, and returns its bundler. */
export async function createFunctionsBundler(
  entryPoint: string,
  outputDirectory: string,
  define: Record<string, string> = {},
): Promise<BuildContext> {
  const manifest = {
    name: 'dinkwell-functions',
    private: true,
    main: 'index.js',
    dependencies: pick(rootManifest.dependencies, EXTERNAL_PACKAGES),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return context({
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: EXTERNAL_PACKAGES,
    define,
  });
}

export async function bundleFunctions(
  ...bundlerArguments: Parameters<typeof createFunctionsBundler>
): Promise<void> {
  const bundler = await createFunctionsBundler(...bundlerArguments);
  try {
    await bundler.rebuild();
  } finally {
    await bundler.dispose();
  }
}
