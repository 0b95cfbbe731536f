import { isLeader, type Group, type Member } from '@overto/domain/groups/group';
import { withMembers } from '@overto/domain/groups/membership';
import { addressOf, type Person } from '@overto/domain/people/person';
import type { Work } from '../platform/work';
import { contactMember } from './resolveMember';
import { saveGroup } from './saveGroup';
import { groupsOf } from './store';

/**
 * Carries a corrected contact into the groups that it was added to. A leader's correction of an
 * address moves the place, so whoever had the wrong one loses the group.
 */
export async function followContact(work: Work, before: Person, after: Person): Promise<void> {
  const isReaddressed = addressOf(before).to !== addressOf(after).to;
  if (!isReaddressed && before.name === after.name) return;

  async function corrected(member: Member, group: Group): Promise<Member[]> {
    if (member.contact?.id !== after.id) return [member];
    if (isReaddressed && isLeader(group, after.ownerId)) {
      const successor = await contactMember(work, after);
      return successor === 'stopped' ? [] : [successor];
    }
    return [member.userId === null ? { ...member, name: after.name } : member];
  }

  for (const group of await work.find(groupsOf(work.server.db, after.ownerId))) {
    const members = await Promise.all(group.members.map(member => corrected(member, group)));
    await saveGroup(work, group, withMembers(group, members.flat()));
  }
}
