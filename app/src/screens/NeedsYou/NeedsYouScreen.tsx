import { byPressure, type Need, type Needs } from '@overto/domain/tasks/needsYou';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { ChipStrip } from '../../components/Chip/ChipStrip';
import { EmptyState, Loading } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { Eyebrow } from '../../components/Section/Section';
import { PeopleChips } from '../../components/TaskList/PeopleChips';
import { TwoPanes } from '../../components/TwoPanes/TwoPanes';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { useView } from '../../hooks/useView';
import { NeedRow } from './components/NeedRow';
import { useNeedsByPerson } from './useNeedsByPerson';

type Item = Need | { section: keyof Needs; heading: string };

const keyOf = (item: Item): string => ('task' in item ? item.task.id : item.section);
const typeOf = (item: Item): string => ('task' in item ? item.reason : 'heading');
const render = (item: Item): ReactElement =>
  'task' in item ? <NeedRow {...item} /> : <Eyebrow>{item.heading}</Eyebrow>;

export function NeedsYouScreen(): ReactElement {
  const { t } = useTranslation();
  const { needs, people, personId, toggle } = useNeedsByPerson();
  const isComplete = useView(view => view.isComplete);
  const [wantsSnoozed, setWantsSnoozed] = useState(false);
  const showsSnoozed = wantsSnoozed && needs.snoozed.length > 0;

  const items = useMemo(() => {
    const sections: (keyof Needs)[] = showsSnoozed ? ['snoozed'] : ['waiting', 'quiet'];
    return sections
      .filter(section => needs[section].length > 0)
      .flatMap((section): Item[] => [
        { section, heading: `${t(`needs.sections.${section}`)} · ${needs[section].length}` },
        ...needs[section].toSorted(byPressure),
      ]);
  }, [needs, showsSnoozed, t]);

  return (
    <TwoPanes>
      <Screen fixed title={t('needs.title')}>
        {people.length > 0 && (
          <ChipStrip label={t('needs.byPerson')}>
            <PeopleChips groups={people} selectedId={personId} onPress={toggle} />
          </ChipStrip>
        )}
        {needs.snoozed.length > 0 && (
          <Button
            kind="quiet"
            icon={AlarmClock}
            label={
              showsSnoozed
                ? t('needs.hideSnoozed')
                : t('needs.showSnoozed', { count: needs.snoozed.length })
            }
            onPress={() => setWantsSnoozed(!showsSnoozed)}
          />
        )}
        <VirtualList
          key={`${showsSnoozed}${personId}`}
          items={items}
          render={render}
          keyExtractor={keyOf}
          getItemType={typeOf}
          empty={
            isComplete ? (
              <EmptyState
                icon={Coffee}
                title={t('needs.empty.title')}
                body={t('needs.empty.body')}
              />
            ) : (
              <Loading />
            )
          }
        />
      </Screen>
    </TwoPanes>
  );
}
