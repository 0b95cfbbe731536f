import type { AppLanguage } from '../../../text/language';
import type { Role } from '../../query';
import { DEGREES, PREPOSITIONS, SOMEONE, STATES, TRANSFERS } from '../tables/senses';
import { firstBut, has, is, termBefore, type Term } from '../term';
import { asksByVerb } from './mood';

/** The verb that has a task pass from one person to another. */
function placeOfTransfer(terms: Term[]): number {
  return terms.findIndex((term, at) =>
    // "What do I need today" asks nothing of anyone.
    is(term, 'need')
      ? !is(terms[at - 1], 'I') || has(terms.slice(at), 'person', 'others')
      : is(term, ...TRANSFERS),
  );
}

function isSubject(terms: Term[], at: number, verbAt: number, language: AppLanguage): boolean {
  if (is(terms[at], 'I', 'me')) return is(terms[at], 'I');
  const isLed = is(termBefore(terms, at), ...PREPOSITIONS);
  // Spanish puts a subject on either side of its verb, and marks an object with "a".
  if (language === 'es') return !isLed && (at < verbAt || !has(terms, 'I'));
  return at < verbAt && !(isLed && has(terms, 'I'));
}

/** "What was Ben given", "what does Ben have assigned", "qué tiene asignado Ben". */
function isPassive(terms: Term[], at: number, verbAt: number, language: AppLanguage): boolean {
  if (/ing\b|ndo$/.test(terms[verbAt]?.word ?? '')) return false;
  if (language === 'es') return is(terms[verbAt], 'give') && has(terms.slice(0, verbAt), 'hold');
  const auxiliary = firstBut(terms.slice(0, at).reverse(), 'past', 'not');
  if (is(auxiliary, 'do') && is(terms[verbAt - 1], 'hold')) return true;
  return is(auxiliary, 'be') || has(terms.slice(at, verbAt), 'be');
}

function roleInTransfer(terms: Term[], at: number, verbAt: number, language: AppLanguage): Role {
  const hasObject = terms.some(
    (other, place) =>
      place !== at &&
      (is(other, 'me') || (place > verbAt && is(other, 'person', 'others'))) &&
      !is(termBefore(terms, place), 'by', 'from'),
  );
  const isDoer =
    isSubject(terms, at, verbAt, language) &&
    (hasObject || !isPassive(terms, at, verbAt, language));
  if (isDoer === is(terms[verbAt], 'owe')) return 'assignee';
  // In "did Ben send the report", sending may be the task itself.
  return !hasObject && has(terms, 'word') ? 'with' : 'creator';
}

/** "Ben's tasks", "Ben's last note", "my hand-offs". "My passport" says nothing of who has it. */
function roleOfOwner(terms: Term[], at: number): Role | null {
  const owned = firstBut(terms.slice(at + 1), ...DEGREES);
  if (is(owned, 'say') || (is(owned, 'update') && !has(terms, 'word'))) return 'author';
  if (is(firstBut(terms.slice(at + 1), ...DEGREES, ...STATES), 'handOffs')) return 'creator';
  const isOtherThing = is(owned, 'word', 'team', 'group') && !has(terms, 'list', 'task', 'thing');
  return is(terms[at], 'my') && isOtherThing ? null : 'assignee';
}

/** A task is from whoever asked for it, but news and results are from whoever has it. */
function roleOfSource(terms: Term[], at: number, verb: Term | undefined): Role {
  if (is(verb, 'await', 'need', 'owe') || has(terms, 'hear', 'update', 'quiet', 'last'))
    return 'assignee';
  // "Overdue from Ben" is said both of what Ben owes and of what he asked for.
  return has(terms.slice(0, at), ...STATES) && !has(terms, 'I', 'my') ? 'with' : 'creator';
}

/** I hear about what I handed off, and do what is mine. With a topic, it may be either. */
function roleOfI(terms: Term[], at: number): Role | null {
  const rest = terms.slice(at + 1);
  const hasNews = has(rest, 'hold', 'be') && has(rest, 'update');
  if (hasNews || has(rest, 'hear', 'quiet', 'chased')) return 'creator';
  const isOpenEnded = has(terms, 'word') && !asksByVerb(terms) && !has(terms, 'except');
  return has(rest, 'cancelled', 'needsMe') || isOpenEnded ? null : 'assignee';
}

/** "What's there for me", but not "what is everyone doing for me" or "read Ben's list to me". */
function roleOfMe(terms: Term[], at: number): Role | null {
  const before = termBefore(terms, at);
  if (is(before, 'for') && has(terms, 'anyone', 'who') && has(terms, 'handle', 'finish'))
    return 'creator';
  const isListener = has(terms, 'show') && at === terms.length - 1 && has(terms, 'person', 'list');
  return isListener || has(terms, 'quiet', 'update', 'wantsTime', 'word') ? null : 'assignee';
}

/** The part that someone plays in the tasks that are asked about, if they play any. */
export function roleAt(terms: Term[], at: number, language: AppLanguage): Role | null {
  const term = terms[at];
  const before = termBefore(terms, at);
  if (has(terms.slice(0, at), 'between') && !has(terms, 'most', 'least'))
    return is(term, 'person') ? 'with' : null;
  if (is(before, 'and', 'or', 'pause') && is(terms[at - 2], ...SOMEONE) && !is(term, 'my'))
    return roleAt(terms, at - 2, language);
  if (is(term, 'mine')) return 'assignee';
  if (is(term, 'my') || term?.isPossessive) return roleOfOwner(terms, at);

  const isSpeaker = !is(term, 'me') && !is(before, 'to', 'for', 'on', 'regarding');
  if (has(terms, 'say', 'mention')) return isSpeaker ? 'author' : null;
  if (has(terms, 'handedBack')) return null;

  const verbAt = placeOfTransfer(terms);
  const verb = terms[verbAt];
  if (is(before, 'from')) return roleOfSource(terms, at, verb);
  if (is(before, 'by')) return is(verb, 'give', 'handOffs') ? 'creator' : 'assignee';
  // The "I" of "what Ben gave me that I finished" gave nothing.
  const isOwner = has(terms, 'list') || (at > verbAt && has(terms.slice(0, at), 'me'));
  if (verb && !(is(term, 'I') && isOwner)) return roleInTransfer(terms, at, verbAt, language);
  if (is(term, 'I')) return roleOfI(terms, at);
  if (is(term, 'me')) return roleOfMe(terms, at);
  return is(before, 'with') && has(terms, 'I') && has(terms, 'hold') ? 'with' : 'assignee';
}
