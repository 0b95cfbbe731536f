import type { User } from '@overto/domain/accounts/user';
import type { Group } from '@overto/domain/groups/group';
import type { Kid } from '@overto/domain/kids/kid';
import type { Person } from '@overto/domain/people/person';
import type { ChatMessage, TaskEvent } from '@overto/domain/tasks/event';
import type { Mark } from '@overto/domain/tasks/mark';
import type { Task } from '@overto/domain/tasks/task';
import type { Entry } from '../../repositories/outbox';

/** What the screens show: the copy, with the outbox replayed over it. */
export interface View {
  /** One of these two is set, once the account has first loaded. */
  user: User | null;
  kid: Kid | null;
  tasks: ReadonlyMap<string, Task>;
  persons: ReadonlyMap<string, Person>;
  marks: ReadonlyMap<string, Mark>;
  groups: Group[];
  kids: Kid[];
  /** What the outbox adds to histories and chats. */
  queuedEvents: TaskEvent[];
  queuedMessages: ChatMessage[];
  /** The ids of changes that are shown as pending, and of their tasks. */
  pending: ReadonlySet<string>;
  outbox: Entry[];
  isComplete: boolean;
}
