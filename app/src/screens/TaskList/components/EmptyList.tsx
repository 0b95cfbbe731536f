import type { StatusFilter } from '@overto/domain/tasks/lists';
import type { Task } from '@overto/domain/tasks/task';
import { clip } from '@overto/domain/text/length';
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
  /** What the search finds in any status. */
  found: Task[];
  filter: StatusFilter;
  typed: string;
  onFilter(filter: StatusFilter): void;
}

export function EmptyList({ area, hasTasks, found, filter, typed, onFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirstRun = useView(view => view.tasks.size === 0);
  if (!useView(view => view.isComplete)) return <Loading />;

  if (typed) {
    const other = found[0]?.status;
    const kind = other ? 'elsewhere' : 'search';
    return (
      <EmptyState
        icon={Search}
        title={t(`lists.empty.${kind}.title`, {
          typed: clip(typed, 40),
          filter: t(`lists.filters.${filter}`),
        })}
        body={t(`lists.empty.${kind}.body`)}
      >
        {other && (
          <Button
            label={t('lists.empty.elsewhere.show', { filter: t(`lists.filters.${other}`) })}
            onPress={() => onFilter(other)}
          />
        )}
      </EmptyState>
    );
  }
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
