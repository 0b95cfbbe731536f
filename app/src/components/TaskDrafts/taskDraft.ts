import {
  taskFieldsSchema,
  type AssigneeRef,
  type CommandOf,
  type TaskFields,
} from '@overto/domain/tasks/commands';
import type { DueDate } from '@overto/domain/tasks/due';

/** A task that the assistant proposes. Nothing is saved until the user creates it. */
export interface TaskDraft {
  /** The id that its task will have, so that creating it twice makes one task. */
  id: string;
  title: string;
  /** Null until the user has said who is meant. */
  assignee: AssigneeRef | null;
  due: DueDate | null;
  isChosen: boolean;
  /** A name that could be several people's, or nobody's that the user knows. */
  unsure?: { name: string; candidates: AssigneeRef[] };
  /** The words that it was read from. */
  source?: string;
}

export type Creation = Omit<CommandOf<'create'>, 'id' | 'at'>;

export function titleProblemOf({ title }: TaskDraft): string | undefined {
  return taskFieldsSchema.shape.title.safeParse(title).error?.issues[0]?.message;
}

/** What to submit for the chosen drafts. Submitted together, they make one email a person. */
export function creationsOf(
  drafts: TaskDraft[],
  shared: Pick<TaskFields, 'sourceLang' | 'groupId'>,
): Creation[] {
  return drafts.flatMap(({ id, title, assignee, due, isChosen }) =>
    isChosen && assignee
      ? {
          type: 'create',
          taskId: id,
          assignee,
          fields: taskFieldsSchema.parse({ ...shared, title, due, details: '' }),
        }
      : [],
  );
}

/** Saying who an unknown name is settles every draft with it. A shared name may differ each time. */
export function withAssignee(
  drafts: TaskDraft[],
  target: TaskDraft,
  assignee: AssigneeRef,
): TaskDraft[] {
  const unknownName =
    !target.assignee && target.unsure?.candidates.length === 0 ? target.unsure.name : null;
  return drafts.map(draft =>
    draft.id === target.id || (!draft.assignee && draft.unsure?.name === unknownName)
      ? { ...draft, assignee }
      : draft,
  );
}
