import { formatDue } from '@overto/domain/links/formatDue';
import { tidyLine } from '@overto/domain/text/schemas';
import { compact } from 'es-toolkit';
import { fitText } from './fitText';
import { commonNotes, type Item, type Occasion } from './item';
import { phrasesFor } from './phrases';

const SHORTEST_USEFUL_TITLE = 20;

function textOf(item: Item, { senderName, language, now }: Occasion): string {
  const { headings, colon } = phrasesFor(language, [item.kind]);
  const note = tidyLine(item.notes.join(' '));
  const write = (date: string | null): string =>
    fitText(shorten =>
      compact([
        headings[item.kind](shorten(senderName)) +
          colon +
          shorten(item.title) +
          (date ? ` (${date})` : ''),
        note && `"${shorten(note)}"`,
        item.url,
      ]).join('\n'),
    );

  // Intl puts a narrow space before "PM", which plain texts have no character for.
  const dated = write(item.due && tidyLine(formatDue(item.due, { language, now }, 'short')));
  const isUseful = dated.includes(item.title.slice(0, SHORTEST_USEFUL_TITLE));
  return isUseful && !note ? dated : write(null);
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
