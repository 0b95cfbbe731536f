import type { AppLanguage } from '../../text/language';
import { firstName } from '../../text/names';
import { peopleNamed } from '../../words/findPeople';
import { voiceOf, type Voice } from '../../writers/voice';
import type { Asker } from '../asker';
import { en } from './en';
import { es } from './es';

/** A voice that knows whom it is talking to. */
export interface Speaker extends Voice<typeof en> {
  asker: Asker;
  language: AppLanguage;
  /** A number for a sentence: `count` picks the plural, and `number` is how it is written. */
  amount(count: number): { count: number; number: string };
  /** A first name, unless someone else has it too. */
  short(name: string | null): string;
  nameOf(id: string): string;
  either(items: string[]): string;
  quote(text: string): string;
}

export function speakerOf(asker: Asker, language: AppLanguage): Speaker {
  const voice = voiceOf({ en, es }, { ...asker, language });
  const known = [asker.me, ...asker.people, ...asker.groups];
  return {
    ...voice,
    asker,
    language,
    amount: count => ({
      count,
      number: voice.say('numbers').split(' ')[count] ?? count.toLocaleString(language),
    }),
    short(name) {
      if (name === null) return voice.say('formerMember');
      return peopleNamed(firstName(name), asker.people).length > 1 ? name : firstName(name);
    },
    nameOf: id => known.find(named => named.id === id)?.name ?? voice.say('formerMember'),
    quote: text => voice.say('quote', { text }),
    either: items => new Intl.ListFormat(language, { type: 'disjunction' }).format(items),
  };
}
