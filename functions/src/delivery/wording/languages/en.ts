import type { AssigneeMessageKind } from '@overto/domain/delivery/messageKind';

export interface RecipientPhrases {
  /** Each stands alone as a heading, and before a title in a subject or a text. */
  headings: Record<AssigneeMessageKind, (name: string) => string>;
  severalTasks(name: string, count: number): string;
  severalUpdates(name: string, count: number): string;
  colon: string;
  due(date: string): string;
  noDue: string;
  open: string;
  translated: string;
  noAccount(name: string): string;
  sentWith: string;
  stop(name: string): string;
  emailSettings: string;
}

export const en: RecipientPhrases = {
  headings: {
    handOff: name => `${name} asks you`,
    checkIn: name => `${name} is checking in`,
    note: name => `${name} left a note`,
    dueChanged: name => `${name} changed the date`,
    dueKept: name => `${name} is keeping the date`,
    reopened: name => `${name} reopened this task`,
    cancelled: name => `${name} cancelled this task`,
    takenOff: name => `${name} took this off your list`,
  },
  severalTasks: (name, count) => `${name} handed you ${count} tasks`,
  severalUpdates: (name, count) => `${name} updated ${count} tasks`,
  colon: ': ',
  due: date => `Due ${date}`,
  noDue: 'No due date',
  open: 'Open the task',
  translated: 'Translated automatically.',
  noAccount: name =>
    `No account or app needed. Replies to this email go to ${name}. You can stop these messages from the task’s page.`,
  sentWith: 'Sent with Overto.',
  stop: name => `Stop messages from ${name}`,
  emailSettings: 'Choose which emails you get',
};
