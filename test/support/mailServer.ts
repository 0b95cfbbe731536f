import { simpleParser, type EmailAddress } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../../dev/addresses';
import { listen } from '../../dev/network';

export interface ReceivedMail {
  to: string;
  from: EmailAddress | undefined;
  replyTo: string | null;
  subject: string;
  text: string;
  html: string;
  /** Each header as it was sent. */
  headers: string[];
}

export interface MailServer {
  url: string;
  /** Everything received, oldest first. */
  all: ReceivedMail[];
  to(address: string): ReceivedMail[];
  /** 550 is for good; 451 asks the sender to try again. */
  refuse(address: string, responseCode?: number): void;
  accept(address: string): void;
  /** While it is down, it turns every connection away. */
  setDown(isDown: boolean): void;
  stop(): Promise<void>;
}

const refusal = (responseCode: number): Error =>
  Object.assign(new Error('Mailbox unavailable'), { responseCode });

/** A real SMTP server inside this process. */
export async function startMailServer(): Promise<MailServer> {
  const all: ReceivedMail[] = [];
  const refusals = new Map<string, number>();
  let isDown = false;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_, done) => done(isDown ? refusal(421) : null),
    onRcptTo({ address }, _, done) {
      const responseCode = refusals.get(address);
      done(responseCode ? refusal(responseCode) : null);
    },
    async onData(stream, { envelope }, done) {
      const mail = await simpleParser(stream);
      all.push(
        ...envelope.rcptTo.map(({ address }) => ({
          to: address,
          from: mail.from?.value[0],
          replyTo: mail.replyTo?.value[0]?.address ?? null,
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          headers: mail.headerLines.map(({ line }) => line),
        })),
      );
      done();
    },
  });
  return {
    url: `smtp://${HOST}:${await listen(smtp.server)}`,
    all,
    to: address => all.filter(mail => mail.to === address),
    refuse: (address, responseCode = 550) => void refusals.set(address, responseCode),
    accept: address => void refusals.delete(address),
    setDown: down => void (isDown = down),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
