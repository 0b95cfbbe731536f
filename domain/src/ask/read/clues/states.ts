import { ACTIVE_STATUSES, STATUSES } from '../../../tasks/task';
import { inStatus, type Trait } from '../../query';
import { has, is, termBefore, type Clue, type Term } from '../term';
import { asksByVerb, isFinishing, isNegated, isStillToCome } from './mood';

type State = Omit<Clue, 'at'> | null;

const trait = (kind: Trait, not = false): State => ({ any: [{ kind }], not });

/** Of finished work, "late" is finished late. What "didn't get done on time" is overdue. */
function lateness(terms: Term[], isOnTime: boolean): State {
  const isDone = terms.some((_, at) => isFinishing(terms, at) && !isNegated(terms, at));
  if (isDone && !has(terms, 'or', 'and')) return trait('doneLate', isOnTime);
  return trait('overdue', isOnTime && !has(terms, 'finish'));
}

/** "Due" asks whether there is a date only when nothing asks which date. */
function datedness(terms: Term[], at: number): State {
  const isDenied = isNegated(terms, at) && !has(terms.slice(at), 'date', 'soon');
  const isGiven = has(terms, 'date', 'age', 'soon', 'overdue');
  const isAsked = has(terms, 'when', 'word', 'it', 'first', 'next', 'last');
  return isDenied || !(isGiven || isAsked) ? trait('dated') : null;
}

/** "No news" is quiet, once its "no" has turned this round. With a period, it is that period's. */
function silence(terms: Term[], at: number): State {
  const next = terms.slice(at).find(term => is(term, 'date', 'age', 'due'));
  return isNegated(terms, at) && !is(next, 'date', 'age') ? trait('quiet', true) : null;
}

function stateOf(term: Term, at: number, terms: Term[]): State {
  if (isFinishing(terms, at)) return { any: inStatus('Done') };
  switch (term.sense) {
    case 'active':
      return has(terms, 'unstarted', 'say') ? null : { any: inStatus(...ACTIVE_STATUSES) };
    case 'must':
      return asksByVerb(terms) ? { any: inStatus(...ACTIVE_STATUSES) } : null;
    case 'unstarted':
      return { any: inStatus('Open') };
    case 'started':
      return { any: inStatus(isStillToCome(terms, at) ? 'Open' : 'Working') };
    case 'handle': {
      const isByNobody = isNegated(terms, at) && !has(terms, 'who', 'person', 'I', 'started');
      return isByNobody ? { any: inStatus('Working') } : null;
    }
    case 'cancelled':
      return { any: inStatus('Cancelled') };
    case 'anyStatus':
      return { any: inStatus(...STATUSES) };
    case 'overdue':
      // What "will be late by Friday" is what is due by then.
      return isStillToCome(terms, at) && is(terms[at + 1], 'date') ? null : lateness(terms, false);
    case 'onTime':
      return lateness(terms, true);
    case 'due':
      return datedness(terms, at);
    case 'hear':
    case 'update':
      return silence(terms, at);
    case 'say':
      return has(terms, 'word', 'it', 'date') ? null : trait('hasNotes');
    case 'needsMe':
    case 'quiet':
    case 'opened':
    case 'chased':
    case 'wantsTime':
    case 'handedBack':
    case 'undelivered':
      return trait(term.sense);
    case 'kids':
      return { any: [{ kind: 'chore' }], isSubject: true };
    case 'team': {
      const isInNone = isNegated(terms, at) && is(termBefore(terms, at), 'not', 'on', 'hold');
      return isInNone && !has(terms, 'group') ? trait('grouped') : null;
    }
    case 'group':
      return { any: (term.named ?? []).map(({ id }) => ({ kind: 'group', id })) };
    default:
      return null;
  }
}

/** How the tasks stand, and in which groups. */
export function readStates(terms: Term[]): Clue[] {
  return terms.flatMap((term, at) => {
    const state = stateOf(term, at, terms);
    return state ? [{ at, ...state }] : [];
  });
}
