import { isAnswer } from '@overto/domain/delivery/messageKind';
import pMap from 'p-map';
import { all, read, readByIds } from '../platform/collection';
import type { Server } from '../platform/server';
import { claim } from './claim';
import { compose } from './compose';
import { gatherNews } from './news';
import { post } from './post';
import { settle } from './settle';
import { addressKeyOf, stopRef } from './stops';
import { deliveries, stuckEnvelopes, type StoredDelivery } from './store';

const MOST_ATTEMPTS = 3;

async function wasStoppedSince(server: Server, delivery: StoredDelivery): Promise<boolean> {
  const pair = { senderId: delivery.senderId, addressKey: addressKeyOf(server, delivery.to) };
  return !isAnswer(delivery.kind) && (await read(stopRef(server.db, pair))) !== null;
}

/** Safe to run twice, or twice at once. Whatever it leaves unfinished, the sweep takes up. */
export async function sendEnvelope(server: Server, id: string): Promise<void> {
  const envelope = await claim(server, id);
  if (!envelope) return;
  const contents = await readByIds(deliveries(server.db), envelope.deliveryIds);
  const [first] = contents;
  const news = first ? await gatherNews(server, first.recipientId, contents) : [];
  if (!first || news.length === 0) return settle(server, envelope, [], null);
  if (await wasStoppedSince(server, first)) return settle(server, envelope, news, 'stopped');
  if (envelope.attempts > MOST_ATTEMPTS) return settle(server, envelope, news, 'unavailable');

  const error = await post(server, { ...(await compose(server, first, news)), id });
  const willRetry = error === 'unavailable' && envelope.attempts < MOST_ATTEMPTS;
  if (!willRetry) await settle(server, envelope, news, error);
}

/** Retries envelopes that were put off, and those whose trigger never fired or never finished. */
export async function sweepEnvelopes(server: Server): Promise<void> {
  const stuck = await all(stuckEnvelopes(server.db, server.now()));
  await pMap(stuck, ({ id }) => sendEnvelope(server, id), { concurrency: 10, stopOnError: false });
}
