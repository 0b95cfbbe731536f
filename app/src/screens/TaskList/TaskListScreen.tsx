import { inListOrder, passes, search } from '@overto/domain/tasks/lists';
import { isHandedOff, isMine } from '@overto/domain/tasks/task';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaScreen } from '../../components/AreaScreen/AreaScreen';
import { IconButton } from '../../components/Button/IconButton';
import { OlderTasks } from '../../components/TaskList/OlderTasks';
import { LONG_LIST } from '../../components/TaskList/PeopleChips';
import { TaskList } from '../../components/TaskList/TaskList';
import { TextField } from '../../components/TextField/TextField';
import { TwoPanes } from '../../components/TwoPanes/TwoPanes';
import { useSession } from '../../hooks/useSession';
import { useView } from '../../hooks/useView';
import type { ScreenProps } from '../../routes';
import { SIZE } from '../../theme/tokens';
import { EmptyList } from './components/EmptyList';
import { Everyone } from './components/Everyone';
import { NoticeOffer } from './components/NoticeOffer';
import { StatusFilters } from './components/StatusFilters';
import { useArrangement } from './useArrangement';
import { useSections } from './useSections';

export function TaskListScreen({
  route: { name: area },
}: Pick<ScreenProps<'Mine' | 'HandedOff'>, 'route'>): ReactElement {
  const { t } = useTranslation();
  const { id } = useSession().account;
  const { filter, typed, grouping, key, startAt, arrange } = useArrangement();
  const setTyped = (text: string | null): void => arrange({ typed: text });
  const setFilter = (status: typeof filter): void => arrange({ filter: status });

  const all = useView(view => view.tasks);
  const belongs = area === 'Mine' ? isMine : isHandedOff;
  const inArea = useMemo(
    () => [...all.values()].filter(task => belongs(task, id)).sort(inListOrder),
    [all, belongs, id],
  );
  const found = useMemo(() => search(inArea, typed ?? ''), [inArea, typed]);
  const shown = useMemo(() => found.filter(task => passes(task, filter)), [found, filter]);
  const sections = useSections(shown, grouping);

  const otherGrouping = grouping === 'due' ? 'person' : 'due';
  const actions = (
    <>
      {typed === null ? (
        <IconButton icon={Search} label={t('lists.search')} onPress={() => setTyped('')} />
      ) : (
        <IconButton icon={X} label={t('lists.endSearch')} onPress={() => setTyped(null)} />
      )}
      <IconButton
        icon={ArrowDownUp}
        label={t(`lists.groupBy.${otherGrouping}`)}
        onPress={() => arrange({ grouping: otherGrouping })}
      />
    </>
  );

  const searchField =
    typed === null ? null : (
      <TextField
        round
        hideLabel
        autoFocus
        role="searchbox"
        label={t('lists.search')}
        placeholder={t('lists.searchHint')}
        autoCapitalize="none"
        value={typed}
        enterKeyHint="search"
        onChangeText={setTyped}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && setTyped(null)}
      />
    );

  return (
    <TwoPanes>
      <AreaScreen
        fixed
        area={area}
        actions={(inArea.length > 0 || typed !== null) && actions}
        search={searchField}
      >
        {inArea.length > 0 && <StatusFilters tasks={found} value={filter} onChange={setFilter} />}
        <TaskList
          key={key}
          startAt={startAt}
          sections={sections}
          clearance={SIZE.dock}
          header={grouping === 'person' && shown.length > LONG_LIST && <Everyone tasks={shown} />}
          empty={
            <EmptyList
              area={area}
              hasTasks={inArea.length > 0}
              found={found}
              filter={filter}
              onFilter={setFilter}
              typed={typed?.trim() ?? ''}
            />
          }
          footer={
            filter === 'Done' || filter === 'Cancelled' ? (
              <OlderTasks />
            ) : (
              inArea.length > 0 && <NoticeOffer />
            )
          }
        />
      </AreaScreen>
    </TwoPanes>
  );
}
