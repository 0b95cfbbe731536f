import { manageStops } from '@overto/domain/delivery/manageStops';
import { changeGroup } from '@overto/domain/groups/changeGroup';
import { changeKid } from '@overto/domain/kids/changeKid';
import { pairKid } from '@overto/domain/kids/pairKid';
import { translateTask } from '@overto/domain/translation/translateTask';
import { claimTasks } from '../../functions/src/accounts/claimTasks';
import { marks } from '../../functions/src/accounts/store';
import { digests } from '../../functions/src/digest/store';
import { kids } from '../../functions/src/kids/store';
import { newId } from './makers';
import { postOffice } from './postOffice';
import type { World } from './world';

/** Zelda, who has used every feature, and the people who know her. */
export async function livedInAccount(world: World) {
  const { server, db, account, contact, handOff, act, call } = world;
  const { latestToken, tap, deliver } = postOffice(world);
  const ben = await account('Ben Ortiz', { companyValues: 'Ben’s private values' });
  const luis = await account('Luis Ramos');

  // She first answers through a link, as Ben's contact.
  const asBensContact = await contact(ben, 'Zelda Quimby');
  const viaLink = await handOff(ben, asBensContact, { title: 'Book the venue', sourceLang: 'es' });
  const herLink = await latestToken(asBensContact.email);
  await tap(herLink, { type: 'note', text: 'On it' });
  const zelda = await account('Zelda Quimby', { email: asBensContact.email! });
  await claimTasks(server, zelda);

  const benAsHers = await contact(zelda, 'Ben', { email: ben.email });
  const luisAsBens = await contact(ben, 'Luis', { email: luis.email });
  const plumber = await contact(zelda, 'Sam Okafor');
  const groupId = newId();
  const members = [benAsHers, plumber];
  await call(changeGroup, zelda, {
    type: 'create',
    groupId,
    name: 'Offsite',
    kind: 'team',
    members,
  });
  await call(changeGroup, zelda, { type: 'setLeader', groupId, personId: ben.id, leads: true });
  await call(changeGroup, ben, { type: 'add', groupId, members: [luisAsBens] });
  await call(changeGroup, zelda, { type: 'setLeader', groupId, personId: ben.id, leads: false });

  const hers = await handOff(zelda, benAsHers, { title: 'Send the deck', groupId });
  await act(ben, hers, { type: 'done' });
  await handOff(zelda, plumber, { title: 'Fix the sink' });
  const plumbersLink = await latestToken(plumber.email);

  const inGroup = await handOff(luis, zelda, { title: 'Order banners', groupId });
  await act(zelda, inGroup, { type: 'chat', text: 'Blue or green?' });
  await act(ben, inGroup, { type: 'chat', text: 'Green' });
  await act(zelda, inGroup, { type: 'done' });

  const takenOff = await handOff(ben, asBensContact, { title: 'Renew the lease' });
  await act(zelda, takenOff, { type: 'note', text: 'The landlord is away' });
  await act(ben, takenOff, { type: 'reassign', assignee: luisAsBens });
  await act(luis, takenOff, { type: 'note', text: 'Said after she left' });
  await handOff(zelda, luis, { title: 'Count the chairs' });

  const added = await call(changeKid, zelda, { type: 'add', name: 'Pip', requestId: newId() });
  const device = { installId: newId(), timeZone: 'UTC', language: 'en' } as const;
  await call(pairKid, null, { code: added.pairing!.code, ...device });
  const pip = (await kids(db).doc(added.kidId).get()).data()!;
  const chore = await handOff(zelda, { kind: 'kid', ...pip }, { title: 'Feed the cat' });
  await act(pip, chore, { type: 'done' });

  server.translator = { translate: async texts => texts.map(text => `«${text}»`) };
  await call(translateTask, zelda, { taskId: viaLink.id });
  await call(manageStops, luis, { action: 'stop', taskId: hers.id });
  await call(manageStops, zelda, { action: 'stop', taskId: inGroup.id });
  await marks(db, zelda.id).doc(viaLink.id).set({ taskId: viaLink.id, readRev: 1 });
  await digests(db).doc(zelda.id).set({ userId: zelda.id, taskIds: [], openedAt: 0, sendAt: 0 });
  await deliver();

  return {
    zelda,
    ben,
    luis,
    pip,
    plumber,
    asBensContact,
    luisAsBens,
    groupId,
    hers,
    viaLink,
    inGroup,
    takenOff,
    herLink,
    plumbersLink,
  };
}
