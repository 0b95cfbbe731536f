import type { AssigneeRef } from '../tasks/commands';

export const GROUP_KINDS = ['team', 'family', 'event'] as const;

export type GroupKind = (typeof GROUP_KINDS)[number];

export interface Member {
  /** An account's own id or, for someone with no account, the id of a leader's contact. */
  personId: string;
  userId: string | null;
  name: string;
  /** The contact that they were added as, for as long as its owner is in the group. */
  contact?: { id: string; ownerId: string };
}

export interface Group {
  id: string;
  name: string;
  kind: GroupKind;
  leaderIds: string[];
  /** In the order that they joined. */
  members: Member[];
  memberPersonIds: string[];
  /** The members who have accounts. They can read the group and all its tasks. */
  participantIds: string[];
}

export function isLeader(group: Pick<Group, 'leaderIds'>, personId: string): boolean {
  return group.leaderIds.includes(personId);
}

/** How any member hands a task to another. */
export function refOfMember({ personId, userId, name }: Member): AssigneeRef {
  return { kind: userId === null ? 'contact' : 'account', id: personId, name };
}
