import type { CommandResult } from '@overto/domain/sync/submitCommands';
import type { TaskCommand } from '@overto/domain/tasks/commands';
import { assigneeNamedBy, decide, groupNamedBy } from '@overto/domain/tasks/decide';
import { refuse, type Circumstances } from '@overto/domain/tasks/decision';
import type { Task } from '@overto/domain/tasks/task';
import { queueMessages } from '../delivery/queueMessages';
import { hasLeftGroup } from '../groups/hasLeftGroup';
import { groups } from '../groups/store';
import { stampChore } from '../kids/stampChore';
import { maintainLinks } from '../links/maintainLinks';
import { calendar } from '../platform/calendar';
import type { Batch, TaskChange, TaskEffect } from './change';
import { mayPick, resolveAssignee } from './resolveAssignee';
import { amendTask, deleteTask, saveTask } from './saveTask';
import { events, messages, tasks, tombstones } from './store';

const EFFECTS: TaskEffect[] = [maintainLinks, stampChore, queueMessages];

async function circumstancesOf(
  { work, actor }: Batch,
  task: Task | null,
  command: TaskCommand,
): Promise<Circumstances> {
  const groupId = groupNamedBy(task, command);
  const group = groupId === null ? null : await work.get(groups(work.server.db).doc(groupId));
  const named = assigneeNamedBy(task, command);
  const holdsIt = named?.id === task?.assigneePersonId && named?.kind === task?.assigneeKind;
  const isOnTask = holdsIt || command.type === 'handBack';
  const assignment =
    named && (isOnTask || (await mayPick(work, actor.id, named, group)))
      ? await resolveAssignee(work, task?.creatorId ?? actor.id, named)
      : null;
  return { actor, calendar, assignment, group };
}

async function announce(batch: Batch, change: TaskChange): Promise<void> {
  for (const effect of EFFECTS) await effect(batch, change);
}

/** Looks up what `decide` needs, and writes down what it decided. */
export async function applyCommand(batch: Batch, command: TaskCommand): Promise<CommandResult> {
  const { work } = batch;
  const { db } = work.server;
  const { id, taskId } = command;
  const before = await work.get(tasks(db).doc(taskId));
  const wasDeleted = command.type === 'create' && (await work.get(tombstones(db).doc(taskId)));
  const decision =
    wasDeleted || (await hasLeftGroup(work, batch.actor, before))
      ? refuse('notFound')
      : decide(before, command, await circumstancesOf(batch, before, command));
  const rev = before?.rev ?? 0;

  switch (decision.outcome) {
    case 'refused':
      return { id, status: 'refused', reason: decision.reason };
    case 'unchanged':
      return { id, status: 'applied', rev };
    case 'posted':
      work.set(messages(db, taskId).doc(), decision.message);
      if (before) amendTask(work, before, { lastChat: { rev: rev + 1, authorId: batch.actor.id } });
      return { id, status: 'applied', rev: rev + 1 };
    case 'deleted':
      if (before) deleteTask(work, before);
      await announce(batch, { before, after: null, event: null });
      return { id, status: 'applied', rev: rev + 1 };
    case 'changed': {
      const { task: after, event } = decision;
      saveTask(work, before, after);
      // Keyed by revision: a caller chooses command ids, and could otherwise overwrite an event.
      if (event) work.set(events(db, taskId).doc(String(event.rev)), event);
      await announce(batch, { before, after, event });
      return { id, status: 'applied', rev: after.rev };
    }
  }
}
