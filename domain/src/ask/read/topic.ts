import { maxBy } from 'es-toolkit';
import { keywordsOf, type Topics } from '../topics';
import { has, is, PREPOSITIONS, termBefore, type Clue, type Term } from './term';

export interface TopicReading {
  clues: Clue[];
  /** Words that no task has, left out to reach the closest one. The answer names them. */
  skipped: string[];
  /** Words that are no topic either. */
  unknown: string | null;
}

/** The words as they were typed, with the small ones between them. */
function phraseOf(words: Term[], text: string): string {
  return words
    .map((word, at) => {
      const gap = text.slice(words[at - 1]?.end ?? word.start, word.start);
      return (keywordsOf(gap).length > 0 ? ' ' : gap) + word.text;
    })
    .join('');
}

/** Whether anything but the unknown words shows that the question is about a task. */
function speaksOfTasks(terms: Term[]): boolean {
  if (has(terms, 'task', 'list', 'handOffs', 'mention', 'overdue', 'due', 'group')) return true;
  if (has(terms, 'person') || (has(terms, 'thing') && has(terms, 'on'))) return true;
  const asksWho = has(terms, 'who', 'anyone');
  return (
    has(terms, 'about', 'finish', 'started', 'cancelled', 'update', 'await') ||
    (asksWho &&
      (has(terms, 'hold', 'handle', 'give') ||
        is(
          termBefore(
            terms,
            terms.findIndex(term => is(term, 'word')),
          ),
          'on',
        )))
  );
}

/** Whether "no task is about that" answers the question, and isn't a guess at an unknown word. */
function surelyNamesTopic(terms: Term[]): boolean {
  const first = terms.findIndex(term => is(term, 'word'));
  const before = terms[first - 1];
  const after = terms.slice(first).find(term => !is(term, 'word'));
  if (is(after, 'list')) return false;
  if (has(terms, 'list', 'task')) {
    const opensWithVerb = is(terms[0], 'be', 'do', 'hold') || has(terms, 'whether');
    return (
      is(before, ...PREPOSITIONS, 'the', 'put', 'mention') ||
      (opensWithVerb && has(terms, 'list')) ||
      (has(terms, 'when') && is(before, 'be', 'my'))
    );
  }
  // "Where is my parcel" and "when is my rent due" may as well be meant for another assistant.
  if (has(terms, 'my', 'howMany') || (has(terms, 'I') && !has(terms, 'thing', 'give', 'handOffs')))
    return false;
  const isDefinite = /^(?:the|our|el|la|los|las|lo|del)$/.test(before?.word ?? '');
  const isSubjectMatter =
    is(before, 'on', 'mention') && has(terms, 'thing', 'mention', 'say', 'handle');
  const isFramed = is(after, 'about') || is(before, 'about') || is(terms[first - 2], 'about');
  return speaksOfTasks(terms) && (isDefinite || isSubjectMatter || isFramed);
}

/** The most words that one title has, if they say enough to tell which task is meant. */
function closestWords(words: Term[], terms: Term[], topics: Topics): Term[] {
  const hits = words.map(({ text }) => new Set(topics.find(text, 'title')));
  const candidates = [...new Set(hits.flatMap(ids => [...ids]))]
    .map(id => ({ id, shared: words.filter((_, at) => hits[at]?.has(id)) }))
    // A title's first word is mostly its verb, which many tasks could have.
    .filter(({ id, shared }) => shared.length > 1 || !opensTitle(shared[0], topics.titleOf(id)));
  const best = maxBy(candidates, ({ shared }) => shared.length)?.shared ?? [];
  const isContested = candidates.some(
    ({ shared }) => shared.length === best.length && shared.some(word => !best.includes(word)),
  );
  // "The holiday party" is not "Birthday party", but "did the laptops arrive" is "Order laptops".
  const isQualified =
    best.length === 1 &&
    best.some(word => {
      const before = terms[terms.indexOf(word) - 1];
      return (
        is(before, 'word') &&
        is(terms[terms.indexOf(word) - 2], 'the') &&
        candidates.every(({ id }) => keywordsOf(topics.titleOf(id)).length > 2)
      );
    });
  return isContested || isQualified || best.length * 2 < words.length ? [] : best;
}

function opensTitle(word: Term | undefined, title: string): boolean {
  const [first = '', ...rest] = keywordsOf(title);
  return rest.length > 0 && word?.word.slice(0, 3) === first.slice(0, 3);
}

/** "Cert" for "certificate". */
function completed(word: Term, topics: Topics): Term {
  if (word.word.length < 4 || topics.find(word.text, 'anywhere').length > 0) return word;
  const whole = topics.titleWords().find(known => known.startsWith(word.word));
  return whole && whole.length > word.word.length + 2 ? { ...word, text: whole } : word;
}

/** Reads the words that nothing else accounts for as the subject of a task. */
export function readTopic(sentence: Term[], text: string, topics: Topics): TopicReading {
  const isLenient = speaksOfTasks(sentence) && !has(sentence, 'list');
  const terms = sentence.map(term =>
    isLenient && is(term, 'word') ? completed(term, topics) : term,
  );
  const words = terms.filter(term => is(term, 'word'));
  const at = terms.findIndex(term => is(term, 'word'));
  const isQuoted =
    has(terms, 'mention') || (has(terms, 'say') && !is(termBefore(terms, at), 'on', 'of', 'for'));
  const kind = isQuoted ? 'mention' : 'topic';
  const reading = (parts: Term[][], skipped: Term[] = []): TopicReading => ({
    clues: [
      {
        at,
        any: parts.map(part => ({ kind, words: phraseOf(part, text) })),
        isSubject: !is(termBefore(terms, at), 'on'),
      },
    ],
    skipped: skipped.map(word => word.text),
    unknown: null,
  });
  if (words.length === 0) return { clues: [], skipped: [], unknown: null };

  function isFound(part: Term[]): boolean {
    const phrase = phraseOf(part, text);
    if (speaksOfTasks(terms) || has(terms, 'say') || part.length > 1)
      return topics.find(phrase, 'anywhere').length > 0;
    const isNamed = terms.length === 1 || is(terms[at - 1], 'the', 'instead', 'and', 'on');
    return (
      isNamed && topics.find(phrase, 'title').some(id => !opensTitle(part[0], topics.titleOf(id)))
    );
  }
  if (isFound(words)) return reading([words]);

  const joint = terms.findIndex((term, place) => place > at && is(term, 'and', 'or'));
  const halves = [terms.slice(0, joint), terms.slice(joint)].map(half =>
    half.filter(term => is(term, 'word')),
  );
  if (joint > 0 && halves.every(isFound)) return reading(halves);

  const isAboutOne =
    isLenient || (is(terms[0], 'do', 'hold', 'be') && !has(terms, 'list', 'I', 'my'));
  const closest = isAboutOne ? closestWords(words, terms, topics) : [];
  if (closest.length > 0)
    return reading(
      [closest],
      words.filter(word => !closest.includes(word)),
    );
  if (surelyNamesTopic(terms)) return reading([words]);
  return { clues: [], skipped: [], unknown: phraseOf(words, text) };
}
