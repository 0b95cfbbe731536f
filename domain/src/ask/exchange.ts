import type { Named } from '../words/findPeople';
import type { Reply } from './ask';
import type { Puzzle, Reading, Setting } from './read/reading';
import type { Request } from './read/requests/readRequest';
import type { Library } from './run/library';
import type { Speaker } from './say/speaker';

/** A second reader, for the words that the built-in one can't account for. It sees no task. */
export type FallbackReader = (question: string, setting: Setting) => Promise<Reading | Request>;

/** All that one turn of a conversation works with. */
export interface Exchange extends Setting {
  question: string;
  library: Library;
  voice: Speaker;
}

export function reply(
  { language, thread }: Exchange,
  parts: Pick<Reply, 'outcome' | 'text'> & Partial<Reply>,
): Reply {
  const bare = { cites: [], chips: [], choices: [], draft: null };
  return { ...bare, language, thread: { ...thread, waiting: null }, ...parts };
}

export function refuse(exchange: Exchange, why: Parameters<Speaker['say']>[0]): Reply {
  return reply(exchange, { outcome: 'unsupported', text: exchange.voice.say(why) });
}

export function clarify(exchange: Exchange, among: Named[]): Reply {
  const { voice, thread, question, meant } = exchange;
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
export function decline(exchange: Exchange, { words, rest, isTangled }: Puzzle): Reply {
  const { say } = exchange.voice;
  if (!words) return refuse(exchange, isTangled ? 'cannot.tangled' : 'cannot');
  return reply(exchange, {
    outcome: 'unsupported',
    text: say('cannot.words', { words }),
    choices: rest ? [{ label: say('cannot.rest', { words }), turn: { query: rest } }] : [],
  });
}
