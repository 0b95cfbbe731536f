import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ToastAction } from '../../services/toast';
import { SIZE } from '../../theme/tokens';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Toasts.styles';

function ToastCard({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(isVisible ? text1 : undefined);
  if (!isVisible) return null;
  return (
    <Row role="alert" gap="card" style={styles.toast}>
      <Text variant="label" ink="page" style={styles.words}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" ink="tint" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const config: ToastConfig = { info: params => <ToastCard {...params} /> };

export function Toasts(): ReactElement {
  return (
    <View style={useStyles().stage}>
      <Toast
        config={config}
        // Until the first toast, the library would otherwise draw an unseen button of its own.
        type="info"
        position="bottom"
        bottomOffset={useSafeAreaInsets().bottom + SIZE.dock}
      />
    </View>
  );
}
