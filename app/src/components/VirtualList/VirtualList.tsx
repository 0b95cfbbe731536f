import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  use,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { InSight } from '../../hooks/inSight';
import { SIZE, SPACE } from '../../theme/tokens';
import { Cell } from './Cell';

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
  ...rest
}: Props<Item>): ReactElement | null {
  const list = useRef<FlashListRef<Item>>(null);
  const place = useRef<{ index: number; viewOffset: number }>(null);
  const renderItem = useCallback(({ item }: { item: Item }) => cell(render(item)), [render]);

  // A browser measures a covered screen's rows as empty, and FlashList would then mount them all.
  const isMounted = use(InSight) || Platform.OS !== 'web';
  const resumeAt = useMemo(() => (isMounted ? place.current : null), [isMounted]);
  // Rows beyond the edges wait until those in sight have been painted.
  const drawsAhead = useDeferredValue(isMounted, false);
  if (!isMounted) return null;

  function rememberPlace(offset: number): void {
    if (!list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const top = (list.current.getLayout(index)?.y ?? 0) + list.current.getFirstItemOffset();
    place.current = index > 0 ? { index, viewOffset: offset - top } : null;
  }

  return (
    <FlashList
      {...rest}
      ref={list}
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
      initialScrollIndex={resumeAt && resumeAt.index < items.length ? resumeAt.index : undefined}
      initialScrollIndexParams={resumeAt}
      onScroll={({ nativeEvent }) => rememberPlace(nativeEvent.contentOffset.y)}
    />
  );
}
