import type { Owner } from './draft';
import type { NoteLine } from './lines';
import type { Owners } from './owners';

export interface Speech {
  speaker: Owner | null;
  words: string;
}

const STAMP = String.raw`[[(]?(?:[\d/.-]{6,10},? )?\d\d?:\d\d(?::\d\d)?(?:[.,]\d+)?(?: ?[AaPp][Mm]\b)?[\])]?`;
const NAME = String.raw`(\p{L}[\p{L}'’. -]{0,40}?(?: \d)?)`;

/** "[04:10] Ann: …", "Ann (04:10): …", "Ann 04:10" over her words, and a subtitle's voice tag. */
const STAMPED_TURNS = [
  `^${STAMP}(?: -)? ${NAME}:`,
  `^${NAME},? ${STAMP}:?(?= |$)`,
  `^<v ${NAME}>`,
].map(pattern => new RegExp(pattern, 'u'));
const PLAIN_TURN = new RegExp(`^${NAME}(?: \\([^()]*\\))?:(?= )`, 'u');
const SENDER = /^(?:From|De): ([^<]*[^< ])/;
const CHATTY = /\b(?:i|i['’](?:ll|m|ve)|you|yeah|okay|thanks|sure|yo|voy|puedes|vale|gracias)\b/i;

function turnOn({ text }: NoteLine, patterns: RegExp[], owners: Owners): Speech | null {
  const match = patterns.map(pattern => pattern.exec(text)).find(Boolean);
  const name = match?.[1] ?? '';
  const named = owners.named(name);
  if (!match || (!named && !/^(?:speaker|hablante) /i.test(name))) return null;
  return { speaker: named?.owner ?? null, words: text.slice(match[0].length).trim() };
}

/** Who says each line, where the notes are a transcript, a chat or someone else's email. */
export function speechIn(lines: NoteLine[], owners: Owners): Map<NoteLine, Speech> {
  // "Ann: book the room" assigns a task. Only when people talk is "Ann:" a speaker.
  const plainTurns = lines.flatMap(line => turnOn(line, [PLAIN_TURN], owners) ?? []);
  const isDialogue =
    plainTurns.filter(({ words }) => CHATTY.test(words)).length * 2 > plainTurns.length;
  const patterns = isDialogue ? [...STAMPED_TURNS, PLAIN_TURN] : STAMPED_TURNS;

  const speech = new Map<NoteLine, Speech>();
  let current: Speech | null = null;
  for (const line of lines) {
    const turn = turnOn(line, [SENDER, ...patterns], owners);
    current = turn ?? (line.headingLevel === null ? current : null);
    if (current) speech.set(line, turn ?? { ...current, words: line.text });
  }
  return speech;
}
