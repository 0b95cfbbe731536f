import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { addressOf, type Person } from './person';

/** A person's address as people write it, which for a number is in groups. */
export function writtenAddress(person: Pick<Person, 'email' | 'phone'>): string {
  const { channel, to } = addressOf(person);
  return channel === 'sms' ? (parsePhoneNumberFromString(to)?.formatInternational() ?? to) : to;
}
