import { compact } from 'es-toolkit';
import { findPeople } from '../words/findPeople';
import type { InWords, Reply, Thread, Turn } from './ask';
import type { Asker } from './asker';
import { clarify, decline, reply, type Exchange, type FallbackReader } from './exchange';
import { propose } from './propose';
import { only, requirements, type Query } from './query';
import { languageOfQuestion } from './read/lexicon';
import type { Understood } from './read/readQuestion';
import { readRequest } from './read/readRequest';
import { openLibrary } from './run/library';
import { isOwner, sharesOf } from './run/rank';
import type { TaskSource } from './run/reach';
import { runQuery, type Findings } from './run/runQuery';
import { chipsOf } from './say/chips';
import { describe } from './say/describe';
import { speakerOf } from './say/speaker';
import { understand } from './understand';

/** After "who has the most?", "those" are that person's tasks and "she" is that person. */
function threadAfter(query: Query, { tasks }: Findings, myId: string): Thread {
  const [named] = requirements(query.filters).flatMap(condition =>
    'id' in condition && condition.kind !== 'group' && condition.id !== myId ? [condition.id] : [],
  );
  const [holder, ...others] = sharesOf(tasks, 'assignee');
  const personId = named ?? (holder && others.length === 0 ? holder.id : null);

  const kind = query.rank?.by;
  const [leader, ...tied] =
    kind && isOwner(kind) ? sharesOf(tasks, kind).map(({ id }) => only({ kind, id })) : [];
  const settled = leader &&
    tied.length === 0 && { filters: [...query.filters, leader], rank: null };
  return { query: { ...query, ...settled }, personId, waiting: null };
}

async function answer(
  { query, skipped = [], remarks = [] }: Omit<Understood, 'kind'>,
  exchange: Exchange,
): Promise<Reply> {
  const { asker, library, voice } = exchange;
  const findings = await runQuery(query, asker, library);
  const quoted = (texts: string[]): string[] => texts.map(text => voice.say('quote', { text }));
  const lines = [
    describe(findings, query, voice),
    skipped.length > 0 && voice.say('skipped', { words: voice.either(quoted(skipped)) }),
    remarks.length > 0 && voice.say('remarks', { words: voice.list(quoted(remarks)) }),
  ];
  return reply(exchange, {
    outcome: 'answer',
    text: compact(lines).join('\n'),
    cites: query.focus === 'idle' ? [] : findings.tasks.map(({ id }) => id),
    chips: chipsOf(query, voice),
    thread: threadAfter(query, findings, asker.me.id),
  });
}

const MOST_WORDS_OF_A_CHOICE = 5;
const ORDINALS = [/\b(?:first|former|primer[ao])\b/i, /\b(?:second|latter|segund[ao])\b/i];

/** "Okoro", said after "which Daniel?", asks the waiting question again. */
function resumed(said: InWords, { thread: { waiting }, asker }: Exchange): InWords {
  const isShort = said.question.split(' ').length <= MOST_WORDS_OF_A_CHOICE;
  if (!waiting || !isShort || /^\W*(?:wh|how|qu[eé]|cu[aá])/i.test(said.question)) return said;
  const among = waiting.among.flatMap(
    id => [asker.me, ...asker.people].find(person => person.id === id) ?? [],
  );
  const [named] =
    findPeople(said.question, among).find(({ people }) => people.length === 1)?.people ?? [];
  const chosen = named ?? among[ORDINALS.findIndex(ordinal => ordinal.test(said.question))];
  return chosen ? { question: waiting.question, meant: [...waiting.meant, chosen.id] } : said;
}

async function respond(said: InWords, exchange: Exchange): Promise<Reply> {
  const { asker, thread, voice, fallback } = exchange;
  const own = readRequest(said.question, asker) ?? (await understand(said, exchange));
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
  return 'query' in turn ? answer(turn, exchange) : respond(resumed(turn, exchange), exchange);
}
