import { compact } from 'es-toolkit';
import type { InWords, Reply, Thread, Turn } from './ask';
import type { Asker } from './asker';
import { clarify, decline, reply, type Exchange, type FallbackReader } from './exchange';
import { propose } from './propose';
import { readCourtesy } from './read/courtesy';
import type { Understood } from './read/reading';
import { readRequest } from './read/requests/readRequest';
import { languageOfQuestion } from './read/tables/lexicon';
import { withoutHesitations } from './read/terms/tidy';
import { openLibrary } from './run/library';
import type { TaskSource } from './run/reach';
import { runQuery } from './run/runQuery';
import { chipsOf } from './say/chips';
import { describe } from './say/describe';
import { speakerOf } from './say/speaker';
import { resumed, threadAfter } from './thread';
import { understand } from './understand';

async function answer(
  { query, skipped = [], remarks = [], taken }: Omit<Understood, 'kind'>,
  exchange: Exchange,
): Promise<Reply> {
  const { asker, library, voice } = exchange;
  const findings = await runQuery(query, asker, library);
  const quoted = (texts: string[]): string[] => texts.map(text => voice.say('quote', { text }));
  const lines = [
    describe(findings, query, voice),
    taken && voice.say('taken', taken),
    skipped.length > 0 && voice.say('skipped', { words: voice.either(quoted(skipped)) }),
    remarks.length > 0 && voice.say('remarks', { words: voice.list(quoted(remarks)) }),
  ];
  return reply(exchange, {
    outcome: 'answer',
    text: compact(lines).join('\n'),
    cites: query.focus === 'idle' ? [] : findings.tasks.map(({ id }) => id),
    chips: chipsOf(query, findings.tasks, voice),
    thread: threadAfter(query, findings, asker.me.id),
  });
}

async function respond(said: InWords, exchange: Exchange): Promise<Reply> {
  const { asker, thread, voice, fallback } = exchange;
  const courtesy = readCourtesy(said.question);
  if (courtesy) return reply(exchange, { outcome: 'unsupported', text: voice.say(courtesy) });
  const own =
    readRequest(said.question, asker, voice.language) ?? (await understand(said, exchange));
  const reading =
    own.kind === 'puzzle' && fallback
      ? await fallback(said.question, {
          asker,
          thread,
          language: voice.language,
          meant: said.meant,
        })
      : own;

  switch (reading.kind) {
    case 'query':
      return answer(reading, exchange);
    case 'request':
      return propose(reading, said, exchange);
    case 'namesakes':
      return clarify(exchange, said, reading.among);
    case 'puzzle':
      return reading.isSlight && reading.rest && reading.words
        ? answer({ query: reading.rest, remarks: [reading.words] }, exchange)
        : decline(exchange, reading.words, reading.rest);
  }
}

/** One turn of Ask: words become a query, code runs it, and the reply is worded from what it found. */
export function converse(
  turn: Turn,
  thread: Thread,
  asker: Asker,
  source: TaskSource,
  fallback: FallbackReader | null,
): Promise<Reply> {
  const language = languageOfQuestion('question' in turn ? turn.question : '', asker.locale);
  const voice = speakerOf(asker, language);
  const exchange = { asker, thread, voice, fallback, library: openLibrary(source, language) };
  if ('query' in turn) return answer(turn, exchange);
  const said = { ...turn, question: withoutHesitations(turn.question) };
  return respond(resumed(said, thread, asker), exchange);
}
