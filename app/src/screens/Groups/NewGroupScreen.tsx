import { zodResolver } from '@hookform/resolvers/zod';
import { groupDetailsSchema, type GroupDetails } from '@overto/domain/groups/changeGroup';
import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { without } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { Card } from '../../components/Card/Card';
import { Column } from '../../components/Layout/Layout';
import { ListRow } from '../../components/ListRow/ListRow';
import { ErrorMessage } from '../../components/Message/Message';
import { Screen } from '../../components/Screen/Screen';
import { Text } from '../../components/Text/Text';
import { useMyself } from '../../hooks/useAcquaintances';
import { useAddMembers } from '../../hooks/useAddMembers';
import { useDraft } from '../../hooks/useDraft';
import { useView } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { newId } from '../../services/newId';
import { AddPerson } from './components/AddPerson';
import { GroupFields } from './components/GroupFields';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation();
  const myself = useMyself();
  const { add, busy, error } = useAddMembers();
  const [groupId] = useState(newId);
  const [defaultValues, keepDetails] = useDraft<GroupDetails>('group', { name: '', kind: 'team' });
  const [members, keepMembers] = useDraft<AssigneeRef[]>('group/members', []);
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues,
    resolver: zodResolver(groupDetailsSchema),
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keepDetails(values) }),
    [subscribe, keepDetails],
  );

  // The board opens once this device has the group, which may be before or after the reply.
  const isCreated = useView(view => view.groups.some(({ id }) => id === groupId));
  useEffect(() => {
    if (!isCreated) return;
    keepDetails(null);
    keepMembers(null);
    navigation.replace('Group', { groupId });
  }, [isCreated, groupId, navigation, keepDetails, keepMembers]);

  const create = handleSubmit(details => add({ type: 'create', groupId, members, ...details }));
  const footer = (
    <>
      <ErrorMessage text={error} />
      <Button main label={t('groups.form.create')} busy={busy} onPress={create} />
    </>
  );

  return (
    <Screen exit="close" title={t('groups.new')} footer={footer}>
      <Card gap="card">
        <GroupFields control={control} />
      </Card>
      <Card title={t('groups.form.who')}>
        <Column gap="none">
          <ListRow
            leading={<Avatar name={myself.name} />}
            label={t('common.you')}
            detail={t('groups.members.leader')}
          />
          {members.map(member => (
            <ListRow
              key={member.id}
              leading={<Avatar name={member.name} />}
              label={member.name}
              trailing={
                <IconButton
                  kind="bare"
                  icon={X}
                  label={t('groups.form.drop', { name: member.name })}
                  onPress={() => keepMembers(without(members, member))}
                />
              }
            />
          ))}
        </Column>
        <AddPerson
          personIds={[myself, ...members].map(({ id }) => id)}
          onPick={person => keepMembers([...members, person])}
        />
        <Text variant="meta" ink="muted">
          {t('groups.members.whoSees')}
        </Text>
      </Card>
    </Screen>
  );
}
