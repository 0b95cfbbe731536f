import type { FailureReason } from '@overto/domain/api/failure';
import type { Refusal } from '@overto/domain/tasks/decision';
import type { InputProblem } from '@overto/domain/text/schemas';

export const problems: Record<InputProblem, string> = {
  required: 'This can’t be empty.',
  tooLong: 'That’s too long. Keep it to {{max, number}} characters.',
  email: 'That doesn’t look like an email address.',
  phone: 'That doesn’t look like a phone number. For another country, start with + and its code.',
  date: 'Pick a date in this century or the next.',
  code: 'Enter the six digits.',
  password: 'Use at least 8 characters.',
};

export const failures: Record<FailureReason, string> = {
  offline: 'Can’t reach Overto. This needs a connection, so check yours and try again.',
  server: 'Something went wrong on our side. Try again in a moment.',
  invalid: 'Something in that isn’t right. Check it and try again.',
  signedOut: 'You’ve been signed out. Sign in again to go on.',
  notFound: 'That’s no longer here.',
  notAllowed: 'You can’t do that here.',
  wrongPassword: 'That email and password don’t match. Try again, or use an emailed code.',
  tooManyTries: 'Too many tries. Wait a few minutes, or use an emailed code.',
  wrongCode: 'That code isn’t right. Check the latest email and try again.',
  expiredCode: 'That code no longer works. Ask for a new one.',
  tooManyCodes:
    'That’s a lot of codes: we send up to {{codesPerAddressPerHour}} an hour. Try again later.',
  tooManyWrongCodes:
    '{{wrongCodesPerDay}} wrong codes is the limit for a day. Use your password, or try tomorrow.',
  mailFailed: 'We couldn’t send an email to that address. Check it and try again.',
  staleSignIn: 'Confirm that it’s you first.',
  linkInactive: 'This link is no longer active.',
  tooManyLinkChanges: 'This link has reached its {{linkChangesPerDay}} changes for today.',
  tooManyMessages: 'You’ve reached today’s limit of {{messagesPerSenderPerDay}} messages.',
  stopped: 'They’ve asked not to get messages from you.',
  proRequired: 'This is part of Pro, and your Pro time has ended.',
  tooManyRuns:
    'You’ve used today’s {{assistantRunsPerDay}} assistant requests. Try again tomorrow.',
  unreadable: "Couldn't read that, try again",
  modelUnavailable: 'The assistant isn’t answering right now. Try again in a moment.',
  groupFull: 'A group holds up to {{groupMembers}} people.',
  lastLeader: 'A group needs a leader. Name another one first.',
  tooManyKids: 'You can add up to {{kids}} kids.',
  kidNameTaken: 'You already have a kid with that name. Add an initial or use a nickname.',
  wrongPairingCode: 'That code didn’t work. Check the numbers, or ask your grown-up for a new one.',
  expiredPairingCode: 'That code was already used, or is too old. Ask your grown-up for a new one.',
  pairingLocked: 'Too many tries. Take a 10-minute break, then try again.',
};

export const refusals: Record<Refusal, string> = {
  invalid: 'Something in it wasn’t right.',
  notFound: 'The task was deleted, or you’re no longer on it.',
  notAllowed: 'Only the person who made the task can do that.',
  notAssignee: 'The task has gone to someone else.',
  cancelled: 'The task was cancelled.',
  alreadyDone: 'The task is already done.',
  requestChanged: 'That request has been answered or changed.',
  unknownPerson: 'That person can no longer be reached.',
  unknownGroup: 'You’re no longer in that group.',
  tooManyTasks:
    'You can have up to {{activeTasks, number}} active tasks. Finish or cancel some first.',
};
