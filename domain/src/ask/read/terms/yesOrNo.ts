import { AUXILIARIES, FILLERS, QUESTION_WORDS } from '../tables/senses';
import { firstBut, has, is, type Term } from '../term';

/** "Is the lease done?" asks how one task stands, where "which leases are done?" picks among many. */
export function asksAfterOne(terms: Term[]): boolean {
  // "The lease thing" is still one.
  const picks = terms.some(
    (term, at) =>
      is(term, 'thing', 'task') && !(is(terms[at - 1], 'word') && /^t.*[^s]$/.test(term.word)),
  );
  const excludes = is(terms[0], 'not') && is(terms[1], 'the', 'word', 'person');
  const opening = firstBut(terms, 'and', 'not', 'person', 'anyone');
  const supposes = is(opening, ...AUXILIARIES, 'when', 'why', 'the', 'word', 'update');
  return (supposes || has(terms, 'whether', 'it')) && !picks && !excludes;
}

/** "Why isn't the lease signed?" asks about the lease, and "nothing is late?" about what is late. */
export function withoutIdleNegation(terms: Term[]): Term[] {
  if (has(terms, 'what', 'who', 'those')) return terms;
  const isOfOne = has(terms, 'word') && asksAfterOne(terms);
  const deniesAny = (at: number): boolean =>
    terms.slice(at).some(({ word }) => word === 'anything' || word === 'nada') ||
    is(firstBut(terms.slice(at + 1), ...AUXILIARIES, 'I', 'the'), 'thing', 'task');
  const isIdle = (at: number): boolean =>
    isOfOne || (deniesAny(at) && !has(terms.slice(0, at), 'task'));
  return terms.filter((term, at) => !(is(term, 'not') && isIdle(at)));
}

/** "Is everything done?" and "is Ben on track?" ask for what is not. Only they keep an `all`. */
export function askingForExceptions(terms: Term[]): Term[] {
  const at = terms.findLastIndex(term => is(term, 'started', 'finish', 'opened', 'onTime'));
  const state = terms[at];
  const isOfAll =
    (has(terms, 'all') || is(state, 'onTime')) &&
    is(
      firstBut(terms, ...FILLERS, 'pause', 'thing', 'planned'),
      ...AUXILIARIES,
      'person',
      'I',
      'onTime',
    ) &&
    !has(terms, ...QUESTION_WORDS, 'word', 'it', 'not', 'must') &&
    !terms.some(({ word }) => /^(?:any|some|alg)/.test(word)) &&
    !is(terms[at + 1], 'task', 'thing', 'those');
  return terms.flatMap((term): Term[] => {
    if (is(term, ...FILLERS)) return [];
    if (term !== state || !isOfAll) return [term];
    return [{ ...term, sense: 'not' }, term, { ...term, sense: 'all' }];
  });
}
