import { prepareText } from '@overto/domain/delivery/prepareText';
import { DAY } from '@overto/domain/time/durations';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkRef } from '../../functions/src/links/tokens';
import { tasks } from '../../functions/src/tasks/store';
import { postOffice, tokensIn } from '../support/postOffice';
import { createWorld } from '../support/world';

const world = await createWorld({ now: '2027-01-11T09:00Z' });
const { account, contact, handOff, submit, call, clock, db } = world;
const { view, tap } = postOffice(world);

let lastNumber = 12025550100;
const newNumber = () => `+${++lastNumber}`;
const ana = await account();
const people = [
  await contact(ana, 'Sam', { phone: newNumber() }),
  await contact(ana, 'Ben', { phone: newNumber() }),
];

const weighted = (weight: number, type: string, value = fc.nat(9)) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), value }),
});

const anyStep = fc.oneof(
  weighted(5, 'send'),
  weighted(6, 'wait', fc.integer({ min: 5, max: 25 })),
  weighted(4, 'moveDue', fc.option(fc.integer({ min: -30, max: 20 }))),
  weighted(2, 'reassign'),
  ...['note', 'done'].map(type => weighted(3, type)),
  ...['handBack', 'reopen', 'renumber', 'cancel', 'delete'].map(type => weighted(1, type)),
);

const EXPIRED_THEN_REVIVED = [
  { type: 'moveDue', value: 1 },
  { type: 'wait', value: 15 },
  { type: 'done', value: 0 },
  { type: 'moveDue', value: 1 },
];

/** Plays steps against the server, beside a plain account of which links should work. */
async function play(steps, tally) {
  const { id: taskId } = await handOff(ana, people[0]);
  const links = [];
  let holder = people[0];
  let dueAt = null;

  const current = async () => (await tasks(db).doc(taskId).get()).data();
  const byAna = async action => (await submit(ana, { ...action, taskId }))[0].status === 'applied';
  const endsAt = ({ sentAt }) =>
    dueAt === null ? sentAt + 30 * DAY : Math.max(dueAt, sentAt) + 14 * DAY;
  const shouldWork = link => !link.isRevoked && clock.now() < endsAt(link);
  const passTo = person => {
    for (const link of links) link.isRevoked = true;
    holder = person;
  };

  async function byLink(type, index) {
    const link = links.at(-1 - (index % Math.min(links.length, 2)));
    const before = await current();
    const { isSaved } = await tap(link.token, { type, text: 'Hello' });
    expect(isSaved).toBe(shouldWork(link) || (type === 'handBack' && link.handedBack === true));
    if (!shouldWork(link)) expect(await current()).toEqual(before);
    else if (type === 'handBack') {
      link.handedBack = true;
      passTo(null);
    }
  }

  const moves = {
    async send() {
      if (!holder) return;
      const { text } = await call(prepareText, ana, { personId: holder.id, taskIds: [taskId] });
      links.push({ token: tokensIn(text)[0], sentAt: clock.now(), isRevoked: false });
    },
    wait: days => clock.advance(days * DAY),
    async moveDue(days) {
      const at = days === null ? null : clock.now() + days * DAY;
      const due = at && { day: new Date(at).toISOString().slice(0, 10), time: '09:00' };
      if (await byAna({ type: 'edit', fields: { due } })) dueAt = at;
    },
    async reassign(index) {
      if (await byAna({ type: 'reassign', assignee: people[index % 2] })) passTo(people[index % 2]);
      await moves.send();
    },
    async renumber() {
      if (!holder || (await current()).status === 'Done') return;
      const details = { ...holder, phone: newNumber() };
      await submit(ana, { type: 'savePerson', personId: holder.id, details });
      passTo(holder);
    },
    reopen: () => byAna({ type: 'reopen' }),
    cancel: () => byAna({ type: 'cancel' }).then(() => passTo(null)),
    delete: () => byAna({ type: 'delete' }).then(() => passTo(null)),
    note: index => byLink('note', index),
    done: index => byLink('done', index),
    handBack: async index => (await current())?.status === 'Done' || byLink('handBack', index),
  };

  await moves.send();
  for (const { type, value } of steps) {
    await moves[type](value);
    const works = await Promise.all(
      links.map(async ({ token }) => (await view(token)).task !== null),
    );
    expect(works).toEqual(links.map(shouldWork));
    for (const link of links) tally.add(`${link.isRevoked} ${shouldWork(link)}`);
  }
  if (!(await current())) return;
  for (const { token, isRevoked } of links)
    expect((await linkRef(db, token).get()).data().revoked).toBe(isRevoked);
  await moves.delete();
}

test(
  'after any sequence of changes, exactly the right links work',
  { timeout: 120_000 },
  async () => {
    const tally = new Set();
    const steps = fc.array(anyStep, { minLength: 8, maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(steps, sequence => play(sequence, tally)),
      { seed: 43, numRuns: 8, unbiased: true, examples: [[EXPIRED_THEN_REVIVED]] },
    );
    expect(tally.size, 'met live, expired and revoked links').toBe(3);
  },
);
