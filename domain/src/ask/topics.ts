import { stemmer as english } from '@orama/stemmers/english';
import { stemmer as spanish } from '@orama/stemmers/spanish';
import { memoize, once, range, uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';
import type { Task } from '../tasks/task';
import { fold } from '../text/fold';
import type { AppLanguage } from '../text/language';
import { wordSet } from '../words/phrases';
import { isTaskVerb } from '../words/verbs';

export const TEXT_FIELDS = ['id', 'title', 'details', 'recentNotes'] as const;

type TaskText = Pick<Task, (typeof TEXT_FIELDS)[number]>;

type Place = 'title' | 'body' | 'anywhere';

/** The words of the asker's tasks. */
export interface Topics {
  /** The tasks that hold every word of a text, in any of its forms. */
  find(text: string, place: Place): string[];
  titleOf(id: string): string;
  titleWords(): string[];
  /** Those of details and notes too. */
  words(): string[];
}

export const NO_TOPICS: Topics = {
  find: () => [],
  titleOf: () => '',
  titleWords: () => [],
  words: () => [],
};

const STOP_WORDS = wordSet(`
  a an the my our your his her their its s of to for in on at with from about and or up out off
  el la los las un una unos unas mi mis su sus de del al en con para por sobre y o
`);

const LONGEST_COMPOUND = 20;

const STEMMERS: Record<AppLanguage, (word: string) => string> = {
  // British and American spellings meet.
  en: word => english(word.replace(/(?<=...[iy])s(?=e[ds]?$|ing$|ation)/, 'z')),
  // The stemmer knows this ending only by its accent.
  es: word => spanish(word.replace(/cion$/, 'ción')),
};

export function keywordsOf(text: string): string[] {
  return (fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter(word => !STOP_WORDS.has(word));
}

function bodyOf({ details, recentNotes }: TaskText): string {
  return [details, ...recentNotes.map(({ text }) => text)].join(' ');
}

/** "The review" is "Prepare the review" before it is every task that opens with "Review". */
export function findTitled(words: string, topics: Topics): string[] {
  const ids = topics.find(words, 'title');
  const [word = '', ...more] = keywordsOf(words);
  const asNoun = ids.filter(id => {
    const [verb = '', ...rest] = keywordsOf(topics.titleOf(id));
    return !isTaskVerb(verb) || rest.some(known => known.startsWith(word.slice(0, 3)));
  });
  return more.length === 0 && asNoun.length > 0 ? asNoun : ids;
}

export function indexTopics(tasks: TaskText[], language: AppLanguage): Topics {
  const titles = new Map(tasks.map(({ id, title }) => [id, title]));
  const index = new MiniSearch({
    fields: ['title', 'body'],
    tokenize: keywordsOf,
    processTerm: memoize(STEMMERS[language]),
  });
  index.addAll(tasks.map(task => ({ id: task.id, title: task.title, body: bodyOf(task) })));

  const allTitles = once(() => fold([...titles.values()].join('\n')));

  /** "Backup" for a title's "back up". */
  const spell = memoize((word: string): string => {
    if (word.length > LONGEST_COMPOUND || index.search(word).length > 0) return word;
    const splits = range(2, word.length - 1).map(at => `${word.slice(0, at)}[ -]${word.slice(at)}`);
    return new RegExp(`\\b(?:${[word, ...splits].join('|')})\\b`).exec(allTitles())?.[0] ?? word;
  });

  return {
    find: (text, place) =>
      index
        .search(keywordsOf(text).map(spell).join(' '), {
          combineWith: 'AND',
          ...(place !== 'anywhere' && { fields: [place] }),
        })
        .map(({ id }) => String(id)),
    titleOf: id => titles.get(id) ?? '',
    titleWords: once(() => uniq(keywordsOf(allTitles()))),
    words: once(() => uniq(keywordsOf([allTitles(), ...tasks.map(bodyOf)].join(' ')))),
  };
}
