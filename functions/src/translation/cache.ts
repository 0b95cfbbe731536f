import type { Language } from '@overto/domain/text/language';
import type { Translations } from '@overto/domain/translation/passage';
import type { Server } from '../platform/server';
import { tasks } from '../tasks/store';
import { cachedTranslation } from './store';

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

/** Runs the translator on what `known` lacks, and keeps its results. */
export async function fillCache(
  { db, translator }: Server,
  { taskId, texts, to }: Job,
  known: Translations,
  ownerId: string,
): Promise<Translations> {
  const missing = texts.filter(text => !known.has(text));
  if (!translator || missing.length === 0) return known;
  const fresh = paired(missing, await translator.translate(missing, to));
  const entries = [...fresh].map(([original, text]) => ({
    ref: cachedTranslation(db, taskId, original, to),
    text,
  }));
  await Promise.all(entries.map(({ ref, text }) => ref.set({ taskId, ownerId, text })));
  // The task may have been deleted and cleared away while the translator worked.
  const { exists } = await tasks(db).doc(taskId).get();
  if (!exists) await Promise.all(entries.map(({ ref }) => ref.delete()));
  return new Map([...known, ...fresh]);
}

/** A text that came back as it went in is cached, but isn't passed off as a translation. */
export function changedOnly(translations: Translations): Translations {
  return new Map([...translations].filter(([original, text]) => text !== original));
}
