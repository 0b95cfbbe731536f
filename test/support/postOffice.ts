import { getLink } from '@overto/domain/links/getLink';
import { updateLink, type LinkChange } from '@overto/domain/links/updateLink';
import { deliveries, envelopes } from '../../functions/src/delivery/store';
import { all } from '../../functions/src/platform/collection';
import { newId } from './makers';
import type { World } from './world';

export function tokensIn(text: string): string[] {
  return [...text.matchAll(/\/t(?:\?stop)?#(\w+)/g)].map(([, token]) => token!);
}

/** The steps of a message's life that a world doesn't take by itself. */
export function postOffice({ db, mail, fire, call }: World) {
  /** Fires the trigger for every waiting envelope. */
  async function deliver() {
    const waiting = await all(envelopes(db));
    await Promise.all(waiting.map(({ id }) => fire('sendEnvelope', { params: { id } })));
  }

  async function inbox(address: string | null) {
    await deliver();
    return mail.to(address!);
  }

  return {
    deliver,
    inbox,
    subjects: async (address: string | null) =>
      (await inbox(address)).map(({ subject }) => subject),
    latestToken: async (address: string | null) =>
      tokensIn((await inbox(address)).at(-1)!.text)[0]!,
    deliveriesOf: ({ id }: { id: string }) =>
      all(deliveries(db).where('taskId', '==', id).orderBy('rev')),
    view: (token: string, options = {}) => call(getLink, null, { token, ...options }),
    tap: (token: string, ...changes: LinkChange[]) =>
      call(updateLink, null, {
        token,
        language: 'en',
        changes: changes.map(change => ({ id: newId(), change })),
      }),
    setStopped: (token: string, stopped: boolean) =>
      call(updateLink, null, { token, language: 'en', stopped }),
  };
}
