import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AREAS } from '../../routes';
import { Wordmark } from '../Brand/Wordmark';
import { Button } from '../Button/Button';
import { Column } from '../Layout/Layout';
import { Tab } from './Tab';
import { useStyles } from './TabBar.styles';

/** Takes the tab bar's place in a wide browser window. */
export function SideRail({ routes }: { routes: { name: string }[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = AREAS.findLast(area => routes.some(({ name }) => name === area));
  return (
    <Column role="navigation" gap="section" style={useStyles().rail}>
      <Wordmark />
      <Column gap="s">
        <Button
          icon={Plus}
          label={t('common.newTask')}
          onPress={() => navigation.navigate('NewTask', undefined, { pop: true })}
        />
        <Button
          kind="secondary"
          icon={Sparkles}
          label={t('common.ask')}
          onPress={() => navigation.navigate('Ask', undefined, { pop: true })}
        />
      </Column>
      <Column role="tablist" gap="xs">
        {AREAS.map(area => (
          <Tab key={area} inRail area={area} isCurrent={area === current} />
        ))}
      </Column>
    </Column>
  );
}
