import { isAnswer } from '@overto/domain/delivery/messageKind';
import { users } from '../accounts/store';
import { mintLink, mintStopLink, type LinkHolder } from '../links/tokens';
import { read } from '../platform/collection';
import type { Server } from '../platform/server';
import { appUrlOf, itemize } from './itemize';
import { renderLetter } from './mail/renderLetter';
import type { Mail } from './mailer';
import type { News } from './news';
import { addressKeyOf } from './stops';
import type { StoredDelivery } from './store';
import type { Item, Occasion } from './wording/item';
import { taskLetter, type WayOut } from './wording/taskLetter';

async function asText(
  server: Server,
  number: string,
  items: Item[],
  occasion: Occasion,
): Promise<Mail> {
  const gateway = server.settings.SMS_GATEWAY;
  if (!gateway) throw new Error('SMS_GATEWAY was unset while a text was waiting');
  const { gatewayText } = await import('./wording/textMessage');
  return {
    to: gateway.replace('{number}', number.replace('+', '')),
    fromName: 'Overto',
    // Gateways put a subject in front of the text, where it would take up room.
    subject: '',
    text: gatewayText(items, occasion),
  };
}

async function wayOut(server: Server, holder: LinkHolder | null, items: Item[]): Promise<WayOut> {
  if (!holder) return { by: 'settings', url: `${server.settings.APP_URL}/settings` };
  if (items.some(({ url }) => url)) return { by: 'linkPage' };
  return { by: 'stopLink', url: await mintStopLink(server, holder) };
}

/** Writes the email or text for an envelope's news. Any one of its deliveries gives the address. */
export async function compose(
  server: Server,
  delivery: StoredDelivery,
  news: News[],
): Promise<Mail> {
  const { to, language, senderId, senderName, recipientId } = delivery;
  const holder = delivery.hasAccount
    ? null
    : { personId: recipientId, senderId, addressKey: addressKeyOf(server, to), isShared: false };
  const items = await itemize(server, news, {
    language,
    urlOf: task => (holder ? mintLink(server, holder, task) : appUrlOf(server, task)),
  });
  const occasion = { senderName, language, now: server.now() };
  if (delivery.channel === 'sms') return asText(server, to, items, occasion);

  // An answer has no Reply-To, because the creator may never have been given that address.
  const assigner = isAnswer(delivery.kind) ? null : await read(users(server.db).doc(senderId));
  return {
    to,
    fromName: `${senderName} (Overto)`,
    replyTo: assigner?.email,
    ...renderLetter(taskLetter(items, occasion, await wayOut(server, holder, items))),
  };
}
