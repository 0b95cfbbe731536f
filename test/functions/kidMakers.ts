import { changeKid } from '@overto/domain/kids/changeKid';
import { pairKid } from '@overto/domain/kids/pairKid';
import { kids } from '../../functions/src/kids/store';
import { newId } from '../support/makers';
import type { World } from '../support/world';

export function kidMakers({ call, db, handOff }: World) {
  const kidOf = async ({ id }) => (await kids(db).doc(id).get()).data();

  async function addKid(parent, name = 'Leo', requestId = newId()) {
    const { kidId, pairing } = await call(changeKid, parent, { type: 'add', name, requestId });
    return { kid: await kidOf({ id: kidId }), code: pairing.code };
  }

  /** From a device and an address never seen before, unless they are given. */
  const enter = (code, { ip = newId(), installId = newId(), timeZone = 'UTC' } = {}) =>
    call(pairKid, { ip }, { code, installId, timeZone, language: 'en' });

  async function pairedKid(parent, device = {}, name = 'Leo') {
    const { kid, code } = await addKid(parent, name);
    await enter(code, device);
    return kidOf(kid);
  }

  const giveChore = (parent, { id, name }, fields = {}) =>
    handOff(parent, { kind: 'kid', id, name }, { title: 'Feed the cat', ...fields });

  return { addKid, enter, giveChore, kidOf, pairedKid };
}
