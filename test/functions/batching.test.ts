import { pick, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { read } from '../../functions/src/platform/collection';
import { tasks } from '../../functions/src/tasks/store';
import { creation } from '../support/creation';
import { newAddress } from '../support/makers';
import { postOffice, tokensIn } from '../support/postOffice';
import { createWorld } from '../support/world';
import { refOf } from './groupMakers';

const world = await createWorld({ now: '2027-01-11T09:00Z' });
const { account, contact, handOff, submit, mail, db } = world;
const { deliver, latestToken, view, tap } = postOffice(world);

const anyStep = fc.record({
  type: fc.oneof(
    fc.constantFrom('reassign', 'correct', 'reopen'),
    fc.constantFrom('rename', 'edit', 'note', 'checkIn', 'resend', 'cancel', 'delete'),
  ),
  task: fc.nat(2),
  choice: fc.nat(11),
});

/** Ana has an open task and a finished one with Sam, and is about to hand one to Ben. */
async function setScene() {
  const [ana, maya] = await Promise.all([account('Ana'), account('Maya')]);
  const people = await Promise.all([contact(ana, 'Sam'), contact(ana, 'Ben')]);
  const finished = await handOff(ana, people[0], { title: 'Sand' });
  await tap(await latestToken(people[0].email), { type: 'done' });
  const open = await handOff(ana, people[0], { title: 'Prime' });
  await deliver();
  const create = creation(people[1], 'Paint');
  const addresses = [...people.map(({ email }) => email), newAddress(), maya.email];
  return { ana, maya, people, addresses, create, taskIds: [finished.id, open.id, create.taskId] };
}

function commandFor({ ana, people, addresses, taskIds }, { type, task, choice }) {
  if (type === 'correct' || type === 'rename') {
    const patch = type === 'correct' ? { email: addresses[choice % 4] } : { name: `No ${choice}` };
    const details = (people[task % 2] = { ...people[task % 2], ...patch });
    return { type: 'savePerson', personId: details.id, details };
  }
  return {
    type,
    taskId: taskIds[task],
    assignee: [...people, refOf(ana)][choice % 3],
    fields: { due: { day: `2027-02-${10 + choice}`, time: null } },
    text: 'Hello',
  };
}

async function outcomeOf({ ana, maya, addresses, taskIds }) {
  async function stateOf(id) {
    const task = await read(tasks(db).doc(id));
    return (
      task && {
        ...pick(task, ['status', 'assigneeName', 'dueAt', 'openedAt', 'rev', 'assignedRev']),
        delivery: task.delivery?.state,
        seenBy: [ana, maya].map(user => task.participantIds.includes(user.id)),
      }
    );
  }
  async function opensFor(address) {
    const tokens = mail.to(address).flatMap(({ text }) => tokensIn(text));
    const views = await Promise.all(tokens.map(token => view(token)));
    return uniq(views.flatMap(({ task }) => task?.title.text ?? [])).sort();
  }
  return Promise.all([...taskIds.map(stateOf), ...addresses.map(opensFor)]);
}

async function play(steps, intoBatches) {
  const scene = await setScene();
  const commands = [scene.create, ...steps.map(step => commandFor(scene, step))];
  const answers = [];
  for (const batch of intoBatches(commands)) {
    answers.push(...(await submit(scene.ana, ...batch)));
    await deliver();
  }
  return [answers.map(({ reason, status }) => reason ?? status), await outcomeOf(scene)];
}

test('a batch leaves the same tasks, readers and live links as its commands one at a time', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 4, maxLength: 8 }), async steps => {
      const oneByOne = await play(steps, commands => commands.map(command => [command]));
      expect(await play(steps, commands => [commands])).toEqual(oneByOne);
    }),
    { seed: 11, numRuns: 6, endOnFailure: true },
  );
});
