import { peopleNamed } from '../../words/findPeople';
import { nameWords } from '../../words/nameIndex';
import { isCapitalised, tokenize } from '../../words/tokens';
import type { Topics } from '../topics';
import type { Reading, Setting } from './reading';
import { readQuestion } from './readQuestion';
import { lexiconOf } from './tables/lexicon';
import { pickAmong } from './terms/pronouns';

const SHORTEST = 3;

/** Reads a question, with "Max" as Maximiliana if it is nothing else and the rest then makes sense. */
export function readWithShortName(question: string, setting: Setting, topics: Topics): Reading {
  const { asker, language, meant } = setting;
  const lexicon = lexiconOf(language);
  const asTyped = readQuestion(question, setting, topics);
  const tokens = tokenize(question);

  for (const [at, token] of tokens.entries()) {
    const { word, text, start, end } = token;
    // "Is ham on my list" makes sense without Hamid.
    const looksLikeName = (at > 0 && isCapitalised(token)) || tokens[at + 1]?.word === "'s";
    const isNoun = lexicon.senses.get(tokens[at - 1]?.word ?? '')?.includes('the');
    if (!looksLikeName && (isNoun || asTyped.kind !== 'puzzle')) continue;
    if (word.length < SHORTEST || lexicon.words.has(word)) continue;

    const longer = asker.people.filter(({ name }) => nameWords(name)[0]?.startsWith(word));
    const [person, ...others] = pickAmong(longer, meant);
    if (!person || topics.find(word, 'title').length > 0) continue;
    if (peopleNamed(word, [asker.me, ...asker.people, ...asker.groups]).length > 0) continue;

    const inFull = question.slice(0, start) + person.name + question.slice(end);
    const reading = readQuestion(inFull, { ...setting, meant: [...meant, person.id] }, topics);
    if (reading.kind !== 'query') continue;
    return others.length > 0
      ? { kind: 'namesakes', among: longer }
      : { ...reading, taken: { typed: text, name: person.name } };
  }
  return asTyped;
}
