import { ACTIVE_STATUSES, STATUSES } from '../../tasks/task';
import { inStatus } from '../query';
import { has, is, termBefore, type Clue, type Term } from './term';

/** "What do I need to finish" and "what should I start" ask for what isn't so yet. */
export function isStillToCome(terms: Term[], at: number): boolean {
  const lead = terms
    .slice(0, at)
    .findLast(term => !is(term, 'be', 'I', 'person', 'others', 'not', 'only', 'next', 'first'));
  return is(lead, 'must', 'to', 'owe', 'need', 'await') || lead?.word === 'will';
}

export function isNegated(terms: Term[], at: number): boolean {
  const lead = terms
    .slice(0, at)
    .findLast(term => is(term, 'not', 'and', 'or', 'pause', 'started', 'finish', 'due'));
  return is(lead, 'not');
}

/** "What did Ben do yesterday" asks what he finished. */
function isPastDoing(terms: Term[], at: number): boolean {
  return (
    terms[at]?.word === 'do' &&
    has(terms.slice(0, at), 'past') &&
    is(terms[at - 1], 'I', 'person', 'others', 'anyone', 'past')
  );
}

export function isFinishing(terms: Term[], at: number): boolean {
  return is(terms[at], 'finish') ? !isStillToCome(terms, at) : isPastDoing(terms, at);
}

function stateAt(terms: Term[], at: number, myId: string): Omit<Clue, 'at'> | null {
  const isAboutDone =
    !has(terms, 'or', 'and') &&
    terms.some((_, place) => isFinishing(terms, place) && !isNegated(terms, place));
  const hasPeriod = has(terms, 'date', 'age', 'soon');
  const { sense } = terms[at] ?? {};
  if (isFinishing(terms, at)) return { any: inStatus('Done') };

  switch (sense) {
    case 'active':
      return has(terms, 'unstarted', 'say') ? null : { any: inStatus(...ACTIVE_STATUSES) };
    case 'unstarted':
      return { any: inStatus('Open') };
    case 'started':
      return { any: inStatus(isStillToCome(terms, at) ? 'Open' : 'Working') };
    case 'cancelled':
      return { any: inStatus('Cancelled') };
    case 'anyStatus':
      return { any: inStatus(...STATUSES) };
    case 'overdue':
    case 'onTime':
      return {
        any: [{ kind: isAboutDone ? 'doneLate' : 'overdue' }],
        not: sense === 'onTime' && (isAboutDone || !has(terms, 'finish')),
      };
    case 'needsMe':
      return { any: [{ kind: 'assignee', id: myId }, { kind: 'quiet' }] };
    case 'due': {
      const isDenied = isNegated(terms, at) && !has(terms.slice(at), 'date', 'soon');
      const isImplied =
        hasPeriod || has(terms, 'when', 'word', 'it', 'overdue', 'first', 'next', 'last');
      return isDenied || !isImplied ? { any: [{ kind: 'dated' }] } : null;
    }
    case 'hear':
    case 'update':
      // The "not" before it turns this round.
      return isNegated(terms, at) &&
        !is(
          terms.slice(at).find(term => is(term, 'date', 'age', 'due')),
          'date',
          'age',
        )
        ? { any: [{ kind: 'quiet' }], not: true }
        : null;
    case 'handle':
      return isNegated(terms, at) && !has(terms, 'who', 'person', 'I', 'started')
        ? { any: inStatus('Working') }
        : null;
    case 'say':
      return has(terms, 'word', 'it', 'date') ? null : { any: [{ kind: 'hasNotes' }] };
    case 'team':
      return !has(terms, 'group') &&
        isNegated(terms, at) &&
        is(termBefore(terms, at), 'not', 'on', 'hold', 'handle')
        ? { any: [{ kind: 'grouped' }] }
        : null;
    case 'kids':
      return { any: [{ kind: 'chore' }], isSubject: true };
    case 'quiet':
    case 'opened':
    case 'chased':
    case 'wantsTime':
    case 'handedBack':
    case 'undelivered':
      return { any: [{ kind: sense }] };
    case 'group':
      return { any: (terms[at]?.named ?? []).map(({ id }) => ({ kind: 'group', id })) };
    default:
      return null;
  }
}

/** How the tasks stand, and in which groups. */
export function readStates(terms: Term[], myId: string): Clue[] {
  return terms.flatMap((_, at) => {
    const state = stateAt(terms, at, myId);
    return state ? [{ at, ...state }] : [];
  });
}
