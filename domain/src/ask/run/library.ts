import { memoize, once, uniqBy } from 'es-toolkit';
import type { AppLanguage } from '../../text/language';
import { indexTopics, TEXT_FIELDS, type Topics } from '../topics';
import type { Interval } from './conditions';
import type { TaskSource } from './reach';

/** The asker's tasks for the length of one question, so that their words are read at most once. */
export interface Library extends TaskSource {
  /** The words of the active tasks, and of those that closed in a period. */
  topics(closedAt: Interval): Promise<Topics>;
}

export function openLibrary(source: TaskSource, language: AppLanguage): Library {
  const activeTexts = once(() => source.scanActive({}, TEXT_FIELDS));

  async function topics(closedAt: Interval): Promise<Topics> {
    const texts = await Promise.all([activeTexts(), source.scanClosed(closedAt, TEXT_FIELDS)]);
    // A task that closes between the two scans is in both.
    return indexTopics(
      uniqBy(texts.flat(), ({ id }) => id),
      language,
    );
  }

  return { ...source, topics: memoize(topics, { getCacheKey: ({ from, to }) => `${from} ${to}` }) };
}
