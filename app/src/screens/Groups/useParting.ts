import { isLeader, type Group } from '@overto/domain/groups/group';
import { withoutMember } from '@overto/domain/groups/membership';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

/** What else happens to a group when this person goes, in sentences for a confirmation. */
export function useParting(group: Group, personId: string): string[] {
  const { t } = useTranslation();
  const after = withoutMember(group, personId);
  if (!after) return [t('groups.parting.ends')];
  const heir = after.members.find(
    member => isLeader(after, member.personId) && !isLeader(group, member.personId),
  );
  const count = group.members.length - after.members.length - 1;
  return compact([
    heir && t('groups.parting.heir', { name: heir.name }),
    count > 0 && t('groups.parting.contacts', { count }),
  ]);
}
