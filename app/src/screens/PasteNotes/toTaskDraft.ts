import type { NoteDraft } from '@overto/domain/notes/draft';
import type { Acquaintance } from '@overto/domain/people/acquaintances';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import type { TaskDraft } from '../../components/TaskDrafts/taskDraft';
import { newId } from '../../services/newId';

/** A task that the notes give to nobody starts as the user's own. */
export function toTaskDraft(
  { owner, ...rest }: NoteDraft,
  people: Acquaintance[],
  myself: AssigneeRef,
): TaskDraft {
  const refOf = (id: string): AssigneeRef | null =>
    people.find(person => person.id === id)?.assignee ?? null;
  const draft = { ...rest, id: newId(), isChosen: true };
  if (owner?.kind !== 'unsure')
    return { ...draft, assignee: owner?.kind === 'person' ? refOf(owner.id) : myself };

  const candidates = owner.candidateIds.flatMap(id => refOf(id) ?? []);
  return { ...draft, assignee: null, unsure: { name: owner.name, candidates } };
}
