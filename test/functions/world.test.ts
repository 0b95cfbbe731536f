import { describeServer } from '@overto/domain/api/describeServer';
import { HOUR } from '@overto/domain/time/durations';
import { expect, test } from 'vitest';
import { createWorld } from '../support/world';

const world = await createWorld({ now: '2027-03-01T09:00Z' });
const other = await createWorld({ settings: { SMS_GATEWAY: '{number}@sms.example' } });

test('a world keeps its own data, settings and time', async () => {
  const maya = await world.account();
  const task = await world.handOff(maya, await world.contact(maya));
  world.clock.advance(HOUR);

  expect(await world.act(maya, task, { type: 'cancel' })).toMatchObject({
    createdAt: Date.parse('2027-03-01T09:00Z'),
    closedAt: Date.parse('2027-03-01T10:00Z'),
  });
  await expect(other.act(maya, task, { type: 'reopen' })).rejects.toThrow('signedOut');
  expect(await world.call(describeServer, null, {})).toMatchObject({ sendsTexts: false });
  expect(await other.call(describeServer, null, {})).toMatchObject({ sendsTexts: true });
});

test('its accounts sign in there and nowhere else', async () => {
  const { id, email, password } = await world.account();
  const login = { email, password };

  expect(await world.callAuth('signInWithPassword', login)).toMatchObject({ localId: id });
  expect(await other.callAuth('signInWithPassword', login)).toHaveProperty('error');
});

test('its mail goes over SMTP, where a recipient can be refused', async () => {
  const mail = { to: 'sam@example.com', subject: 'Hola', text: 'Mañana', fromName: 'Maya' };
  world.mail.refuse(mail.to);
  await expect(world.server.mailer.send(mail)).rejects.toThrow();
  world.mail.accept(mail.to);
  await world.server.mailer.send(mail);

  expect(world.mail.to(mail.to)).toMatchObject([{ subject: 'Hola', from: { name: 'Maya' } }]);
});
