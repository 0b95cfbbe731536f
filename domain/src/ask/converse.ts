import { answer, answerEach } from './answer';
import type { Reply, Thread, Turn } from './ask';
import type { Asker } from './asker';
import { clarify, decline, refuse, type Exchange, type FallbackReader } from './exchange';
import { propose } from './propose';
import { readCourtesy } from './read/courtesy';
import { readRequest } from './read/requests/readRequest';
import { languageOfQuestion } from './read/tables/lexicon';
import { withoutHesitations } from './read/terms/tidy';
import { openLibrary } from './run/library';
import type { TaskSource } from './run/reach';
import { speakerOf } from './say/speaker';
import { resumed } from './thread';
import { understand } from './understand';

async function respond(exchange: Exchange, fallback: FallbackReader | null): Promise<Reply> {
  const { question, asker, language, thread, meant } = exchange;
  const courtesy = readCourtesy(question);
  if (courtesy) return refuse(exchange, courtesy);
  const request = readRequest(question, exchange);
  if (request) return propose(request, exchange);
  const several = await answerEach(exchange);
  if (several) return several;

  let reading: Awaited<ReturnType<FallbackReader>> = await understand(question, exchange);
  if (reading.kind === 'puzzle' && fallback)
    reading = await fallback(question, { asker, language, thread, meant });

  if (reading.kind === 'query') return answer(reading, exchange);
  if (reading.kind === 'request') return propose(reading, exchange);
  if (reading.kind === 'namesakes') return clarify(exchange, reading.among);
  return reading.isSlight && reading.rest && reading.words
    ? answer({ query: reading.rest, remarks: [reading.words] }, exchange)
    : decline(exchange, reading);
}

/** One turn of Ask: words become a query, code runs it, and the reply is worded from what it found. */
export function converse(
  turn: Turn,
  thread: Thread,
  asker: Asker,
  source: TaskSource,
  fallback: FallbackReader | null,
): Promise<Reply> {
  const { question, meant } = 'query' in turn ? { question: '', meant: [] } : turn;
  const said = resumed({ question: withoutHesitations(question), meant }, thread, asker);
  const language = languageOfQuestion(said.question, asker.locale);
  const [voice, library] = [speakerOf(asker, language), openLibrary(source, language)];
  const exchange = { ...said, asker, language, thread, voice, library };
  return 'query' in turn ? answer(turn, exchange) : respond(exchange, fallback);
}
