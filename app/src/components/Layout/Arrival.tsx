import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useFocusOnArrival } from '../../hooks/useFocusOnArrival';

/** A page or pane that takes the keyboard's focus when it appears, or its `subject` changes. */
export function Arrival({
  subject,
  style,
  ...rest
}: ViewProps & { subject?: string | null }): ReactElement {
  return (
    <View
      {...rest}
      ref={useFocusOnArrival(subject)}
      tabIndex={-1}
      style={[{ flex: 1, outlineStyle: 'solid', outlineWidth: 0 }, style]}
    />
  );
}
