import { isEqual, partition } from 'es-toolkit';
import type { Asker } from '../asker';
import { isOfKind, namesTopic, querySchema, ROLES, type Filter, type Query } from '../query';
import { coversActive, withRecency } from '../run/reach';
import { NO_TOPICS, type Topics } from '../topics';
import { readPeople } from './clues/people';
import { readPeriods } from './clues/periods';
import { placeOfLack, readFocus, readRank } from './clues/ranking';
import { readStates } from './clues/states';
import { readTopic } from './clues/topic';
import { isTurnOfPhrase } from './clues/unknownWords';
import { combine, isImpossible, simplify, withLatenessAs, withOpeners } from './combine';
import { carryOver, leanOf, momentOf, readShift } from './followUp';
import { OFF_TOPIC, type Reading, type Setting } from './reading';
import { isAboutTasks } from './subject';
import { DEGREES } from './tables/senses';
import { has, is, type Clue, type Term } from './term';
import { withoutRemarks } from './terms/clauses';
import { withReferents } from './terms/pronouns';
import { readTerms } from './terms/readTerms';
import { settleWords } from './terms/settleWords';
import { tidyQuestion } from './terms/tidy';
import { asksAfterOne, withoutIdleNegation } from './terms/yesOrNo';

/** Whether the tasks' words could matter: a word is unknown, or follows "the" as a title would. */
export function mayNameTopic(question: string, setting: Setting): boolean {
  return readTerms(question, setting, NO_TOPICS).some(
    (term, at, terms) =>
      is(term, 'word') ||
      (is(terms[at - 1], 'the') && !is(term, 'task', 'thing', 'those', ...DEGREES)),
  );
}

/** "Is the lease done?" wants the lease, done or not. So does "is it done?" */
function splitClaims(filters: Filter[], terms: Term[], last: Query | null): [Filter[], Filter[]] {
  const it = has(terms, 'it') && leanOf(terms) === 'narrows' ? last?.filters : undefined;
  if (!(it || namesTopic(filters)) || !asksAfterOne(terms)) return [filters, []];
  return partition(
    filters,
    filter =>
      isOfKind(filter, ...ROLES, 'group', 'handedOff', 'topic', 'mention', 'recent') ||
      Boolean(it?.some(known => isEqual(known, filter))),
  );
}

/** Known words that no query can express: "the most important", "before the offsite", "at 5 pm". */
function strayTerms(terms: Term[], clues: Clue[], { rank }: Query): Term[] {
  const timing = terms.findIndex(
    (term, at) => is(term, 'timing') || (is(term, 'when') && is(terms[at - 1], 'due')),
  );
  if (timing >= 0 && is(terms[timing + 1], 'the', 'my', 'word', 'group', 'I', 'person', 'date'))
    return terms.slice(timing);
  const isUnread = (at: number): boolean => !clues.some(clue => clue.at === at);
  return terms.filter(
    (term, at) =>
      is(term, 'untracked') ||
      (is(term, 'date') && Boolean(term.dates?.future.due?.time)) ||
      (is(term, 'later', 'earlier', 'then') && isUnread(at)) ||
      (is(term, 'most', 'least') && !rank),
  );
}

function quote(terms: Term[], text: string): string {
  return text.slice(terms[0]?.start ?? 0, terms.at(-1)?.end ?? 0);
}

function queryOf(given: Filter[], terms: Term[], last: Query | null, { me, today }: Asker): Query {
  const said = last ? carryOver(last, given, terms, me.id) : given;
  const all = simplify(withOpeners(said, me.id), me.id);
  const [filters, claims] = splitClaims(
    coversActive(all) ? all : withLatenessAs(all, 'doneLate'),
    terms,
    last,
  );
  const focus = readFocus(terms);
  return {
    filters: withRecency(filters, today),
    claims: withLatenessAs(claims, 'overdue', 'doneLate'),
    rank: readRank(terms, filters) ?? last?.rank ?? null,
    focus: last && focus === 'list' && leanOf(terms) === 'varies' ? last.focus : focus,
  };
}

function readSentence(sentence: Term[], text: string, setting: Setting, topics: Topics): Reading {
  const { asker, language, thread } = setting;
  const lackAt = placeOfLack(sentence);
  const terms = withoutIdleNegation(sentence.filter((_, at) => at !== lackAt));
  const last = terms.length > 0 && leanOf(terms) ? thread.query : null;
  const topic = readTopic(terms, text, topics);
  const clues = [
    ...readPeople(terms, asker.me.id, language),
    ...readStates(terms),
    ...readPeriods(terms, asker.today, last ? momentOf(last) : 'due'),
    ...readShift(terms, last),
    ...topic.clues,
  ];
  const given = isAboutTasks(sentence, clues, last !== null) && combine(clues, terms);
  if (!given) return OFF_TOPIC;

  const query = queryOf(given, terms, last, asker);
  if (lackAt >= 0) query.focus = 'idle';
  // A yes would say nothing to "isn't it done?" or "is it done or open?"
  if (has(sentence, 'when', 'why', 'not', 'or')) query.claims = [];
  if (!querySchema.safeParse(query).success) return OFF_TOPIC;

  const stray = quote(strayTerms(terms, clues, query), text);
  const words = stray || topic.unknown;
  const shared = terms.find(term => is(term, 'person') && term.named?.length !== 1);
  const rest = query.filters.length > 0 && !shared ? query : null;
  if (words) return { kind: 'puzzle', words, rest, isSlight: !stray && isTurnOfPhrase(terms) };
  if (shared) return { kind: 'namesakes', among: shared.named ?? [] };
  if (isImpossible(given) && isImpossible(query.filters))
    return { kind: 'puzzle', isTangled: true };
  return { kind: 'query', query, skipped: topic.skipped, guess: topic.guess };
}

/** Reads a question into a query, or says what stands in the way. Every word has to count. */
export function readQuestion(question: string, setting: Setting, topics: Topics): Reading {
  const text = tidyQuestion(question, setting, topics);
  const terms = settleWords(readTerms(text, setting, topics), text, setting.asker, topics);
  const sentence = withoutRemarks(terms);
  const reading = readSentence(withReferents(sentence, setting), text, setting, topics);
  const remarks = sentence.remarks.map(remark => quote(remark, text));
  return reading.kind === 'query' ? { ...reading, remarks } : reading;
}
