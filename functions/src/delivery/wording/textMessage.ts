import { formatDue } from '@overto/domain/links/formatDue';
import { tidyLine } from '@overto/domain/text/schemas';
import { compact } from 'es-toolkit';
import { fitText } from './fitText';
import { commonNotes, type Item, type Occasion } from './item';
import { phrasesFor } from './phrases';

function textOf(item: Item, { senderName, language, now }: Occasion): string {
  const { headings, colon } = phrasesFor(language, [item.kind]);
  const note = tidyLine(item.notes.join(' '));
  // A note needs the room more. Tidied, since Intl's narrow space isn't in the plain encoding.
  const date = !note && item.due && tidyLine(formatDue(item.due, { language, now }, 'short'));
  return fitText(shorten => {
    const headline = headings[item.kind](shorten(senderName)) + colon + shorten(item.title);
    // Half a date would mislead, so it goes whole or not at all.
    const when = date && shorten(date) === date ? ` (${date})` : '';
    return compact([headline + when, note && `"${shorten(note)}"`, item.url]).join('\n');
  });
}

/** Each task in two parts at most, since the operator pays by the part. The link has all the words. */
export function gatewayText(items: Item[], occasion: Occasion): string {
  return items.map(item => textOf(item, occasion)).join('\n\n');
}

/** What the sender wrote leads, and stays whole: it is their own text, from their own number. */
export function ownPhoneText(items: Item[], occasion: Occasion): string {
  const said = items.some(({ kind }) => kind !== 'checkIn' && kind !== 'note')
    ? []
    : commonNotes(items);
  const parts = items.map(item =>
    said.length > 0
      ? fitText(shorten => compact([shorten(item.title), item.url]).join('\n'))
      : [...item.notes, textOf({ ...item, notes: [] }, occasion)].join('\n'),
  );
  return [...said, ...parts].join('\n\n');
}
