import { expect } from '@playwright/test';
import type { ReceivedMail } from '../../support/mailServer';
import { askStack } from './askStack';

/** Every test shares it, so each uses addresses of its own. */
export const inbox = {
  to: (address: string) => askStack('mailTo', address),
  refuse: (address: string, responseCode = 550) => askStack('refuse', address, responseCode),
  accept: (address: string) => askStack('accept', address),

  /** Waits for mail whose subject or text matches, and gives the latest with its links. */
  async waitFor(address: string, wanted: string | RegExp = '') {
    const matches = (text: string) =>
      typeof wanted === 'string' ? text.includes(wanted) : wanted.test(text);
    let mail: ReceivedMail;
    await expect
      .poll(async () => {
        mail = (await inbox.to(address)).findLast(({ subject, text }) =>
          [subject, text].some(matches),
        );
        return mail;
      }, `mail to ${address} with ${wanted}`)
      .toBeDefined();
    return { ...mail, links: mail.text.match(/http:\/\/\S+/g) ?? [] };
  },
};
