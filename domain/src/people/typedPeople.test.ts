import { expect, test } from 'vitest';
import { fold } from '../text/fold';
import { leadingAddress } from './leadingAddress';
import { leadingStranger } from './leadingStranger';
import { personMatcher } from './personMatcher';
import { writtenAddress } from './writtenAddress';

test.each([
  ['Zed@Example.com: pay the invoice', 'zed@example.com', 'pay the invoice'],
  ['(201) 555-0177 to order 3 banners', '+12015550177', 'order 3 banners'],
  ['+34 612 34 56 78, fix the sink', '+34612345678', 'fix the sink'],
])('%j is for %s', (line, to, rest) => {
  expect(leadingAddress(line, 'US')).toMatchObject({ to, rest });
});

test.each(['2027-01-15 board pack', '1 000 000 flyers', 'Call 201 555 0177 today', 'zed@ pay'])(
  '%j starts with no address',
  line => expect(leadingAddress(line, 'US')).toBeNull(),
);

test.each([
  ['', true],
  ['munoz  JOSE', true],
  ['(201) 555', true],
  ['0201555', true],
  ['556', false],
  ['jose 9', false],
])('a search for %j finds José: %s', (typed, isFound) => {
  expect(personMatcher(typed)(fold('José Muñoz +1 201 555 0177'))).toBe(isFound);
});

test.each([
  ['Maya send the deck by Friday', 'Maya'],
  ['please ask Luis Ramos to fix the sink', 'Luis Ramos'],
  ['Rosa: enviar el plan el viernes', 'Rosa'],
  ['Call Maya', null],
  ['Urgent: send the deck', null],
  ['Dentist appointment friday', null],
  ['Ana send the deck', null],
])('%j is for the newcomer %s', (line, name) => {
  const context = { today: '2027-01-11', locale: 'en-US', people: [], myName: 'Ana Weber' };
  expect(leadingStranger(line, context)).toBe(name);
});

test('a number is written in groups', () => {
  expect(writtenAddress({ email: null, phone: '+12015550177' })).toBe('+1 201 555 0177');
});
