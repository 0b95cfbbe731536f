export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Shown beside our own address. */
  fromName: string;
  replyTo?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}
