import Cat from 'lucide-react-native/icons/cat';
import Crown from 'lucide-react-native/icons/crown';
import Heart from 'lucide-react-native/icons/heart';
import Music from 'lucide-react-native/icons/music';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Rocket from 'lucide-react-native/icons/rocket';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { Text } from '../Text/Text';
import { useStyles } from './StampCard.styles';
import { Thump } from './Thump';

const PICTURES = [Star, Sun, Rocket, Heart, Cat, Rainbow, Music, Zap, Crown, Trophy];

interface Props {
  index: number;
  isStamped: boolean;
  isNew: boolean;
}

export function StampSlot({ index, isStamped, isNew }: Props): ReactElement {
  const styles = useStyles();
  const { avatars, tones } = useTheme();
  const { text, fill } = avatars[index % avatars.length] ?? tones.tint;
  const Picture = PICTURES[index] ?? Star;
  const rotate = index % 2 === 0 ? '-10deg' : '8deg';
  return (
    <View style={styles.slot}>
      {isStamped ? (
        <Thump isNew={isNew} style={[styles.ring, { borderColor: text, backgroundColor: fill }]}>
          <View style={{ transform: [{ rotate }] }}>
            <Picture color={text} size={26} />
          </View>
        </Thump>
      ) : (
        <View style={[styles.ring, styles.blank]}>
          <Text variant="label" ink="muted" allowFontScaling={false}>
            {index + 1}
          </Text>
        </View>
      )}
    </View>
  );
}
