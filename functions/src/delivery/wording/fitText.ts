import { SegmentedMessage } from 'sms-segments-calculator';

const MOST_PARTS = 2;
const MOST_CHARACTERS = 306;

/** Three dots, because "…" alone would switch the whole text to the encoding that holds under half. */
const ELLIPSIS = '...';

export type Shorten = (text: string) => string;

const glyphs = new Intl.Segmenter();

/** Phones type curly quotes by themselves, and one of those would halve the room as well. */
function straighten(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replaceAll('…', ELLIPSIS);
}

function shortenTo(max: number): Shorten {
  return typed => {
    const text = straighten(typed);
    if (text.length <= max + ELLIPSIS.length) return text;
    return text.slice(0, glyphs.segment(text).containing(max)?.index).trimEnd() + ELLIPSIS;
  };
}

function fits(text: string): boolean {
  // Mail carries a line break as two characters, and a gateway may pass both on.
  const asSent = text.replaceAll('\n', '\r\n');
  return (
    asSent.length <= MOST_CHARACTERS && new SegmentedMessage(asSent).segmentsCount <= MOST_PARTS
  );
}

/**
 * The longest version of a text that fits two parts. `write` passes what may be cut through
 * `shorten`, which takes from the longest pieces first. The rest, such as a link, stays whole.
 */
export function fitText(write: (shorten: Shorten) => string): string {
  const whole = write(straighten);
  if (fits(whole)) return whole;
  let [fitting, tooLong] = [0, MOST_CHARACTERS];
  while (tooLong - fitting > 1) {
    const max = Math.floor((fitting + tooLong) / 2);
    if (fits(write(shortenTo(max)))) fitting = max;
    else tooLong = max;
  }
  return write(shortenTo(fitting));
}
