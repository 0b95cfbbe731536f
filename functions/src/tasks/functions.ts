import { submitCommands } from '@overto/domain/sync/submitCommands';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { callable } from '../platform/callable';
import type { Feature } from '../platform/feature';
import { clearAwayTask } from './clearAwayTask';
import { handleSubmitCommands } from './submitCommands';

export const taskFunctions: Feature = getServer => ({
  submitCommands: callable(getServer, submitCommands, handleSubmitCommands),
  clearAwayTask: onDocumentCreated({ document: 'tombstones/{taskId}', retry: true }, ({ params }) =>
    clearAwayTask(getServer(), params.taskId),
  ),
});
