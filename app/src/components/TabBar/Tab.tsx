import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Smile from 'lucide-react-native/icons/smile';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoToArea } from '../../hooks/useGoToArea';
import type { Area } from '../../routes';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './TabBar.styles';

const ICONS = { Mine: Inbox, HandedOff: Send, Groups: Users, Kids: Smile, Settings };

interface Props {
  area: Area;
  isCurrent: boolean;
  inRail?: boolean;
}

export function Tab({ area, isCurrent, inRail }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const goToArea = useGoToArea();
  const ink = isCurrent ? 'onTint' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      onPress={() => goToArea(area)}
      style={[inRail ? styles.railTab : styles.tab, isCurrent && styles.current]}
    >
      <Icon of={ICONS[area]} ink={ink} size={22} />
      <Text
        variant="label"
        ink={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={!inRail && styles.tabLabel}
      >
        {t(`common.areas.${area}`)}
      </Text>
    </Touchable>
  );
}
