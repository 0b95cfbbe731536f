import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, type Ref } from 'react';

interface PlaceProps<Item> extends Pick<FlashListProps<Item>, 'onScroll' | 'onCommitLayoutEffect'> {
  ref: Ref<FlashListRef<Item>>;
}

/** A row, and how far the list is scrolled past its top. */
interface Place {
  index: number;
  past: number;
}

function topOf<Item>(list: FlashListRef<Item>, index: number): number {
  return list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
}

/** Where the list shows a row, or null if the row is in sight from the top. */
function placeFor<Item>(list: FlashListRef<Item>, key: string, clearance: number): Place | null {
  const { data, keyExtractor } = list.props;
  const index = data?.findIndex((item, at) => keyExtractor?.(item, at) === key) ?? -1;
  const bottom = topOf(list, index) + (list.getLayout(index)?.height ?? 0);
  const { height } = list.getWindowSize();
  return index >= 0 && bottom + clearance > height ? { index, past: -height / 4 } : null;
}

/**
 * Props that open a list at the row with the key `startAt`, and where it was left when it is mounted
 * again. FlashList's own ways guess the heights above that row, and miss it or leave gaps. So this
 * follows the row as those are measured, until the user scrolls.
 */
export function useListPlace<Item>(startAt: string | null, clearance: number): PlaceProps<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const scroller = useRef<unknown>(null);
  const place = useRef<Place>(null);
  const followed = useRef<number>(null);

  return {
    ref,
    onCommitLayoutEffect() {
      const list = ref.current;
      if (!list) return;
      const isNew = scroller.current !== list.getNativeScrollRef();
      scroller.current = list.getNativeScrollRef();
      if (isNew && startAt) place.current ??= placeFor(list, startAt, clearance);
      if (!place.current || (!isNew && followed.current === null)) return;

      const index = Math.min(place.current.index, (list.props.data?.length ?? 0) - 1);
      const offset = Math.max(topOf(list, index) + place.current.past, 0);
      if (isNew || offset !== followed.current) list.scrollToOffset({ offset, animated: false });
      followed.current = offset;
    },
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const list = ref.current;
      const end = contentSize.height - layoutMeasurement.height;
      const isOurs =
        followed.current !== null &&
        Math.abs(contentOffset.y - Math.min(followed.current, end)) < 2;
      if (!list || isOurs) return;
      const index = list.getFirstVisibleIndex();
      place.current = { index, past: contentOffset.y - topOf(list, index) };
      followed.current = null;
    },
  };
}
