import type { Language } from '@overto/domain/text/language';

export interface Anchor {
  label: string;
  url: string;
}

export interface Card {
  type: 'card';
  eyebrow?: string;
  title: string;
  details?: string;
  /** Short facts under the title, such as who has it and when it is due. */
  facts?: string[];
  flag?: { text: string; tone: 'late' | 'quiet' };
  quote?: string;
  button?: Anchor;
  /** Makes the title itself the way in, where a button on every card would be too loud. */
  url?: string;
}

export type Block =
  { type: 'paragraph' | 'quote' | 'code'; text: string } | ({ type: 'button' } & Anchor) | Card;

/** What an email says, before it has a look. Every string in it is plain text. */
export interface Letter {
  language: Language;
  subject: string;
  heading: string;
  blocks: Block[];
  footer: string;
  footerLink?: Anchor;
}
