import { isLeader } from '@overto/domain/groups/group';
import { fold } from '@overto/domain/text/fold';
import { sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { GoneScreen } from '../../components/GoneScreen/GoneScreen';
import { ListCard } from '../../components/ListRow/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { ErrorMessage } from '../../components/Message/Message';
import { Screen } from '../../components/Screen/Screen';
import { Section } from '../../components/Section/Section';
import { Text } from '../../components/Text/Text';
import { useAddMembers } from '../../hooks/useAddMembers';
import { useGroup } from '../../hooks/useGroup';
import { useMe } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { AddPerson } from './components/AddPerson';
import { MemberSheet } from './components/MemberSheet';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const { groupId } = route.params;
  const group = useGroup(groupId);
  const { add, busy, error } = useAddMembers();
  const [chosenId, choose] = useState<string | null>(null);
  if (!group) return <GoneScreen area="Groups" />;

  const iLead = isLeader(group, me.id);
  const chosen = group.members.find(({ personId }) => personId === chosenId);
  const members = sortBy(group.members, [
    ({ personId }) => !isLeader(group, personId),
    ({ name }) => fold(name),
  ]);
  const footer = iLead && (
    <>
      <ErrorMessage text={error} />
      <AddPerson
        main
        personIds={group.memberPersonIds}
        busy={busy}
        onPick={person => add({ type: 'add', groupId, members: [person] })}
      />
    </>
  );

  return (
    <Screen title={t('groups.members.title')} footer={footer}>
      <Section title={`${group.name} · ${members.length}`}>
        <ListCard>
          {members.map(({ personId, userId, name }) => {
            const role = isLeader(group, personId) ? 'leader' : 'member';
            return (
              <ListRow
                key={personId}
                leading={<Avatar name={name} />}
                label={userId === me.id ? t('groups.members.you', { name }) : name}
                detail={t(`groups.members.${userId ? role : 'linksOnly'}`)}
                onPress={iLead ? () => choose(personId) : undefined}
              />
            );
          })}
        </ListCard>
      </Section>
      <Text variant="meta" ink="muted">
        {t('groups.members.whoSees')}
      </Text>
      {chosen && iLead && (
        <MemberSheet group={group} member={chosen} onClose={() => choose(null)} />
      )}
    </Screen>
  );
}
