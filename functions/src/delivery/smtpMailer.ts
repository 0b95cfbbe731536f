import { SECOND } from '@overto/domain/time/durations';
import { compact, once } from 'es-toolkit';
import type { NodemailerError } from 'nodemailer';
import type { Settings } from '../platform/settings';
import { MailError, type Mailer } from './mailer';

// The library's own run to ten minutes, far past a claim on a message.
const TIMEOUTS = {
  dnsTimeout: 10 * SECOND,
  connectionTimeout: 10 * SECOND,
  greetingTimeout: 10 * SECOND,
  socketTimeout: 20 * SECOND,
};

/** Servers give this at the recipient too, though it is about our own settings. */
const SIGN_IN_REQUIRED = 530;

function mailErrorOf({ code, command, responseCode = 0 }: NodemailerError): MailError {
  const isRejected =
    command === 'RCPT TO' && responseCode >= 500 && responseCode !== SIGN_IN_REQUIRED;
  const codes = compact([code, command, responseCode]).join(' ');
  return new MailError(isRejected ? 'rejected' : 'unavailable', codes);
}

export function smtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  const connect = once(async () => {
    const { createTransport } = await import('nodemailer');
    return createTransport({ url: SMTP_URL, ...TIMEOUTS });
  });
  return {
    async send({ fromName, id, ...mail }) {
      const transport = await connect();
      try {
        await transport.sendMail({
          ...mail,
          from: { name: fromName, address: MAIL_FROM },
          messageId: id && MAIL_FROM.replace(/.*@(.*)/, `<${id}@$1>`),
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        throw mailErrorOf(error as NodemailerError);
      }
    },
  };
}
