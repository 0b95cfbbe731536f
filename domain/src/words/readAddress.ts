import type { Address } from '../people/person';
import { emailSchema, tidyLine, type InputProblem } from '../text/schemas';
import { readPhone } from './readPhone';

/** Reads an "email or mobile number" field. A problem names the one that it looks meant to be. */
export function readAddress(typed: string, region: string): Address | { problem: InputProblem } {
  const text = tidyLine(typed).normalize('NFKC');
  if (text === '') return { problem: 'required' };

  if (text.includes('@') || !/\p{Nd}/u.test(text) || /\.\p{L}{2}/u.test(text)) {
    const email = emailSchema.safeParse(text);
    return email.success ? { channel: 'email', to: email.data } : { problem: 'email' };
  }
  const phone = readPhone(text, region);
  return phone ? { channel: 'sms', to: phone } : { problem: 'phone' };
}
