import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type BuildContext, type Plugin } from 'esbuild';
import pick from 'lodash/pick';

import rootManifest from '@/package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

/**
 * Replaces esbuild's own writer, which deletes the output after a failed build. The Functions
 * emulator reloads a file that changes, but not one that is created again.
 */
const writeOutputPlugin: Plugin = {
  name: 'write-output',
  setup(build) {
    build.onEnd(async ({ outputFiles = [] }) => {
      await Promise.all(outputFiles.map((file) => writeFile(file.path, file.contents)));
    });
  },
};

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
    write: false,
    plugins: [writeOutputPlugin],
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
