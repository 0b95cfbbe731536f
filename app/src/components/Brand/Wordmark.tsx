import Forward from 'lucide-react-native/icons/forward';
import type { ReactElement } from 'react';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';

export function Wordmark(): ReactElement {
  return (
    <Row>
      <Icon of={Forward} ink="accent" size={24} />
      <Text variant="section" ink="accent">
        Overto
      </Text>
    </Row>
  );
}
