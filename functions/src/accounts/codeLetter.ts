import { CODE_LIFETIME } from '@overto/domain/accounts/signIn';
import type { AppLanguage } from '@overto/domain/text/language';
import { MINUTE } from '@overto/domain/time/durations';
import type { Letter } from '../delivery/mail/letter';

const MINUTES = CODE_LIFETIME / MINUTE;

const WORDS = {
  en: {
    subject: 'is your Overto code',
    heading: 'Here’s your code',
    use: `Type it into Overto within ${MINUTES} minutes. It works once.`,
    footer: 'Keep this code to yourself. If you didn’t ask for it, you can ignore this email.',
  },
  es: {
    subject: 'es tu código de Overto',
    heading: 'Aquí tienes tu código',
    use: `Escríbelo en Overto en los próximos ${MINUTES} minutos. Sirve una sola vez.`,
    footer: 'No compartas este código. Si no lo pediste, puedes ignorar este correo.',
  },
};

export function codeLetter(code: string, language: AppLanguage): Letter {
  const { subject, heading, use, footer } = WORDS[language];
  return {
    language,
    subject: `${code} ${subject}`,
    heading,
    blocks: [
      { type: 'code', text: code },
      { type: 'paragraph', text: use },
    ],
    footer,
  };
}
