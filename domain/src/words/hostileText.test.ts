import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { noteDraftSchema } from '../notes/draft';
import { readNotes } from '../notes/readNotes';
import { taskFieldsSchema } from '../tasks/commands';
import { dueDateSchema } from '../tasks/due';
import { e164Schema, emailSchema, tidyLine } from '../text/schemas';
import { addDays } from '../time/days';
import { findDates } from './dates/findDates';
import { findPeople } from './findPeople';
import { readLine } from './line/readLine';
import { readAddress } from './readAddress';

const PIECES = [
  ...`Maya will to by the of end next week friday march 31st 29 0 999 99/99 2/30 24:00 12 am at from
  between and I'll @ 's remind me ask TODO ( ) [ ] [x] ** _ ~~ # | - : , ; . " Owner: Due: Task Done
  mañana el de que enviará constructor __proto__ toString <b> $& \\ ´ ﷺ İ 🙂 \u202e \ud83d`.split(
    /\s+/,
  ),
  '\n',
  '\r\n',
  '\t',
  '\0',
];

const hostileText = fc.oneof(fc.string({ unit: 'binary' }), {
  weight: 4,
  arbitrary: fc
    .array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(' ', ' ', '')), { size: 'medium' })
    .map(pieces => pieces.flat().join('')),
});

const anyContext = fc.record({
  today: fc.nat(1_500).map(days => addDays('2027-01-01', days)),
  locale: fc.constantFrom('en-US', 'en-GB', 'es-MX', '', '(['),
  myName: fc.oneof(fc.constant('Ana Weber'), hostileText),
  people: fc
    .array(fc.oneof(fc.constant('Maya Chen'), hostileText), { maxLength: 3 })
    .map(names => names.map((name, index) => ({ id: `${index}`, name }))),
});

function forAnyText(check) {
  fc.assert(fc.property(hostileText, anyContext, check), { seed: 3, numRuns: 200 });
}

test('dates and names are found inside the text, and every date is a real one', () => {
  forAnyText((text, context) => {
    const dates = findDates(text, context);
    for (const { start, end } of [...dates, ...findPeople(text, context.people)]) {
      expect(0 <= start && start < end && end <= text.length).toBe(true);
    }
    for (const { from, to, due } of dates) {
      expect(from === null || to === null || from <= to).toBe(true);
      expect(dueDateSchema.nullable().parse(due)).toEqual(due);
    }
  });
});

test('a line is never due in the past, and left alone it keeps every word', () => {
  forAnyText((text, context) => {
    expect((readLine(text, context).due?.day ?? context.today) >= context.today).toBe(true);
    const { title } = readLine(text, { ...context, leave: { who: true, due: true } });
    expect(title.toUpperCase()).toBe(tidyLine(text).toUpperCase());
  });
});

test('every draft from notes could be saved as it is', () => {
  forAnyText((text, context) => {
    for (const draft of readNotes(`Action items\n${text}`, context)) {
      expect(noteDraftSchema.parse(draft)).toEqual(draft);
      expect(taskFieldsSchema.shape.title.safeParse(draft.title).success).toBe(true);
    }
  });
});

test('an address is a valid one, or a problem', () => {
  forAnyText(text => {
    const { channel, to, problem } = readAddress(text, 'US');
    const schema = channel === 'sms' ? e164Schema : emailSchema;
    expect(problem !== undefined || schema.safeParse(to).success).toBe(true);
  });
});

// A reader that backtracked or recursed without bound would run into the test's time limit.
test.each([
  ...' \t\n1.,("*[|-@',
  'a-',
  'A. ',
  '1 ',
  '1/',
  '3/4, ',
  'end of ',
  'friday ',
  'Maya and ',
  'Maya will go ',
  '- [ ] a b\n',
  'A:\n',
  ' *a',
  'Task,Owner\n",',
])('notes made of %j, over and over, are read to the end', piece => {
  const context = {
    today: '2027-03-10',
    locale: 'en-US',
    myName: 'Ana',
    people: [{ id: 'maya', name: 'Maya' }],
  };
  const filler = piece.repeat(LIMITS.pastedNotes / piece.length - 50);
  const drafts = readNotes(`x${filler}x\n\nTODO: send the deck`, context);
  expect(drafts.at(-1)?.title).toBe('Send the deck');
});
