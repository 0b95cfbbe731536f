import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon/Icon';
import { Row } from '../../../components/Layout/Layout';
import { Text } from '../../../components/Text/Text';

/** One statement in a card, after its icon. */
export function Point({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row top gap="m">
      <Icon of={icon} ink="muted" />
      <Text>{text}</Text>
    </Row>
  );
}
