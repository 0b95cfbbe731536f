import { WHOLE, type Copy, type Row } from '../../repositories/copy';
import type { Change, Entry } from '../../repositories/outbox';

function rowChangedBy(copy: Copy, change: Change): Row | undefined {
  switch (change.type) {
    case 'savePerson':
      return copy.persons.get(change.personId);
    case 'mark':
      return copy.marks.get(change.mark.taskId);
    case 'profile':
      return copy.user.get(WHOLE);
    default:
      return copy.tasks.get(change.taskId);
  }
}

/** An acknowledged change stays in the outbox until the copy has it too, so nothing flickers. */
export function isShownBy(
  copy: Copy,
  { change, ackedRev, wasReplay = false }: Entry,
  isCurrent: boolean,
): boolean {
  if (ackedRev === undefined) return false;
  const row = rowChangedBy(copy, change);
  // A current copy that lacks the task of an old change will never get it: it is long gone.
  return row ? (row.version ?? Infinity) >= ackedRev : wasReplay && isCurrent;
}
