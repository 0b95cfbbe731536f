import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { Row } from '../../../components/Layout/Layout';
import { ListRow } from '../../../components/ListRow/ListRow';
import { Touchable } from '../../../components/Touchable/Touchable';
import { useTheme } from '../../../theme/theme';
import { styles } from '../Settings.styles';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A tap on the label counts too, so that a thumb can't miss. */
export function SwitchRow({ label, value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  // Only iOS draws the thumb inside its track.
  const look =
    Platform.OS === 'ios'
      ? { trackColor: { true: colors.accent } }
      : {
          trackColor: { true: `${colors.accent}66`, false: colors.divider },
          thumbColor: value ? colors.accent : colors.border,
          activeThumbColor: colors.accent,
        };
  return (
    <Row>
      <Touchable aria-hidden tabIndex={-1} onPress={() => onChange(!value)} style={styles.fill}>
        <ListRow label={label} />
      </Touchable>
      <Switch aria-label={label} value={value} onValueChange={onChange} {...look} />
    </Row>
  );
}
