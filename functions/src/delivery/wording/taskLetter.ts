import { formatDue } from '@overto/domain/links/formatDue';
import { clip } from '@overto/domain/text/length';
import { firstName } from '@overto/domain/text/names';
import { compact, uniq } from 'es-toolkit';
import type { Block, Card, Letter } from '../mail/letter';
import { commonNotes, type Item, type Occasion } from './item';
import { phrasesFor, type Phrasebook } from './phrases';

/** How the reader can get fewer of these. */
export type WayOut = { by: 'linkPage' } | { by: 'settings' | 'stopLink'; url: string };

/** Gmail cuts a message off at about 100 kB, and would take the last links with it. */
const DETAILS_IN_ALL = 10_000;
const MOST_BUTTONS = 10;

function factsOf(item: Item, occasion: Occasion, phrases: Phrasebook): string[] {
  const reader = { language: phrases.language, now: occasion.now };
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

/** One email for all that one person did, in one go, to tasks that they share with the reader. */
export function taskLetter(items: Item[], occasion: Occasion, wayOut: WayOut): Letter {
  const { senderName } = occasion;
  const kinds = uniq(items.map(({ kind }) => kind));
  const phrases = phrasesFor(occasion.language, kinds);
  const [only] = items.length === 1 ? items : [];
  const said = only?.kind === 'handOff' ? [] : commonNotes(items);
  const isAllNew = kinds.every(kind => kind === 'handOff');
  const several = isAllNew ? phrases.severalTasks : phrases.severalUpdates;
  const heading = only
    ? phrases.headings[only.kind](senderName)
    : several(senderName, items.length);

  const cardOf = (item: Item): Card => ({
    type: 'card',
    eyebrow:
      only || isAllNew || said.length > 0
        ? undefined
        : phrases.headings[item.kind](firstName(senderName)),
    title: item.title,
    details: clip(item.details, Math.floor(DETAILS_IN_ALL / items.length)),
    facts: factsOf(item, occasion, phrases),
    quote: said.length > 0 ? undefined : item.notes.join('\n\n'),
    ...(item.url &&
      (items.length > MOST_BUTTONS
        ? { url: item.url }
        : { button: { label: phrases.open, url: item.url } })),
  });

  const { footer, footerLink } = footerOf(wayOut, firstName(senderName), phrases);
  return {
    language: phrases.language,
    subject: only ? `${heading}${phrases.colon}${only.title}` : heading,
    heading,
    blocks: [...said.map((text): Block => ({ type: 'quote', text })), ...items.map(cardOf)],
    footer: items.some(({ isTranslated }) => isTranslated)
      ? `${phrases.translated} ${footer}`
      : footer,
    footerLink,
  };
}
