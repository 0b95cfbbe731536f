import { has, is, QUESTION_WORDS, type Clue, type Term } from './term';

/** Tells "what's on today" from "what day is it today", which is made of known words too. */
export function isAboutTasks(terms: Term[], clues: Clue[], followsUp: boolean): boolean {
  if (has(terms, 'task', 'list')) return true;
  if (has(terms, 'elsewhere')) return false;
  if (followsUp) return true;

  const kinds = clues.flatMap(({ any }) => any.map(({ kind }) => kind));
  if (kinds.includes('topic') || kinds.includes('mention')) return true;
  if (has(terms, 'person', 'group', 'handOffs', 'await', 'needsMe', 'wantsTime')) return true;
  // With nothing said before, "is it done?" points at nothing.
  if (has(terms, 'it') && !has(terms, 'thing', 'what')) return false;
  if (has(terms, 'overdue', 'due', 'unstarted')) return true;

  const asks = has(terms, ...QUESTION_WORDS, 'thing', 'anyone');
  const isState = (kind: string): boolean => !['assignee', 'due'].includes(kind);
  // By itself, "cancelled" asks for a list, and "cancel" or "be quiet" doesn't.
  if (kinds.some(isState))
    return (
      asks ||
      has(terms, 'date', 'not') ||
      (/(?:ed|ing|s|way|quiet)$/.test(terms.at(-1)?.word ?? '') && !is(terms[0], 'be', 'I'))
    );
  if (!asks) return terms.length > 0 && terms.every(term => is(term, 'date'));
  if (has(terms, 'who')) return has(terms, 'hold', 'handle', 'idle');
  if (
    has(terms, 'I', 'me', 'others', 'anyone') &&
    has(terms, 'hold', 'handle', 'must', 'owe', 'give', 'need', 'on', 'for')
  )
    return true;
  if (has(terms, 'date'))
    return (
      has(terms, 'thing', 'planned', 'about', 'must', 'hold', 'handle', 'on', 'soon', 'my') ||
      terms.some(({ word }) => /^(?:on|for|para) /.test(word))
    );
  return (
    has(terms, 'mine', 'must', 'soon', 'next', 'planned') ||
    (has(terms, 'thing') && has(terms, 'show', 'howMany', 'oldest', 'newest')) ||
    (has(terms, 'about') && !has(terms, 'how'))
  );
}
