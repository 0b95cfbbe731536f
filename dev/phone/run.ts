import { execa } from 'execa';
import { DEV_PORTS, urlAt } from '../addresses';
import { inProject } from '../project';
import { runCommand } from '../runCommand';
import { SetupError } from '../setupError';
import { forwardToAndroid } from './forwardToAndroid';

const [platform, ...options] = process.argv.slice(2);

const inApp = execa({ cwd: inProject('app'), preferLocal: true, stdio: 'inherit', reject: false });

async function requireStack(): Promise<void> {
  await fetch(urlAt(DEV_PORTS.auth)).catch(() => {
    throw new SetupError('The phone needs the dev stack. Run `npm run dev` in another terminal.');
  });
}

runCommand(async onStop => {
  if (platform === 'ios' && process.platform !== 'darwin')
    throw new SetupError('The iOS app builds only on a Mac with Xcode.');
  await requireStack();
  const { auth, firestore, functions, hosting } = DEV_PORTS;
  if (platform === 'android') await forwardToAndroid([auth, firestore, functions, hosting]);

  const metro = inApp`react-native start --config ${inProject('dev/phone/metro.config.cjs')}`;
  onStop(() => metro.kill());
  const build = await inApp`react-native ${`run-${platform}`} --no-packager ${options}`;
  if (build.exitCode) throw new SetupError('The build failed. docs/phones.md lists what it needs.');
  await metro;
});
