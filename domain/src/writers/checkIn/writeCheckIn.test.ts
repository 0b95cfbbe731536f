import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { READER, story } from '../../../../test/fakes/taskStory';
import { noteSchema } from '../../tasks/commands';
import { fitOneCheckIn } from './coverage';
import { writeCheckIn } from './writeCheckIn';

const lease = (opening, ...steps) => story('Renew the lease', opening, ...steps);
const fromAna = (...tasks) => writeCheckIn(tasks, 'ana', READER);
const fromBen = (...tasks) => writeCheckIn(tasks, 'ben', READER);

const MONDAY = { due: '2027-01-11' };
const SATURDAY = { due: '2027-01-16' };
const chase = [2, 'ana', { type: 'checkIn', text: 'Any news?' }];
const askFor = day => [1, 'ben', { type: 'askTime', due: { day, time: null }, text: '' }];
const office = { name: 'Office', participantIds: ['ana', 'ben', 'maya'] };

describe('a check-in on one hand-off', () => {
  test.each([
    [
      'never opened',
      lease({}),
      'I sent you “Renew the lease” on Sunday and wanted to make sure it reached you. Is it something you can take on?',
    ],
    [
      'opened',
      lease(SATURDAY, [3, 'ben', 'open']),
      'just checking in on “Renew the lease”. It’s due on Saturday. Do you need anything from me to get started?',
    ],
    [
      'started',
      lease({ due: '2027-01-15' }, [3, 'ben', 'start']),
      'thanks for getting started on “Renew the lease” on Monday. It’s due tomorrow. How is it going, and can I help with anything?',
    ],
    [
      'overdue',
      lease(MONDAY, [3, 'ben', 'open']),
      'just checking in on “Renew the lease”. It was due on Monday. Is anything in the way, and what new date would work for you?',
    ],
    [
      'already chased',
      lease(MONDAY, [3, 'ben', 'start'], chase),
      'I wrote on Tuesday about “Renew the lease”, and I know how busy things get. It was due on Monday. Would you rather pick a new date or hand it back? Either is fine.',
    ],
    [
      'chased and answered',
      lease({}, chase, [1, 'ben', { type: 'note', text: 'Waiting for the landlord' }]),
      'thanks for your note on “Renew the lease” yesterday. Where do things stand now?',
    ],
    [
      'waiting for more time',
      lease(MONDAY, askFor('2027-01-28')),
      'thanks for telling me that “Renew the lease” needs more time. It was due on Monday. Does January 28 still look right to you?',
    ],
    [
      'reopened',
      lease({}, [3, 'ben', 'done'], [2, 'ana', 'reopen']),
      'I reopened “Renew the lease” on Tuesday, as it isn’t quite finished. Is it clear what’s left to do?',
    ],
    [
      'not delivered',
      { ...lease({}), delivery: { kind: 'handOff', state: 'failed' } },
      'I tried to send you “Renew the lease” on Sunday, but I don’t think it got through. Could you take a look?',
    ],
  ])('fits a task that is %s', (_, task, text) => {
    expect(fromAna(task)).toBe(`Hi Ben, ${text}`);
  });

  test('does not offer a date that was asked for and has passed', () => {
    expect(fromAna(lease(MONDAY, askFor('2027-01-13')))).toMatch(
      /What date looks realistic now\?$/,
    );
  });

  test('counts days where the recipient lives', () => {
    const inKiribati = { ...READER, timeZone: 'Pacific/Kiritimati' };
    expect(writeCheckIn([lease({ due: '2027-01-15' })], 'ana', inKiribati)).toContain('due today');
  });

  test('is written in Spanish for someone who reads it', () => {
    expect(writeCheckIn([lease(MONDAY)], 'ana', { ...READER, language: 'es' })).toBe(
      'Hola, Ben: el domingo te envié «Renew the lease» y quería asegurarme de que te llegó. Era para el lunes. ¿Todavía puedes encargarte? ¿Qué fecha te vendría bien?',
    );
  });

  test('quotes a title that looks like markup as it stands', () => {
    const title = '<b>R&D</b> {{when}} $t(greeting) $&';
    expect(fromAna(story(title))).toContain(`“${title}” on Sunday`);
  });
});

describe('an update on my own task', () => {
  test('says where I am and what I aim for', () => {
    expect(fromBen(lease(SATURDAY, [3, 'ben', 'start']))).toBe(
      'Hi Ana, a quick update on “Renew the lease”. I started on Monday and I’m still on it. I’m still aiming for Saturday.',
    );
  });

  test('answers a check-in, and owns up to being late', () => {
    expect(fromBen(lease(MONDAY, chase))).toBe(
      'Hi Ana, thanks for checking in on “Renew the lease”. I haven’t started yet, but it’s on my list. Sorry that it’s running late. I’ll send you a new date soon.',
    );
  });
});

describe('one check-in on several tasks', () => {
  test('asks about each, most urgent first', () => {
    expect(
      fromAna(story('Order the banners'), lease(MONDAY, [3, 'ben', 'start'])).split('\n'),
    ).toEqual([
      'Hi Ben, I’m checking in on 2 things at once, to save you some messages:',
      '• “Renew the lease” (was due Monday): how is it going?',
      '• “Order the banners”: did it reach you?',
      'If a date no longer works, just tell me one that does. Thank you!',
    ]);
  });

  test('keeps a private title from a group that will read the message', () => {
    const text = fromAna(story('Sign your warning letter'), lease({ group: office }));
    expect(text).toContain('Renew the lease');
    expect(text).toContain('And one more.');
    expect(text).not.toContain('warning');
  });

  test('needs one person and one direction', () => {
    expect(fitOneCheckIn([lease({}), lease({})], 'ana')).toBe(true);
    expect(fitOneCheckIn([], 'ana')).toBe(false);
    expect(fitOneCheckIn([lease({}), lease({ to: 'maya' })], 'ana')).toBe(false);
    expect(fitOneCheckIn([lease({}), lease({ from: 'ben', to: 'ana' })], 'ana')).toBe(false);
    expect(fitOneCheckIn([lease({ to: 'ana' })], 'ana')).toBe(false);
    expect(fitOneCheckIn([lease({ group: office })], 'maya')).toBe(false);
  });
});

test('every draft is whole, and short enough to send', () => {
  const steps = [
    [3, 'ben', 'start'],
    chase,
    [1, 'ben', { type: 'note', text: 'x' }],
    askFor('2029-09-30'),
  ];
  const task = fc
    .tuple(fc.constantFrom(undefined, '2025-09-30', '2029-09-29'), fc.subarray(steps))
    .map(([due, taken]) => story('W'.repeat(200), { due }, ...taken));
  const tasks = fc.array(task, { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(
      tasks,
      fc.constantFrom('ana', 'ben'),
      fc.constantFrom('en', 'es'),
      (some, sender, language) => {
        const text = writeCheckIn(some, sender, { ...READER, language });
        expect(noteSchema.parse(text)).toBe(text);
        expect(text).not.toMatch(/{{|undefined|\w\.\w/);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});
