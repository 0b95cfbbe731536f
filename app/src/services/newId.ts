import { customAlphabet } from 'nanoid';

/** The device makes ids, so that a change can be shown, queued and replayed before it is sent. */
export const newId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);
