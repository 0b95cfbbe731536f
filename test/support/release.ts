import { mkdir, mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { appSettingsFor, urlAt, type EmulatorPorts } from '../../dev/addresses';
import type { Builds } from '../../dev/emulators/config';
import { localSettings, writeSettings } from '../../dev/emulators/serverSettings';
import { inProject } from '../../dev/project';
import { bundleFunctions, INSTALLED } from '../../functions/bundle';
import type { Settings } from '../../functions/src/platform/settings';

export interface Release {
  builds: Builds;
  settings: Settings;
  rebuild(): Promise<void>;
  remove(): Promise<void>;
}

/** Gives the folder what Cloud Functions would install there, and nothing else. */
async function linkPackages(folder: string): Promise<void> {
  const { resolve } = createRequire(inProject('functions', 'package.json'));
  await mkdir(join(folder, 'node_modules'));
  for (const name of INSTALLED) {
    const inModules = join('node_modules', name);
    const [parent = ''] = resolve(name).split(inModules);
    await symlink(join(parent, inModules), join(folder, inModules));
  }
}

async function buildPages(folder: string, ports: EmulatorPorts): Promise<void> {
  const env = { ...appSettingsFor(ports), OVERTO_UPGRADE_URL: '', NODE_ENV: 'production' };
  const run = execa({ cwd: inProject(), env });
  await run`npm run build --workspace app -- --outDir ${folder}`;
  await run`npm run build --workspace link -- --outDir ${join(folder, 'link')}`;
}

/** Builds the production entry points outside the checkout, with emulators in their settings. */
export async function buildRelease(
  ports: EmulatorPorts,
  smtpUrl: string,
  functionsEntry = 'functions/src/index.ts',
): Promise<Release> {
  const folder = await mkdtemp(join(await realpath(tmpdir()), 'overto-release-'));
  const builds = { functions: join(folder, 'functions'), hosting: join(folder, 'hosting') };
  const settings = localSettings({
    APP_URL: urlAt(ports.hosting),
    SMTP_URL: smtpUrl,
    SMS_GATEWAY: '{number}@sms.example.com',
  });
  const bundler = await bundleFunctions(inProject(functionsEntry), builds.functions);
  await linkPackages(builds.functions);
  await writeSettings(builds.functions, settings);
  await buildPages(builds.hosting, ports);

  return {
    builds,
    settings,
    async rebuild() {
      await bundler.rebuild();
      await buildPages(builds.hosting, ports);
    },
    async remove() {
      await bundler.dispose();
      await rm(folder, { recursive: true });
    },
  };
}
