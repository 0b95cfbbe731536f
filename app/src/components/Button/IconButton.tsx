import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { Ink } from '../../theme/theme';
import { Icon } from '../Icon/Icon';
import { Touchable, type TouchableProps } from '../Touchable/Touchable';
import { useStyles } from './Button.styles';

const INKS = {
  raised: 'text',
  outlined: 'text',
  primary: 'onAccent',
  bare: 'muted',
} satisfies Record<string, Ink>;

interface Props extends TouchableProps {
  icon: LucideIcon;
  label: string;
  kind?: keyof typeof INKS;
}

export function IconButton({ icon, label, kind = 'raised', style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.round, styles[kind], style]}>
      <Icon of={icon} ink={INKS[kind]} />
    </Touchable>
  );
}
