import { groupBy } from 'es-toolkit';
import { LIMITS } from '../limits';
import { findPeople } from '../words/findPeople';
import { nameWords } from '../words/nameIndex';
import { matchAt, phrase } from '../words/phrases';
import { tokenize, type Token } from '../words/tokens';
import type { NotesContext, Owner } from './draft';
import { couldBeFirstName, knownAt, stranger, strangerAt } from './names';
import { EVERYONE, HONORIFIC } from './ownerWords';

export interface OwnerMatch {
  /** Null for "the team" and "TBD". */
  owner: Owner | null;
  /** What shows that these words mean a person. Capitals alone are weak evidence. */
  evidence: 'known' | 'pronoun' | 'capitals' | 'group';
  next: number;
}

/** Finds the people in one set of notes. A task has one owner, so of "Ann and Bo" it gives Ann. */
export interface Owners {
  at(tokens: readonly Token[], index: number): OwnerMatch | null;
  /** When the whole text is a name or a list of names. */
  named(text: string): OwnerMatch | null;
  /** For words that are known to name the owner, however little they look like a name. */
  called(name: string): Owner | null;
}

const MYSELF = phrase('(?:@ )?(?:i|me|myself|yo)');
const AND = phrase('and|y|e|[&+/]');
const NEXT_IN_LIST = phrase('(?:, )?(?:and|y|e|[&+/])|[,;]');
const BEFORE_TASK = phrase('to|will|--?>');

/** Minutes call people by their initials, or by a role or handle beside a name: "Ann Lee (Clerk)". */
function aliasesIn(notes: string, context: NotesContext): Map<string, Owner | undefined> {
  const ownerNamed = (name = ''): Owner | undefined => knownAt(tokenize(name), 0, context)?.owner;
  const byInitials = groupBy([context.myName, ...context.people.map(({ name }) => name)], name =>
    nameWords(name)
      .map(word => word.charAt(0).toUpperCase())
      .join(''),
  );
  const initials = Object.entries(byInitials).filter(
    ([letters, names]) => letters.length > 1 && names.length === 1,
  );
  const roles = notes.matchAll(
    /((?:\p{Lu}[\p{L}'’-]{1,30} ){1,2})\((?:@|(?=\p{Lu}))([\p{L}\d_-]{2,30})\)/gu,
  );
  return new Map([
    ...initials.map(([letters, [name]]) => [letters, ownerNamed(name)] as const),
    ...Array.from(roles, ([, name, role = '']) => [role, ownerNamed(name)] as const),
  ]);
}

export function ownersIn(notes: string, context: NotesContext): Owners {
  const aliases = aliasesIn(notes, context);
  const dropsCapitals =
    notes === notes.toLowerCase() ||
    findPeople(notes, context.people).some(
      ({ start, everyday }) => !everyday && /\p{Ll}/u.test(notes.charAt(start)),
    );

  function unknownAt(tokens: readonly Token[], at: number, isTitled: boolean): OwnerMatch | null {
    const { word = '', text = '' } = tokens[at] ?? {};
    const name = strangerAt(tokens, at, isTitled);
    if (name) return { ...name, evidence: isTitled || word === '@' ? 'known' : 'capitals' };

    const isHurried =
      dropsCapitals && at === 0 && couldBeFirstName(word) && matchAt(tokens, 1, BEFORE_TASK);
    return isHurried ? { owner: stranger(text), evidence: 'capitals', next: 1 } : null;
  }

  function oneAt(tokens: readonly Token[], index: number): OwnerMatch | null {
    const myself = matchAt(tokens, index, MYSELF);
    if (myself) return { owner: { kind: 'me' }, evidence: 'pronoun', next: myself.next };
    const group = matchAt(tokens, index, EVERYONE);
    if (group) return { owner: null, evidence: 'group', next: group.next };

    const nameAt = matchAt(tokens, index, HONORIFIC)?.next ?? index;
    const known =
      knownAt(tokens, index, context) ?? (nameAt > index && knownAt(tokens, nameAt, context));
    if (known) return { ...known, evidence: 'known' };

    const roleAt = /^(?:the|@)$/.test(tokens[index]?.word ?? '') ? index + 1 : index;
    const owner = aliases.get(tokens[roleAt]?.text ?? '');
    return owner
      ? { owner, evidence: 'known', next: roleAt + 1 }
      : unknownAt(tokens, nameAt, nameAt > index);
  }

  function listAt(
    tokens: readonly Token[],
    index: number,
    joint: RegExp,
    most: number,
  ): OwnerMatch | null {
    const first = oneAt(tokens, index);
    const joined = first && most > 1 && matchAt(tokens, first.next, joint);
    const others = joined && listAt(tokens, joined.next, joint, most - 1);
    return first && others ? { ...first, next: others.next } : first;
  }

  function named(text: string): OwnerMatch | null {
    if (text.length > LIMITS.name) return null;
    const tokens = tokenize(text.replace(/ \([^()]*\)$|\.$/, ''));
    const match = listAt(tokens, 0, NEXT_IN_LIST, 6);
    return match?.next === tokens.length ? match : null;
  }

  function called(name: string): Owner | null {
    const match = named(name);
    if (match) return match.owner;
    return /\p{L}/u.test(name) ? stranger(name) : null;
  }

  return { at: (tokens, index) => listAt(tokens, index, AND, 2), named, called };
}
