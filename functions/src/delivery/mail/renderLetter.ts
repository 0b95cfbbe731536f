import type { Mail } from '../mailer';
import type { Letter } from './letter';
import { letterAsHtml } from './letterAsHtml';
import { letterAsText } from './letterAsText';

/** The one layout of all Overto's mail, as a text part and an HTML part that say the same. */
export function renderLetter(letter: Letter): Pick<Mail, 'subject' | 'text' | 'html'> {
  return { subject: letter.subject, text: letterAsText(letter), html: letterAsHtml(letter) };
}
