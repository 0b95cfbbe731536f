import type { ChatMessage, TaskEvent } from '../tasks/event';
import type { Task } from '../tasks/task';

/** How someone is shown beside what they did. */
export interface Credit {
  id: string;
  name: string | null;
}

/** Gives the new credit for an id, or null for everyone else. */
export type Recredit = (id: string) => Credit | null;

export function recreditEvent(event: TaskEvent, creditOf: Recredit): TaskEvent {
  const actor = creditOf(event.actorId);
  const to = event.to && creditOf(event.to.id);
  return {
    ...event,
    ...(actor && { actorId: actor.id, actorName: actor.name }),
    ...(to && { to }),
  };
}

export function recreditMessage(message: ChatMessage, creditOf: Recredit): ChatMessage {
  const author = creditOf(message.authorId);
  return { ...message, ...(author && { authorId: author.id, authorName: author.name }) };
}

/** A task carries copies of its latest events. */
export function recreditExcerpts(
  { lastEvent, recentNotes, lastChat }: Task,
  creditOf: Recredit,
): Pick<Task, 'lastEvent' | 'recentNotes' | 'lastChat'> {
  const chatter = lastChat && creditOf(lastChat.authorId);
  return {
    ...(chatter && { lastChat: { ...lastChat, authorId: chatter.id } }),
    lastEvent: recreditEvent(lastEvent, creditOf),
    recentNotes: recentNotes.map(note => recreditEvent(note, creditOf)),
  };
}
