import { isCapitalised } from '../../words/tokens';
import { isTaskVerb } from '../../words/verbs';
import {
  DEGREES,
  STATES,
  has,
  is,
  placeOf,
  PREPOSITIONS,
  QUESTION_WORDS,
  termBefore,
  type Clue,
  type Term,
} from './term';

/** Whether a question names tasks, or someone or some group that only this app knows. */
export function namesTasks(terms: Term[]): boolean {
  return has(terms, 'task', 'list', 'handOffs', 'person', 'group', 'mention');
}

/** Whether it asks what one asks of a task: how it stands, who has it, when it is due. */
export function asksAfterTask(terms: Term[]): boolean {
  const lead = termBefore(terms, placeOf(terms, 'word'));
  if (has(terms, 'who', 'anyone') && (has(terms, 'hold', 'handle', 'give') || lead?.word === 'on'))
    return true;
  if (has(terms, 'anyone') && has(terms, 'past')) return true;
  if (is(terms[0], 'hold') && terms.some(({ word }) => word === 'been')) return true;
  if (is(terms[0], 'thing') && lead?.word === 'on') return true;
  if (has(terms, 'thing') && is(lead, 'regarding'))
    return !terms.some(({ word }) => word === 'something');
  return has(
    terms,
    'about',
    'due',
    'overdue',
    'finish',
    'started',
    'cancelled',
    'update',
    'await',
    'hear',
  );
}

/** "The lease" is something that both sides know of. "A lease" and "my lease" need not be. */
export function isDefinite(terms: Term[]): boolean {
  const first = placeOf(terms, 'word');
  if (has(terms, 'my') || /^(?:an?|some|una?)$/.test(terms[first - 1]?.word ?? '')) return false;
  const after = terms.slice(first).find(term => !is(term, 'word'));
  return (
    is(terms[first - 1], 'the', 'about', 'regarding', 'handle', 'await', 'mention', 'of', 'with') ||
    is(after, 'about') ||
    (is(terms[first - 1], 'anyone', 'person', 'who') && after?.word === 'the')
  );
}

const LONGEST_UNKNOWN_TOPIC = 4;

/** Whether "no task is about that" answers the question, and isn't a guess at an unknown word. */
export function surelyNamesTopic(terms: Term[]): boolean {
  const first = placeOf(terms, 'word');
  const before = terms[first - 1];
  const after = terms.slice(first).find(term => !is(term, 'word'));
  // "My shopping list" is some other list.
  if (is(after, 'list') || (is(before, 'of') && is(terms[first - 2], 'list'))) return false;
  if (has(terms, 'list', 'task')) {
    // In "the gist of Ben's tasks", the tasks are what is asked for.
    if (is(after, 'of', 'on') && is(before, 'the') && is(terms[0], 'show', 'what')) return false;
    const isYesOrNo = is(terms[0], 'be', 'do', 'hold') || has(terms, 'whether', 'when');
    return (
      is(before, ...PREPOSITIONS, 'the', 'put', 'mention') || (isYesOrNo && has(terms, 'list'))
    );
  }
  const isOwnAffair = has(terms, 'I') && !has(terms, 'thing', 'give', 'handOffs', 'await');
  const isShort = terms.filter(term => is(term, 'word')).length <= LONGEST_UNKNOWN_TOPIC;
  const isAsked =
    asksAfterTask(terms) ||
    has(terms, 'mention') ||
    (has(terms, 'person') && has(terms, 'say', 'past', 'hold', 'handle'));
  const isOrder = is(terms[0], 'started', 'finish', 'cancelled', 'active') || has(terms, 'howMany');
  return isAsked && isShort && isDefinite(terms) && !isOwnAffair && !isOrder;
}

const MOST_PASSED_OVER = 2;

/**
 * Whether the unknown words are only a way of speaking, as in "dig up Ben's late tasks". They
 * aren't if they stand where a name, a subject or a quality of the tasks would.
 */
export function isTurnOfPhrase(terms: Term[]): boolean {
  const isPlain =
    has(terms, 'task', 'list', 'handOffs', 'overdue', 'quiet') ||
    (has(terms, 'date') && has(terms, 'due', 'finish'));
  const places = terms.flatMap((term, at) => (is(term, 'word') ? [at] : []));
  const mayNarrow = (at: number): boolean =>
    (at > 0 && isCapitalised(terms[at])) ||
    /\d/.test(terms[at]?.word ?? '') ||
    is(
      termBefore(terms, at),
      ...PREPOSITIONS,
      'do',
      'be',
      'past',
      'hold',
      'give',
      'owe',
      'due',
      'not',
      'except',
      'and',
      'or',
      ...DEGREES,
    ) ||
    is(terms[at + 1], 'task', 'thing', 'list', 'be', 'hold', 'team', ...STATES) ||
    (at === 0 && isTaskVerb(terms[at]?.word ?? ''));
  return isPlain && places.length <= MOST_PASSED_OVER && !places.some(mayNarrow);
}

/** "What do I have?", "what's on today?", "what's next?" */
function asksForAgenda(terms: Term[]): boolean {
  if (has(terms, 'when', 'why') || terms[0]?.word === 'where') return has(terms, 'thing');
  if (has(terms, 'who')) return has(terms, 'hold', 'handle', 'idle');
  if (has(terms, 'mine', 'must', 'soon', 'next', 'planned', 'oldest')) return true;
  if (
    has(terms, 'I', 'me', 'others', 'anyone') &&
    has(terms, 'hold', 'handle', 'owe', 'give', 'need', 'on', 'for', 'with')
  )
    return true;
  if (has(terms, 'date')) {
    const isLed = terms.some(({ word }) => /^(?:on|for|para) /.test(word));
    return isLed || has(terms, 'thing', 'about', 'hold', 'handle', 'on', 'my', 'how');
  }
  return has(terms, 'thing')
    ? has(terms, 'show', 'howMany', 'oldest', 'newest', 'about', 'my') && !has(terms, 'I')
    : has(terms, 'about') && !has(terms, 'how');
}

/** Tells "what's on today" from "what day is it today", which is made of known words too. */
export function isAboutTasks(terms: Term[], clues: Clue[], followsUp: boolean): boolean {
  if (has(terms, 'task', 'list')) return true;
  if (has(terms, 'elsewhere')) return false;
  const kinds = clues.flatMap(({ any }) => any.map(({ kind }) => kind));
  if (followsUp || namesTasks(terms) || kinds.includes('topic') || kinds.includes('mention'))
    return true;
  // With nothing said before, "is it done?" points at nothing.
  if (has(terms, 'it') && !has(terms, 'thing', 'what')) return false;
  if (has(terms, 'overdue', 'due', 'unstarted', 'await', 'needsMe', 'wantsTime')) return true;

  const asks = has(terms, ...QUESTION_WORDS, 'thing', 'anyone');
  if (kinds.some(kind => kind !== 'assignee' && kind !== 'due')) {
    // By itself "cancelled" asks for a list, as "cancel" and "be quiet" don't.
    const isHeading =
      /(?:ed|ing|s|way|quiet)$/.test(terms.at(-1)?.word ?? '') && !is(terms[0], 'be', 'I');
    return asks || isHeading || has(terms, 'date');
  }
  return asks
    ? asksForAgenda(terms)
    : terms.length > 0 && terms.every(term => is(term, 'date', 'my', 'mine', 'thing'));
}
