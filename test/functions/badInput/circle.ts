import { issueCode } from '../../../functions/src/accounts/codes';
import { issueTicket } from '../../../functions/src/accounts/tickets';
import { newAddress } from '../../support/makers';
import { postOffice } from '../../support/postOffice';
import type { World } from '../../support/world';
import { groupMakers } from '../groupMakers';
import { kidMakers } from '../kidMakers';

export type Circle = Awaited<ReturnType<typeof createCircle>>;

/** People who know only each other. `mark` is in all their names and texts, but for one who left. */
export async function createCircle(world: World, mark: string, phone: string) {
  const { server, account, contact, handOff, act } = world;
  const { found, change } = groupMakers(world);
  const { addKid, enter, giveChore, kidOf } = kidMakers(world);
  const user = (name: string, more = {}) =>
    account(`${name} ${mark}`, { email: newAddress(), companyValues: mark, ...more });
  const words = { title: `Call ${mark}`, details: `About ${mark}`, sourceLang: 'es' } as const;
  const due = { day: '2027-01-20', time: null };

  const owner = await user('Ana');
  const member = await user('Ben', { proUntil: null });
  const leaver = await account('Cy');
  const [asMember, asLeaver, mailed] = await Promise.all(
    [member.email, leaver.email, newAddress()].map(email => contact(owner, mark, { email })),
  );
  const texted = await contact(owner, mark, { phone });
  const group = await found(owner, asMember, asLeaver);

  const given = await handOff(owner, asLeaver, { ...words, due, groupId: group.id });
  await act(owner, given, { type: 'reassign', assignee: asMember });
  await change(leaver, group, { type: 'leave' });
  await act(member, given, { type: 'chat', text: mark });
  const later = { ...due, day: '2027-01-27' };
  const { request } = await act(member, given, { type: 'askTime', due: later, text: mark });
  const received = await handOff(member, owner, { ...words, due });
  const finished = await act(member, await handOff(owner, member, words), { type: 'done' });
  const byLink = await handOff(owner, mailed, { ...words, due });
  const byText = await handOff(owner, texted, words);

  const paired = await addKid(owner, mark);
  await enter(paired.code);
  const kid = await kidOf(paired.kid);
  const chore = await giveChore(owner, kid, words);

  const keys = {
    token: await postOffice(world).latestToken(mailed.email),
    pairingCode: (await addKid(owner, `${mark} 2`)).code,
    code: await issueCode(server, owner.email, mark),
    ticket: issueTicket(server, owner.email),
  };
  const people = { owner, member, mailed, texted, kid };
  const tasks = { given, received, finished, byLink, byText, chore };
  return { records: { ...people, ...tasks, group, request }, leaver, keys };
}
