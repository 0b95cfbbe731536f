import which from 'which';
import { SetupError } from '../setupError';

const ADVICE = {
  firebase: 'The Firebase CLI is missing. Install it with: npm install -g firebase-tools@14',
  java: 'Java is missing. Install Java 17 or later, which runs the Firestore emulator.',
};

export async function requirePrerequisites(): Promise<void> {
  for (const [command, advice] of Object.entries(ADVICE)) {
    if (!(await which(command, { nothrow: true }))) throw new SetupError(advice);
  }
}
