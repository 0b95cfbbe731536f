import { sortBy } from 'es-toolkit';
import type { AppLanguage } from '../../../text/language';
import type { Role } from '../../query';
import { PREPOSITIONS, SOMEONE } from '../tables/senses';
import { has, is, placeOf, termBefore, type Clue, type Term } from '../term';
import { roleAt } from './roles';

interface Mention {
  term: Term;
  at: number;
  role: Role;
}

/** Only one can have a task. In "what do I have for Ben", and "what has Ben got me doing", Ben asked. */
function askerAmong(mentions: Mention[], terms: Term[]): Mention | undefined {
  const holders = mentions.filter(({ role }) => role === 'assignee');
  const mine = holders.find(({ term }) => is(term, 'I', 'me', 'my'));
  const theirs = holders.find(({ term }) => is(term, 'person', 'others'));
  if (!mine || !theirs) return undefined;
  const between = terms.slice(Math.min(mine.at, theirs.at), Math.max(mine.at, theirs.at));
  if (has(between, 'and', 'or', 'not')) return undefined;
  if (has(between, 'except')) return mine.at < theirs.at ? theirs : undefined;
  const both = sortBy([mine, theirs], ['at']);
  return both.find(({ at }) => is(termBefore(terms, at), 'for', 'of', 'with')) ?? both[0];
}

/** Who has the tasks, who asked for them and who wrote on them. */
export function readPeople(terms: Term[], myId: string, language: AppLanguage): Clue[] {
  const mentions = terms.flatMap((term, at): Mention[] => {
    const role = is(term, ...SOMEONE) && roleAt(terms, at, language);
    return role ? [{ term, at, role }] : [];
  });
  const asker = askerAmong(mentions, terms);
  const isEitherWay = mentions.some(({ term, role }) => role === 'with' && is(term, 'person'));

  const clues = mentions.flatMap((mention): Clue[] => {
    const { term, at, role } = mention;
    if (is(term, 'I') && (isEitherWay || role === 'with')) return [];
    const condition = {
      kind: mention === asker ? 'creator' : role,
      id: term.named?.[0]?.id ?? myId,
    };
    const isSubject =
      !term.isPossessive && !is(term, 'mine', 'my') && !is(termBefore(terms, at), ...PREPOSITIONS);
    return [{ at, any: [condition], not: is(term, 'others'), isSubject }];
  });

  const isUnowned = !mentions.some(({ role }) => role !== 'author');
  if (isUnowned && has(terms, 'handOffs', 'await') && !has(terms, 'word', 'say', 'mention'))
    return [...clues, { at: placeOf(terms, 'handOffs', 'await'), any: [{ kind: 'handedOff' }] }];
  if (isUnowned && has(terms, 'list') && !has(terms, 'group', 'anyone', 'who', 'kids', 'quiet'))
    return [...clues, { at: placeOf(terms, 'list'), any: [{ kind: 'assignee', id: myId }] }];
  return clues;
}
