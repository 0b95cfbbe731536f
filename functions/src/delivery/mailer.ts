export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Shown beside our own address. */
  fromName: string;
  replyTo?: string;
  /** The same on each try, so that a mailbox can drop a second copy. */
  id?: string;
}

/** Safe to log: a mail server's own words quote the address, so only its codes are kept. */
export class MailError extends Error {
  constructor(
    /** `rejected` is final, and about the address. Anything else may pass on another try. */
    readonly reason: 'rejected' | 'unavailable',
    codes: string,
  ) {
    super(`Mail was not sent (${reason}): ${codes}`);
  }
}

export interface Mailer {
  /** Fails with a `MailError`. */
  send(mail: Mail): Promise<void>;
}
