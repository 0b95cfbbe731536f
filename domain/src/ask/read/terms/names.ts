import type { Named, NameMatch } from '../../../words/findPeople';
import { nameWords } from '../../../words/nameIndex';
import { isCapitalised, type Token } from '../../../words/tokens';
import type { Topics } from '../../topics';
import { LINKS, STATES, type Sense } from '../tables/senses';
import { is, type Term } from '../term';

/** A name, and where it stands. */
export interface Place {
  name: NameMatch<Named>;
  token: Token;
  before: Term | undefined;
  after: Pick<Term, 'sense' | 'word'> | undefined;
  /** The sense that the name has as an ordinary word. */
  otherwise: Sense | undefined;
}

const AFTER_A_NAME: Sense[] = [...STATES, 'and', 'or', 'task', 'pause', 'owe', 'say', 'handle'];
const THIRD_PERSON_VERB = /^(?:is|has|had|hasn'?t|needs|wants)$|[^e]ed$/;

/** Tells "what does Will have" from "what will be due", and Bill from the water bill. */
export function isPerson({ name, token, before, after, otherwise }: Place): boolean {
  if (name.end > token.end || !(name.everyday || otherwise)) return true;
  if (is(before, 'the', 'my')) return false;
  const isWrittenAsName = isCapitalised(token) && /\p{Ll}/u.test(token.text);
  if (isWrittenAsName && before && !is(before, 'pause')) return true;

  const isFirstName = name.people.some(person => nameWords(person.name)[0] === token.word);
  if (!isFirstName) return !before && !after;
  if (!otherwise) return !is(before, 'word') || /^(?:see|meet|call)/.test(before?.word ?? '');
  if (!after || THIRD_PERSON_VERB.test(after.word)) return true;
  if (is(before, ...LINKS, 'instead', 'only', 'whether', 'quiet', 'chased')) return true;
  return is(after, ...AFTER_A_NAME) && !is(before, 'what', 'who', 'task');
}

/** Part of a group's name, or a name such as "Work", needs a sign that the group is meant. */
export function isGroup(place: Place, words: string, topics: Topics): boolean {
  const { name, token, before, after, otherwise } = place;
  if (is(after, 'team') || is(before, 'team')) return true;
  const isLabel = is(after, 'task', 'thing', 'list', 'holder', 'those');
  if (otherwise && name.end === token.end) {
    const isNoun = is({ sense: otherwise }, 'thing', 'soft', 'kids', 'team', 'task');
    return isNoun && (isLabel || is(before, 'on', 'for', 'except'));
  }
  const isWhole = name.people.some(
    group => nameWords(group.name).length <= nameWords(words).length,
  );
  return isWhole || isLabel || (!is(after, 'word') && topics.find(words, 'title').length === 0);
}
