import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './ListRow.styles';

interface Props {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** In place of the chevron that a row which can be pressed gets. Null leaves it out. */
  trailing?: ReactNode;
  danger?: boolean;
  onPress?(): void;
}

/** One line of a menu, a picker or Settings. */
export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  danger,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.tile, danger && styles.dangerTile]}>
          <Icon of={icon} ink={danger ? 'late' : 'onTint'} size={18} />
        </View>
      )}
      <Column fill gap="none">
        <Text bold ink={danger ? 'error' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="meta" ink="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
      {trailing === undefined && onPress ? <Icon of={ChevronRight} ink="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
