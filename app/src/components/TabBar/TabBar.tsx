import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AREAS, type Area } from '../../routes';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Tab } from './Tab';
import { useStyles } from './TabBar.styles';

/** The floating capsule of tabs, with Ask and New task above it. */
export const TabBar = memo(function TabBar({ current }: { current: Area }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.dock}>
      <View style={styles.floor} />
      <View style={styles.shortcuts}>
        <Button
          kind="quiet"
          icon={Sparkles}
          label={t('common.ask')}
          style={styles.ask}
          onPress={() => navigation.navigate('Ask')}
        />
        {current !== 'Settings' && (
          <IconButton
            kind="primary"
            icon={Plus}
            label={t('common.newTask')}
            style={styles.add}
            onPress={() => navigation.navigate('NewTask')}
          />
        )}
      </View>
      <View role="tablist" style={styles.capsule}>
        {AREAS.map(area => (
          <Tab key={area} area={area} isCurrent={area === current} />
        ))}
      </View>
    </View>
  );
});
