import { inListOrder } from '@overto/domain/tasks/lists';
import { isActive } from '@overto/domain/tasks/task';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stamp from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { IconButton } from '../../components/Button/IconButton';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { GoneScreen } from '../../components/GoneScreen/GoneScreen';
import { Column } from '../../components/Layout/Layout';
import { ListCard } from '../../components/ListRow/ListCard';
import { ListRow } from '../../components/ListRow/ListRow';
import { Screen } from '../../components/Screen/Screen';
import { Eyebrow } from '../../components/Section/Section';
import { Sheet } from '../../components/Sheet/Sheet';
import { StampCard } from '../../components/StampCard/StampCard';
import { TaskList } from '../../components/TaskList/TaskList';
import { useView } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { GiveAgain } from './components/GiveAgain';
import { KidSheet } from './components/KidSheet';
import { PairingCode } from './components/PairingCode';

/** A parent's page for one kid. */
export function KidScreen({ route, navigation }: ScreenProps<'Kid'>): ReactElement {
  const { t } = useTranslation();
  const { kidId } = route.params;
  const kid = useView(view => view.kids.find(({ id }) => id === kidId) ?? null);
  const tasks = useView(view => view.tasks);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const [isPairing, setPairing] = useState(false);
  const closePairing = (): void => setPairing(false);
  if (!kid) return <GoneScreen area="Kids" />;

  const chores = [...tasks.values()]
    .filter(task => task.assigneePersonId === kidId)
    .sort(inListOrder);
  const sections = [
    { id: 'toDo', heading: <Eyebrow>{t('kids.toDo')}</Eyebrow>, tasks: chores.filter(isActive) },
    {
      id: 'finished',
      heading: (
        <Column gap="card">
          <GiveAgain kid={kid} chores={chores} />
          <Eyebrow>{t('kids.finished')}</Eyebrow>
        </Column>
      ),
      tasks: chores.filter(({ status }) => status === 'Done'),
    },
  ];

  return (
    <Screen
      fixed
      title={kid.name}
      action={
        <IconButton
          icon={Ellipsis}
          label={t('lists.actionsFor', { title: kid.name })}
          onPress={() => setMenuOpen(true)}
        />
      }
      footer={
        <Button
          main
          icon={Plus}
          label={t('kids.newChore')}
          onPress={() => navigation.navigate('NewTask', { personId: kidId })}
        />
      }
    >
      <TaskList
        sections={sections}
        header={
          <Column gap="m">
            <StampCard earned={kid.onTimeStamps} />
            {!kid.deviceId && (
              <ListCard>
                <ListRow
                  icon={Smartphone}
                  label={t('kids.device.none')}
                  detail={t('kids.device.pair')}
                  onPress={() => setPairing(true)}
                />
              </ListCard>
            )}
          </Column>
        }
        empty={
          <EmptyState
            icon={Stamp}
            title={t('kids.noChores.title')}
            body={t('kids.noChores.body', { name: kid.name })}
          />
        }
      />
      {isPairing && (
        <Sheet title={t('kids.code.title', { name: kid.name })} onClose={closePairing}>
          <PairingCode kid={kid} first={null} onClose={closePairing} />
        </Sheet>
      )}
      {isMenuOpen && <KidSheet kid={kid} onClose={() => setMenuOpen(false)} />}
    </Screen>
  );
}
