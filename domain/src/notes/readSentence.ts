import { fold } from '../text/fold';
import { findDue } from '../words/dates/findDue';
import { ABOUT_THEM, PREAMBLE } from '../words/line/leadWords';
import { matchAt, skip } from '../words/phrases';
import { tokenize } from '../words/tokens';
import { isPlainVerb, isTaskVerb } from '../words/verbs';
import { findCommitments, type Commitment, type Setting } from './commitments';
import type { NoteDraft, NotesContext, Owner } from './draft';
import { withDue, type Fields } from './fields';
import type { OwnerMatch } from './owners';

export interface SentenceSetting extends Setting {
  /** Whose heading it stands under. */
  owner: Owner | null;
  /** An order such as "buy milk" is a task here, even with no person or date. */
  takesOrders: boolean;
}

const LABEL = /^([^:]{1,50}): /;
const STATES =
  /^(?:\S+ ){0,4}?(?:is|are|was|were|will|has|had|went|looks|es|son|fue|esta|sera)\b|^(?:none|nothing|n\/a|no |ninguna?|nada|next (?:meeting|sync|call)|proxima reunion|thanks|gracias|\w+[^e]ed )/;
const TAKES_OBJECT = /^\S+ (?:the|an?|our|my|your|all|up|out|with|new|\d+) /;

function firstWord(text: string): string {
  return /^[\w-]*:?/.exec(fold(text))?.[0] ?? '';
}

/** "Send the deck" and "book the room", but not "book sales are up". */
function isOrder(text: string): boolean {
  const [verb, folded] = [firstWord(text), fold(text)];
  return isTaskVerb(verb) && (TAKES_OBJECT.test(folded) || !STATES.test(folded));
}

/** Parts "Ann: book the room" or "ann book the room" into the person and the rest. */
function splitName(text: string, { owners }: Setting): { named: OwnerMatch | null; rest: string } {
  const [label = '', name = ''] = LABEL.exec(text) ?? [];
  const labelled = owners.named(name);
  if (labelled) return { named: labelled, rest: text.slice(label.length) };

  const tokens = tokenize(text);
  const named = owners.at(tokens, 0);
  const rest = text.slice(tokens[named?.next ?? 0]?.start ?? text.length);
  const leads =
    named?.evidence === 'known' && !matchAt(tokens, named.next, ABOUT_THEM) && isOrder(rest);
  return leads ? { named, rest } : { named: null, rest: text };
}

/** "Send the deck by Friday and book the room by Monday" is two tasks, as each has its date. */
function splitByDates({ owner, words }: Commitment, context: NotesContext): Commitment[] {
  const parts = words.split(/(?:,? (?:and then|and|then|y)|[,;]) (?=\p{L})/u);
  const areTasks =
    parts.length > 1 &&
    parts.every((part, index) => (index === 0 || isOrder(part)) && findDue(part, context));
  return (
    areTasks ? parts : words.split('; ').filter((part, index) => index === 0 || isOrder(part))
  ).map(part => ({ owner, words: part }));
}

function withoutPreamble(text: string): string {
  const tokens = tokenize(text);
  return text
    .slice(tokens[skip(tokens, 0, PREAMBLE)]?.start)
    .replace(/^(?:to|will|needs to|va a) /i, '');
}

/** The tasks in one sentence, whose fields have been taken out. */
export function readSentence(
  fields: Fields,
  setting: SentenceSetting,
  context: NotesContext,
): Omit<NoteDraft, 'source'>[] {
  const led = fields.named
    ? { named: fields.named, rest: fields.rest }
    : splitName(fields.rest, setting);
  const named =
    led.named?.evidence === 'capitals' && !setting.isListed && !isOrder(led.rest)
      ? null
      : led.named;
  const owner = named ? named.owner : setting.owner;

  const words = withoutPreamble(led.rest);
  const isPlainOrder = isOrder(words) && !setting.owners.at(tokenize(led.rest), 0);
  const isPromised =
    owner !== null && /^(?:will|to|needs to) /i.test(led.rest) && isTaskVerb(firstWord(words));
  const isWanted =
    setting.isListed ||
    owner !== null ||
    (setting.takesOrders && (isPlainVerb(firstWord(words)) || TAKES_OBJECT.test(words))) ||
    Boolean(fields.due ?? findDue(words, context));
  const whole = [{ owner, words }];

  const found =
    isPromised || (isPlainOrder && isWanted)
      ? whole
      : findCommitments(led.rest, { ...setting, speaker: owner ?? setting.speaker });
  const isItem = setting.isListed && !STATES.test(fold(words)) && !words.endsWith('?');
  const opener = found.length === 1 ? /^[^,]{1,40}(?=,)/.exec(led.rest)?.[0] : undefined;
  const dueAhead = opener ? withDue(opener, context) : null;

  return (found.length === 0 && isItem ? whole : found)
    .flatMap(commitment => splitByDates(commitment, context))
    .map(commitment => {
      const { title, due } = withDue(commitment.words, context);
      return {
        title,
        owner: commitment.owner ?? owner,
        due: fields.due ?? due ?? (dueAhead?.title === '' ? dueAhead.due : null),
      };
    });
}
