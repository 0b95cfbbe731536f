import * as z from 'zod';
import { LIMITS } from '../limits';
import { LANGUAGES } from './language';
import { lengthOf } from './length';

/** What a schema says of bad input. Each is a key in the app's `problems` catalogue. */
export type InputProblem =
  'required' | 'tooLong' | 'email' | 'phone' | 'date' | 'code' | 'password';

// Control characters, lone surrogates and the invisible marks that pasting brings along.
const INVISIBLE = /(?![\n\t])\p{Cc}|[\p{Cs}\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;

// Normalizing takes quadratic time in a pile of accents. Unicode allows cutting one at 30.
const PILED_MARKS = /(\p{M}{30})\p{M}+/gu;

/** Room for the padding that tidying takes away. Longer text is refused unread. */
const UNTIDY_ROOM = 100_000;

function tidyParagraphs(text: string): string {
  return text
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(INVISIBLE, '')
    .replace(PILED_MARKS, '$1')
    .normalize()
    .trim();
}

export function tidyLine(text: string): string {
  return tidyParagraphs(text).replace(/\s+/g, ' ');
}

function tidied(tidy: (text: string) => string, max: number): z.ZodString {
  const tooLong = { error: 'tooLong', params: { max } };
  return z
    .string()
    .refine(text => text.length <= max + UNTIDY_ROOM, { ...tooLong, abort: true })
    .overwrite(tidy)
    .refine(text => lengthOf(text) <= max, tooLong);
}

/** Text that may be empty and may hold line breaks. */
export function optionalText(max: number): z.ZodString {
  return tidied(tidyParagraphs, max);
}

export function requiredText(max: number): z.ZodString {
  return optionalText(max).min(1, 'required');
}

/** Text with no line breaks, which is therefore safe in a mail header. */
export function requiredLine(max: number): z.ZodString {
  return tidied(tidyLine, max).min(1, 'required');
}

export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/);

export const nameSchema = requiredLine(LIMITS.name);

export const languageSchema = z.enum(LANGUAGES);

/** Also reads an address pasted as `Maya <maya@example.com>` or as a mailto: link. */
export const emailSchema = z
  .string()
  .max(500, { error: 'email', abort: true })
  .overwrite(text =>
    tidyLine(text)
      .replace(/^[^<>]*<([^<>]*)>$/, '$1')
      .replace(/^mailto:/i, '')
      .toLowerCase(),
  )
  .pipe(z.email('email').max(254, 'email'));

export const e164Schema = z.e164('phone');
