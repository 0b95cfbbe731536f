import { rm } from 'node:fs/promises';
import { inProject } from '../../../dev/project';
import { runCommand, untilInterrupted } from '../../../dev/runCommand';
import { startDevStack } from '../../../dev/startDevStack';

/** What `npm run dev` starts in a fresh clone, on the given ports and with data of its own. */
runCommand(async onStop => {
  const name = 'test-dev';
  const functionsFolder = inProject('functions', 'node_modules', '.cache', name);
  await rm(inProject('.local', name), { recursive: true, force: true });
  await startDevStack({ name, ports: JSON.parse(process.argv[2]), functionsFolder }, onStop);
  process.send('ready');
  await untilInterrupted();
});
