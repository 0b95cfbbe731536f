import { matchAt, phrase } from '../phrases';
import type { Token } from '../tokens';
import type { DateContext } from './context';
import { endsThought } from './endsThought';
import { DAY_NUMBER, MONTH } from './patterns';
import { readPeriod, type PeriodMatch } from './readPeriod';

const THROUGH = phrase('to|through|until|a|-');
const AND = phrase('and|-');
const BARE_DAY = phrase(`(?:the )?${DAY_NUMBER}(?! (?:of )?(?:${MONTH}|this|next))`);

/** Extends a period that starts at `first` over "to the 26th". Either end may hold the month. */
export function readRange(
  terms: readonly Token[],
  first: number,
  opening: PeriodMatch,
  context: DateContext,
): PeriodMatch | null {
  const joint = matchAt(terms, opening.next, terms[first - 1]?.word === 'between' ? AND : THROUGH);
  const closing = joint && readPeriod(terms, joint.next, context);
  if (!joint || !closing) return null;

  const opensBare = matchAt(terms, first, BARE_DAY) !== null;
  const closesBare = matchAt(terms, joint.next, BARE_DAY) !== null;
  if (closesBare && !endsThought(terms, closing.next)) return null;
  if (opensBare && closesBare && terms[first]?.word !== 'the') return null;

  if (opensBare && !closesBare) {
    if (!matchAt(terms, joint.next, phrase(`(?:the )?${DAY_NUMBER}`))) return null;
    const start = readPeriod(terms, first, { ...context, today: closing.to, direction: 'past' });
    return start && { ...closing, from: start.from };
  }
  const end =
    closesBare || closing.to < opening.from
      ? readPeriod(terms, joint.next, { ...context, today: opening.from, direction: 'future' })
      : closing;
  return end && end.to >= opening.from ? { ...end, from: opening.from } : null;
}
