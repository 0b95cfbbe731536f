import { hasPro } from '@overto/domain/accounts/user';
import { reasonOf } from '@overto/domain/api/failure';
import type { Language } from '@overto/domain/text/language';
import { foreignTexts, type Passage, type Translations } from '@overto/domain/translation/passage';
import { memoize, withTimeout } from 'es-toolkit';
import { warn } from 'firebase-functions/logger';
import { users } from '../accounts/store';
import { inRun, startRun, type Run } from '../assistant/runs';
import { read } from '../platform/collection';
import type { Server } from '../platform/server';
import { changedOnly, fillCache, needsTranslator, readCache } from './cache';

/** `payerId` is the account whose Pro may run the translator. With none, only the cache is read. */
type Translate = (
  taskId: string,
  passages: Passage[],
  payerId: string | null,
) => Promise<Translations>;

/**
 * Translates for one link page or one message, which is one run however many tasks it holds. What
 * is cached is served to anyone. If the translator fails or outlasts `patience`, originals stand.
 */
export function recipientTranslator(server: Server, to: Language, patience: number): Translate {
  const deadline = performance.now() + patience;
  const runOf = memoize(async (payerId: string): Promise<Run | null> => {
    const payer = await read(users(server.db).doc(payerId));
    if (!payer || !hasPro(payer, server.now())) return null;
    return startRun(server, payerId, 'translate', 'recipientRuns');
  });

  return async (taskId, passages, payerId) => {
    const job = { taskId, texts: foreignTexts(passages, to), to };
    const cached = await readCache(server, job);
    if (payerId === null || !needsTranslator(server, job, cached) || performance.now() > deadline)
      return changedOnly(cached);
    const fill = (): Promise<Translations> =>
      withTimeout(() => fillCache(server, job, cached, payerId), deadline - performance.now());
    try {
      const run = await runOf(payerId);
      return changedOnly(run ? await inRun(run, fill) : cached);
    } catch (error) {
      warn('Showing a task untranslated', { taskId, reason: reasonOf(error) });
      return changedOnly(cached);
    }
  };
}
