import { changeGroup } from '@overto/domain/groups/changeGroup';
import { addressKeyOf, stopRef } from '../../functions/src/delivery/stops';
import { groups } from '../../functions/src/groups/store';
import { newId } from '../support/makers';
import type { World } from '../support/world';

export const refOf = user => ({ kind: 'account', id: user.id, name: user.displayName });

export function groupMakers({ account, call, contact, db, server }: World) {
  const groupOf = async id => (await groups(db).doc(id).get()).data();

  /** Gives the group as it then stands. */
  async function change(who, { id: groupId }, asked) {
    await call(changeGroup, who, { ...asked, groupId });
    return groupOf(groupId);
  }

  const found = (leader, ...members) =>
    change(leader, { id: newId() }, { type: 'create', name: 'Launch', kind: 'team', members });

  /** Ana leads Ben and Cy. */
  async function team() {
    const [ana, ben, cy] = await Promise.all(['Ana', 'Ben', 'Cy'].map(name => account(name)));
    const contacts = [ben, cy].map(({ displayName, email }) =>
      contact(ana, displayName, { email }),
    );
    return { ana, ben, cy, group: await found(ana, ...(await Promise.all(contacts))) };
  }

  function stop({ id: senderId }, address) {
    const pair = { senderId, addressKey: addressKeyOf(server, address) };
    return stopRef(db, pair).set({ ...pair, bySharedLink: false, at: server.now() });
  }

  return { change, found, groupOf, stop, team };
}
