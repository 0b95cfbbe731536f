import type { Task } from '../tasks/task';

/**
 * Stands for everyone who deleted their account, in what other people keep. It has a hyphen and no
 * contact's prefix, so it is nobody's id.
 */
export const FORMER_MEMBER_ID = 'former-member';

/** The task no longer names a contact, so whoever next has that contact's address doesn't get it. */
export function orphaned({ rev }: Task): Partial<Task> {
  return {
    assigneeKind: 'account',
    assigneePersonId: FORMER_MEMBER_ID,
    assigneeUserId: null,
    assigneeName: null,
    assigneeZone: null,
    assignedRev: rev + 1,
    request: null,
    delivery: null,
  };
}
