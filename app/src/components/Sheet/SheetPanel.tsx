import X from 'lucide-react-native/icons/x';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rememberFocus } from '../../hooks/useFocusOnArrival';
import { SIZE } from '../../theme/tokens';
import { IconButton } from '../Button/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useStyles } from './Sheet.styles';

const PULL_TO_CLOSE = 80;

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Keeps one height, for content that changes as the user types. */
  tall?: boolean;
}

export function SheetPanel({ title, onClose, footer, tall, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width > SIZE.column;
  const [pulled] = useState(() => new Animated.Value(0));
  // The modal does this too, but too late for a field that takes the focus as it appears.
  const [giveFocusBack] = useState(rememberFocus);
  useEffect(() => giveFocusBack, [giveFocusBack]);
  const pull = usePanGesture({
    enabled: !isDialog,
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => pulled.setValue(Math.max(translationY, 0)),
    onDeactivate: ({ translationY }) =>
      translationY > PULL_TO_CLOSE ? onClose() : pulled.setValue(0),
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, isDialog && styles.centred, { paddingTop: top }]}
        >
          <View
            aria-hidden
            style={styles.scrim}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View
            style={[
              styles.panel,
              tall && styles.tall,
              isDialog ? styles.dialog : { paddingBottom: bottom },
              { transform: [{ translateY: pulled }] },
            ]}
          >
            <GestureDetector gesture={pull}>
              <Row collapsable={false} style={styles.header}>
                <Column fill>
                  <Text variant="section" heading={2} numberOfLines={3}>
                    {title}
                  </Text>
                </Column>
                <IconButton kind="bare" icon={X} label={t('common.close')} onPress={onClose} />
              </Row>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer ? <View style={styles.content}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
