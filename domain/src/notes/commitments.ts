import { matchAt, phrase, skip, wordSet } from '../words/phrases';
import { tokenize, type Token } from '../words/tokens';
import { isTaskVerb } from '../words/verbs';
import type { Owner } from './draft';
import { ASKS, COMMITS, NO_TASK, RUN_UP, SOMEBODY, THINGS_DO } from './noteWords';
import type { OwnerMatch, Owners } from './owners';
import { infinitiveOf } from './spanishVerbs';

/** What the lines around a sentence say about it. */
export interface Setting {
  owners: Owners;
  /** Who "I" is. */
  speaker: Owner | null;
  /** Who "she" is. */
  lastNamed: Owner | null;
  /** It stands in a list of things to do, so less evidence is needed. */
  isListed: boolean;
}

export interface Commitment {
  owner: Owner | null;
  words: string;
}

interface Opening {
  owner: Owner | null;
  first: number;
  verbAt: number;
}

const I_WILL = phrase(
  "i'll|ill|(?:i'm|im) (?:going to|gonna)|i've got to|let me(?! know)|voy a|tengo que|me (?:encargo|ocupo) de|me toca",
);
const SAME_PERSON = phrase('s?he|who|ella|quien');
const SAME_PERSON_WILL = phrase("s?he'll");
const AND = phrase('and|but|y');
const ASIDE = phrase('[(](?: [^ ()]+){1,4} [)]|from [a-z]+');
const ASKED = wordSet('asked ask asks told need needs for that agreed');
const OPENS_CLAUSE = /^(?:[^\p{L}\p{N}]+|and|then|also|so|y)?$/u;
const BEFORE_NOUN = wordSet(
  'the a an our their his her its my this new of in at on to from with el la los las de en',
);
const SUPPOSES = wordSet('if whether unless when maybe perhaps hope hopefully how what si cuando');

function subjectAt(tokens: Token[], at: number, setting: Setting): OwnerMatch | null {
  if (matchAt(tokens, at, SAME_PERSON) || matchAt(tokens, at, AND)) {
    return (
      setting.lastNamed &&
      matchAt(tokens, at + 1, COMMITS) && {
        owner: setting.lastNamed,
        evidence: 'pronoun',
        next: at + 1,
      }
    );
  }
  const named = setting.owners.at(tokens, at);
  if (named?.evidence === 'pronoun') return { ...named, owner: setting.speaker };
  return BEFORE_NOUN.has(tokens[at - 1]?.word ?? '') ? null : named;
}

/** Where the task starts, if what follows a person gives them one. */
function taskAfter(
  tokens: Token[],
  at: number,
  { next, evidence }: OwnerMatch,
  { isListed }: Setting,
): number | undefined {
  const after = skip(tokens, next, ASIDE);
  const before = tokens[at - 1]?.word ?? '';
  if (tokens[after]?.word === 'to')
    return OPENS_CLAUSE.test(before) || ASKED.has(before) ? after + 1 : undefined;

  const link = matchAt(tokens, after, ASKS) ?? matchAt(tokens, after, COMMITS);
  const isConjugated = infinitiveOf(tokens[after]?.text ?? '', {
    orPresent: isListed || evidence === 'pronoun',
  });
  return link?.next ?? (isConjugated ? after : undefined);
}

function isBelievable(verb: Token, { evidence }: OwnerMatch, { isListed }: Setting): boolean {
  if (evidence === 'known' || isListed) return true;
  const isTask = isTaskVerb(verb.word) || infinitiveOf(verb.text, { orPresent: true }) !== null;
  return evidence === 'pronoun' || (isTask && !THINGS_DO.has(verb.word));
}

function openingAt(tokens: Token[], first: number, setting: Setting): Opening | null {
  if (SUPPOSES.has(tokens[first - 1]?.word ?? '')) return null;
  const opening = (owner: Owner | null, next: number | undefined): Opening | null => {
    const verbAt = next === undefined ? -1 : skip(tokens, next, RUN_UP);
    const isTask =
      /^\p{L}/u.test(tokens[verbAt]?.word ?? '') &&
      (setting.isListed || !matchAt(tokens, verbAt, NO_TASK));
    return isTask ? { owner, first, verbAt } : null;
  };
  const fixed =
    opening(setting.speaker, matchAt(tokens, first, I_WILL)?.next) ??
    opening(setting.lastNamed, matchAt(tokens, first, SAME_PERSON_WILL)?.next) ??
    (OPENS_CLAUSE.test(tokens[first - 1]?.word ?? '')
      ? opening(null, matchAt(tokens, first, SOMEBODY)?.next)
      : null);
  const subject = fixed ? null : subjectAt(tokens, first, setting);
  if (
    !subject ||
    (subject.evidence === 'group' && !setting.isListed && tokens[subject.next]?.word !== 'to')
  )
    return fixed;

  const found = opening(subject.owner, taskAfter(tokens, first, subject, setting));
  const verb = found && tokens[found.verbAt];
  return verb && isBelievable(verb, subject, setting) ? found : null;
}

/** Each "Ann will…", "I'll…" and "Bo, can you…" in a sentence, up to where the next begins. */
export function findCommitments(sentence: string, setting: Setting): Commitment[] {
  const tokens = tokenize(sentence);
  const openings: Opening[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const lastNamed = openings.at(-1)?.owner ?? setting.lastNamed;
    const opening = openingAt(tokens, at, { ...setting, lastNamed });
    if (opening) openings.push(opening);
    at = opening?.verbAt ?? at;
  }
  return openings.map(({ owner, verbAt }, index) => {
    const end = tokens[openings[index + 1]?.first ?? tokens.length]?.start;
    const words = sentence
      .slice(tokens[verbAt]?.start, end)
      .replace(/,? (?:and|but|while|so|then|and then|y|e|mientras) $/, '')
      .replace(/^\p{L}+/u, verb => infinitiveOf(verb, { orPresent: true }) ?? verb);
    return { owner, words };
  });
}
