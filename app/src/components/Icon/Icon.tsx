import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { inkOf, useTheme, type Ink } from '../../theme/theme';
import { SIZE } from '../../theme/tokens';

interface Props {
  of: LucideIcon;
  ink?: Ink;
  size?: number;
}

/** Always decorative: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  of: Glyph,
  ink = 'text',
  size = SIZE.icon,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={inkOf(useTheme(), ink)} size={size} />
    </View>
  );
});
