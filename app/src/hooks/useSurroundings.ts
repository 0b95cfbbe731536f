import { localDay, type Day } from '@overto/domain/time/days';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppState } from '../store/store';
import { PaneContext } from './useOpenTask';

const CRAMPED_WIDTH = 280;
const NARROW_WIDTH = 360;
const UNFOLDED_WIDTH = 600;
const SHORT_HEIGHT = 600;
const DESK_WIDTH = 1_000;

export function useIsOnline(): boolean {
  return useAppState(state => state.surroundings.isOnline);
}

export function useNow(): number {
  return useAppState(state => state.surroundings.now);
}

export function useToday(): Day {
  return useAppState(state => localDay(state.surroundings.now));
}

/** How little a line holds: a small phone or pane is narrow, and in large text cramped too. */
export function useRoom(): { isNarrow: boolean; isCramped: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const room = width / (use(PaneContext) ? 2 : 1) / fontScale;
  return { isNarrow: room < NARROW_WIDTH, isCramped: room < CRAMPED_WIDTH };
}

export function useLayout(): { hasRail: boolean; hasTwoPanes: boolean; isShort: boolean } {
  const posture = useAppState(state => state.surroundings.posture);
  const { width, height, fontScale } = useWindowDimensions();
  const hasRail = posture === 'browser' && width >= DESK_WIDTH;
  return {
    hasRail,
    hasTwoPanes: hasRail || (posture === 'foldable' && width >= UNFOLDED_WIDTH),
    isShort: height / fontScale < SHORT_HEIGHT,
  };
}
