import type { AppLanguage } from '../../text/language';
import type { Role } from '../query';
import type { Sense } from './senses';
import { has, is, PREPOSITIONS, STATES, termBefore, type Term } from './term';

export const SOMEONE: Sense[] = ['I', 'me', 'my', 'mine', 'others', 'person'];
const TRANSFERS: Sense[] = ['give', 'handOffs', 'await', 'need', 'owe'];

/** The verb that has a task pass from one person to another. */
function placeOfTransfer(terms: Term[]): number {
  return terms.findIndex((term, at) =>
    // "What do I need today" asks nothing of anyone.
    is(term, 'need')
      ? !is(terms[at - 1], 'I') || has(terms.slice(at), 'person', 'others')
      : is(term, ...TRANSFERS),
  );
}

function roleInTransfer(terms: Term[], at: number, verbAt: number, language: AppLanguage): Role {
  const [term, verb] = [terms[at], terms[verbAt]];
  const isLed =
    is(termBefore(terms, at), ...PREPOSITIONS) &&
    (at > verbAt || language === 'es' || has(terms, 'I'));
  // Spanish puts a subject on either side of its verb, and marks an object with "a".
  const isPlaced = at < verbAt || (language === 'es' && !has(terms, 'I'));
  const isSubject = is(term, 'I') || (!is(term, 'me') && !isLed && isPlaced);
  const hasObject = terms.some(
    (other, place) =>
      place !== at &&
      (is(other, 'me') || (place > verbAt && is(other, 'person', 'others'))) &&
      !is(termBefore(terms, place), 'by', 'from'),
  );
  const isPassive =
    isSubject &&
    !hasObject &&
    !/ing\b|ndo$/.test(verb?.word ?? '') &&
    ((is(terms[verbAt - 1], 'hold') && is(terms[at - 1], 'do')) ||
      (language === 'es'
        ? has(terms.slice(0, verbAt), 'hold') && is(verb, 'give')
        : has(
            terms.slice(Math.max(at - (is(terms[at - 1], 'past', 'not') ? 2 : 1), 0), verbAt),
            'be',
          )));
  const isAsking = (isSubject && !isPassive) !== is(verb, 'owe');
  // In "did Ben send the report", sending may be the task itself.
  if (isAsking && !hasObject && has(terms, 'word')) return 'with';
  return isAsking ? 'creator' : 'assignee';
}

function roleOfOwner(terms: Term[], at: number): Role | null {
  const owned = terms.slice(at + 1).find(term => !is(term, 'last', 'newest', 'first', 'next'));
  if (is(owned, 'say') || (is(owned, 'update') && !has(terms, 'word'))) return 'author';
  if (is(owned, 'handOffs')) return 'creator';
  if (!is(terms[at], 'my')) return 'assignee';
  if (has(terms.slice(at, at + 3), 'handOffs')) return 'creator';
  return is(owned, 'word', 'team', 'group') && !has(terms, 'list', 'task', 'thing')
    ? null
    : 'assignee';
}

function roleOfAsker(terms: Term[], at: number): Role | null {
  const rest = terms.slice(at + 1);
  const hasNews = has(rest, 'hold', 'be') && has(rest, 'update');
  if (hasNews || has(rest, 'hear', 'quiet', 'chased')) return 'creator';
  return has(rest, 'cancelled', 'needsMe') || has(terms, 'word') ? null : 'assignee';
}

/** The part that someone plays in the tasks that are asked about. Null for "can I see…". */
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
  if (is(before, 'from')) {
    if (is(verb, 'await', 'need', 'owe') || has(terms, 'hear', 'update', 'quiet', 'last'))
      return 'assignee';
    // "Overdue from Ben" is said both of what Ben owes and of what he asked for.
    return has(terms.slice(0, at), ...STATES) && !has(terms, 'I', 'my') ? 'with' : 'creator';
  }
  if (is(before, 'by')) return is(verb, 'give', 'handOffs') ? 'creator' : 'assignee';
  if (verb && !(is(term, 'I') && has(terms, 'list')))
    return roleInTransfer(terms, at, verbAt, language);
  if (is(term, 'I')) return roleOfAsker(terms, at);
  if (is(term, 'me')) {
    if (is(before, 'for') && has(terms, 'anyone', 'who') && has(terms, 'handle', 'finish'))
      return 'creator';
    const isListener =
      is(before, 'to', 'with', 'for') && has(terms, 'show') && at === terms.length - 1;
    const isOtherwiseScoped = has(terms, 'quiet', 'update', 'wantsTime', 'word');
    return isOtherwiseScoped || (isListener && has(terms, 'person', 'list')) ? null : 'assignee';
  }
  return is(before, 'with') && has(terms, 'I') && has(terms, 'hold') ? 'with' : 'assignee';
}
