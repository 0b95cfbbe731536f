import { partition } from 'es-toolkit';
import type { AppLanguage } from '../../text/language';
import type { Named } from '../../words/findPeople';
import type { Thread } from '../ask';
import type { Asker } from '../asker';
import { isOfKind, namesTopic, querySchema, ROLES, type Filter, type Query } from '../query';
import { withRecency } from '../run/reach';
import type { Topics } from '../topics';
import { withoutRemarks } from './clauses';
import { combine, simplify } from './combine';
import { carryOver, leanOf, momentOf, readShift } from './followUp';
import { lexiconOf } from './lexicon';
import { readPeople } from './people';
import { readPeriods } from './periods';
import { withPeople } from './pronouns';
import { placeOfLack, readFocus, readRank } from './ranking';
import { readTerms } from './readTerms';
import { settleWords } from './settleWords';
import { readStates } from './states';
import { isAboutTasks, isTurnOfPhrase } from './subject';
import { DEGREES, has, is, placeOf, type Clue, type Term } from './term';
import { tidyQuestion } from './tidy';
import { readTopic } from './topic';

export interface Setting {
  asker: Asker;
  language: AppLanguage;
  thread: Thread;
  /** Whom the asker picked among people who share a name. */
  meant: string[];
  topics: Topics;
}

export interface Understood {
  kind: 'query';
  query: Query;
  /** Words that the closest task doesn't have. */
  skipped?: string[];
  /** Words that were taken as no part of the question. */
  remarks?: string[];
}

export type Reading =
  | Understood
  | { kind: 'namesakes'; among: Named[] }
  /** `rest` is what the question asks without the words, which matter little if `isSlight`. */
  | { kind: 'puzzle'; words: string | null; rest: Query | null; isSlight?: boolean };

export const OFF_TOPIC: Reading = { kind: 'puzzle', words: null, rest: null };

/** Whether the tasks' words could matter: a word is unknown, or follows "the" as a title would. */
export function mayNameTopic(question: string, { asker, language, topics }: Setting): boolean {
  return readTerms(question, asker, lexiconOf(language), topics).some(
    (term, at, terms) =>
      is(term, 'word') ||
      (is(terms[at - 1], 'the') && !is(term, 'task', 'thing', 'those', ...DEGREES)),
  );
}

/** "Is the lease done?" wants the lease, done or not. */
function splitClaims(filters: Filter[], terms: Term[]): [Filter[], Filter[]] {
  const supposes =
    is(
      terms.find(term => !is(term, 'and')),
      'do',
      'be',
      'hold',
      'when',
      'why',
      'the',
      'word',
    ) || has(terms, 'whether', 'it');
  if (!supposes || !namesTopic(filters) || has(terms, 'thing', 'task')) return [filters, []];
  return partition(filters, filter =>
    isOfKind(filter, ...ROLES, 'group', 'handedOff', 'topic', 'mention', 'recent'),
  );
}

/** Known words that no query can express: "the most important", "before the offsite". */
function strayTerms(terms: Term[], clues: Clue[], { rank }: Query): Term[] {
  const timing = placeOf(terms, 'timing');
  if (timing >= 0 && is(terms[timing + 1], 'the', 'my', 'word', 'group', 'I', 'person', 'date'))
    return terms.slice(timing);
  const isUnread = (at: number): boolean => !clues.some(clue => clue.at === at);
  return terms.filter(
    (term, at) =>
      is(term, 'untracked') ||
      (is(term, 'later', 'earlier') && isUnread(at)) ||
      (is(term, 'most', 'least') && !rank),
  );
}

/** Reads a question into a query, or says what stands in the way. Every word has to count. */
export function readQuestion(question: string, setting: Setting): Reading {
  const { asker, language, thread, meant, topics } = setting;
  const myId = asker.me.id;
  const lexicon = lexiconOf(language);
  const text = tidyQuestion(question, asker, lexicon, topics);
  const read = settleWords(readTerms(text, asker, lexicon, topics), asker, topics);
  const spokenOf = asker.people.find(({ id }) => id === thread.personId);
  const clauses = withoutRemarks(read);
  const sentence = withPeople(clauses, spokenOf, meant);
  const lackAt = placeOfLack(sentence);
  const terms = sentence.filter((_, at) => at !== lackAt);

  const lean = leanOf(terms);
  const last = lean && terms.length > 0 ? thread.query : null;
  const topic = readTopic(terms, text, topics);
  const clues = [
    ...readPeople(terms, myId, language),
    ...readStates(terms, myId),
    ...readPeriods(terms, asker.today, last ? momentOf(last) : 'due'),
    ...readShift(terms, last),
    ...topic.clues,
  ];
  if (!isAboutTasks(sentence, clues, last !== null)) return OFF_TOPIC;

  const given = combine(clues, terms);
  if (!given) return { kind: 'puzzle', words: topic.unknown, rest: null };
  const all = simplify(last ? carryOver(last, given, terms, myId) : given, myId);
  const [filters, claims] = splitClaims(all, terms);
  const focus = lackAt < 0 ? readFocus(terms) : 'idle';
  const query: Query = {
    filters: withRecency(filters, asker.today),
    claims: has(terms, 'when', 'why') ? [] : claims,
    rank: readRank(terms, filters) ?? last?.rank ?? null,
    focus: focus === 'list' && lean === 'varies' ? (last?.focus ?? focus) : focus,
  };

  const quote = (part: Term[]): string => text.slice(part[0]?.start ?? 0, part.at(-1)?.end ?? 0);
  const stray = quote(strayTerms(terms, clues, query));
  const words = stray || topic.unknown;
  if (!querySchema.safeParse(query).success) return OFF_TOPIC;
  const shared = terms.find(term => is(term, 'person') && term.named?.length !== 1);
  const rest = filters.length > 0 && !shared ? query : null;
  if (words) return { kind: 'puzzle', words, rest, isSlight: !stray && isTurnOfPhrase(terms) };
  if (shared) return { kind: 'namesakes', among: shared.named ?? [] };
  return { kind: 'query', query, skipped: topic.skipped, remarks: clauses.remarks.map(quote) };
}
