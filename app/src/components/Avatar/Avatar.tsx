import { colourIndex, initials } from '@overto/domain/text/names';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';

interface Props {
  /** Null for a former member. */
  name: string | null;
  size?: number;
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});

export const Avatar = memo(function Avatar({ name, size = 40 }: Props): ReactElement {
  const { avatars, tones } = useTheme();
  const { text, fill } = (name && avatars[colourIndex(name, avatars.length)]) || tones.plain;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      {name ? (
        <Text
          bold
          allowFontScaling={false}
          style={{ color: text, fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials(name)}
        </Text>
      ) : (
        <Icon of={UserRound} ink="plain" size={size / 2} />
      )}
    </View>
  );
});
