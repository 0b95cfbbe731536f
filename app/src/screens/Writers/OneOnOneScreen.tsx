import { isLeader, type Group, type Member } from '@overto/domain/groups/group';
import { fold } from '@overto/domain/text/fold';
import { sortBy, uniqBy } from 'es-toolkit';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ListCard } from '../../components/ListRow/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { ProGate } from '../../components/ProGate/ProGate';
import { Screen } from '../../components/Screen/Screen';
import { Section } from '../../components/Section/Section';
import { useMe, useView } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../routes';
import { ReportScreen } from './components/ReportScreen';

function peopleLedBy(userId: string, groups: Group[]): (Member & { group: Group })[] {
  const members = groups
    .filter(group => isLeader(group, userId))
    .flatMap(group => group.members.map(member => ({ ...member, group })))
    .filter(member => member.userId !== userId);
  return sortBy(
    uniqBy(members, ({ personId }) => personId),
    [({ name }) => fold(name)],
  );
}

export function OneOnOneScreen({ route, navigation }: ScreenProps<'OneOnOne'>): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const { id, companyValues } = useMe();
  const people = peopleLedBy(
    id,
    useView(view => view.groups),
  );
  const chosen = people.find(({ personId }) => personId === route.params?.personId);

  if (chosen) {
    const { personId, name, group } = chosen;
    return (
      <ReportScreen
        title={t('writers.oneOnOne.with', { name: words.firstName(name) })}
        request={{ kind: 'oneOnOne', groupId: group.id, personId, companyValues }}
      >
        <ListCard>
          <ListRow
            icon={Compass}
            label={t('writers.oneOnOne.values')}
            detail={companyValues.replace(/\n+/g, ' · ') || t('writers.oneOnOne.addValues')}
            onPress={() => navigation.navigate('SettingsPage', { page: 'values' })}
          />
        </ListCard>
      </ReportScreen>
    );
  }

  return (
    <Screen title={t('writers.oneOnOne.title')}>
      <ProGate>
        {people.length === 0 ? (
          <EmptyState
            icon={Users}
            title={t('writers.oneOnOne.nobody.title')}
            body={t('writers.oneOnOne.nobody.body')}
          >
            <Button
              label={t('writers.oneOnOne.nobody.action')}
              onPress={() => navigation.navigate('NewGroup')}
            />
          </EmptyState>
        ) : (
          <Section title={t('writers.oneOnOne.who')}>
            <ListCard>
              {people.map(({ personId, name, group }) => (
                <ListRow
                  key={personId}
                  leading={<Avatar name={name} />}
                  label={name}
                  detail={group.name}
                  onPress={() => navigation.push('OneOnOne', { personId })}
                />
              ))}
            </ListCard>
          </Section>
        )}
      </ProGate>
    </Screen>
  );
}
