import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type Ref } from 'react';

interface PlaceProps<Item> extends Pick<FlashListProps<Item>, 'onScroll' | 'onCommitLayoutEffect'> {
  ref: Ref<FlashListRef<Item>>;
}

interface Place {
  index: number;
  viewOffset: number;
}

function topOf<Item>(list: FlashListRef<Item>, index: number): number {
  return list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
}

async function scrollTo<Item>(list: FlashListRef<Item>, place: Place): Promise<void> {
  await list.scrollToIndex(place);
  // That goes no further than the last row's edge, which may lie under the tab bar.
  const offset = topOf(list, place.index) + place.viewOffset;
  const end = topOf(list, 0) + list.getChildContainerDimensions().height;
  if (offset + list.getWindowSize().height > end) list.scrollToOffset({ offset, animated: true });
}

/**
 * Props that open a list at the row with the key `startAt`, and where it was left when it is mounted
 * again. FlashList's `initialScrollIndex` leaves gaps after that row, where it guessed heights.
 */
export function useListPlace<Item>(startAt: string | null, clearance: number): PlaceProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const place = useRef<Place>(null);
  const placed = useRef<unknown>(null);

  function goToPlace(list: FlashListRef<Item>): void {
    const { data, keyExtractor } = list.props;
    const items = data ?? [];
    const { height } = list.getWindowSize();
    const isBelowFold = (index: number): boolean =>
      topOf(list, index) + (list.getLayout(index)?.height ?? 0) + clearance > height;

    if (place.current) {
      if (isBelowFold(items.length - 1)) void scrollTo(list, place.current);
    } else if (startAt) {
      const index = items.findIndex((item, at) => keyExtractor?.(item, at) === startAt);
      if (isBelowFold(index)) void scrollTo(list, { index, viewOffset: -height / 4 });
    }
  }

  return {
    ref,
    onCommitLayoutEffect() {
      const scroller = ref.current?.getNativeScrollRef();
      if (!ref.current || placed.current === scroller) return;
      placed.current = scroller;
      goToPlace(ref.current);
    },
    onScroll({ nativeEvent }) {
      if (!ref.current) return;
      const index = ref.current.getFirstVisibleIndex();
      place.current = {
        index,
        viewOffset: nativeEvent.contentOffset.y - topOf(ref.current, index),
      };
    },
  };
}
