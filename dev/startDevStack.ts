import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pick } from 'es-toolkit';
import { MailDev } from 'maildev';
import { bundleFunctions } from '../functions/bundle';
import { emulatedServer } from '../test/support/admin';
import { HOST, urlAt, type DevPorts } from './addresses';
import { seedDemo } from './demo/seedDemo';
import { requirePrerequisites } from './emulators/prerequisites';
import { localSettings, writeSettings } from './emulators/serverSettings';
import { startEmulators, type Emulators } from './emulators/startEmulators';
import { withDemoTranslator } from './functions/withDemoTranslator';
import { requireFreePorts } from './network';
import { fillHosting, serveApp } from './pages';
import { inProject } from './project';
import type { OnStop } from './runCommand';
import { runSchedules } from './runSchedules';

export interface DevStack {
  /** Its data and its log go under this name in `.local`. */
  name: string;
  ports: DevPorts;
  functionsFolder: string;
}

const FROM_ENVIRONMENT = ['SMS_GATEWAY', 'ASSISTANT_URL', 'ASSISTANT_MODEL', 'ASSISTANT_KEY'];

export async function startDevStack(stack: DevStack, onStop: OnStop): Promise<Emulators> {
  const { name, ports } = stack;
  await requirePrerequisites();
  await requireFreePorts(ports);
  console.log('Starting Overto…');

  const folder = inProject('.local', name);
  const dataFolder = join(folder, 'firebase');
  const seededMark = join(folder, 'seeded');
  const isSeeded = existsSync(seededMark) && existsSync(dataFolder);
  // All that can be there is the half of a demo that an interrupted first run left.
  if (!isSeeded) await rm(folder, { recursive: true, force: true });

  const inbox = new MailDev({
    ip: HOST,
    smtp: ports.smtp,
    webIp: HOST,
    web: ports.inbox,
    mailDirectory: join(folder, 'mail'),
    hideExtensions: ['STARTTLS'],
    silent: true,
  });
  await inbox.start();

  const builds = { functions: stack.functionsFolder, hosting: join(folder, 'hosting') };
  const settings = localSettings({
    APP_URL: urlAt(ports.hosting),
    SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
    SMS_GATEWAY: '{number}@sms.example.com',
    ...pick(process.env, FROM_ENVIRONMENT),
  });
  const bundler = await bundleFunctions(inProject('dev/functions/index.ts'), builds.functions);
  await writeSettings(builds.functions, settings);
  await bundler.watch();
  await serveApp(ports, inProject('node_modules', '.vite', name), onStop);
  await fillHosting(ports, builds.hosting);

  const emulators = await startEmulators({ name, ports, builds, dataFolder });
  onStop(emulators.stop);
  Object.assign(process.env, emulators.environment);
  const server = withDemoTranslator(emulatedServer(settings));
  if (!isSeeded) {
    console.log('Seeding a week of demo work, with one email that bounces…');
    await emulators.withoutTriggers(() => seedDemo(server));
    await writeFile(seededMark, '');
  }
  onStop(runSchedules(server));
  return emulators;
}
