import { formatDue } from '@overto/domain/links/formatDue';
import { tidyLine } from '@overto/domain/text/schemas';
import { compact } from 'es-toolkit';
import { fitText } from './fitText';
import { commonNotes, type Item, type Occasion } from './item';
import { phrasesFor } from './phrases';

/** A note cut this short says nothing, and the title can use its room. */
const STUB_OF_A_NOTE = /^".{0,24}\.\.\."$/m;

/** One task, in two parts at most, since a text is paid for by the part. The link has all the words. */
export function taskText(item: Item, occasion: Occasion): string {
  const { senderName, language, now } = occasion;
  const { headings, colon } = phrasesFor(language, [item.kind]);
  const note = tidyLine(item.notes.join(' '));
  // A note needs the room more. Tidied, since Intl's narrow space isn't in the plain encoding.
  const date = !note && item.due && tidyLine(formatDue(item.due, { language, now }, 'short'));
  const text = fitText(shorten => {
    const headline = headings[item.kind](shorten(senderName)) + colon + shorten(item.title);
    // Half a date would mislead, so it goes whole or not at all.
    const when = date && shorten(date) === date ? ` (${date})` : '';
    return compact([headline + when, note && `"${shorten(note)}"`, item.url]).join('\n');
  });
  const isStub = STUB_OF_A_NOTE.test(text) && !text.includes(note);
  return isStub ? taskText({ ...item, notes: [] }, occasion) : text;
}

/** Several new tasks, in two parts at most. `url` lists them all. */
export function listText(items: Item[], url: string, { senderName, language }: Occasion): string {
  const { severalTasks, colon } = phrasesFor(language, ['handOff']);
  const titles = items.map(({ title }) => title).join('; ');
  return fitText(
    shorten =>
      `${severalTasks(shorten(senderName), items.length)}${colon}${shorten(titles)}\n${url}`,
  );
}

/** What the sender wrote leads, and stays whole: it is their own text, from their own number. */
export function ownPhoneText(items: Item[], occasion: Occasion): string {
  const said = items.some(({ kind }) => kind !== 'checkIn' && kind !== 'note')
    ? []
    : commonNotes(items);
  const parts = items.map(item =>
    said.length > 0
      ? fitText(shorten => compact([shorten(item.title), item.url]).join('\n'))
      : [...item.notes, taskText({ ...item, notes: [] }, occasion)].join('\n'),
  );
  return [...said, ...parts].join('\n\n');
}
