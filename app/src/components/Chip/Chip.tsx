import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Chip.styles';

interface Props extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  /** Leave it out for a chip that acts rather than chooses. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable {...rest} selected={selected} style={[styles.chip, selected && styles.selected]}>
      {icon && <Icon of={icon} ink={ink} size={17} />}
      <Text variant="meta" bold ink={ink}>
        {label}
      </Text>
    </Touchable>
  );
}
