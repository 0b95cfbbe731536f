import { isAnswer } from '@overto/domain/delivery/messageKind';
import { compact } from 'es-toolkit';
import { users } from '../accounts/store';
import { listedToken, mintLink, mintStopLink, newToken, type LinkHolder } from '../links/tokens';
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

function holderOf(server: Server, { recipientId, senderId, to }: StoredDelivery): LinkHolder {
  return { personId: recipientId, senderId, addressKey: addressKeyOf(server, to), isShared: false };
}

function occasionOf(server: Server, { senderName, language }: StoredDelivery): Occasion {
  return { senderName, language, now: server.now() };
}

/** A text has room for one link, so several tasks share one that lists them. */
async function asText(server: Server, delivery: StoredDelivery, news: News[]): Promise<Mail> {
  const gateway = server.settings.SMS_GATEWAY;
  if (!gateway) throw new Error('SMS_GATEWAY was unset while a text was waiting');
  const { listText, taskText } = await import('./wording/textMessage');
  const [holder, occasion] = [holderOf(server, delivery), occasionOf(server, delivery)];
  const listToken = newToken();
  const items = await itemize(server, news, {
    language: delivery.language,
    urlOf: task => mintLink(server, holder, task, listedToken(listToken, task.id)),
  });
  const [only] = items.length === 1 ? items : [];
  const listed = compact(news.map(({ task }) => task));
  return {
    to: gateway.replace('{number}', delivery.to.replace('+', '')),
    fromName: 'Overto',
    // Gateways put a subject in front of the text, where it would take up room.
    subject: '',
    text: only
      ? taskText(only, occasion)
      : listText(items, await mintLink(server, holder, listed, listToken), occasion),
  };
}

async function wayOut(server: Server, holder: LinkHolder | null, items: Item[]): Promise<WayOut> {
  if (!holder) return { by: 'settings', url: `${server.settings.APP_URL}/settings` };
  if (items.some(({ url }) => url)) return { by: 'linkPage' };
  return { by: 'stopLink', url: await mintStopLink(server, holder) };
}

async function asEmail(server: Server, delivery: StoredDelivery, news: News[]): Promise<Mail> {
  const { to, language, senderId, senderName, recipientId } = delivery;
  const holder = delivery.hasAccount ? null : holderOf(server, delivery);
  const items = await itemize(server, news, {
    language,
    urlOf: task => (holder ? mintLink(server, holder, task) : appUrlOf(server, task)),
  });
  // An answer has no Reply-To, because the creator may never have been given that address.
  const assigner = isAnswer(delivery.kind) ? null : await read(users(server.db).doc(senderId));
  const reader = holder ? null : await read(users(server.db).doc(recipientId));
  const occasion = { ...occasionOf(server, delivery), zone: reader?.timeZone };
  const letter = taskLetter(items, occasion, await wayOut(server, holder, items));
  return {
    to,
    fromName: `${senderName} (Overto)`,
    replyTo: assigner?.email,
    ...renderLetter(letter),
  };
}

/** Writes the email or text for an envelope's news. Any one of its deliveries gives the address. */
export function compose(server: Server, delivery: StoredDelivery, news: News[]): Promise<Mail> {
  return (delivery.channel === 'sms' ? asText : asEmail)(server, delivery, news);
}
