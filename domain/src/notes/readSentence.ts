import type { DueDate } from '../tasks/due';
import { findDue } from '../words/dates/findDue';
import { PREAMBLE } from '../words/line/leadWords';
import { skip } from '../words/phrases';
import { tokenize } from '../words/tokens';
import { findCommitments, type Commitment } from './commitments';
import type { NoteDraft, NotesContext, Owner } from './draft';
import { withDue } from './dueWords';
import type { Fields } from './fields';
import { withLeadingName } from './leadingName';
import type { Setting } from './openings';
import type { Owners } from './owners';
import type { Section } from './sections';
import { isClearOrder, isOrder, isStatement } from './wording';

export interface SentenceSetting extends Setting {
  section: Section;
  opensItem: boolean;
}

export type SentenceTask = Omit<NoteDraft, 'source'>;

function withoutPreamble(text: string): string {
  const tokens = tokenize(text);
  return text.slice(tokens[skip(tokens, 0, PREAMBLE)]?.start);
}

function ownerOf({ named, rest }: Fields, { section, isListed }: SentenceSetting): Owner | null {
  // "Kitchen: repaint the door" under Ann's heading is still Ann's.
  const isDoubtful =
    named?.evidence === 'capitals' && (section.owner || !(isListed || isOrder(rest)));
  return named && !isDoubtful ? named.owner : section.owner;
}

/** Outside a list of actions, an order needs a date, a person or a line of its own to count. */
function counts({ owner, words }: Commitment, { section, opensItem }: SentenceSetting): boolean {
  if (section.topic === 'listing') return false;
  return owner !== null || (section.topic === null && opensItem && isClearOrder(words));
}

/** A question, or news of a thing or a person: "Ann already sent it". */
function isRemark(words: string, owners: Owners): boolean {
  const tokens = tokenize(words);
  const subject = owners.at(tokens, 0);
  const predicate = subject?.evidence === 'known' ? words.slice(tokens[subject.next]?.start) : '';
  return words.endsWith('?') || isStatement(words) || isStatement(predicate);
}

function commitmentsIn(
  fields: Fields,
  setting: SentenceSetting,
  context: NotesContext,
): Commitment[] {
  const { isListed, owners, section } = setting;
  const owner = ownerOf(fields, setting);
  const said = withoutPreamble(fields.rest);
  const words = owner ? said.replace(/^(?:to|will|needs to|va a) /i, '') : said;
  const whole = { owner, words };
  const hasDate = Boolean(fields.due ?? findDue(words, context));

  const isGiven = isOrder(words) && (owner !== null || !owners.at(tokenize(words), 0));
  if (isGiven && (isListed || (hasDate && !words.includes(': ')) || counts(whole, setting)))
    return [whole];

  const found = findCommitments(fields.rest, { ...setting, speaker: owner ?? setting.speaker });
  if (found.length > 0) return found.map(each => ({ ...each, owner: each.owner ?? owner }));

  const isAssigned = fields.named?.evidence === 'known' && hasDate && section.topic !== 'listing';
  return (isListed || isAssigned) && !isRemark(words, owners) ? [whole] : [];
}

/** "Send the deck by Friday and book the room by Monday" is two tasks, as each has its date. */
function partsOf(words: string, context: NotesContext): string[] {
  const isTask = (part: string, index: number): boolean => index === 0 || isOrder(part);
  const clauses = words.split(/(?:,? (?:and then|and|then|y)|[,;]) (?=\p{L})/u);
  const areDated =
    clauses.length > 1 &&
    clauses.every(isTask) &&
    clauses.every(clause => findDue(clause, context));
  return areDated ? clauses : words.split(/; | also (?=the |i |we )/).filter(isTask);
}

/** The date in "By Monday, Ann will…". */
function openingDate(text: string, context: NotesContext): DueDate | null {
  const { title, due } = withDue(/^[^,]{1,40}(?=,)/.exec(text)?.[0] ?? '', context);
  return title === '' ? due : null;
}

/** The tasks in one sentence, whose fields have been taken out. */
export function readSentence(
  fields: Fields,
  setting: SentenceSetting,
  context: NotesContext,
): SentenceTask[] {
  const led =
    setting.section.owner && /^(?:ask|remind|get) /i.test(fields.rest)
      ? fields
      : withLeadingName(fields, setting);
  return commitmentsIn(led, setting, context).flatMap(({ owner, words }) =>
    partsOf(words, context).map(part => {
      const { title, due } = withDue(part, context);
      return { title, owner, due: fields.due ?? due ?? openingDate(fields.rest, context) };
    }),
  );
}
