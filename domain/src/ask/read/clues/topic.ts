import { difference, isEqual } from 'es-toolkit';
import { keywordsOf, type Topics } from '../../topics';
import type { Understood } from '../reading';
import { namesTasks } from '../subject';
import { has, is, placeOf, termBefore, type Clue, type Term } from '../term';
import { closestWords, completed, placeInTitle } from './closest';
import { asksByVerb } from './mood';
import { asksAfterTask, isDefinite, surelyNamesTopic } from './unknownWords';

interface TopicReading extends Pick<Understood, 'skipped' | 'guess'> {
  clues: Clue[];
  /** Words that are no topic either. */
  unknown?: string;
}

const wordsIn = (terms: Term[]): Term[] => terms.filter(term => is(term, 'word'));

/** The words as they were typed, with the small ones between them. */
function phraseOf(words: Term[], text: string): string {
  return words
    .map((word, at) => {
      const gap = text.slice(words[at - 1]?.end ?? word.start, word.start);
      return (keywordsOf(gap).length > 0 ? ' ' : gap) + word.text;
    })
    .join('');
}

/** The less else shows that a task is meant, the better the words have to fit one. */
function isFound(words: Term[], terms: Term[], text: string, topics: Topics): boolean {
  const phrase = phraseOf(words, text);
  const isAsked = asksAfterTask(terms) || has(terms, 'say', 'regarding');
  const isQuoted =
    (has(terms, 'say') && has(terms, 'who', 'anyone', 'regarding')) ||
    termBefore(terms, placeOf(terms, 'word'))?.word === 'anything';
  if (namesTasks(terms) || isQuoted || (isAsked && isDefinite(terms)))
    return topics.find(phrase, 'anywhere').length > 0;

  const [word, ...more] = words;
  const titles = topics.find(phrase, 'title').map(topics.titleOf);
  if (!word || more.length > 0 || asksByVerb(terms)) return titles.length > 0;
  const isNamed =
    isAsked || isDefinite(terms) || terms.every(term => is(term, 'word', 'and', 'instead'));
  return (
    isNamed && titles.some(title => placeInTitle(word, title) > 0 || keywordsOf(title).length === 1)
  );
}

/** One topic, or two in "the lease and the deck". */
function foundTopics(terms: Term[], text: string, topics: Topics): Term[][] {
  const first = placeOf(terms, 'word');
  const joint = terms.findIndex((term, at) => at > first && is(term, 'and', 'or'));
  const whole = [wordsIn(terms)];
  const halves = joint < 0 ? whole : [terms.slice(0, joint), terms.slice(joint)].map(wordsIn);
  const found = [whole, halves].find(parts =>
    parts.every(part => isFound(part, terms, text, topics)),
  );
  if (found) return found;

  const isAboutOne =
    asksAfterTask(terms) || has(terms, 'person', 'who') || is(terms[0], 'do', 'hold', 'be');
  const mayStretch =
    isAboutOne &&
    (isDefinite(terms) || has(terms, 'person')) &&
    !has(terms, 'list') &&
    (!has(terms, 'I') || has(terms, 'give', 'past'));
  const closest = closestWords(terms, topics);
  // "Buying a light bulb" is "Get light bulbs", but "washing the dog" is not "Walk the dog".
  const differsInVerb =
    has(terms, 'list') && closest.length > 1 && isEqual(closest, wordsIn(terms).slice(1));
  if (closest.length > 0 && (mayStretch || differsInVerb)) return [closest];
  return surelyNamesTopic(terms) ? whole : [];
}

/** Reads the words that nothing else accounts for as the subject of a task. */
export function readTopic(sentence: Term[], text: string, topics: Topics): TopicReading {
  const at = placeOf(sentence, 'word');
  if (at < 0) return { clues: [] };
  const mayComplete =
    (asksAfterTask(sentence) || has(sentence, 'when')) && !has(sentence, 'list', 'my');
  const terms = sentence.map(term =>
    mayComplete && is(term, 'word') ? completed(term, topics) : term,
  );
  const parts = foundTopics(terms, text, topics);
  const typed = phraseOf(wordsIn(sentence), text);
  if (parts.length === 0) return { clues: [], unknown: typed };

  const isLed = is(termBefore(terms, at), 'on', 'regarding', 'of', 'for');
  const kind = has(terms, 'mention') || (has(terms, 'say') && !isLed) ? 'mention' : 'topic';
  return {
    clues: [
      { at, any: parts.map(part => ({ kind, words: phraseOf(part, text) })), isSubject: !isLed },
    ],
    skipped: difference(wordsIn(terms), parts.flat()).map(word => word.text),
    guess: isDefinite(terms) || surelyNamesTopic(terms) ? undefined : typed,
  };
}
