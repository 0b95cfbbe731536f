import { hasNewChat } from '@overto/domain/tasks/mark';
import { fold } from '@overto/domain/text/fold';
import { groupBy, sortBy } from 'es-toolkit';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AreaScreen } from '../../components/AreaScreen/AreaScreen';
import { Button } from '../../components/Button/Button';
import { EmptyState, Loading } from '../../components/EmptyState/EmptyState';
import { Icon } from '../../components/Icon/Icon';
import { Tag } from '../../components/Tag/Tag';
import { TallyCard } from '../../components/TallyCard/TallyCard';
import { useMe, useView } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { Faces } from './components/Faces';
import { useStyles } from './Groups.styles';

const KIND_ICONS = { team: Briefcase, family: House, event: PartyPopper };

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const groups = sortBy(
    useView(view => view.groups),
    [({ name }) => fold(name)],
  );
  const me = useMe();
  const tasks = groupBy([...useView(view => view.tasks).values()], task => task.groupId ?? '');
  const marks = useView(view => view.marks);
  const isComplete = useView(view => view.isComplete);
  const create = { label: t('groups.new'), onPress: () => navigation.navigate('NewGroup') };

  return (
    <AreaScreen
      area="Groups"
      actions={groups.length > 0 && <Button kind="secondary" {...create} />}
    >
      {groups.map(({ id, name, kind, members }) => (
        <TallyCard
          key={id}
          leading={
            <View style={styles.kind}>
              <Icon of={KIND_ICONS[kind]} ink="onTint" size={24} />
            </View>
          }
          title={name}
          detail={`${t(`groups.kinds.${kind}`)} · ${t('groups.people', { count: members.length })}`}
          tasks={tasks[id] ?? []}
          glance={
            tasks[id]?.some(
              task => task.status !== 'Cancelled' && hasNewChat(task, marks.get(task.id), me.id),
            ) ? (
              <Tag tone="tint" label={t('groups.newChat')} />
            ) : (
              <Faces members={members} most={5} />
            )
          }
          onPress={() => navigation.navigate('Group', { groupId: id })}
        />
      ))}
      {groups.length === 0 && !isComplete && <Loading />}
      {groups.length === 0 && isComplete && (
        <EmptyState icon={Users} title={t('groups.empty.title')} body={t('groups.empty.body')}>
          <Button icon={Plus} {...create} />
        </EmptyState>
      )}
    </AreaScreen>
  );
}
