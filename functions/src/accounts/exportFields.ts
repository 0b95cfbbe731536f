import type { User } from '@overto/domain/accounts/user';
import type { Delivery } from '@overto/domain/delivery/delivery';
import type { Group } from '@overto/domain/groups/group';
import type { Kid } from '@overto/domain/kids/kid';
import type { Stamp } from '@overto/domain/kids/stamp';
import type { Person } from '@overto/domain/people/person';
import type { ChatMessage, TaskEvent } from '@overto/domain/tasks/event';
import type { Mark } from '@overto/domain/tasks/mark';
import type { Task } from '@overto/domain/tasks/task';
import { pick } from 'es-toolkit';
import type { AiRun } from '../assistant/store';

function fields<T extends object>(...keys: (keyof T)[]): (record: T) => object {
  return record => pick(record, keys);
}

/** What docs/export.md promises. A stored field that isn't named here never leaves the server. */
export const exported = {
  user: fields<User>(
    'id',
    'email',
    'displayName',
    'language',
    'timeZone',
    'companyValues',
    'notices',
    'proUntil',
    'createdAt',
  ),
  person: fields<Person>('id', 'name', 'email', 'phone', 'language', 'userId'),
  task: fields<Task>(
    'id',
    'title',
    'details',
    'sourceLang',
    'status',
    'due',
    'dueAt',
    'isChore',
    'groupId',
    'creatorId',
    'creatorName',
    'assigneePersonId',
    'assigneeUserId',
    'assigneeName',
    'participantIds',
    'createdAt',
    'assignedAt',
    'openedAt',
    'startedAt',
    'closedAt',
    'lastEventAt',
  ),
  event: fields<TaskEvent>(
    'taskId',
    'rev',
    'type',
    'at',
    'actorId',
    'actorName',
    'language',
    'text',
    'due',
    'to',
  ),
  message: fields<ChatMessage>('taskId', 'at', 'authorId', 'authorName', 'language', 'text'),
  mark: fields<Mark>('taskId', 'readRev', 'snooze'),
  group: ({ id, name, kind, leaderIds, members }: Group): object => ({
    id,
    name,
    kind,
    leaderIds,
    members: members.map(member => pick(member, ['personId', 'userId', 'name'])),
  }),
  kid: fields<Kid>('id', 'name', 'language', 'timeZone', 'onTimeStamps', 'pairedAt', 'createdAt'),
  stamp: fields<Stamp>('kidId', 'taskId', 'onTime', 'at'),
  delivery: fields<Delivery>('taskId', 'kind', 'channel', 'to', 'state', 'error', 'createdAt'),
  aiRun: fields<AiRun>('feature', 'at', 'ok'),
};
