import { expect, test } from 'vitest';
import { readAddress } from './readAddress';

test.each([
  [' Maya@Example.com ', 'US', { channel: 'email', to: 'maya@example.com' }],
  ['Maya Chen <maya2@example.com>', 'US', { channel: 'email', to: 'maya2@example.com' }],
  ['(201) 555-0123', 'US', { channel: 'sms', to: '+12015550123' }],
  ['tel:612 34 56 78', 'es', { channel: 'sms', to: '+34612345678' }],
  ['+44 (0)7400 123456', '419', { channel: 'sms', to: '+447400123456' }],
  [' ', 'US', { problem: 'required' }],
  ['maya@example', 'US', { problem: 'email' }],
  ['maya2015550123.example.com', 'US', { problem: 'email' }],
  ['555-0123', 'US', { problem: 'phone' }],
  ['(201) 555-0123', '', { problem: 'phone' }],
])('%j in region %j gives %j', (typed, region, expected) => {
  expect(readAddress(typed, region)).toEqual(expected);
});
