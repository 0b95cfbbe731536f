import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/days';
import { dateSteps, outlineEvent } from './checklist';

const TODAY = '2027-01-11';
const WET_AND_HOT = { city: 'Miami', highCelsius: 33, lowCelsius: 25, wetDays: 14 };

const titlesFor = (description, weather = null, language = 'en') =>
  outlineEvent({ description }, weather, language).steps.map(step => step.title);

test.each([
  ['Surprise party for Leo’s 7th BIRTHDAY', 'Order the cake'],
  ['Team offsite, with a dinner on the last night', 'Write and share the agenda'],
  ['We are moving to Denver', 'Book movers or a van'],
  ['Version 2 launch', 'Write the announcement'],
  ['Launch party', 'Get the decorations'],
  ['Our wedding anniversary', 'Plan the music and games'],
  ['Chess tournament', 'Set a budget'],
])('“%s” includes “%s”', (description, title) => {
  expect(titlesFor(description)).toContain(title);
});

test('reads and writes Spanish', () => {
  expect(titlesFor('Cumpleaños de la abuela', null, 'es')).toContain('Encargar el pastel');
});

test('prepares for the weather only out of doors, and only when it is known', () => {
  const precautions = ['Make a plan for wet weather', 'Arrange shade and plenty of water'];
  expect(titlesFor('Birthday in the park', WET_AND_HOT)).toEqual([
    ...titlesFor('Birthday in the park'),
    ...precautions,
  ]);
  expect(titlesFor('Birthday at the cinema', WET_AND_HOT)).not.toContain(precautions[0]);
});

test.each([
  ['Leo’s birthday at home', false],
  ['Baby shower at my sister’s place', false],
  ['BBQ in our backyard', false],
  ['Cumple de Mía en casa', false],
  ['Birthday party', true],
  ['Picnic near our house', true],
])('for “%s”, a place has to be found: %s', (description, isNeeded) => {
  expect(/book the place|Pick a spot/.test(titlesFor(description).join())).toBe(isNeeded);
});

test.each([
  ['team offsite, 12 people', 'Team offsite'],
  ['Mia’s 8th birthday party at home with ten friends from school', 'Mia’s 8th birthday party'],
  ["We're throwing a surprise party for Tom next Saturday", 'Surprise party for Tom'],
  ['Thanksgiving dinner for 14', 'Thanksgiving dinner'],
  ['Dinner with the Lees', 'Dinner with the Lees'],
  ['Family trip to Lisbon (5 days)', 'Family trip to Lisbon'],
  ['Planning workshop', 'Planning workshop'],
  ['Annual fundraiser for the neighbourhood library', 'Annual fundraiser'],
  ['Organizar una cena de Navidad en casa para 12', 'Cena de Navidad'],
  ['Mrs. Lee’s farewell. About 30 guests.', 'Mrs. Lee’s farewell'],
  [', ', ','],
])('names the group for %j', (description, name) => {
  expect(outlineEvent({ description }, null, 'en').groupName).toBe(name);
});

test.each([
  ['At home', false],
  ['our house, Chicago', false],
  ['en casa', false],
  ['Casa Grande', true],
])('at “%s”, a place has to be booked: %s', (location, isNeeded) => {
  const { steps } = outlineEvent({ description: 'Birthday', location }, null, 'en');
  expect(steps.some(({ title }) => title === 'Choose and book the place')).toBe(isNeeded);
});

test('dates steps back from the event, and closes them up when time is short', () => {
  const steps = [28, 14, 0, -2].map(daysBefore => ({ title: 'Step', daysBefore }));
  const days = eventDay => dateSteps(steps, eventDay, TODAY).map(step => step.day);
  expect(days('2027-03-01')).toEqual(['2027-02-01', '2027-02-15', '2027-03-01', '2027-03-03']);
  expect(days('2027-01-15')).toEqual(['2027-01-11', '2027-01-13', '2027-01-15', '2027-01-17']);
});

test('no step is ever in the past or out of order', () => {
  const leads = fc.array(fc.integer({ min: -30, max: 365 }));
  fc.assert(
    fc.property(leads, fc.nat(400), (some, wait) => {
      const steps = some.map(daysBefore => ({ title: 'Step', daysBefore }));
      const days = [TODAY, ...dateSteps(steps, addDays(TODAY, wait), TODAY).map(step => step.day)];
      expect(days).toEqual(days.toSorted());
    }),
    { seed: 8 },
  );
});
