import { DEFAULT_NOTICES, type User } from '@overto/domain/accounts/user';
import { Failure } from '@overto/domain/api/failure';
import { REMOVAL_LIFETIME } from '@overto/domain/sync/removal';
import { correctedTime, type CommandResult } from '@overto/domain/sync/submitCommands';
import { userActor } from '@overto/domain/tasks/actor';
import type { TaskCommand } from '@overto/domain/tasks/commands';
import { assigneeNamedBy, decide } from '@overto/domain/tasks/decide';
import type { TaskEvent } from '@overto/domain/tasks/event';
import type { Task } from '@overto/domain/tasks/task';
import { difference } from 'es-toolkit';
import { rowOf, WHOLE, type Changes } from '../../app/src/repositories/copy';
import { calendar } from '../../functions/src/platform/calendar';

function userNamed(id: string): User {
  return {
    id,
    displayName: id,
    email: `${id}@example.com`,
    language: 'en',
    timeZone: 'UTC',
    companyValues: '',
    notices: DEFAULT_NOTICES,
    proUntil: null,
    createdAt: 0,
  };
}

/** The server's write path over maps, so that thousands of faults run in a moment. */
export class MemoryServer {
  readonly tasks = new Map<string, Task>();
  readonly events: TaskEvent[] = [];
  readonly deletedUsers = new Set<string>();
  readonly listeners = new Set<() => void>();
  private readonly updatedAt = new Map<string, number>();
  private readonly removals: { userId: string; taskId: string; rev: number; at: number }[] = [];
  private readonly receipts = new Map<string, CommandResult>();

  tasksOf(userId: string) {
    return [...this.tasks.values()].filter(task => task.participantIds.includes(userId));
  }

  changesSince(userId: string, since: { tasks: number; rest: number }): Changes[] {
    const oldest = Math.max(since.rest, Date.now() - REMOVAL_LIFETIME);
    const removals = this.removals.filter(
      removal => removal.userId === userId && removal.at > oldest,
    );
    return [
      { user: [{ id: WHOLE, version: 1, value: userNamed(userId) }] },
      {
        tasks: this.tasksOf(userId)
          .filter(({ id }) => this.updatedAt.get(id)! > since.tasks)
          .map(rowOf),
      },
      { tasks: removals.map(({ taskId, rev }) => ({ id: taskId, version: rev, value: null })) },
    ];
  }

  submit(userId: string, commands: TaskCommand[], sentAt = Date.now()) {
    if (this.deletedUsers.has(userId)) throw new Failure('signedOut');
    const results = commands.map((command): CommandResult => {
      const earlier = this.receipts.get(command.id);
      if (earlier)
        return earlier.status === 'applied' ? { ...earlier, status: 'duplicate' } : earlier;
      const result = this.apply(userId, {
        ...command,
        at: correctedTime(command.at, sentAt, Date.now()),
      });
      this.receipts.set(command.id, result);
      return result;
    });
    this.listeners.forEach(listener => listener());
    return results;
  }

  private apply(userId: string, command: TaskCommand): CommandResult {
    const { id, taskId } = command;
    const before = this.tasks.get(taskId) ?? null;
    if (!before && this.updatedAt.has(taskId)) return { id, status: 'refused', reason: 'notFound' };

    const to = assigneeNamedBy(before, command)?.id;
    const assignment = to && {
      assigneeKind: 'account',
      assigneePersonId: to,
      assigneeUserId: to,
      assigneeName: to,
      assigneeZone: 'UTC',
      isChore: false,
    };
    const decision = decide(before, command, {
      actor: userActor(userNamed(userId)),
      calendar,
      assignment,
      group: null,
    });
    if (decision.outcome === 'refused') return { id, status: 'refused', reason: decision.reason };
    if (decision.outcome === 'unchanged') return { id, status: 'applied', rev: before!.rev };

    const rev = (before?.rev ?? 0) + 1;
    const after = decision.outcome === 'changed' ? decision.task : null;
    if (after) this.tasks.set(taskId, after);
    else this.tasks.delete(taskId);
    if (decision.event) this.events.push(decision.event);
    this.updatedAt.set(taskId, Date.now());
    for (const lost of difference(before?.participantIds ?? [], after?.participantIds ?? [])) {
      this.removals.push({ userId: lost, taskId, rev, at: Date.now() });
    }
    return { id, status: 'applied', rev };
  }
}
