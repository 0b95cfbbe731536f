import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { SIZE } from '../../theme/tokens';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './Chip.styles';

interface Props {
  label: string;
  /** What a tap does, for a screen reader. */
  removeLabel: string;
  onRemove(): void;
}

/** Shows how some words were read. A tap takes that reading away. */
export function RemovableChip({ label, removeLabel, onRemove }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.target}>
      <Row gap="xs" style={styles.reading}>
        <Text variant="meta" bold ink="onTint">
          {label}
        </Text>
        <Icon of={X} ink="onTint" size={SIZE.smallIcon} />
      </Row>
    </Touchable>
  );
}
