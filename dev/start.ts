import firebase from '../firebase.dev.json' with { type: 'json' };
import { DEV_PORTS, urlAt } from './addresses';
import logins from './logins.json' with { type: 'json' };
import { inProject } from './project';
import { runCommand } from './runCommand';
import { SetupError } from './setupError';
import { startDevStack } from './startDevStack';

const accounts = logins.map(
  ({ name, email, password }) => `${name.padEnd(12)}${email.padEnd(20)}${password}`,
);

const WELCOME = `
Overto is running.

  App         ${urlAt(DEV_PORTS.web)}
  Inbox       ${urlAt(DEV_PORTS.inbox)}  (sign-in codes, emails and texts)
  Hosting     ${urlAt(DEV_PORTS.hosting)}  (the links in them)
  Emulators   Auth ${DEV_PORTS.auth}, Firestore ${DEV_PORTS.firestore}, functions ${DEV_PORTS.functions}
  Log         .local/logs/dev.log

Sign up with any address, or use a demo account. The first has a week of work; the last has no Pro.

  ${accounts.join('\n  ')}

Ctrl-C stops it and keeps your data. To start afresh, delete .local/dev.`;

runCommand(async onStop => {
  const functionsFolder = inProject(firebase.functions.source);
  const emulators = await startDevStack({ name: 'dev', ports: DEV_PORTS, functionsFolder }, onStop);
  console.log(WELCOME);
  onStop(() => console.log('\nSaving and stopping…'));
  await emulators.ended;
  throw new SetupError(`The emulators stopped. See ${emulators.logFile}`);
});
