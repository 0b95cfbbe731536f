import { isCapitalised } from '../../../words/tokens';
import { isTaskVerb } from '../../../words/verbs';
import { AUXILIARIES, DEGREES, LINKS, PREPOSITIONS, PROGRESS, STATES } from '../tables/senses';
import { firstBut, has, is, placeOf, termBefore, type Term } from '../term';

const LONGEST_UNKNOWN_TOPIC = 4;
const MOST_PASSED_OVER = 2;

/** What stands on each side of the first unknown words. `lead` is before any article. */
function frameOf(terms: Term[]): Record<'before' | 'lead' | 'after', Term | undefined> {
  const at = placeOf(terms, 'word');
  return {
    before: terms[at - 1],
    lead: termBefore(terms, at),
    after: firstBut(terms.slice(at), 'word'),
  };
}

/** Whether a question asks of them what one asks of a task: how it stands, or who has it. */
export function asksAfterTask(terms: Term[]): boolean {
  const { lead } = frameOf(terms);
  const isOn = lead?.word === 'on';
  const asksWho = has(terms, 'who', 'anyone') && (isOn || has(terms, 'hold', 'handle', 'give'));
  const asksIfDone =
    (has(terms, 'anyone') && has(terms, 'past')) ||
    (is(terms[0], 'hold') && terms.some(({ word }) => word === 'been'));
  const asksForAny =
    terms.some(term => is(term, 'thing') && term.word !== 'something') &&
    (is(lead, 'regarding') || (isOn && is(terms[0], 'thing')));
  const asksHow = has(terms, ...PROGRESS, 'about', 'due', 'overdue', 'update', 'await', 'hear');
  return asksWho || asksIfDone || asksForAny || asksHow;
}

/** "The lease" is something that both sides know of. "A lease" and "my lease" need not be. */
export function isDefinite(terms: Term[]): boolean {
  const { before, after } = frameOf(terms);
  if (has(terms, 'my') || /^(?:an?|any|some|una?)$/.test(before?.word ?? '')) return false;
  const followsVerb = is(before, 'anyone', 'person', 'who') && after?.word === 'the';
  const isFramed = is(before, 'about', 'regarding', 'handle', 'await', 'mention', 'of', 'with');
  return is(before, 'the') || is(after, 'about') || isFramed || followsVerb;
}

/** "Is milk on my list", "any tasks about milk". */
function isSoughtAmongTasks(terms: Term[]): boolean {
  const { before, after } = frameOf(terms);
  // "My shopping list" is some other list, and "the gist of Ben's tasks" asks for the tasks.
  const namesList =
    is(after, 'list') || (is(before, 'of') && is(terms[placeOf(terms, 'word') - 2], 'list'));
  const isGist = is(before, 'the') && is(after, 'of', 'on') && is(terms[0], 'show', 'what');
  if (namesList || isGist || is(terms[0], 'put')) return false;
  const isYesOrNo = is(terms[0], ...AUXILIARIES) || has(terms, 'whether', 'when');
  return is(before, ...PREPOSITIONS, 'the', 'put', 'mention') || (isYesOrNo && has(terms, 'list'));
}

/** Whether "no task is about that" answers the question, and isn't a guess at an unknown word. */
export function surelyNamesTopic(terms: Term[]): boolean {
  if (has(terms, 'list', 'task')) return isSoughtAmongTasks(terms);
  const isOfSomeone = has(terms, 'person') && has(terms, 'say', 'past', 'hold', 'handle');
  const isAsked = asksAfterTask(terms) || has(terms, 'mention') || isOfSomeone;
  const isShort = terms.filter(term => is(term, 'word')).length <= LONGEST_UNKNOWN_TOPIC;
  // "When do I get the refund" and "start the music" are for another assistant.
  const isOwnAffair = has(terms, 'I') && !has(terms, 'thing', 'give', 'await', 'need', 'owe');
  const isOrder = is(terms[0], ...PROGRESS) || has(terms, 'howMany');
  return isAsked && isShort && isDefinite(terms) && !isOwnAffair && !isOrder;
}

/**
 * Whether they are only a way of speaking, as in "unearth Ben's late tasks". They aren't if they
 * stand where a name, a topic or a quality of the tasks would.
 */
export function isTurnOfPhrase(terms: Term[]): boolean {
  const hasPeriod = has(terms, 'date') && has(terms, 'due', 'finish');
  const isClear = hasPeriod || has(terms, 'task', 'list', 'handOffs', 'overdue', 'quiet');
  const mayNarrow = (term: Term, at: number): boolean =>
    (at === 0 ? isTaskVerb(term.word) : isCapitalised(term)) ||
    /\d/.test(term.word) ||
    is(termBefore(terms, at), ...LINKS, ...DEGREES, 'due', 'finish', 'my') ||
    is(terms[at + 1], ...AUXILIARIES, ...STATES, 'task', 'thing', 'list', 'team');

  const isFew = terms.filter(term => is(term, 'word')).length <= MOST_PASSED_OVER;
  const isHarmless = !terms.some((term, at) => is(term, 'word') && mayNarrow(term, at));
  return isClear && isFew && isHarmless && !has(terms, 'elsewhere');
}
