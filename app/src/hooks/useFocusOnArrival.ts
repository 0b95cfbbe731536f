import { use, useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { InSight } from './inSight';

/** In a browser, gives a way to put the keyboard's focus back where it is now, if it gets lost. */
export function rememberFocus(): (() => void) | undefined {
  if (Platform.OS !== 'web') return undefined;
  const element = document.activeElement as HTMLElement | null;
  return () => {
    if (document.activeElement === document.body) element?.focus({ preventScroll: true });
  };
}

/** In a browser, brings the keyboard's focus into a page or pane for as long as it is in sight. */
export function useFocusOnArrival(subject: unknown = true): RefObject<View | null> {
  const ref = useRef<View>(null);
  const isInSight = use(InSight);
  useEffect(() => {
    if (Platform.OS !== 'web' || !isInSight || !subject) return;
    const giveBack = rememberFocus();
    const element = ref.current as unknown as HTMLElement | null;
    if (!element?.contains(document.activeElement)) element?.focus({ preventScroll: true });
    return giveBack;
  }, [isInSight, subject]);
  return ref;
}
