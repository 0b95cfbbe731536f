import { warn } from 'firebase-functions/logger';
import type { Server } from '../platform/server';
import { MailError, type Mail } from './mailer';

/** Sends one mail, and answers with why it didn't go, or null. */
export async function post({ mailer }: Server, mail: Mail): Promise<MailError['reason'] | null> {
  try {
    await mailer.send(mail);
    return null;
  } catch (error) {
    if (!(error instanceof MailError)) throw error;
    warn(error.message);
    return error.reason;
  }
}
