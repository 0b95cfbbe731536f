import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** For one of several choices: whether it is the chosen one. */
  selected?: boolean;
  /** It changes a task at once and then moves away, so a double tap must count once. */
  decisive?: boolean;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });

/** The base of all that can be tapped: it has a role, and shows that it is pressed. */
export function Touchable({
  style,
  onPress,
  selected,
  decisive,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      // A browser announces a chosen button as pressed, and a phone as selected.
      {...(selected !== undefined && {
        'aria-pressed': selected,
        accessibilityState: { selected },
      })}
      {...rest}
      onPress={event => (decisive && isSecondTap(event)) || onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}
