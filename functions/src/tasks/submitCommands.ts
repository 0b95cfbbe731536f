import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import {
  commandSchema,
  correctedTime,
  type submitCommands,
} from '@overto/domain/sync/submitCommands';
import type { CallableRequest } from 'firebase-functions/https';
import { users } from '../accounts/store';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { identify } from './identify';
import { documentsFor, runCommands } from './runCommands';

export async function handleSubmitCommands(
  server: Server,
  { auth }: CallableRequest<unknown>,
  request: RequestOf<typeof submitCommands>,
): Promise<ResponseOf<typeof submitCommands>> {
  // Not `signedOut`: that tells a device that the account is gone, and it then clears its outbox.
  if (auth?.uid !== request.senderId) throw new Failure('notAllowed');
  const now = server.now();
  const commands = request.commands
    .flatMap(sent => commandSchema.safeParse(sent).data ?? [])
    .map(command => ({ ...command, at: correctedTime(command.at, request.sentAt, now) }));

  const results = await transact(server, async work => {
    await work.load([
      users(server.db).doc(auth.uid),
      ...documentsFor(server.db, auth.uid, commands),
    ]);
    return runCommands(work, await identify(work, auth), commands);
  });
  return {
    results: request.commands.map(
      ({ id }) =>
        results.find(result => result.id === id) ?? { id, status: 'refused', reason: 'invalid' },
    ),
  };
}
