/** Messages about a task that is still the reader's, so each opens it. */
const ONGOING = ['handOff', 'checkIn', 'note', 'dueChanged', 'dueKept', 'reopened'] as const;

/** Messages that say there is nothing left to do, and nothing to open. */
const FINAL = ['cancelled', 'takenOff'] as const;

/** Messages from the assignee to the creator. */
const ANSWERS = ['done', 'handedBack', 'timeRequested', 'update'] as const;

export type AssigneeMessageKind = (typeof ONGOING | typeof FINAL)[number];
export type AnswerKind = (typeof ANSWERS)[number];
export type MessageKind = AssigneeMessageKind | AnswerKind;

export function isOngoing(kind: MessageKind): boolean {
  return ONGOING.some(ongoing => ongoing === kind);
}

export function isFinal(kind: MessageKind): boolean {
  return FINAL.some(final => final === kind);
}

export function isAnswer(kind: MessageKind): kind is AnswerKind {
  return ANSWERS.some(answer => answer === kind);
}

/** With no gateway, these wait in Needs you until they are texted. The rest are only offered. */
export function mustBeSent(kind: MessageKind): boolean {
  return kind === 'handOff' || kind === 'checkIn';
}
