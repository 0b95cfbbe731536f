import { LIMITS } from '@overto/domain/limits';
import { minBy } from 'es-toolkit';
import type { Change, Entry } from '../../repositories/outbox';

export const SUSPECT_AFTER_STRIKES = 2;

function subjectOf(change: Change): string {
  if (change.type === 'savePerson') return change.personId;
  if (change.type === 'mark') return change.mark.taskId;
  return change.type === 'profile' ? 'profile' : change.taskId;
}

/**
 * The waiting entries to send next, in order. One that keeps meeting a server error is tried alone
 * and last, so it holds up only the changes that depend on it.
 */
export function nextBatch(waiting: Entry[]): Entry[] {
  const held = new Set<string>();
  const sound: Entry[] = [];
  const suspects: Entry[] = [];
  for (const entry of waiting) {
    const { change, strikes = 0 } = entry;
    const isHeld =
      held.has(subjectOf(change)) || ('assignee' in change && held.has(change.assignee.id));
    const isSuspect = strikes >= SUSPECT_AFTER_STRIKES;
    if (isHeld || isSuspect) held.add(subjectOf(change));
    if (!isHeld) (isSuspect ? suspects : sound).push(entry);
  }
  const suspect = minBy(suspects, ({ strikes = 0 }) => strikes);
  return sound.length === 0 && suspect ? [suspect] : sound.slice(0, LIMITS.commandsPerCall);
}
