import type { Plan } from '@overto/domain/plan/planEvent';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { uniqBy } from 'es-toolkit';
import type { TaskDraft } from '../../components/TaskDrafts/taskDraft';
import { newId } from '../../services/newId';

/** A plan while the user edits it. Its ids are made once, so creating it twice makes one of each. */
export interface Proposal extends Omit<Plan, 'checklist'> {
  groupId: string;
  drafts: TaskDraft[];
}

export function proposalOf({ checklist, ...plan }: Plan, myself: AssigneeRef): Proposal {
  const drafts = checklist.map(({ title, day }) => ({
    id: newId(),
    title,
    assignee: myself,
    due: { day, time: null },
    isChosen: true,
  }));
  return { ...plan, groupId: newId(), drafts };
}

/** Whoever gets a task. A name in the description won't do: the party may be a surprise for them. */
export function membersOf({ drafts }: Proposal, userId: string): AssigneeRef[] {
  const assignees = drafts.flatMap(({ isChosen, assignee }) => (isChosen && assignee) || []);
  return uniqBy(assignees, ({ id }) => id).filter(({ id }) => id !== userId);
}
