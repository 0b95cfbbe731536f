import type { Named } from '../../../words/findPeople';
import type { Setting } from '../reading';
import { has, is, type Term } from '../term';
import type { Sentence } from './clauses';

/** The one who was picked, of the people who share a name. Until then, all of them. */
export function pickAmong(named: Named[], meant: string[]): Named[] {
  const picked = named.findLast(({ id }) => meant.includes(id));
  return picked ? [picked] : named;
}

/** Gives "she" and "that day" what was last spoken of, and a shared name the person who was picked. */
export function withReferents({ terms, remarks }: Sentence, setting: Setting): Term[] {
  const { asker, thread, meant } = setting;
  const remarked = remarks.flat().findLast(term => is(term, 'person'));
  const spokenOf = remarked?.named ?? asker.people.filter(({ id }) => id === thread.personId);
  // Spanish drops the pronoun: "tengo reunión con Íñigo, ¿qué tiene pendiente?"
  const isImplied =
    terms.some(({ word }) => /^(?:tiene|lleva|debe)\b/.test(word)) &&
    !has(terms, 'person', 'them', 'who', 'anyone');

  return (remarked && isImplied ? [...terms, remarked] : terms).flatMap((term, at): Term[] => {
    if (is(term, 'person')) return [{ ...term, named: pickAmong(term.named ?? [], meant) }];
    if (is(term, 'then')) return [remarks.flat().findLast(said => is(said, 'date')) ?? term];
    if (!is(term, 'them')) return [term];

    const isPlural = /^(?:the|ell[ao]s)/.test(term.word);
    const pointsWithin =
      has(terms, 'person', 'who', 'anyone', 'others') ||
      (isPlural && has(terms.slice(0, at), 'task', 'thing', 'list'));
    const isOfTasks = at === terms.length - 1 || is(terms[at + 1], 'due');
    if (isPlural && isOfTasks && !has(terms, 'task', 'thing', 'list', 'person'))
      return [{ ...term, sense: 'those' }];
    if (pointsWithin) return [];
    if (spokenOf.length === 0) return [{ ...term, sense: isPlural ? 'those' : 'untracked' }];
    const isPossessive = /^(?:his|hers|their|su)/.test(term.word);
    return [{ ...term, sense: 'person', named: pickAmong(spokenOf, meant), isPossessive }];
  });
}
