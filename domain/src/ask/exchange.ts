import type { Named } from '../words/findPeople';
import type { InWords, Reply, Thread } from './ask';
import type { Asker } from './asker';
import type { Query } from './query';
import type { Reading, Setting } from './read/reading';
import type { Request } from './read/requests/readRequest';
import type { Library } from './run/library';
import type { Speaker } from './say/speaker';

/** A second reader, for the words that the built-in one can't account for. It sees no task. */
export type FallbackReader = (question: string, setting: Setting) => Promise<Reading | Request>;

/** All that one turn of a conversation works with. */
export interface Exchange {
  asker: Asker;
  thread: Thread;
  library: Library;
  voice: Speaker;
  fallback: FallbackReader | null;
}

export function reply(
  { voice, thread }: Exchange,
  parts: Pick<Reply, 'outcome' | 'text'> & Partial<Reply>,
): Reply {
  return {
    language: voice.language,
    cites: [],
    chips: [],
    choices: [],
    draft: null,
    thread: { ...thread, waiting: null },
    ...parts,
  };
}

export function clarify(exchange: Exchange, { question, meant }: InWords, among: Named[]): Reply {
  const { voice, thread } = exchange;
  return reply(exchange, {
    outcome: 'clarify',
    text: voice.say('which', { names: voice.either(among.map(({ name }) => name)) }),
    choices: among.map(({ id, name }) => ({
      label: name,
      turn: { question, meant: [...meant, id] },
    })),
    thread: { ...thread, waiting: { question, meant, among: among.map(({ id }) => id) } },
  });
}

/** Names the words that stood in the way, and offers the question without them. */
export function decline(exchange: Exchange, words: string | null, rest: Query | null): Reply {
  const { say } = exchange.voice;
  if (words === null) return reply(exchange, { outcome: 'unsupported', text: say('cannot') });
  return reply(exchange, {
    outcome: 'unsupported',
    text: say('cannot.words', { words }),
    choices: rest ? [{ label: say('cannot.rest', { words }), turn: { query: rest } }] : [],
  });
}
