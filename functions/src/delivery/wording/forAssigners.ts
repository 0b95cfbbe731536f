import type { AnswerKind } from '@overto/domain/delivery/messageKind';
import type { AppLanguage } from '@overto/domain/text/language';

export interface AssignerPhrases {
  headings: Record<AnswerKind, (name: string) => string>;
  asksFor(date: string): string;
}

export const FOR_ASSIGNERS: Record<AppLanguage, AssignerPhrases> = {
  en: {
    headings: {
      done: name => `${name} finished`,
      handedBack: name => `${name} handed this back`,
      timeRequested: name => `${name} asks for more time`,
      update: name => `${name} sent an update`,
    },
    asksFor: date => `Asks for ${date}`,
  },
  es: {
    headings: {
      done: name => `${name} terminó`,
      handedBack: name => `${name} te la devolvió`,
      timeRequested: name => `${name} pide más tiempo`,
      update: name => `${name} te cuenta cómo va`,
    },
    asksFor: date => `Pide hasta el ${date}`,
  },
};
