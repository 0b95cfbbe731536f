import { reasonOf } from '@overto/domain/api/failure';
import type { Language } from '@overto/domain/text/language';
import type { Translations } from '@overto/domain/translation/passage';
import { chunk } from 'es-toolkit';
import type { Server } from '../platform/server';
import { tasks } from '../tasks/store';
import { cachedTranslation } from './store';

const TEXTS_PER_STEP = 12;

export interface Job {
  taskId: string;
  texts: string[];
  to: Language;
}

function paired(texts: string[], results: (string | null | undefined)[]): Translations {
  return new Map(
    texts.flatMap((original, index) => {
      const result = results[index];
      return result ? [[original, result] as const] : [];
    }),
  );
}

export async function readCache({ db }: Server, { taskId, texts, to }: Job): Promise<Translations> {
  if (texts.length === 0) return new Map();
  const found = await db.getAll(...texts.map(text => cachedTranslation(db, taskId, text, to)));
  return paired(
    texts,
    found.map(snapshot => snapshot.get('text')),
  );
}

export function needsTranslator(
  { translator }: Server,
  { texts }: Job,
  known: Translations,
): boolean {
  return translator !== null && known.size < texts.length;
}

async function keep(
  { db }: Server,
  { taskId, to }: Job,
  fresh: Translations,
  ownerId: string,
): Promise<void> {
  const entries = [...fresh].map(([original, text]) => ({
    ref: cachedTranslation(db, taskId, original, to),
    text,
  }));
  await Promise.all(entries.map(({ ref, text }) => ref.set({ taskId, ownerId, text })));
  // The task may have been deleted and cleared away while the translator worked.
  const { exists } = await tasks(db).doc(taskId).get();
  if (!exists) await Promise.all(entries.map(({ ref }) => ref.delete()));
}

/** Runs the translator on what `known` lacks. A run that is cut short keeps its finished steps. */
export async function fillCache(
  server: Server,
  job: Job,
  known: Translations,
  ownerId: string,
): Promise<Translations> {
  const missing = job.texts.filter(text => !known.has(text));
  let all = known;
  for (const texts of chunk(missing, TEXTS_PER_STEP)) {
    const results = await server.translator?.translate(texts, job.to).catch((error: unknown) => {
      // A note that the model can't manage must not hide all that it could.
      if (reasonOf(error) !== 'unreadable' || all.size === 0) throw error;
    });
    const fresh = paired(texts, results ?? []);
    await keep(server, job, fresh, ownerId);
    all = new Map([...all, ...fresh]);
  }
  return all;
}

/** A text that came back as it went in is cached, but isn't passed off as a translation. */
export function changedOnly(translations: Translations): Translations {
  return new Map([...translations].filter(([original, text]) => text !== original));
}
