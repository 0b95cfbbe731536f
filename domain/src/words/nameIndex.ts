import { uniq } from 'es-toolkit';
import { wordSet } from './phrases';
import { tokenize } from './tokens';

export interface Named {
  id: string;
  name: string;
}

export const LONGEST_NAME = 5;

/** Parts of a name that name nobody by themselves. */
const PARTICLES = wordSet(`
  de del la las los el y da di van von der bin al the of and from at my mr mrs ms miss dr prof sr sra
  jr cllr
`);

export function nameWords(name: string): string[] {
  return tokenize(name)
    .map(({ word }) => word)
    .filter(word => /[\p{L}\p{N}]/u.test(word));
}

/** Any run of a name's words, "Daniel O", and handles such as "dokoro". */
function waysToWrite(name: string): string[] {
  const words = nameWords(name).slice(0, LONGEST_NAME);
  // "Maya's mum" is not Maya.
  if (words.includes("'s")) return [words.join(' ')];

  const runs = [words, words.flatMap(word => word.split('-'))].flatMap(parts =>
    parts.flatMap((_, from) =>
      parts.slice(from).map((__, more) => parts.slice(from, from + more + 1)),
    ),
  );
  const names = runs
    .filter(
      run =>
        run.length === words.length ||
        !(PARTICLES.has(run.at(-1) ?? '') || /^(?:.|\d+)$/.test(run.join(' '))),
    )
    .map(run => run.join(' '));

  const [first = '', last = ''] = [words[0], words.at(-1)];
  if (words.length < 2) return names;
  const handles = [
    first + last,
    `${first}.${last}`,
    `${first}_${last}`,
    first[0] + last,
    first + last[0],
  ];
  return [...names, `${first} ${last[0]}`, ...handles.map(handle => `@${handle}`)];
}

const indexes = new WeakMap<readonly Named[], Map<string, Named[]>>();

/** People by each way to write their name. It is built once for a list. */
export function nameIndex<P extends Named>(people: readonly P[]): ReadonlyMap<string, P[]> {
  let index = indexes.get(people);
  if (!index) {
    index = new Map();
    for (const person of people) {
      for (const key of uniq(waysToWrite(person.name))) {
        const namesakes = index.get(key) ?? [];
        namesakes.push(person);
        index.set(key, namesakes);
      }
    }
    indexes.set(people, index);
  }
  return index as Map<string, P[]>;
}
