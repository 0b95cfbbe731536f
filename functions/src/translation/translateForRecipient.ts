import { hasPro } from '@overto/domain/accounts/user';
import { reasonOf } from '@overto/domain/api/failure';
import type { Task } from '@overto/domain/tasks/task';
import type { Language } from '@overto/domain/text/language';
import { SECOND } from '@overto/domain/time/durations';
import { foreignTexts, type Passage, type Translations } from '@overto/domain/translation/passage';
import { withTimeout } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { users } from '../accounts/store';
import { read } from '../platform/collection';
import type { Server } from '../platform/server';
import { changedOnly, fillCache, needsTranslator, readCache } from './cache';

/**
 * Translations for a link page or a message. What is cached is served to anyone; the translator
 * runs only while the task's creator has Pro. If it fails or outlasts `patience`, originals stand.
 */
export async function translateForRecipient(
  server: Server,
  task: Pick<Task, 'id' | 'creatorId'>,
  passages: Passage[],
  to: Language,
  patience: number = 3 * SECOND,
): Promise<Translations> {
  const job = { taskId: task.id, texts: foreignTexts(passages, to), to };
  const cached = await readCache(server, job);
  if (!needsTranslator(server, job, cached)) return changedOnly(cached);

  const creator = await read(users(server.db).doc(task.creatorId));
  if (!creator || !hasPro(creator, server.now())) return changedOnly(cached);
  try {
    return changedOnly(
      await withTimeout(() => fillCache(server, job, cached, creator.id), patience),
    );
  } catch (error) {
    warn('Showing a task untranslated', { taskId: task.id, reason: reasonOf(error) });
    return changedOnly(cached);
  }
}
