import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { inkOf, useTheme, type Ink } from '../../theme/theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';

const INKS = {
  primary: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
  danger: 'onError',
} satisfies Record<string, Ink>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof INKS;
  /** A screen's main action, as wide as its parent. Otherwise a pill. */
  main?: boolean;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  main,
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const ink = INKS[kind];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.base,
        main ? styles.main : styles.pill,
        styles[kind],
        main && kind === 'primary' && styles.glow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkOf(theme, ink)} />
      ) : (
        icon && <Icon of={icon} ink={ink} size={18} />
      )}
      <Text variant={main ? 'row' : 'label'} ink={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}
