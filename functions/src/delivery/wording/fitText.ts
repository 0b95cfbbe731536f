import { SegmentedMessage } from 'sms-segments-calculator';

const MOST_PARTS = 2;
const MOST_CHARACTERS = 306;

/** Three dots, because "…" alone would switch the whole text to the encoding that holds under half. */
const ELLIPSIS = '...';

export type Shorten = (text: string) => string;

function shortenTo(max: number): Shorten {
  return text => {
    const glyphs = Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
    if (glyphs.length <= max + ELLIPSIS.length) return text;
    return glyphs.slice(0, max).join('').trimEnd() + ELLIPSIS;
  };
}

/**
 * The longest version of a text that fits two parts. `write` passes what may be cut through
 * `shorten`, which takes from the longest pieces first. The rest, such as a link, stays whole.
 */
export function fitText(write: (shorten: Shorten) => string): string {
  let fits = 0;
  let tooLong = MOST_CHARACTERS + 1;
  while (tooLong - fits > 1) {
    const max = Math.floor((fits + tooLong) / 2);
    // Mail carries a line break as two characters, and a gateway may pass both on.
    const asSent = write(shortenTo(max)).replaceAll('\n', '\r\n');
    if (new SegmentedMessage(asSent).segmentsCount <= MOST_PARTS) fits = max;
    else tooLong = max;
  }
  return write(shortenTo(fits));
}
