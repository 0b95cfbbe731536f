import { nameAt, type Named, type NameMatch } from './findPeople';
import type { Token } from './tokens';

export type Who<P extends Named> =
  { kind: 'me' } | { kind: 'person'; person: P } | { kind: 'several'; candidates: P[] };

/** Everyone whom a text could name. */
export interface Cast<P extends Named> {
  people: readonly P[];
  myName: string;
}

export interface WhoMatch<P extends Named> extends Omit<NameMatch<P>, 'people'> {
  who: Who<P>;
}

const selves = new WeakMap<Cast<Named>, Named[]>();

function selfOf(cast: Cast<Named>): Named[] {
  const self = selves.get(cast) ?? [{ id: 'me', name: cast.myName }];
  selves.set(cast, self);
  return self;
}

/** The person named at a token. A name that I share with someone else settles nothing. */
export function whoAt<P extends Named>(
  tokens: readonly Token[],
  at: number,
  cast: Cast<P>,
): WhoMatch<P> | null {
  const mine = nameAt(tokens, at, selfOf(cast));
  const theirs = nameAt(tokens, at, cast.people);
  if (!theirs || (mine && mine.next > theirs.next)) return mine && { ...mine, who: { kind: 'me' } };

  const [person, ...namesakes] = theirs.people;
  const isClear = person && namesakes.length === 0 && mine?.next !== theirs.next;
  return {
    ...theirs,
    who: isClear ? { kind: 'person', person } : { kind: 'several', candidates: theirs.people },
  };
}
