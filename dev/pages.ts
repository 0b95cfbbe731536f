import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build, createServer } from 'vite';
import { reactNativeWeb } from '../app/web/reactNativeWeb.mjs';
import { appSettingsFor, HOST, type DevPorts } from './addresses';
import { inProject } from './project';
import type { OnStop } from './runCommand';

/** Serves the web app with hot reload. */
export async function serveApp(ports: DevPorts, cacheDir: string, onStop: OnStop): Promise<void> {
  Object.assign(process.env, appSettingsFor(ports));
  const vite = await createServer({
    configFile: false,
    root: inProject('dev', 'web'),
    publicDir: inProject('app', 'web', 'public'),
    cacheDir,
    envPrefix: 'OVERTO_',
    plugins: [reactNativeWeb()],
    logLevel: 'warn',
    clearScreen: false,
    server: { host: HOST, port: ports.web, strictPort: true, warmup: { clientFiles: ['main.ts'] } },
  });
  onStop(() => vite.close());
  await vite.listen();
}

/**
 * Keeps Hosting's folder filled with the link page. Mail points at Hosting for the app's screens
 * too, so those addresses are sent on to the app that hot-reloads.
 */
export async function fillHosting(ports: DevPorts, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'index.html'), '<!doctype html><script src="/forward.js"></script>');
  await writeFile(join(folder, 'forward.js'), `location.port = ${ports.web};`);
  await build({
    root: inProject('link'),
    logLevel: 'warn',
    clearScreen: false,
    build: { outDir: join(folder, 'link'), emptyOutDir: true, watch: {} },
  });
}
