import * as z from 'zod';
import type { Language } from '../text/language';
import { languageSchema, nameSchema } from '../text/schemas';
import { readAddress } from '../words/readAddress';
import type { PersonDetails } from './person';

/** A contact as someone types it, with one field for an email address or a phone number. */
export interface TypedPerson {
  name: string;
  address: string;
  language: Language;
}

export function contactFormSchema(region: string): z.ZodType<PersonDetails, TypedPerson> {
  const addressSchema = z.string().transform((typed, context) => {
    const address = readAddress(typed, region);
    if (!('problem' in address)) return address;
    context.addIssue({ code: 'custom', message: address.problem });
    return z.NEVER;
  });
  return z
    .object({ name: nameSchema, address: addressSchema, language: languageSchema })
    .transform(({ address: { channel, to }, ...rest }) => ({
      ...rest,
      email: channel === 'email' ? to : null,
      phone: channel === 'sms' ? to : null,
    }));
}
