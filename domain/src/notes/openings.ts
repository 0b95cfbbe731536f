import { matchAt, phrase, skip, wordSet } from '../words/phrases';
import type { Token } from '../words/tokens';
import type { Owner } from './draft';
import type { OwnerMatch, Owners } from './owners';
import { ASKS, COMMITS, NO_TASK, RUN_UP, SOMEBODY, THINGS_DO } from './promiseWords';
import { asOrder, infinitiveOf } from './verbForms';
import { startsWithVerb } from './wording';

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

const I_WILL = phrase(
  "ill|(?:i'm|im) (?:going to|gonna|happy to)|i've got to|let me(?! know)|voy a|tengo que|me (?:encargo|ocupo) de|me toca",
);
const SAME_PERSON = phrase('s?he|who|ella|quien|and|but|y');

const ASIDE = phrase('[(](?: [^ ()]+){1,4} [)]|from [a-z]+');
const AGREED_THAT = phrase(
  '(?:agreed|decided|resolved) that|(?:acuerda|acordo|acordamos|decide|pide) que',
);
const IS_DOING = phrase("(?:is|are|'s) [a-z]+ing");

const ASKED = wordSet(
  'asked ask asks told directed instructed requested assigned need needs for that agreed',
);
const OPENS_CLAUSE = /^(?:[^\p{L}\p{N}]+|and|then|also|so|y)?$/u;
const BEFORE_NOUN = wordSet(
  'the a an our their his her its my this new of in at on to from with el la los las de en',
);
const SUPPOSES = wordSet('if whether unless when maybe perhaps hope hopefully how what si cuando');

/** Openings that hold their own subject: "I'll", "someone needs to", "enviaré". */
function fixedOpeningAt(tokens: Token[], at: number, setting: Setting): OwnerMatch | null {
  const { text = '' } = tokens[at] ?? {};
  const promises = text.endsWith('ré') && infinitiveOf(text, { orPresent: false });
  const mine = promises ? at : matchAt(tokens, at, I_WILL)?.next;
  if (mine !== undefined) return { owner: setting.speaker, evidence: 'pronoun', next: mine };

  const anyone = OPENS_CLAUSE.test(tokens[at - 1]?.word ?? '') && matchAt(tokens, at, SOMEBODY);
  return anyone ? { owner: null, evidence: 'group', next: anyone.next } : null;
}

function subjectAt(
  tokens: Token[],
  at: number,
  { owners, speaker, lastNamed }: Setting,
): OwnerMatch | null {
  if (matchAt(tokens, at, SAME_PERSON)) {
    const commits = lastNamed && matchAt(tokens, at + 1, COMMITS);
    return commits && { owner: lastNamed, evidence: 'pronoun', next: at + 1 };
  }
  const named = owners.at(tokens, at);
  if (named?.evidence === 'pronoun') return { ...named, owner: speaker };
  const isObject = BEFORE_NOUN.has(tokens[at - 1]?.word ?? '');
  // "A Beto le toca" has its subject after a preposition.
  return isObject && tokens[named?.next ?? at]?.word !== 'le' ? null : named;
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
  const { word, text = '' } = tokens[after] ?? {};
  if (word === 'to') return OPENS_CLAUSE.test(before) || ASKED.has(before) ? after + 1 : undefined;
  if (evidence === 'group' && !isListed) return undefined;

  const link = matchAt(tokens, after, ASKS) ?? matchAt(tokens, after, COMMITS);
  if (link) return link.next;

  const isAgreed = matchAt(tokens, at - 2, AGREED_THAT) !== null;
  if ((isAgreed && word === 'would') || (isListed && matchAt(tokens, after, IS_DOING)))
    return after + 1;
  if (isAgreed && startsWithVerb(text)) return after;
  const orPresent = isListed || isAgreed || evidence === 'pronoun';
  return infinitiveOf(text, { orPresent }) ? after : undefined;
}

function namedOpeningAt(tokens: Token[], at: number, setting: Setting): OwnerMatch | null {
  const subject = subjectAt(tokens, at, setting);
  const next = subject ? taskAfter(tokens, at, subject, setting) : undefined;
  return subject && next !== undefined ? { ...subject, next } : null;
}

function isBelievable(
  tokens: Token[],
  { evidence, next }: OwnerMatch,
  { isListed }: Setting,
): boolean {
  const words = asOrder(
    tokens
      .slice(next, next + 4)
      .map(({ text }) => text)
      .join(' '),
  );
  if (!/^\p{L}/u.test(words) || /^not?\b/.test(words)) return false;
  if (isListed) return evidence !== 'capitals' || startsWithVerb(words);
  if (matchAt(tokens, next, NO_TASK)) return false;
  if (evidence === 'capitals' && matchAt(tokens, next, THINGS_DO)) return false;
  // One takes charge of a thing: "me encargo de la factura".
  return evidence === 'known' || tokens[next - 1]?.word === 'de' || startsWithVerb(words);
}

/** "Ann will", "I'll" or "Bo, can you" at a token: whose task it is, and where its words begin. */
export function openingAt(tokens: Token[], at: number, setting: Setting): OwnerMatch | null {
  if (SUPPOSES.has(tokens[at - 1]?.word ?? '')) return null;
  const found = fixedOpeningAt(tokens, at, setting) ?? namedOpeningAt(tokens, at, setting);
  const opening = found && { ...found, next: skip(tokens, found.next, RUN_UP) };
  return opening && isBelievable(tokens, opening, setting) ? opening : null;
}
