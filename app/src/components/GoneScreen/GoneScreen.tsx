import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoToArea } from '../../hooks/useGoToArea';
import { useView } from '../../hooks/useView';
import { Button } from '../Button/Button';
import { EmptyState, Loading } from '../EmptyState/EmptyState';
import { Screen } from '../Screen/Screen';

const CATALOGUES = { Groups: 'groups', Kids: 'kids' } as const;

/** Stands in for a group or a kid that isn't the user's, or is no longer. */
export function GoneScreen({ area }: { area: keyof typeof CATALOGUES }): ReactElement {
  const { t } = useTranslation();
  const goToArea = useGoToArea();
  const isComplete = useView(view => view.isComplete);
  const gone = `${CATALOGUES[area]}.gone` as const;
  return (
    <Screen title={t(`common.areas.${area}`)}>
      {isComplete ? (
        <EmptyState icon={SearchX} title={t(`${gone}.title`)} body={t(`${gone}.body`)}>
          <Button label={t(`${gone}.action`)} onPress={() => goToArea(area)} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
