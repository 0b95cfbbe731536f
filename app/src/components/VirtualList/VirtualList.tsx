import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { use, useCallback, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { InSight } from '../../hooks/inSight';
import { SIZE, SPACE } from '../../theme/tokens';
import { Cell } from './Cell';
import { useListPlace } from './useListPlace';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'keyExtractor' | 'getItemType' | 'onEndReached'
> {
  items: Item[];
  render(item: Item): ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** Room to leave at the end, for what floats over the list. */
  clearance?: number;
  /** The key of a row that should be in sight at first. */
  startAt?: string | null;
}

const KEEP_NO_ANCHOR = { disabled: true };

const styles = StyleSheet.create({
  cell: {
    width: '100%',
    maxWidth: SIZE.column,
    alignSelf: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.row,
  },
});

const cell = (content: ReactNode): ReactElement | null =>
  content ? <View style={styles.cell}>{content}</View> : null;

/** A list that draws only the rows in sight, within the page's gutters. */
export function VirtualList<Item>({
  items,
  render,
  header,
  footer,
  empty,
  clearance = SPACE.section,
  startAt = null,
  ...rest
}: Props<Item>): ReactElement | null {
  const placeProps = useListPlace<Item>(startAt, clearance);
  const renderItem = useCallback(({ item }: { item: Item }) => cell(render(item)), [render]);

  // A browser measures a covered screen's rows as empty, and FlashList would then mount them all.
  const isMounted = use(InSight) || Platform.OS !== 'web';
  // Rows beyond the edges wait until those in sight have been painted.
  const drawsAhead = useDeferredValue(isMounted, false);
  if (!isMounted) return null;

  return (
    <FlashList
      {...rest}
      {...placeProps}
      data={items}
      renderItem={renderItem}
      CellRendererComponent={Cell}
      drawDistance={drawsAhead ? undefined : 0}
      ListHeaderComponent={cell(header)}
      ListFooterComponent={cell(footer)}
      ListEmptyComponent={cell(empty)}
      contentContainerStyle={{ paddingBottom: clearance }}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_NO_ANCHOR}
    />
  );
}
