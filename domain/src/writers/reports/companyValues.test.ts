import { expect, test } from 'vitest';
import { readValues } from './companyValues';

test.each([
  'Own it\nBe kind\nMove fast',
  'own it, be kind and move fast',
  'Own it, Be kind, and Move fast.',
  'Own it. Be kind. Move fast.',
  'Our values are: own it; be kind; move fast',
  '# Our core values\n\n1. **Own it** – we finish things.\n2. **Be kind**: always.\n3) Move fast',
  '•\tOwn it. We finish things, big or small.\n•\tBe kind.\n•\tMove fast!',
  'Own it\nWe finish what we start.\n\nBe kind:\nAssume the best.\n\nMove fast',
])('reads the same three values from %j', text => {
  expect(readValues(text).map(({ name }) => name)).toEqual(['Own it', 'Be kind', 'Move fast']);
});

test('keeps what a value is said to mean', () => {
  expect(readValues('No surprises: we communicate early')).toEqual([
    { name: 'No surprises', gloss: 'we communicate early' },
  ]);
});

test('finds none in an empty text', () => {
  expect(readValues('')).toEqual([]);
});
