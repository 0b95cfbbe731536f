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
export function isShownBy(copy: Copy, { change, ackedRev }: Entry): boolean {
  if (ackedRev === undefined) return false;
  const row = rowChangedBy(copy, change);
  return row !== undefined && (row.version ?? Infinity) >= ackedRev;
}
