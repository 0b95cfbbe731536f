import { cardOf, STAMPS_PER_CARD } from '@overto/domain/kids/stamp';
import { groupBy, sortBy } from 'es-toolkit';
import Stamp from 'lucide-react-native/icons/stamp';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaScreen } from '../../components/AreaScreen/AreaScreen';
import { Avatar } from '../../components/Avatar/Avatar';
import { Button } from '../../components/Button/Button';
import { EmptyState, Loading } from '../../components/EmptyState/EmptyState';
import { StampDots } from '../../components/StampCard/StampDots';
import { TallyCard } from '../../components/TallyCard/TallyCard';
import { useView } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { AddKid } from './components/AddKid';

export function KidsScreen({ navigation }: ScreenProps<'Kids'>): ReactElement {
  const { t } = useTranslation();
  const kids = sortBy(
    useView(view => view.kids),
    ['createdAt'],
  );
  const chores = groupBy([...useView(view => view.tasks).values()], task => task.assigneePersonId);
  const isComplete = useView(view => view.isComplete);
  const [isAdding, setAdding] = useState(false);
  const add = { label: t('kids.add'), onPress: () => setAdding(true) };
  const open = (kidId: string): void => navigation.navigate('Kid', { kidId });

  return (
    <AreaScreen area="Kids" actions={kids.length > 0 && <Button kind="secondary" {...add} />}>
      {kids.map(({ id, name, deviceId, onTimeStamps }) => {
        const { stamps } = cardOf(onTimeStamps);
        return (
          <TallyCard
            key={id}
            leading={<Avatar name={name} size={48} />}
            title={name}
            detail={
              deviceId ? t('kids.stamps', { stamps, of: STAMPS_PER_CARD }) : t('kids.device.none')
            }
            tasks={chores[id] ?? []}
            glance={<StampDots stamps={stamps} />}
            onPress={() => open(id)}
          />
        );
      })}
      {kids.length === 0 && !isComplete && <Loading />}
      {kids.length === 0 && isComplete && (
        <EmptyState icon={Stamp} title={t('kids.empty.title')} body={t('kids.empty.body')}>
          <Button icon={UserPlus} {...add} />
        </EmptyState>
      )}
      {isAdding && (
        <AddKid
          onClose={kidId => {
            setAdding(false);
            if (kidId) open(kidId);
          }}
        />
      )}
    </AreaScreen>
  );
}
