import { withDetails } from '@overto/domain/people/person';
import { kidActor, userActor } from '@overto/domain/tasks/actor';
import type { AssigneeRef, TaskCommand } from '@overto/domain/tasks/commands';
import { assigneeNamedBy, decide, groupNamedBy } from '@overto/domain/tasks/decide';
import type { Assignment } from '@overto/domain/tasks/decision';
import { deviceCalendar } from '@overto/domain/time/calendar';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { toMerged } from 'es-toolkit';
import { WHOLE, type Copy, type Row } from '../../repositories/copy';
import { isDeliberate, isWaiting, type Change, type Entry } from '../../repositories/outbox';
import type { ReplicaState } from './replica';
import type { View } from './view';

const NONE: never[] = [];

const valuesOf = weakMapMemoize(<T>(table: ReadonlyMap<string, Row<T>>): ReadonlyMap<string, T> => {
  const values = new Map<string, T>();
  for (const { id, value } of table.values()) if (value) values.set(id, value);
  return values;
});

/** Builds a view. A table is copied at its first change, so an untouched one keeps its identity. */
class Replay {
  private readonly copied = new Set<object>();

  constructor(readonly view: View) {}

  apply(change: Change): void {
    const { view } = this;
    switch (change.type) {
      case 'profile':
        view.user &&= toMerged(view.user, change.profile);
        return;
      case 'mark': {
        const { taskId } = change.mark;
        view.marks = this.put(view.marks, taskId, { ...view.marks.get(taskId), ...change.mark });
        return;
      }
      case 'savePerson': {
        const identity = { id: change.personId, ownerId: view.user?.id ?? '' };
        view.persons = this.put(
          view.persons,
          identity.id,
          withDetails(view.persons.get(identity.id) ?? null, identity, change.details),
        );
        return;
      }
      default:
        this.applyToTask(change);
    }
  }

  private applyToTask(command: TaskCommand): void {
    const { view } = this;
    const actor = view.user ? userActor(view.user) : view.kid && kidActor(view.kid);
    if (!actor) return;
    const task = view.tasks.get(command.taskId) ?? null;
    const named = assigneeNamedBy(task, command);
    const decision = decide(task, command, {
      actor,
      calendar: deviceCalendar,
      assignment: named && this.likelyAssignment(named),
      group: view.groups.find(({ id }) => id === groupNamedBy(task, command)) ?? null,
    });
    if (decision.outcome === 'posted')
      view.queuedMessages = [...view.queuedMessages, decision.message];
    if (decision.outcome === 'deleted') view.tasks = this.put(view.tasks, command.taskId, null);
    if (decision.outcome === 'changed') {
      view.tasks = this.put(view.tasks, command.taskId, decision.task);
      if (decision.event) view.queuedEvents = [...view.queuedEvents, decision.event];
    }
  }

  private likelyAssignment({ kind, id, name }: AssigneeRef): Assignment {
    const assigneeUserId = kind === 'contact' ? (this.view.persons.get(id)?.userId ?? null) : id;
    return {
      assigneeKind: kind,
      assigneePersonId: id,
      assigneeUserId,
      assigneeName: name,
      assigneeZone: null,
      isChore: kind === 'kid',
    };
  }

  private put<T>(
    table: ReadonlyMap<string, T>,
    id: string,
    value: T | null,
  ): ReadonlyMap<string, T> {
    const own = this.copied.has(table) ? (table as Map<string, T>) : new Map(table);
    this.copied.add(own);
    if (value) own.set(id, value);
    else own.delete(id);
    return own;
  }
}

/** The listener can bring a change before the server's answer does. It must not then apply twice. */
function notYetIn(copy: Copy, outbox: Entry[]): Change[] {
  const arrived = new Set<string>();
  const changes: Change[] = [];
  for (const { change, refusal } of [...outbox].reverse()) {
    const taskId = 'taskId' in change ? change.taskId : '';
    if (copy.tasks.get(taskId)?.value?.lastEvent.id === change.id) arrived.add(taskId);
    if (!refusal && !arrived.has(taskId)) changes.push(change);
  }
  return changes.reverse();
}

function pendingIn(outbox: Entry[]): Set<string> {
  const slow = outbox.filter(entry => entry.isSlow && isWaiting(entry) && isDeliberate(entry));
  return new Set(
    slow.flatMap(({ change }) => ('taskId' in change ? [change.id, change.taskId] : change.id)),
  );
}

export const viewOf = weakMapMemoize(({ copy, outbox, isComplete }: ReplicaState): View => {
  const replay = new Replay({
    user: copy.user.get(WHOLE)?.value ?? null,
    kid: copy.kid.get(WHOLE)?.value ?? null,
    groups: copy.groups.get(WHOLE)?.value ?? NONE,
    kids: copy.kids.get(WHOLE)?.value ?? NONE,
    tasks: valuesOf(copy.tasks),
    persons: valuesOf(copy.persons),
    marks: valuesOf(copy.marks),
    queuedEvents: NONE,
    queuedMessages: NONE,
    pending: pendingIn(outbox),
    outbox,
    isComplete,
  });
  notYetIn(copy, outbox).forEach(change => replay.apply(change));
  return replay.view;
});
