import type { StatusFilter } from '@overto/domain/tasks/lists';
import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { EmptyState, Loading } from '../../../components/EmptyState/EmptyState';
import { useView } from '../../../hooks/useView';

interface Props {
  area: 'Mine' | 'HandedOff';
  hasTasks: boolean;
  filter: StatusFilter;
  typed: string;
}

export function EmptyList({ area, hasTasks, filter, typed }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstRun = useView(view => view.tasks.size === 0);
  if (!useView(view => view.isComplete)) return <Loading />;

  if (typed)
    return (
      <EmptyState
        icon={Search}
        title={t('lists.empty.search.title', { typed })}
        body={t('lists.empty.search.body')}
      />
    );
  if (hasTasks) {
    const kind = filter === 'Active' ? 'clear' : 'filter';
    return (
      <EmptyState
        icon={Coffee}
        title={t(`lists.empty.${kind}.title`)}
        body={t(`lists.empty.${kind}.body`)}
      />
    );
  }
  const kind = isFirstRun ? 'firstRun' : area;
  return (
    <EmptyState
      icon={kind === 'Mine' ? Inbox : Send}
      title={t(`lists.empty.${kind}.title`)}
      body={t(`lists.empty.${kind}.body`)}
    >
      {kind !== 'Mine' && (
        <Button label={t('lists.empty.start')} onPress={() => navigation.navigate('NewTask')} />
      )}
    </EmptyState>
  );
}
