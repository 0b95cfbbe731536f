import type { ParsingContext } from 'chrono-node';
import { casual, Chrono, GB } from 'chrono-node/en';

const NO_OPTIONS = { option: {} } as ParsingContext;

/** Its parsers for "three weeks ago" aren't needed, and compiling them would stall a keystroke. */
function withoutDurations({ parsers, refiners }: Chrono): Chrono {
  const needed = parsers.filter(parser => !parser.pattern(NO_OPTIONS).source.includes('weeks'));
  return new Chrono({ parsers: needed, refiners });
}

export const monthFirst = withoutDurations(casual);
export const dayFirst = withoutDurations(GB);
