import { byPressure, type Need, type Needs } from '@overto/domain/tasks/needsYou';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { EmptyState, Loading } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { Eyebrow } from '../../components/Section/Section';
import { TwoPanes } from '../../components/TwoPanes/TwoPanes';
import { VirtualList } from '../../components/VirtualList/VirtualList';
import { useNeeds } from '../../hooks/useNeeds';
import { useView } from '../../hooks/useView';
import { NeedRow } from './components/NeedRow';

type Item = Need | { section: keyof Needs; heading: string };

const keyOf = (item: Item): string => ('task' in item ? item.task.id : item.section);
const typeOf = (item: Item): string => ('task' in item ? item.reason : 'heading');
const render = (item: Item): ReactElement =>
  'task' in item ? <NeedRow {...item} /> : <Eyebrow>{item.heading}</Eyebrow>;

export function NeedsYouScreen(): ReactElement {
  const { t } = useTranslation();
  const needs = useNeeds();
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
          key={String(showsSnoozed)}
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
