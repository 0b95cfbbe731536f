import { wordSet } from './phrases';
import { tokenize } from './tokens';

export interface Named {
  id: string;
  name: string;
}

export const LONGEST_NAME = 5;

/** Parts of a name that name nobody by themselves. */
const PARTICLES = wordSet(`
  de del la las los el y da di van von der bin the of and from at my mr mrs ms miss dr prof sr sra jr
`);

export function nameWords(name: string): string[] {
  return tokenize(name)
    .map(({ word }) => word)
    .filter(word => /[\p{L}\p{N}]/u.test(word));
}

/** "José Luis Ferrán" is also José, José Luis, Luis Ferrán and so on. */
function runsOf(words: string[]): string[] {
  const runs: string[] = [];
  words.forEach((last, end) => {
    if (PARTICLES.has(last) || /^(?:.|\d+)$/.test(last)) return;
    for (let start = 0; start <= end; start++) runs.push(words.slice(start, end + 1).join(' '));
  });
  return runs;
}

function waysToWrite(words: string[]): string[] {
  const whole = words.join(' ');
  // "Maya's mum" is not Maya.
  if (words.includes("'s")) return [whole];

  const names = [whole, ...runsOf(words), ...runsOf(whole.split(/[ -]/, LONGEST_NAME))];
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

function buildIndex<P extends Named>(people: readonly P[]): Map<string, P[]> {
  const index = new Map<string, P[]>();
  const entry = (key: string): P[] => index.get(key) ?? index.set(key, []).get(key) ?? [];
  for (const person of people) {
    const words = nameWords(person.name).slice(0, LONGEST_NAME);
    if (words.length === 0) continue;
    words.forEach(entry);
    for (const key of new Set(waysToWrite(words))) entry(key).push(person);
  }
  return index;
}

const indexes = new WeakMap<readonly Named[], Map<string, Named[]>>();

/**
 * People by each way to write their name, built once for a list. Every word that can begin a name
 * has an entry, so "van" is there, with nobody.
 */
export function nameIndex<P extends Named>(people: readonly P[]): ReadonlyMap<string, P[]> {
  if (!indexes.has(people)) indexes.set(people, buildIndex(people));
  return indexes.get(people) as Map<string, P[]>;
}
