import { LANGUAGES } from '@overto/domain/text/language';
import fc from 'fast-check';
import { SegmentedMessage } from 'sms-segments-calculator';
import { expect, test } from 'vitest';
import { listText, ownPhoneText, taskText } from './textMessage';

const url = `https://overto.example/t#${'aB3'.repeat(14)}z`;
const occasion = { senderName: 'Ana Weber', language: 'en', now: Date.parse('2027-01-11') };
const item = (fields = {}) => ({
  kind: 'handOff',
  title: 'Fix the sink',
  notes: [],
  due: { day: '2027-01-15', time: '17:30', zone: 'America/New_York' },
  url,
  ...fields,
});

test('a short text says who, what and when, in the plain encoding', () => {
  const text = taskText(item({ title: 'Fix Mum’s sink' }), occasion);
  expect(text).toBe(`Ana Weber asks you: Fix Mum's sink (Fri, Jan 15, 5:30 PM EST)\n${url}`);
  expect(new SegmentedMessage(text).encodingName).toBe('GSM-7');
});

test('a 200-character title fits whole, until one "ó" changes the encoding', () => {
  const plain = 'Revisar la habitacion del fondo '.repeat(7).slice(0, 200);
  expect(taskText(item({ title: plain, due: null }), occasion)).toContain(plain);

  const text = taskText(item({ title: plain.replace('cion', 'ción'), due: null }), occasion);
  expect(text).toBe(`Ana Weber asks you: Revisar la habitación del fondo Revisar l...\n${url}`);
  expect(new SegmentedMessage(text)).toMatchObject({ encodingName: 'UCS-2', segmentsCount: 2 });
});

test('a note that would be cut to a stub gives its room to the title', () => {
  const checkIn = (title, note) =>
    taskText(item({ kind: 'checkIn', title, notes: [note], due: null }), {
      ...occasion,
      language: 'es',
    });
  expect(checkIn('Recoger a Mía del colegio', 'Hola Rosa, ¿puedes confirmarme la hora?')).toBe(
    `Ana Weber pregunta cómo va: Recoger a Mía del colegio\n${url}`,
  );
  expect(checkIn('Pintar', 'Y bien...')).toContain('"Y bien..."');
});

test('any text, in any language, fits two parts with its link and its glyphs whole', () => {
  const words = maxLength => fc.string({ unit: 'grapheme', minLength: 1, maxLength, size: 'max' });
  const kinds = fc.constantFrom('handOff', 'checkIn', 'note', 'dueChanged', 'dueKept', 'reopened');
  const fields = fc.record({
    kind: kinds,
    title: words(200),
    notes: fc.array(words(300), { maxLength: 1 }),
  });
  const who = fc.record({ senderName: words(80), language: fc.constantFrom(...LANGUAGES) });
  fc.assert(
    fc.property(fields, who, (given, from) => {
      const sent = { ...occasion, ...from };
      for (const text of [
        taskText(item(given), sent),
        listText(Array(100).fill(item(given)), url, sent),
      ]) {
        expect(new SegmentedMessage(text).segmentsCount).toBeLessThanOrEqual(2);
        expect(text.endsWith(`\n${url}`) && text.isWellFormed()).toBe(true);
      }
    }),
    { seed: 15, numRuns: 60 },
  );
});

test('a check-in from one’s own phone keeps all its words, once, before the links', () => {
  const words = 'Hola Luis, ¿cómo van? '.repeat(20).trim();
  const checkIn = title => item({ kind: 'checkIn', title, notes: [words] });
  expect(ownPhoneText([checkIn('Sink'), checkIn('Roof')], occasion)).toBe(
    `${words}\n\nSink\n${url}\n\nRoof\n${url}`,
  );
});
