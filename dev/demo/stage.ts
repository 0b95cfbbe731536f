import { tokenIn } from '@overto/domain/links/token';
import { MailError, type Mailer } from '../../functions/src/delivery/mailer';
import { envelopes } from '../../functions/src/delivery/store';
import { all } from '../../functions/src/platform/collection';
import type { Server } from '../../functions/src/platform/server';
import { createClock, type Clock } from '../../test/support/clock';
import { createDriver, type Driver } from '../../test/support/driver';
import { createMakers, type Makers } from '../../test/support/makers';
import { REFUSED_ADDRESS } from './people';

/** The real functions, run here on a clock that can be set in the past. */
export interface Stage extends Driver, Makers {
  server: Server;
  clock: Clock;
  /** Does the mail trigger's work, and gives the link token in the last message sent. */
  sendMail(): Promise<string | null>;
}

export function createStage(real: Server): Stage {
  let lastText = '';
  const mailer: Mailer = {
    async send(mail) {
      if (mail.to === REFUSED_ADDRESS) throw new MailError('rejected', '550');
      lastText = mail.text;
      await real.mailer.send(mail);
    },
  };
  const clock = createClock();
  const server = { ...real, now: clock.now, mailer };
  const driver = createDriver(server);

  return {
    ...driver,
    ...createMakers(server, driver),
    server,
    clock,
    async sendMail() {
      for (const { id } of await all(envelopes(server.db))) {
        await driver.fire('sendEnvelope', { params: { id } });
      }
      return tokenIn(lastText.split('#')[1] ?? '');
    },
  };
}
