import { formatDue } from '@overto/domain/links/formatDue';
import { clip } from '@overto/domain/text/length';
import { firstName } from '@overto/domain/text/names';
import { compact, uniq } from 'es-toolkit';
import type { Block, Card, Letter } from '../mail/letter';
import { commonNotes, type Item, type Occasion } from './item';
import { phrasesFor, type Phrasebook } from './phrases';

/** How the reader can get fewer of these. */
export type WayOut = { by: 'linkPage' } | { by: 'settings' | 'stopLink'; url: string };

/** More come as a plain list: Gmail cuts mail off at about 100 kB, and the last links with it. */
const MOST_FULL_CARDS = 10;
const DETAILS_IN_ALL = 10_000;

function factsOf(item: Item, occasion: Occasion, phrases: Phrasebook): string[] {
  const reader = { ...occasion, language: phrases.language };
  return compact([
    item.due && phrases.due(formatDue(item.due, reader)),
    !item.due && item.kind === 'dueChanged' && phrases.noDue,
    item.requestedDue && phrases.asksFor(formatDue(item.requestedDue, reader)),
  ]);
}

function footerOf(
  wayOut: WayOut,
  name: string,
  phrases: Phrasebook,
): Pick<Letter, 'footer' | 'footerLink'> {
  if (wayOut.by === 'linkPage') return { footer: phrases.noAccount(name) };
  const label = wayOut.by === 'settings' ? phrases.emailSettings : phrases.stop(name);
  return { footer: phrases.sentWith, footerLink: { label, url: wayOut.url } };
}

/** The heading, and whether it says enough that no card needs one of its own. */
function headingOf(
  items: Item[],
  name: string,
  phrases: Phrasebook,
): { text: string; coversAll: boolean } {
  const [kind = 'handOff', ...otherKinds] = uniq(items.map(item => item.kind));
  if (items.length === 1 || (kind === 'checkIn' && otherKinds.length === 0))
    return { text: phrases.headings[kind](name), coversAll: true };
  return kind === 'handOff' && otherKinds.length === 0
    ? { text: phrases.severalTasks(name, items.length), coversAll: true }
    : { text: phrases.severalUpdates(name, items.length), coversAll: false };
}

function wayInto({ url, details }: Item, count: number, phrases: Phrasebook): Partial<Card> {
  if (url === null) return {};
  if (count > MOST_FULL_CARDS) return { url };
  return {
    details: clip(details, Math.floor(DETAILS_IN_ALL / count)),
    button: { label: phrases.open, url },
  };
}

/** One email for all that one person did, in one go, to tasks that they share with the reader. */
export function taskLetter(items: Item[], occasion: Occasion, wayOut: WayOut): Letter {
  const phrases = phrasesFor(
    occasion.language,
    items.map(({ kind }) => kind),
  );
  const heading = headingOf(items, occasion.senderName, phrases);
  const name = firstName(occasion.senderName);
  const [only] = items.length === 1 ? items : [];
  const said = only?.kind === 'handOff' ? [] : commonNotes(items);

  const cardOf = (item: Item): Card => ({
    type: 'card',
    eyebrow: heading.coversAll ? undefined : phrases.headings[item.kind](name),
    title: item.title,
    facts: factsOf(item, occasion, phrases),
    quote: said.length > 0 ? undefined : item.notes.join('\n\n'),
    ...wayInto(item, items.length, phrases),
  });

  const { footer, footerLink } = footerOf(wayOut, name, phrases);
  const isTranslated = items.some(item => item.isTranslated);
  return {
    language: phrases.language,
    subject: only ? heading.text + phrases.colon + only.title : heading.text,
    heading: heading.text,
    blocks: [...said.map((text): Block => ({ type: 'quote', text })), ...items.map(cardOf)],
    footer: isTranslated ? `${phrases.translated} ${footer}` : footer,
    footerLink,
  };
}
