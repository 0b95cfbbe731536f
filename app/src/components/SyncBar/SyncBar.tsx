import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useSurroundings';
import { useUnsent } from '../../hooks/useUnsent';
import { Message } from '../Message/Message';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './SyncBar.styles';

/** Says when the device is offline, how many changes wait, and when one needs a look. */
export function SyncBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { waiting, troubled } = useUnsent();
  const isUnreachable = waiting.some(entry => entry.isSlow && entry.strikes !== undefined);
  if (isOnline && !isUnreachable && troubled.length === 0) return null;

  return (
    <SafeAreaView role="banner" edges={['top']} style={styles.bar}>
      {troubled.length > 0 ? (
        <Touchable
          style={[styles.line, styles.target]}
          onPress={() => navigation.navigate('Unsent')}
        >
          <Message
            bold
            icon={TriangleAlert}
            ink="quiet"
            text={t('sync.troubled', { count: troubled.length })}
          />
        </Touchable>
      ) : (
        <View style={styles.line}>
          <Message
            bold
            role="status"
            icon={CloudOff}
            ink="quiet"
            text={t(isOnline ? 'sync.unreachable' : 'sync.offline', { count: waiting.length })}
          />
        </View>
      )}
    </SafeAreaView>
  );
}
