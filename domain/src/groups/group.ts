export const GROUP_KINDS = ['team', 'family', 'event'] as const;

export type GroupKind = (typeof GROUP_KINDS)[number];

export interface Member {
  /** An account's own id, or the id of the contact that a leader added. */
  personId: string;
  userId: string | null;
  name: string;
}

export interface Group {
  id: string;
  name: string;
  kind: GroupKind;
  leaderIds: string[];
  members: Member[];
  memberPersonIds: string[];
  /** The members who have accounts. They can read the group and all its tasks. */
  participantIds: string[];
}
