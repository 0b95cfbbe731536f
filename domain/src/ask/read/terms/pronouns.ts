import type { Named } from '../../../words/findPeople';
import { has, is, type Term } from '../term';
import type { Sentence } from './clauses';

/** The one who was picked, of the people who share a name. Until then, all of them. */
export function pickAmong(named: Named[], meant: string[]): Named[] {
  const picked = named.findLast(({ id }) => meant.includes(id));
  return picked ? [picked] : named;
}

/** Gives "she" the person last spoken of, and a shared name the person who was picked. */
export function withPeople(
  { terms, remarks }: Sentence,
  last: Named | undefined,
  meant: string[],
): Term[] {
  const spokenOf = remarks.flat().findLast(term => is(term, 'person'))?.named ?? (last && [last]);
  // Spanish drops the pronoun: "tengo reunión con Íñigo, ¿qué tiene pendiente?"
  const isImplied =
    has(remarks.flat(), 'person') &&
    terms.some(({ word }) => /^(?:tiene|lleva|debe)\b/.test(word)) &&
    !has(terms, 'person', 'them', 'who', 'anyone');
  const implied = isImplied
    ? remarks
        .flat()
        .filter(term => is(term, 'person'))
        .slice(-1)
    : [];
  return [...terms, ...implied].flatMap((term, at): Term[] => {
    if (is(term, 'person')) return [{ ...term, named: pickAmong(term.named ?? [], meant) }];
    if (!is(term, 'them')) return [term];

    const isPlural = /^(?:the|ell[ao]s)/.test(term.word);
    const pointsWithin =
      has(terms, 'person', 'who', 'anyone', 'others') ||
      (isPlural && has(terms.slice(0, at), 'task', 'thing', 'list'));
    const isObject =
      isPlural && at === terms.length - 1 && !has(terms, 'task', 'thing', 'list', 'person');
    if (isObject) return [{ ...term, sense: 'those' }];
    if (pointsWithin) return [];
    if (!spokenOf) return [{ ...term, sense: isPlural ? 'those' : 'untracked' }];
    const isPossessive = /^(?:his|hers|their|su)/.test(term.word);
    return [{ ...term, sense: 'person', named: pickAmong(spokenOf, meant), isPossessive }];
  });
}
