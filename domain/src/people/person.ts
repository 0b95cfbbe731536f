import * as z from 'zod';
import { e164Schema, emailSchema, languageSchema, nameSchema } from '../text/schemas';

/** Devices choose contacts' ids. No account's id has a hyphen, so a contact can't pose as one. */
export const CONTACT_ID_PREFIX = 'c-';

export const personDetailsSchema = z
  .object({
    name: nameSchema,
    email: emailSchema.nullable(),
    phone: e164Schema.nullable(),
    language: languageSchema,
  })
  .refine(({ email, phone }) => email !== null || phone !== null, 'required');

export type PersonDetails = z.infer<typeof personDetailsSchema>;

/** A contact, readable only by the user who added it. */
export interface Person extends PersonDetails {
  id: string;
  rev: number;
  ownerId: string;
  /** The account that the address matched at the latest hand-off. */
  userId: string | null;
}

export type Channel = 'email' | 'sms';

export interface Address {
  channel: Channel;
  to: string;
}

/** Where messages to a person go. Email wins, because only it can match an account. */
export function addressOf({ email, phone }: Pick<Person, 'email' | 'phone'>): Address {
  return email === null ? { channel: 'sms', to: phone ?? '' } : { channel: 'email', to: email };
}

export function withDetails(
  existing: Person | null,
  identity: Pick<Person, 'id' | 'ownerId'>,
  details: PersonDetails,
): Person {
  const userId = existing?.email === details.email ? existing.userId : null;
  return { ...identity, ...details, userId, rev: (existing?.rev ?? 0) + 1 };
}
