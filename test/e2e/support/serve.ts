import { readFile, rm, writeFile } from 'node:fs/promises';
import { inProject } from '../../../dev/project';
import { runCommand, untilInterrupted } from '../../../dev/runCommand';
import { askStack } from './askStack';
import { share, startStack } from './stack';

/** Holds the address of a stack started with `--keep`, which later runs rebuild and reuse. */
const KEPT = inProject('.local', 'test-stack');

async function joinKeptStack() {
  try {
    process.env.TEST_STACK = await readFile(KEPT, 'utf8');
    await askStack('describe');
    return true;
  } catch {
    return false;
  }
}

runCommand(async onStop => {
  if (await joinKeptStack()) {
    await askStack('rebuild');
  } else {
    process.env.TEST_STACK = await share(await startStack(onStop));
    if (process.argv.includes('--keep')) {
      await writeFile(KEPT, process.env.TEST_STACK);
      onStop(() => rm(KEPT));
    }
  }
  const { settings } = await askStack('describe');
  console.log(
    `App: ${settings.APP_URL}  Stack: ${process.env.TEST_STACK}  Process: ${process.pid}`,
  );
  await untilInterrupted();
});
