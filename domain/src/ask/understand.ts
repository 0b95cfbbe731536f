import type { Exchange } from './exchange';
import { namesTopic } from './query';
import type { Reading } from './read/reading';
import { mayNameTopic } from './read/readQuestion';
import { readWithShortName } from './read/shortName';
import { intervalOf } from './run/conditions';
import { recentPeriod } from './run/reach';
import { runQuery } from './run/runQuery';
import { NO_TOPICS } from './topics';

const MOST_GUESSES = 5;

/** Reads a question with the built-in reader. The tasks' words are loaded only if it may need them. */
export async function understand(question: string, setting: Exchange): Promise<Reading> {
  const { asker, meant, library } = setting;
  const topics = mayNameTopic(question, setting)
    ? await library.topics(intervalOf(recentPeriod(asker.today), asker))
    : NO_TOPICS;
  const reading = readWithShortName(question, setting, topics);
  if (reading.kind !== 'namesakes' || reading.among.length > MOST_GUESSES) return reading;

  // "Daniel's note on the contract" needs no asking if only one Daniel has to do with it.
  const fitting: Reading[] = [];
  for (const { id } of reading.among) {
    const guess = readWithShortName(question, { ...setting, meant: [...meant, id] }, topics);
    if (guess.kind !== 'query' || !namesTopic(guess.query.filters)) return reading;
    if ((await runQuery(guess.query, asker, library)).tasks.length > 0) fitting.push(guess);
  }
  return (fitting.length === 1 && fitting[0]) || reading;
}
