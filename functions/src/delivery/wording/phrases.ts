import { isAnswer, type MessageKind } from '@overto/domain/delivery/messageKind';
import { appLanguageOf, type Language } from '@overto/domain/text/language';
import { FOR_ASSIGNERS, type AssignerPhrases } from './forAssigners';
import { ar } from './languages/ar';
import { de } from './languages/de';
import { en, type RecipientPhrases } from './languages/en';
import { es } from './languages/es';
import { fr } from './languages/fr';
import { hi } from './languages/hi';
import { pt } from './languages/pt';
import { zh } from './languages/zh';

const FOR_RECIPIENTS: Record<Language, RecipientPhrases> = { en, es, fr, de, pt, zh, hi, ar };

export type Phrasebook = RecipientPhrases & AssignerPhrases & { language: Language };

/** Tasks arrive in any of eight languages. Answers go to an assigner, in one that the app speaks. */
export function phrasesFor(preferred: Language, kinds: MessageKind[]): Phrasebook {
  const language = kinds.some(isAnswer) ? appLanguageOf(preferred) : preferred;
  const recipient = FOR_RECIPIENTS[language];
  const assigner = FOR_ASSIGNERS[appLanguageOf(language)];
  const headings = { ...recipient.headings, ...assigner.headings };
  return { ...recipient, ...assigner, headings, language };
}
