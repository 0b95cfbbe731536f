import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pick } from 'es-toolkit';
import { context, type BuildContext } from 'esbuild';
import workspace from './package.json' with { type: 'json' };
import { writePlaces } from './places/writePlaces';

/** Cloud Functions installs these. Everything else is in the bundle. */
export const INSTALLED = ['firebase-admin', 'firebase-functions'] as const;

/** Makes a deployable folder. The result can rebuild it or watch, and must be disposed of. */
export async function bundleFunctions(entry: string, folder: string): Promise<BuildContext> {
  const manifest = {
    name: 'overto-functions',
    version: workspace.version,
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: pick(workspace.dependencies, INSTALLED),
  };
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));

  const bundler = await context({
    entryPoints: [entry],
    outfile: join(folder, manifest.main),
    bundle: true,
    external: [...INSTALLED],
    platform: 'node',
    target: 'node20',
    // Each export is a function, and only CommonJS can export a computed set of names.
    format: 'cjs',
  });
  await Promise.all([bundler.rebuild(), writePlaces(folder)]);
  return bundler;
}
