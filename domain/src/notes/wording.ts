import { fold } from '../text/fold';
import { anyOf } from '../words/phrases';
import { isPlainVerb, isTaskVerb } from '../words/verbs';

const TAKES_OBJECT =
  /^\S+ (?:the|an?|our|my|your|his|her|it|them|all|some|up|out|off|away|with|new|\d+|el|l[ao]s?|una?) /;
const HAS_SUBJECT =
  /^(?:\S+ ){0,4}?(?:is|are|was|were|will|should|has|had|went|looks|(?:does|did|wo)n['’]t|es|son|fue|sera)\b/;
const REMARK = anyOf(`none, nothing, n/a, no(?= ), ninguna?, nada, thanks, gracias,
  next (?:meeting|sync|call), proxima reunion, call (?:to order|with|w(?=/)),
  (?:decision|note|nota)(?=:), fyi, ooo, waiting (?:on|for)`);
const PAST_TENSE = anyOf(
  'already, ya, sent, made, met, paid, wrote, bought, took, spoke, [a-z]+[^e]ed',
);
const REPORTS = new RegExp(`^(?:${REMARK}\\b|${PAST_TENSE} )`);

export function firstWord(text: string): string {
  return /^[\w-]+(?= )/.exec(fold(text))?.[0] ?? '';
}

/** "Sales are up", "Shipped the beta", "None". */
export function isStatement(text: string): boolean {
  const words = fold(text);
  return REPORTS.test(words) || (HAS_SUBJECT.test(words) && !TAKES_OBJECT.test(words));
}

/** "Send the deck" and "book flights", but not "book sales are up". */
export function isOrder(text: string): boolean {
  return isPlainVerb(firstWord(text)) || (isTaskVerb(firstWord(text)) && !isStatement(text));
}

/** An order that can't be the name of a thing, as "budget review" and "test results" are. */
export function isClearOrder(text: string): boolean {
  return isPlainVerb(firstWord(text)) || (isOrder(text) && TAKES_OBJECT.test(fold(text)));
}

/** For words that follow "will" or "to". A verb that no list holds shows itself by its object. */
export function startsWithVerb(text: string): boolean {
  return isTaskVerb(firstWord(`${text} `)) || TAKES_OBJECT.test(fold(`${text} `));
}
