import { compact, intersection, omit, uniq, uniqBy, without } from 'es-toolkit';
import type { User } from '../accounts/user';
import { Failure } from '../api/failure';
import { LIMITS } from '../limits';
import type { GroupChange, GroupDetails } from './changeGroup';
import { isLeader, type Group, type Member } from './group';

export function accountMember({ id, displayName }: Pick<User, 'id' | 'displayName'>): Member {
  return { personId: id, userId: id, name: displayName };
}

export function foundGroup(id: string, { name, kind }: GroupDetails, founder: Member): Group {
  const ids = [founder.personId];
  const people = { members: [founder], leaderIds: ids, memberPersonIds: ids, participantIds: ids };
  return { id, name, kind, ...people };
}

/**
 * The group with these people in it, or null if none of them has an account. With no leader left,
 * whoever joined first leads.
 */
export function withMembers(group: Group, people: Member[]): Group | null {
  const participantIds = uniq(compact(people.map(({ userId }) => userId)));
  const [eldest] = participantIds;
  if (eldest === undefined) return null;

  const members = uniqBy(people, ({ personId }) => personId).flatMap(member => {
    if (!member.contact || participantIds.includes(member.contact.ownerId)) return member;
    // From outside the group, a contact's owner could point its address at anyone.
    return member.userId === null ? [] : omit(member, ['contact']);
  });
  const leaderIds = intersection(participantIds, group.leaderIds);
  return {
    ...group,
    members,
    participantIds,
    memberPersonIds: members.map(({ personId }) => personId),
    leaderIds: leaderIds.length > 0 ? leaderIds : [eldest],
  };
}

export function withoutMember(group: Group, personId: string): Group | null {
  return withMembers(
    group,
    group.members.filter(member => member.personId !== personId),
  );
}

/** Anyone can leave, and the rest is for leaders. To an outsider the group doesn't exist. */
export function checkMayChange(group: Group, userId: string, { type }: GroupChange): void {
  if (!group.participantIds.includes(userId)) throw new Failure('notFound');
  if (type !== 'leave' && !isLeader(group, userId)) throw new Failure('notAllowed');
}

function withNewcomers(group: Group, newcomers: Member[]): Group | null {
  const grown = withMembers(group, [...group.members, ...newcomers]);
  if (grown && grown.members.length > LIMITS.groupMembers) throw new Failure('groupFull');
  return grown;
}

function withLeader(group: Group, userId: string, leads: boolean): Group {
  if (!group.participantIds.includes(userId)) throw new Failure('notAllowed');
  const leaderIds = leads ? uniq([...group.leaderIds, userId]) : without(group.leaderIds, userId);
  if (leaderIds.length === 0) throw new Failure('lastLeader');
  return { ...group, leaderIds };
}

/** The group after a permitted change, or null if that ends it. */
export function changedGroup(
  group: Group,
  change: GroupChange,
  { userId, newcomers }: { userId: string; newcomers: Member[] },
): Group | null {
  switch (change.type) {
    case 'create':
      return withNewcomers({ ...group, name: change.name, kind: change.kind }, newcomers);
    case 'edit':
      return { ...group, name: change.name, kind: change.kind };
    case 'add':
      return withNewcomers(group, newcomers);
    case 'remove':
      return withoutMember(group, change.personId);
    case 'setLeader':
      return withLeader(group, change.personId, change.leads);
    case 'leave':
      return withoutMember(group, userId);
    case 'delete':
      return null;
  }
}
