import { PRO_TRIAL } from '@overto/domain/accounts/user';
import { changeGroup } from '@overto/domain/groups/changeGroup';
import { changeKid } from '@overto/domain/kids/changeKid';
import { pairKid } from '@overto/domain/kids/pairKid';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import type { Language } from '@overto/domain/text/language';
import { kids } from '../../functions/src/kids/store';
import { newId, type Account } from '../../test/support/makers';
import logins from '../logins.json' with { type: 'json' };
import { GROUPS, KIDS, LINK_HOLDERS } from './people';
import type { Stage } from './stage';
import type { Name } from './story';

/** How someone is handed a task, and what they answer with. */
export type Player = AssigneeRef &
  (
    | { kind: 'account'; account: Account }
    | { kind: 'kid'; deviceId?: string | null }
    | { kind: 'contact'; language: Language }
  );

export type Cast = (name: Name) => Player;

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

function named<T extends { name: string }>(people: T[], firstName: Name): T {
  const found = people.find(({ name }) => name.split(' ')[0] === firstName);
  if (!found) throw new Error(`The demo has nobody called ${firstName}.`);
  return found;
}

async function addKid(
  { call, server }: Stage,
  parent: Account,
  { name, isPaired }: (typeof KIDS)[number],
): Promise<Player> {
  const { kidId, pairing } = await call(changeKid, parent, {
    type: 'add',
    requestId: newId(),
    name,
  });
  if (isPaired && pairing) {
    await call(pairKid, null, { code: pairing.code, installId: newId(), timeZone, language: 'en' });
  }
  const kid = (await kids(server.db).doc(kidId).get()).data();
  return { kind: 'kid', id: kidId, name, deviceId: kid?.deviceId };
}

/** Makes the accounts, and gives the first its contacts, kids and groups. */
export async function assembleCast(stage: Stage): Promise<Cast> {
  const lapsed = { createdAt: stage.clock.now() - PRO_TRIAL, proUntil: stage.clock.now() };
  const accounts = await Promise.all(
    logins.map(({ name, ...login }, index) =>
      stage.account(name, { ...login, timeZone, ...(index === logins.length - 1 && lapsed) }),
    ),
  );
  const [lead] = accounts as [Account];
  const players = accounts.map((account): Player => ({
    kind: 'account',
    id: account.id,
    name: account.displayName,
    account,
  }));

  const contacts: Player[] = [];
  for (const { name, email } of logins.slice(1))
    contacts.push(await stage.contact(lead, name, { email }));
  for (const details of LINK_HOLDERS)
    contacts.push(await stage.contact(lead, details.name, details));
  for (const kid of KIDS) players.push(await addKid(stage, lead, kid));
  for (const group of GROUPS) {
    const members = group.members.map(name => named(contacts, name));
    await stage.call(changeGroup, lead, { type: 'create', ...group, members });
  }
  return name => named([...players, ...contacts], name);
}
