import { compact, isEqual, uniq, uniqBy } from 'es-toolkit';
import type { Reply } from './ask';
import { clarify, decline, reply, type Exchange } from './exchange';
import type { Understood } from './read/reading';
import { splitTurn } from './read/splitTurn';
import { runQuery } from './run/runQuery';
import { chipsOf } from './say/chips';
import { describe } from './say/describe';
import { threadAfter } from './thread';
import { understand } from './understand';

const MOST_QUESTIONS = 4;

export async function answer(
  { query, skipped = [], remarks = [], taken, guess }: Omit<Understood, 'kind'>,
  exchange: Exchange,
): Promise<Reply> {
  const { asker, library, voice } = exchange;
  const findings = await runQuery(query, asker, library);
  if (guess && findings.tasks.length === 0)
    return decline(exchange, { kind: 'puzzle', words: guess });
  const lines = [
    describe(findings, voice),
    taken && voice.say('taken', taken),
    skipped.length > 0 && voice.say('skipped', { words: voice.either(skipped.map(voice.quote)) }),
    remarks.length > 0 && voice.say('remarks', { words: voice.list(remarks.map(voice.quote)) }),
  ];
  return reply(exchange, {
    outcome: 'answer',
    text: compact(lines).join('\n'),
    cites: query.focus === 'idle' ? [] : findings.tasks.map(({ id }) => id),
    chips: chipsOf(findings, voice),
    thread: threadAfter(findings, asker.me.id),
  });
}

/** Answers several questions in turn, each knowing the last. Null unless every one stands alone. */
export async function answerEach(exchange: Exchange): Promise<Reply | null> {
  const parts = splitTurn(exchange.question, exchange);
  if (parts.length === 1 || parts.length > MOST_QUESTIONS) return null;

  const replies: Reply[] = [];
  let { thread } = exchange;
  for (const { question, corrects } of parts) {
    const reading = await understand(question, { ...exchange, thread });
    if (reading.kind === 'namesakes') return clarify(exchange, reading.among);
    if (reading.kind !== 'query') return null;
    if (corrects || isEqual(reading.query.filters, thread.query?.filters)) replies.pop();
    const latest = await answer(reading, exchange);
    if (latest.outcome !== 'answer') return latest;
    replies.push(latest);
    thread = latest.thread;
  }
  const chips = replies.flatMap(each => each.chips);
  return reply(exchange, {
    outcome: 'answer',
    text: replies.map(({ text }) => text).join('\n\n'),
    cites: uniq(replies.flatMap(({ cites }) => cites)),
    chips: uniqBy(chips, ({ label }) => label),
    thread,
  });
}
