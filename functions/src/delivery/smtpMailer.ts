import { createTransport } from 'nodemailer';
import type { Settings } from '../platform/settings';
import type { Mailer } from './mailer';

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const transport = createTransport(SMTP_URL);
  return {
    async send({ fromName, ...mail }) {
      await transport.sendMail({ ...mail, from: { name: fromName, address: MAIL_FROM } });
    },
  };
}
