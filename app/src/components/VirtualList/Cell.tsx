import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { tabInOrder } from './tabInOrder';

const KEYS: object = Platform.OS === 'web' ? { onKeyDown: tabInOrder } : {};

/**
 * A browser reports a layout a moment late. By then the list may have shrunk, and FlashList's old
 * handler would throw on its old index, so the report goes to the newest handler.
 */
export function Cell({ onLayout, ...rest }: ViewProps): ReactElement {
  const newest = useRef(onLayout);
  useLayoutEffect(() => {
    newest.current = onLayout;
  });
  return <View {...rest} {...KEYS} onLayout={event => newest.current?.(event)} />;
}
