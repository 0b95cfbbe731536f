import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Heart from 'lucide-react-native/icons/heart';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../components/Layout/Layout';
import { StatusTag } from '../../../components/Tag/Tag';
import { Text } from '../../../components/Text/Text';
import { useTheme } from '../../../theme/theme';
import { SIZE } from '../../../theme/tokens';
import { useStyles } from '../SignIn.styles';

const RINGS = ['70%', '100%', '135%'] as const;

const SLIPS = [
  {
    who: 'coworker',
    Glyph: BriefcaseBusiness,
    status: 'Open',
    tilt: '-3deg',
    shift: -12,
    width: '80%',
  },
  { who: 'partner', Glyph: Heart, status: 'Working', tilt: '2deg', shift: 14, width: '55%' },
  { who: 'kid', Glyph: Star, status: 'Done', tilt: '-1.5deg', shift: -4, width: '70%' },
] as const;

/** Three tasks, each in someone else's hands and each a step further along. */
export function Picture({ beside }: { beside?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { avatars } = useTheme();
  return (
    <View aria-hidden style={[styles.picture, beside && styles.pane]}>
      {RINGS.map(width => (
        <View key={width} style={[styles.ring, { width }]} />
      ))}
      <Column gap="m" style={[styles.hand, beside && styles.enlarged]}>
        {SLIPS.map(({ who, Glyph, status, tilt, shift, width }, index) => (
          <Row
            key={who}
            gap="row"
            style={[styles.slip, { transform: [{ translateX: shift }, { rotate: tilt }] }]}
          >
            <View style={[styles.face, { backgroundColor: avatars[index]?.fill }]}>
              <Glyph color={avatars[index]?.text} size={SIZE.icon} />
            </View>
            <Column fill gap="xs">
              <Text variant="label" numberOfLines={1}>
                {t(`signIn.picture.${who}`)}
              </Text>
              <View style={[styles.scribble, { width }]} />
            </Column>
            <StatusTag status={status} />
          </Row>
        ))}
      </Column>
    </View>
  );
}
