import { QUESTION_WORDS } from './tables/senses';
import { has, is, type Clue, type Term } from './term';

/** Whether a question names tasks, or someone or some group that only this app knows. */
export function namesTasks(terms: Term[]): boolean {
  return has(terms, 'task', 'list', 'handOffs', 'person', 'group', 'mention');
}

/** "What do I have?", "what's on today?", "what's next?", "show me everything". */
function asksForAgenda(terms: Term[]): boolean {
  if (has(terms, 'when', 'why') || terms[0]?.word === 'where') return has(terms, 'thing');
  if (has(terms, 'who')) return has(terms, 'hold', 'handle', 'idle');

  if (has(terms, 'mine', 'must', 'soon', 'next', 'planned', 'oldest')) return true;

  const isOfSomeone = has(terms, 'I', 'me', 'others', 'anyone');
  if (isOfSomeone && has(terms, 'hold', 'handle', 'owe', 'give', 'need', 'on', 'for', 'with'))
    return true;
  if (has(terms, 'date')) {
    const isLed = terms.some(({ word }) => /^(?:on |for |para |hay$)/.test(word));
    return isLed || has(terms, 'thing', 'about', 'hold', 'handle', 'on', 'my', 'how');
  }
  return has(terms, 'thing')
    ? has(terms, 'show', 'howMany', 'newest', 'about', 'my') && !has(terms, 'I')
    : has(terms, 'about') && !has(terms, 'how', 'give');
}

/** Tells "what's on today" from "what day is it today", which is made of known words too. */
export function isAboutTasks(terms: Term[], clues: Clue[], followsUp: boolean): boolean {
  // "Who should get the next task?" asks for advice.
  const asksWhoShould = is(terms[0], 'who') && terms[1]?.word === 'should';
  if (asksWhoShould && !has(terms, 'quiet') && (has(terms, 'next') || !has(terms, 'I')))
    return false;
  if (has(terms, 'task', 'list')) return true;
  // "Is Ben off tomorrow?" and "where is Ben?" ask about Ben himself.
  const isOfPerson = terms.every(
    term =>
      (is(term, 'be', 'person', 'date', 'on') && !term.isPossessive) ||
      /^(?:where|working)$/.test(term.word),
  );
  if (has(terms, 'elsewhere') || (isOfPerson && has(terms, 'be') && !is(terms.at(-1), 'on')))
    return false;
  const conditions = clues.flatMap(({ any }) => any);
  if (followsUp || namesTasks(terms) || conditions.some(condition => 'words' in condition))
    return true;
  // With nothing said before, "is it done?" points at nothing.
  if (has(terms, 'it') && !has(terms, 'thing', 'what')) return false;
  if (has(terms, 'overdue', 'due', 'unstarted', 'await', 'needsMe', 'wantsTime', 'all'))
    return true;

  const asks = has(terms, ...QUESTION_WORDS, 'thing', 'anyone', 'oldest', 'last');
  if (conditions.some(({ kind }) => kind !== 'assignee' && kind !== 'due')) {
    // By itself "cancelled" asks for a list, as "cancel" and "be quiet" don't.
    const isHeading =
      /(?:ed|ing|s|way|quiet|curso)$/.test(terms.at(-1)?.word ?? '') && !is(terms[0], 'be', 'I');
    return asks || isHeading || has(terms, 'date') || is(terms[0], 'not');
  }
  if (asks) return asksForAgenda(terms);
  return terms.length > 0 && terms.every(term => is(term, 'date', 'mine'));
}
