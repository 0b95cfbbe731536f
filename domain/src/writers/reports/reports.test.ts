import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { READER, story } from '../../../../test/fakes/taskStory';
import { reportAsText } from '../report';
import { writeOneOnOne } from './oneOnOne';
import { writeReview } from './review';
import { writeSummary } from './summary';
import { writeWeek } from './week';

const group = { name: 'Launch', participantIds: ['ana', 'ben', 'maya'] };
const note = { type: 'note', text: 'Half way' };

const outline = ({ sections }) =>
  Object.fromEntries(
    sections.map(({ heading, points }) => [
      heading,
      points.map(({ text, citations }) => [text, ...citations.map(({ title }) => title)]),
    ]),
  );

describe('Write my review', () => {
  const period = { from: '2027-01-01', to: '2027-01-14' };

  test('keeps my own work apart from what I handed off, and from what I merely saw', () => {
    const tasks = [
      story('Write the brief', { from: 'maya', to: 'ana', due: '2027-01-13', group }, [
        1,
        'ana',
        'done',
      ]),
      story('File expenses', { to: 'ana', due: '2027-01-10' }, [2, 'ana', 'done']),
      story('Book the hall', {}, [3, 'ben', 'done']),
      story('Called off', {}, [3, 'ana', 'cancel']),
      story('Not mine', { from: 'maya', group }, [3, 'ben', 'done']),
      { ...story('Feed the cat', { to: 'luis' }, [3, 'luis', 'done']), isChore: true },
    ];
    expect(reportAsText(writeReview(tasks, 'ana', period, READER), String).split('\n\n')).toEqual([
      'This review covers January 1, 2027 to January 14, 2027. I finished 2 tasks. I met 1 of my 2 due dates. I handed off one task and saw it through.',
      'WHAT I DID',
      'In Launch, I finished one task.\n• Write the brief (Done January 13)',
      'On my own initiative, I finished one task.\n• File expenses (Done January 12)',
      'WHAT I HANDED OFF',
      'Ben Ortiz finished one task.\n• Book the hall (Done January 11)',
    ]);
  });

  test('says so when nothing was finished', () => {
    expect(writeReview([], 'ana', period, { ...READER, language: 'es' })).toEqual({
      overview: 'No se terminó nada entre el 1 de enero de 2027 y el 14 de enero de 2027.',
      sections: [],
    });
  });

  test('counts every task of a long list, and says how many it leaves unnamed', () => {
    const tasks = Array.from({ length: 53 }, () =>
      story('Sweep', { to: 'ana' }, [1, 'ana', 'done']),
    );
    const text = reportAsText(writeReview(tasks, 'ana', period, READER), count => `${count} more`);
    expect(text).toContain('I finished 53 tasks.');
    expect(text).toMatch(/• 3 more$/);
  });
});

test('My week shows what is late, due by Sunday, quiet and done', () => {
  const tasks = [
    story('Pay the invoice', { from: 'maya', to: 'ana', due: '2027-01-08' }),
    story('Send the deck', { to: 'maya', due: '2027-01-17', daysAgo: 1 }),
    story('Call the bank', { to: 'ana', due: '2027-01-14' }),
    story('Next week', { to: 'ana', due: '2027-01-18' }),
    story('Order banners'),
    story('Book the hall', {}, [3, 'ben', 'done']),
    story('Not mine', { from: 'maya', due: '2027-01-15', group }),
  ];
  const week = writeWeek(tasks, 'ana', READER);
  expect(week.overview).toBe(
    'January 11 to January 17: 1 late, 2 still due, 1 gone quiet, and 1 done.',
  );
  expect(outline(week)).toEqual({
    Late: [['One of your own tasks is past its date.', 'Pay the invoice']],
    'Due this week': [
      ['One task is due today.', 'Call the bank'],
      ['One task is due on Sunday.', 'Send the deck'],
    ],
    'Gone quiet': [['Ben Ortiz has one task that could use a check-in.', 'Order banners']],
    Done: [['Ben Ortiz finished one task.', 'Book the hall']],
  });
  expect(week.sections[1].points[1].citations[0].detail).toBe(
    'Maya Chen · Not started, due Sunday',
  );
});

describe('a group summary', () => {
  test('puts what needs a leader first', () => {
    const tasks = [
      story('Book the hall', { group }, [3, 'ben', 'done']),
      story('Send the deck', { to: 'maya', group }, [1, 'maya', 'start']),
      story('Renew the lease', { due: '2027-01-11', group }),
      story('Order banners', { group }),
    ];
    const summary = writeSummary(tasks, 'Launch', READER);
    expect(summary.overview).toBe(
      'Launch: one task was finished in the last 7 days. Still open: 1 in progress, 1 late, and 1 gone quiet.',
    );
    expect(Object.entries(outline(summary))).toEqual([
      ['Late', [['Ben Ortiz has one task past its date.', 'Renew the lease']]],
      ['Gone quiet', [['Ben Ortiz has one task that could use a check-in.', 'Order banners']]],
      ['In progress', [['Maya Chen is working on one task.', 'Send the deck']]],
      ['Done', [['Ben Ortiz finished one task.', 'Book the hall']]],
    ]);
  });

  test('cites each task that was not cancelled exactly once', () => {
    const task = fc
      .record({
        to: fc.constantFrom('ben', 'maya'),
        due: fc.constantFrom(undefined, '2027-01-13', '2027-01-14'),
        daysAgo: fc.integer({ min: 0, max: 6 }),
        action: fc.constantFrom('open', 'start', 'done', 'cancel'),
      })
      .map(({ action, ...opening }) =>
        story('Task', opening, [opening.daysAgo, action === 'cancel' ? 'ana' : opening.to, action]),
      );
    fc.assert(
      fc.property(fc.array(task), fc.constantFrom('en', 'es'), (tasks, language) => {
        const { sections } = writeSummary(tasks, 'Launch', { ...READER, language });
        const cited = sections.flatMap(({ points }) => points.flatMap(point => point.citations));
        expect(cited.map(({ taskId }) => taskId).sort()).toEqual(
          tasks.flatMap(({ id, status }) => (status === 'Cancelled' ? [] : id)).sort(),
        );
      }),
      { seed: 7 },
    );
  });
});

test('Prep 1:1 ties each point and each value to tasks, and admits a value with none', () => {
  const tasks = [
    story('Book the hall', { due: '2027-01-13' }, [2, 'ben', 'done']),
    story('Interview five customers', {}, [2, 'ben', 'start'], [1, 'ben', note]),
    story('Renew the lease', { due: '2027-01-11' }),
  ];
  const companyValues = 'Ownership\nCustomer first\nBe transparent\nFrugality';
  const prep = writeOneOnOne(
    tasks,
    { leaderId: 'ana', memberName: 'Ben Ortiz', companyValues },
    READER,
  );
  expect(prep.overview).toBe(
    'Ben Ortiz, over the last 30 days: 1 done, 1 in progress, and 1 late.',
  );
  expect(outline(prep)).toEqual({
    'Wins to recognize': [['Thank Ben for finishing this. Ask what went well.', 'Book the hall']],
    'Your values at work': [
      [expect.stringMatching(/^Ownership: Ben delivered/), 'Book the hall'],
      [expect.stringMatching(/^Customer first: this work/), 'Interview five customers'],
      [
        expect.stringMatching(/^Be transparent: Ben kept people posted/),
        'Interview five customers',
      ],
      ['No task here speaks to “Frugality”. Ask Ben for a recent example.'],
    ],
    'Where you can help': [[expect.stringContaining('past its date'), 'Renew the lease']],
    'What’s ahead': [['One task is under way. Ask what would help.', 'Interview five customers']],
  });
});
